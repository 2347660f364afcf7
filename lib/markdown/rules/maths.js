// A dollar inside \text{…} belongs to the formula.
const DOLLAR_OR_ITS_COVER =
  /\$|\\[\\$]|\\(?:text[a-z]*|[mhf]box) ?\{(?:[^{}]|\{[^{}]*\})*\}/g;
// Without a limit, each dollar of such texts would search all the others.
const MOST_TEXTS_WITH_DOLLARS = 50;

// Stands for a bar in maths while table rows are split. No text holds a noncharacter.
const HIDDEN_BAR = '\ufdd0';

const isBlank = (char) => /\s/.test(char);

const CURRENCY_PATTERNS = [
  // $5 and $6
  ({body}) => isBlank(body[0]) !== isBlank(body[body.length - 1]),
  // $5-$6
  ({body, after}) =>
    /^\d[\d.,]*[a-zA-Z]?[-–—/,~+=]$/.test(body) && /\d/.test(after),
  // 5 $ and 6 $
  ({before, body}) =>
    /\d ?$/.test(before) &&
    /^\s[^\\^_=]*\d\s$/.test(body) &&
    /\p{L}{2}/u.test(body),
  // Price ($) and cost ($)
  ({before, body}) => before.endsWith('(') && /^[)/]./.test(body),
];

function nextDollar(source, from) {
  DOLLAR_OR_ITS_COVER.lastIndex = from;
  let texts = 0;
  while (texts <= MOST_TEXTS_WITH_DOLLARS) {
    const found = DOLLAR_OR_ITS_COVER.exec(source);
    if (!found) break;
    if (found[0] === '$') return found.index;
    if (found[0].includes('$', 2)) texts++;
  }
  return -1;
}

/** The formula whose opening dollar is at `start`, or null if that dollar is only a sign. */
export function mathAt(source, start) {
  const fence = source[start + 1] === '$' ? '$$' : '$';
  const close = nextDollar(source, start + fence.length);
  const body = close < 0 ? '' : source.slice(start + fence.length, close);
  if (!body.trim() || !source.startsWith(fence, close)) {
    return null;
  }
  const end = close + fence.length;
  const display = fence === '$$';
  const context = {
    before: source.slice(Math.max(0, start - 2), start),
    body,
    after: source.charAt(end),
  };
  if (!display && CURRENCY_PATTERNS.some((matches) => matches(context))) {
    return null;
  }
  return {latex: trimLatex(body), display, end};
}

function endsInLoneBackslash(text) {
  let stem = text.length;
  while (text[stem - 1] === '\\') {
    stem--;
  }
  return (text.length - stem) % 2 === 1;
}

/** Drops outer blanks, and with them the backslash of a closing `\ `. */
export function trimLatex(latex) {
  let trimmed = latex.trim();
  while (endsInLoneBackslash(trimmed)) {
    trimmed = trimmed.slice(0, -1).trimEnd();
  }
  return trimmed;
}

export function inlineMath(state, silent) {
  const math = state.src[state.pos] === '$' && mathAt(state.src, state.pos);
  if (!math || math.end > state.posMax) {
    return false;
  }
  if (!silent) {
    state.push('math', '', 0).meta = math;
  }
  state.pos = math.end;
  return true;
}

export function blockMath(state, startLine, endLine, silent) {
  const start = state.bMarks[startLine] + state.tShift[startLine];
  const close = state.src.startsWith('$$', start)
    ? state.src.indexOf('$$', start + 2)
    : -1;
  if (close < 0 || close >= state.eMarks[endLine - 1]) {
    return false;
  }
  let lastLine = startLine;
  while (state.eMarks[lastLine] < close) {
    lastLine++;
  }
  if (state.skipSpaces(close + 2) < state.eMarks[lastLine]) {
    return false;
  }
  if (!silent) {
    const text = state.getLines(
      startLine,
      lastLine + 1,
      state.blkIndent,
      false,
    );
    state.push('math_block', '', 0).content = trimLatex(
      text.trim().slice(2, -2),
    );
    state.line = lastLine + 1;
  }
  return true;
}

function hideBarsInLine(line) {
  let hidden = '';
  let copied = 0;
  for (const {0: found, index} of line.matchAll(/\\.|\$/g)) {
    const math = found === '$' && index >= copied && mathAt(line, index);
    if (math) {
      hidden +=
        line.slice(copied, index) +
        line.slice(index, math.end).replaceAll('|', HIDDEN_BAR);
      copied = math.end;
    }
  }
  return hidden + line.slice(copied);
}

/** Keeps `$|x|$` from splitting a table's cell. */
export const hideBars = (text) =>
  text.includes('|') ? text.split('\n').map(hideBarsInLine).join('\n') : text;

export const showBars = (text) => text.replaceAll(HIDDEN_BAR, '|');
