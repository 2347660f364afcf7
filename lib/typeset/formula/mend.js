// Prints a syntax tree as LaTeX that KaTeX takes. Each node is tried by itself, with x for
// its contents, so a bad part turns red and everything around and inside it is still typeset.
import {cellsOf, contentOf, isOperandSlot, printSyntax} from '../../latex';
import {createMemory} from '../../work';
import {
  CLOSERS,
  INFIXES,
  LIMIT_CONTROLS,
  READS_CHARACTER,
  ROW_ENDS,
  SWITCHES,
  TABLE_RULES,
  TAKES_SLOTS,
} from './commands';
import {
  asFault,
  EMPTY_SLOT,
  incomplete,
  MISSING_SLOT,
  unpaired,
  unsupported,
} from './faults';
import {katexTree} from './katex-tree';

const rememberVerdict = createMemory(2000);
const isAccepted = (latex) =>
  rememberVerdict(latex, () => katexTree(latex, {display: true}) !== null);

const sourceOf = (node) =>
  node ? printSyntax(node).slice(node.lead.length) : '';

const isMaths = ({type}) => type === 'group' || type === 'missing';

function isOneCharacter(argument) {
  const [node, ...rest] = contentOf(argument);
  if (!node?.name || rest.length > 0) {
    return false;
  }
  return READS_CHARACTER.has(node.name)
    ? isOneCharacter(node.args[0])
    : !node.args?.length;
}

function fault(source, job, describe = unsupported) {
  job.errors.push(describe(source));
  return asFault(source);
}

const boxed = (latex, {start, end}, job) =>
  job.boxes ? `\\htmlData{range=${start}:${end}}{${latex}}` : latex;

function printArgument(node, owner, job) {
  if (node.type === 'missing') {
    job.errors.push(incomplete(owner));
    return `{${boxed(MISSING_SLOT, node, job)}}`;
  }
  const body = contentOf(node);
  if (node.close === '' && node.type === 'group') {
    return `{${fault(node.open, job, unpaired)}${printRow(body, job)}}`;
  }
  if (body.length === 0 && (job.boxes || TAKES_SLOTS.has(owner))) {
    return `{${boxed(EMPTY_SLOT, {start: node.start + 1, end: node.end - 1}, job)}}`;
  }
  const isBare = READS_CHARACTER.has(owner) && isOneCharacter(node);
  return `{${printRow(body, isBare ? {...job, boxes: false} : job)}}`;
}

function skeletonOf({name, star, option, args}) {
  const parts = args.map((arg) => (isMaths(arg) ? '{x}' : ` ${sourceOf(arg)}`));
  return (
    name +
    star +
    (option?.type === 'text' ? sourceOf(option) : '') +
    parts.join('')
  );
}

function printCommand(node, job) {
  const {name, star, option, args} = node;
  if (CLOSERS.has(name)) {
    return fault(sourceOf(node), job, unpaired);
  }
  if (name === '\\label' && args[0].close) {
    return '';
  }
  if (!isAccepted(skeletonOf(node))) {
    const written = [option, ...args].filter(
      (part) => part && part.type !== 'missing',
    );
    const parts = written.map((part) =>
      isMaths(part) ? printArgument(part, name, job) : asFault(sourceOf(part)),
    );
    return fault(name + star, job) + parts.join('');
  }
  const isSlotted = TAKES_SLOTS.has(name);
  const parts = args.map((arg) =>
    isMaths(arg) || isSlotted
      ? printArgument(arg, name, job)
      : ` ${sourceOf(arg)}`,
  );
  const choice =
    option?.type === 'group'
      ? `[${printArgument(option, '', job)}]`
      : sourceOf(option);
  return name + star + choice + parts.join('');
}

function printMarks({marks}, job) {
  return marks
    .map(({name, arg}) => (arg ? name + printArgument(arg, name, job) : name))
    .join('');
}

function printFence({left, body, right}, job) {
  const [open, close] = [sourceOf(left), sourceOf(right)];
  if (!right) {
    return fault(open, job, unpaired) + printRow(body, job);
  }
  const opening = isAccepted(`${open} x\\right.`)
    ? open
    : `\\left.${fault(open, job)}`;
  const inside =
    job.boxes && body.length === 0
      ? boxed(EMPTY_SLOT, {start: left.end, end: right.start}, job)
      : printRow(body, job, 'fence');
  const closing = isAccepted(`\\left.x${close}`)
    ? close
    : `${fault(close, job)}\\right.`;
  return `${opening} ${inside}${closing}`;
}

