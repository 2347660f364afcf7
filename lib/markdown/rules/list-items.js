// Lists as worksheets write them. Each item keeps its own label, and belongs to
// the item above it when it is indented two columns further.

export const BULLET = '•';

const COUNTER = '(?:\\d{1,3}|[a-zA-Z]|[ivx]{2,6}|[IVX]{2,6})';
const LABEL = new RegExp(
  `(?:[-+*•]|\\(${COUNTER}\\)|${COUNTER}[.)])(?=[ \\t\\n]|$)`,
  'y',
);

const NESTING_INDENT = 2;

/** The label, as written, that opens a list item at this place; otherwise null. */
export function listLabelAt(text, at = 0) {
  LABEL.lastIndex = at;
  return LABEL.exec(text)?.[0] ?? null;
}

const CAPITAL_LABELS = /^[ \t>]*([A-Z]{1,2})\.\s/gm;
const INITIAL = /[A-Z]\. \p{L}/uy;
const ROMAN_NEIGHBOURS = {I: ['II'], V: ['IV', 'VI'], X: ['IX', 'XI']};

/** The capitals that start a line of the text with a full stop after them. */
export const capitalLabelsIn = (text) =>
  new Set(Array.from(text.matchAll(CAPITAL_LABELS), (found) => found[1]));

/** As in pandoc, two blanks after "A." make it a label for certain. */
export function mayBeInitial(text, at = 0) {
  INITIAL.lastIndex = at;
  return INITIAL.test(text);
}

/** "A. Einstein" opens no list, unless another line starts with "B." */
function isInitial({src, env}, at) {
  if (!mayBeInitial(src, at)) {
    return false;
  }
  env.capitalLabels ??= capitalLabelsIn(src);
  const code = src.charCodeAt(at);
  return ![
    ...String.fromCharCode(code - 1, code + 1),
    ...(ROMAN_NEIGHBOURS[src[at]] ?? []),
  ].some((neighbour) => env.capitalLabels.has(neighbour));
}

function contentIndent(state, startLine, endLine, label) {
  const least = state.sCount[startLine] + NESTING_INDENT;
  let indent = state.sCount[startLine] + label.length + 1;
  for (let line = startLine + 1; line < endLine; line++) {
    if (!state.isEmpty(line)) {
      if (state.sCount[line] < least) {
        break;
      }
      indent = Math.min(indent, state.sCount[line]);
    }
  }
  return indent;
}

export function listItem(state, line, endLine, silent) {
  const start = state.bMarks[line] + state.tShift[line];
  const label = listLabelAt(state.src, start);
  if (!label || isInitial(state, start)) {
    return false;
  }
  const contentStart = state.skipSpaces(start + label.length);
  if (silent) {
    // A lone "5." under a paragraph ends its sentence.
    return (
      contentStart < state.eMarks[line] || state.sCount[line] < state.blkIndent
    );
  }

  const outer = [state.blkIndent, state.sCount[line], state.tShift[line]];
  state.blkIndent = contentIndent(state, line, endLine, label);
  state.sCount[line] = state.blkIndent;
  state.tShift[line] = 0;
  const lineStart = state.bMarks[line];
  state.bMarks[line] = contentStart;

  state.push('item_open', 'li', 1).info = label.length === 1 ? BULLET : label;
  state.md.block.tokenize(state, line, endLine);
  state.push('item_close', 'li', -1);

  [state.blkIndent, state.sCount[line], state.tShift[line]] = outer;
  state.bMarks[line] = lineStart;
  return true;
}
