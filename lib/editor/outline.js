// A formula as the caret meets it: rows of atoms, each of which may hold rows.
//
//   row   {start, end, role, atoms, owner, isBare}
//   atom  {start, end, name, node, kind, row, index, rows}
//   place {row, index}: before the row's atom of that index
import {cellsOf, commandSet, contentOf, parseSyntax} from '../latex';

const BIG_OPERATORS = commandSet(`sum prod coprod int iint iiint oint lim limsup
  liminf bigcup bigcap bigoplus bigotimes bigvee bigwedge`);
const LIMIT_CONTROLS = commandSet('limits nolimits');
const FRACTIONS = commandSet('frac dfrac tfrac cfrac binom dbinom tbinom');
const SEALED = commandSet(`operatorname phantom hphantom vphantom mathchoice
  middle right big Big bigg Bigg bigl Bigl biggl Biggl bigr Bigr biggr Biggr
  bigm Bigm biggm Biggm`);
const SCRIPT_ROLES = {'^': 'above', _: 'below'};

function addRow(owner, fields, nodes) {
  const row = {role: 'inside', isBare: false, ...fields, owner, atoms: []};
  owner?.rows.push(row);
  nodes.forEach((node) => addNode(row, node));
  return row;
}

function addAtom(row, node, kind, start = node.start) {
  const {end, name} = node;
  const index = row.atoms.length;
  const atom = {start, end, name, node, kind, row, index, rows: []};
  row.atoms.push(atom);
  return atom;
}

function addArgument(atom, argument, role) {
  if (!argument || argument.type === 'text') return;
  const isBare = argument.type !== 'group';
  const start = argument.start + (isBare ? 0 : 1);
  const end = argument.end - (isBare ? 0 : argument.close.length);
  addRow(atom, {start, end, role, isBare}, contentOf(argument));
}

/** `\limits` is one atom with the operator before it. */
const operatorStart = (row, node) =>
  (LIMIT_CONTROLS.has(node.name) ? (row.atoms.pop() ?? node) : node).start;

function addSymbol(row, node) {
  addAtom(row, node, 'symbol', operatorStart(row, node));
}

function addCommand(row, node) {
  if (node.args.length === 0 || SEALED.has(node.name)) {
    addSymbol(row, node);
  } else if (FRACTIONS.has(node.name)) {
    const atom = addAtom(row, node, 'fraction');
    addArgument(atom, node.args[0], 'above');
    addArgument(atom, node.args[1], 'below');
  } else {
    const atom = addAtom(
      row,
      node,
      node.name === '\\sqrt' ? 'root' : 'command',
    );
    addArgument(atom, node.option, 'index');
    node.args.forEach((argument) => addArgument(atom, argument, 'inside'));
  }
}

function addScripts(row, node) {
  const {base, marks} = node;
  const hasLimits =
    BIG_OPERATORS.has(base?.name) || LIMIT_CONTROLS.has(base?.name);
  if (base && !hasLimits) addNode(row, base);
  const atom = hasLimits
    ? addAtom(row, node, 'limits', operatorStart(row, base))
    : addAtom(row, node, 'scripts', marks[0].start);
  marks.forEach(({name, arg}) => addArgument(atom, arg, SCRIPT_ROLES[name]));
}

function addGroup(row, node) {
  const atom = addAtom(row, node, 'group');
  if (node.body.length > 0) addArgument(atom, node, 'inside');
}

function addFence(row, node) {
  const range = {start: node.left.end, end: node.right?.start ?? node.end};
  addRow(addAtom(row, node, 'fence'), range, node.body);
}

function addTable(row, node) {
  const atom = addAtom(row, node, 'table');
  atom.grid = cellsOf(node).map((cells, line) =>
    cells.map(({start, end, nodes}, column) =>
      addRow(atom, {start, end, role: 'cell', line, column}, nodes),
    ),
  );
}

const READERS = {
  command: addCommand,
  scripts: addScripts,
  group: addGroup,
  fence: addFence,
  environment: addTable,
};

function addNode(row, node) {
  (READERS[node.type] ?? addSymbol)(row, node);
}

/** The outermost row of a formula. */
export const outlineOf = (latex) =>
  addRow(null, {start: 0, end: latex.length}, parseSyntax(latex).body);