/** The longest row's separators: some environments take only so many columns. */
function widestRow(body) {
  let most = 0;
  let count = 0;
  for (const {name} of body) {
    count = ROW_ENDS.has(name) ? 0 : count + Number(name === '&');
    most = Math.max(most, count);
  }
  return 'x&'.repeat(most);
}

/** A table's nodes, and one for each empty cell. Aligned working leaves cells empty on purpose. */
function withCellSlots(table) {
  const latex = /matrix|cases/.test(table.name) ? EMPTY_SLOT : '{}';
  const slots = cellsOf(table)
    .flat()
    .filter(({nodes}) => nodes.length === 0)
    .map(({start, end}) => ({type: 'slot', start, end, latex}));
  return [...slots, ...table.body].sort((a, b) => a.start - b.start);
}

function printEnvironment(table, job) {
  const {begin, option, args, finish} = table;
  const body = job.boxes ? withCellSlots(table) : table.body;
  const open = [begin, option, ...args].map(sourceOf).join('');
  const close = sourceOf(finish);
  if (isAccepted(`${open} ${widestRow(body)}x${close}`)) {
    return `${open} ${printRow(body, job, 'table')}${close}`;
  }
  const opening = fault(open, job, finish ? unsupported : unpaired);
  return `${opening}\\begin{matrix}${printRow(body, job, 'table')}\\end{matrix}${asFault(close)}`;
}

const PRINTERS = {
  char: ({name}, job) =>
    isAccepted(`{${name}}`)
      ? name
      : fault(name, job, CLOSERS.has(name) ? unpaired : unsupported),
  command: printCommand,
  group: ({open, body, close}, job) =>
    `{${close ? '' : fault(open, job, unpaired)}${printRow(body, job)}}`,
  scripts(node, job) {
    const {base} = node;
    const isBare = isOneCharacter(base);
    return (
      (base ? printNode(base, isBare ? {...job, boxes: false} : job) : '{}') +
      printMarks(node, job)
    );
  },
  slot: ({latex}) => latex,
  fence: printFence,
  environment: printEnvironment,
};

function printNode(node, job) {
  return PRINTERS[node.type](node, job);
}

/** Whether a node that makes sense only in some places is in one; undefined for other nodes. */
function isInPlace({name}, {holder, previous, hasInfix}) {
  if (name === '&' || name === '\\cr') {
    return holder === 'table';
  }
  if (TABLE_RULES.has(name)) {
    return (
      holder === 'table' &&
      (!previous ||
        ROW_ENDS.has(previous.name) ||
        TABLE_RULES.has(previous.name))
    );
  }
  if (LIMIT_CONTROLS.has(name)) {
    const operator = previous?.base ?? previous;
    return (
      operator?.type === 'command' && isAccepted(skeletonOf(operator) + name)
    );
  }
  if (INFIXES.has(name)) {
    return !hasInfix;
  }
  return name === '\\middle' ? holder === 'fence' : undefined;
}

function printRow(nodes, job, holder) {
  const place = {holder, previous: null, hasInfix: false};
  const atoms = [];
  for (let at = 0; at < nodes.length; at++) {
    const node = nodes[at];
    const {name, start, end} = node;
    const head = LIMIT_CONTROLS.has(node.base?.name) ? node.base : node;
    const fits = isInPlace(head, place);
    if (fits === undefined) {
      const isSlot = job.boxes && isOperandSlot(node, nodes[at + 1]);
      atoms.push({
        latex: isSlot ? EMPTY_SLOT : printNode(node, job),
        start,
        end,
        isBoxed: !SWITCHES.has(name) && !ROW_ENDS.has(name),
      });
    } else {
      const latex =
        (fits ? sourceOf(head) : fault(sourceOf(head), job)) +
        (node.marks ? printMarks(node, job) : '');
      const operator = fits && LIMIT_CONTROLS.has(head.name) && atoms.pop();
      atoms.push(
        operator ? {...operator, latex: operator.latex + latex, end} : {latex},
      );
    }
    const endsCell = holder === 'table' && (name === '&' || ROW_ENDS.has(name));
    place.hasInfix = !endsCell && (place.hasInfix || INFIXES.has(name));
    place.previous = fits === false ? {} : node;
  }
  return atoms
    .map((atom) => (atom.isBoxed ? boxed(atom.latex, atom, job) : atom.latex))
    .join(' ');
}

/** With `boxes`, each atom is wrapped so that its source range reaches the layout. */
export function mendFormula(root, {boxes}) {
  const job = {boxes, errors: []};
  return {latex: printRow(root.body, job), errors: job.errors};
}
