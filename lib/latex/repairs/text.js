import {
  applyEdits,
  insertAt,
  mathsInText,
  parseSyntax,
  rename,
  replaceNode,
  surround,
} from '../syntax';
import {textOf} from './sites';
import {
  TEXT_COMMANDS,
  isKnownCommand,
  isLetter,
  worksInText,
} from './vocabulary';

const OVERLAPS = ['\\rlap', '\\llap', '\\clap'];
const MAY_HOLD_MATHS = /[\\^_%#&$]/;

export const unbracedText = {
  on: [...TEXT_COMMANDS, ...OVERLAPS],
  mend: ({node: {args}}) => !args[0].open && surround(args[0], '{', '}'),
};

/** `\text{$x$}` is only a long way to write `{x}`. */
export const onlyMathsInText = {
  on: ['\\text'],
  mend({node}) {
    const match = /^\$([^$]*[^$\\])\$$/.exec(node.args[0].text);
    return match && replaceNode(node, `{${match[1]}}`);
  },
};

const withoutScripts = (row) =>
  row.flatMap((node) =>
    node.type === 'scripts' ? [node.base ?? [], node.marks].flat() : node,
  );

/** The nodes of a text that are outside its `$…$`, with scripts taken apart. */
function nodesOfText(text) {
  const blanks = mathsInText(text).map((span) =>
    replaceNode(span, '.'.repeat(span.end - span.start)),
  );
  return withoutScripts(parseSyntax(applyEdits(text, blanks)).body);
}

function needsEscape(node, text) {
  if (node.name !== '_')
    return node.type === 'char' && '%#&$'.includes(node.name);
  const startsWord = isLetter(node.arg) && /[a-z]/i.test(text.charAt(node.end));
  return (
    startsWord || node.arg.type === 'missing' || text[node.start - 1] === '_'
  );
}

export const specialInText = {
  on: [...TEXT_COMMANDS],
  mend({node}) {
    const {text, start, open} = node.args[0];
    if (!open || !MAY_HOLD_MATHS.test(text)) return null;
    return nodesOfText(text)
      .filter((inner) => needsEscape(inner, text))
      .map((inner) => insertAt(start + 1 + inner.start, '\\'));
  },
};

function isMaths({type, name}) {
  if (type === 'fence' || type === 'environment') return true;
  if (type !== 'command') return name === '^' || name === '_';
  return isKnownCommand(name) && !worksInText(name);
}

const holdsMaths = (node) =>
  node.type === 'group' &&
  withoutScripts(node.body).some(
    (inner) => isMaths(inner) || holdsMaths(inner),
  );

/** The ranges of a text that only work as maths. */
function mathsRanges(text) {
  const ranges = [];
  if (!MAY_HOLD_MATHS.test(text)) return ranges;
  nodesOfText(text).forEach((node) => {
    const last = ranges.at(-1);
    const continues =
      last?.end === node.start && (node.type === 'group' || isMaths(node));
    if (continues) last.end = node.end;
    else if (isMaths(node) || holdsMaths(node))
      ranges.push({start: node.start, end: node.end});
  });
  return ranges;
}

/** `\text{ k\Omega}` becomes `\text{ k}\Omega`. */
export const mathsInTextBox = {
  code: 'repairs.mathsInText',
  on: [...TEXT_COMMANDS],
  mend({node}) {
    const {text} = node.args[0];
    const ranges = mathsRanges(text);
    if (ranges.length === 0) return null;
    const words = (start, end) =>
      start < end ? `${node.name}{${text.slice(start, end)}}` : '';
    const parts = ranges.map(
      (range, at) =>
        words(ranges[at - 1]?.end ?? 0, range.start) + textOf(text, range),
    );
    return replaceNode(
      node,
      parts.join('') + words(ranges.at(-1).end, text.length),
    );
  },
};

export const mathsInOverlap = {
  code: 'repairs.mathsInText',
  on: OVERLAPS,
  mend: ({node}) =>
    mathsRanges(node.args[0].text).length > 0 &&
    rename(node, `\\math${node.name.slice(1)}`),
};
