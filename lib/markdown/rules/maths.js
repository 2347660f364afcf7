// A dollar inside \text{…} belongs to the formula.
const BODY =
  /(?:\\(?:text[a-z]*|[mhf]box) ?\{(?:[^{}]|\{[^{}]*\})*\}|\\[^]|[^\\$]+)+/y;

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
    /\d ?$/.test(before) && /^\s[^\\^_=]*\p{L}{2}[^\\^_=]*\d\s$/u.test(body),
  // Price ($) and cost ($)
  ({before, body}) => before.endsWith('(') && /^[)/]./.test(body),
];

/** The formula whose opening dollar is at `start`, or null if that dollar is only a sign. */
export function mathAt(source, start) {
  const fence = source[start + 1] === '$' ? '$$' : '$';
  BODY.lastIndex = start + fence.length;
  const body = BODY.exec(source)?.[0];
  if (!body?.trim() || !source.startsWith(fence, BODY.lastIndex)) {
    return null;
  }
  const end = BODY.lastIndex + fence.length;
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

/** Drops outer blanks, and with them the backslash of a closing `\ `. */
export function trimLatex(latex) {
  const trimmed = latex.trim();
  let stem = trimmed.length;
  while (trimmed[stem - 1] === '\\') {
    stem--;
  }
  return (trimmed.length - stem) % 2
    ? trimLatex(trimmed.slice(0, -1))
    : trimmed;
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
