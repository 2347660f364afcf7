// Selecting a formula on a web page copies it two or three times over: its bare
// symbols, its TeX, and often its symbols again as they are drawn. So x^2=4 comes
// as "x2=4x^2=4x2=4". The copies have the same symbols, in some order.
import {charactersOf, isKnownCommand} from '../../latex';

const MOST_SYMBOLS = 200;
// A text that repeats itself more often than this is a pattern, not a copy.
const MOST_COMPARISONS = 3000;

const DELIMITED =
  /\$(?:\$|\w\$|\S[^$\n]*[^\s$]\$)|(?:^|[^\\])\\[[(]|\{\\displaystyle |\\documentclass/;
// A quick look that spares most pastes the search: a drawn sign, a flattened script, or a relation twice.
const MAY_HOLD_COPIES =
  /[\u0370-\u03ff\u2032-\u22ff±×÷]|(?:^|[^a-zA-Z\\])[a-zA-Z]{1,3}\d|\)\d|\d\\[dt]?frac|(?:^|[\w)]|\s(?==\w))[=<>][^]*[=<>]/;
// KaTeX draws ≠ as a stroke of its own and an equals sign.
const TOKEN =
  /\\(?:begin|end)\{[a-zA-Z*]+\}(?:\{[clr|]+\})?|\\[a-zA-Z]+|\\[^]|\ue020=|\S/gu;
// These only give shape, or are missing from one of the copies.
const UNCOUNTED = /[\s{}^_&~‾\u200b\u2061-\u2064]|\u20d7/g;
const PLAIN_SIGNS = {'−': '-', '∣': '|', '′': "'", '∗': '*', '\ue020=': '≠'};

const MATRIX = /^\\(begin|end)\{([pbv])matrix/;
const BRACKETS = {p: '()', b: '[]', v: '||'};

const TEX_MARK = /[\\^_]/;
const WORD_CHARACTER = /[a-zA-ZÀ-ÖØ-öø-ɏ\d]/;
const RELATION = /(?:^=|(?:[\w)′∣]|\u20d7)[=<>≤≥≠⩽⩾])[\w(−]/;
const ONLY_PUNCTUATION = /^[\s!-/:-@[-`{-~]*$/;
const STARTS_INSIDE = /^[\s}]*[\^_]/;

/** The next copy may run on from a command, as in \inftyx→∞. */
function commandIn(word) {
  if (!/^\\[a-zA-Z]{3,30}$/.test(word)) return word;
  for (let end = word.length; end > 2; end--) {
    if (isKnownCommand(word.slice(0, end))) return word.slice(0, end);
  }
  return word;
}

function symbolsOfToken(token) {
  const [, edge, kind] = MATRIX.exec(token) ?? [];
  if (kind) return [BRACKETS[kind][edge === 'begin' ? 0 : 1]];
  const isCommand = token[0] === '\\';
  if (/^\\(?:begin|end)\{/.test(token)) return [];
  if (isCommand && !isKnownCommand(token)) return [token];
  const drawn = PLAIN_SIGNS[token] ?? (isCommand ? charactersOf(token) : token);
  return [...drawn.replace(UNCOUNTED, '')].map(
    (symbol) => PLAIN_SIGNS[symbol] ?? symbol,
  );
}

/** Each symbol and its place, with running sums that rule out most stretches as copies. */
function symbolsOf(text) {
  const symbols = [];
  const sums = [0];
  TOKEN.lastIndex = 0;
  for (let found = TOKEN.exec(text); found; found = TOKEN.exec(text)) {
    const token = commandIn(found[0]);
    TOKEN.lastIndex = found.index + token.length;
    for (const symbol of symbolsOfToken(token)) {
      symbols.push({symbol, start: found.index, end: TOKEN.lastIndex});
      sums.push(sums.at(-1) + symbol.charCodeAt(0) ** 2);
    }
  }
  return {symbols, sums};
}

const isBalanced = (latex) =>
  latex.split('{').length === latex.split('}').length;

/** Where the TeX ends: past the braces and environments that follow its last symbol. */
function texEnd(text, from, start) {
  const closing =
    /\s*(?:\\right\.|(?:\\right)?\\\}|\}|(?:\\\\\s*)?\\end\{\w+\})/y;
  let end = from;
  closing.lastIndex = from;
  while (closing.test(text)) {
    const isOwn =
      text[closing.lastIndex - 1] !== '}' ||
      text.slice(end, closing.lastIndex).includes('\\') ||
      !isBalanced(text.slice(start, end));
    if (!isOwn) break;
    end = closing.lastIndex;
  }
  return end;
}

function pastUncounted(text, from) {
  let end = from;
  while (text[end] === '}' || text[end] === '\u20d7') end++;
  return end;
}

/** The copies of a formula of `count` symbols that start at symbol `at`, if there are any. */
function copiesAt(text, symbols, at, count) {
  const sorted = (copy) =>
    symbols
      .slice(at + copy * count, at + (copy + 1) * count)
      .map(({symbol}) => symbol)
      .sort()
      .join('');
  const start =
    symbols[at].start - (text[symbols[at].start - 1] === '{' ? 1 : 0);
  const texStart = pastUncounted(text, symbols[at + count - 1].end);
  const latexEnd = texEnd(text, symbols[at + 2 * count - 1].end, texStart);
  const bare = text.slice(start, texStart);
  const latex = text.slice(texStart, latexEnd);
  const isThrice = sorted(2) === sorted(0) && !/[ \n]/.test(text[latexEnd]);
  const end = isThrice
    ? pastUncounted(text, symbols[at + 3 * count - 1].end)
    : latexEnd;
  const isApart =
    sorted(1) !== sorted(0) ||
    ONLY_PUNCTUATION.test(bare) ||
    /^\s/.test(latex) ||
    STARTS_INSIDE.test(latex) ||
    !isBalanced(latex) ||
    /[^ -~\n]/.test(latex.replace(/\\text\{[^{}]*\}/g, '')) ||
    /[\\_]|\^[{\d]/.test(bare + text.slice(latexEnd, end + 2)) ||
    WORD_CHARACTER.test(text[end] ?? '');
  if (isApart) return null;
  // 2\sqrt{2} and 12\frac{1}{2} may be meant, and so may 333.
  const isSure =
    (latex !== bare || isThrice) &&
    (RELATION.test(bare) ||
      (TEX_MARK.test(latex) &&
        ((isThrice && count > 1) || /[a-zA-Z]\d|[^ -~]/.test(bare))));
  return {start, end, latex, isSure, copies: isThrice ? 3 : 2};
}

function findCopies(text) {
  const {symbols, sums} = symbolsOf(text);
  const found = [];
  let [done, comparisons] = [0, 0];
  symbols.forEach(({start}, at) => {
    const before = text[start - 1] ?? ' ';
    if (
      comparisons > MOST_COMPARISONS ||
      start < done ||
      WORD_CHARACTER.test(before) ||
      /[\\^_=+]/.test(before)
    )
      return;
    const most = Math.min(MOST_SYMBOLS, (symbols.length - at) / 2);
    let longest = null;
    for (let count = 1; count <= most; count++) {
      const middle = sums[at + count];
      if (middle - sums[at] !== sums[at + 2 * count] - middle) continue;
      if (++comparisons > MOST_COMPARISONS) return;
      const copies = copiesAt(text, symbols, at, count);
      if (copies && !(longest?.end >= copies.end)) longest = copies;
    }
    if (!longest) return;
    found.push(longest);
    done = longest.end;
  });
  return comparisons > MOST_COMPARISONS ? [] : found;
}

/** Twice over, a word such as "papa" or a number such as 11 is only itself. */
const isOnlyItself = ({latex, copies}) =>
  copies === 2 && /^(?:[a-zA-Z]{2,}|\d+|[^!-~]+)$/.test(latex);

/** The text with each such formula once, as TeX between delimiters. */
export function withoutRenderedCopies(text) {
  if (DELIMITED.test(text) || !MAY_HOLD_COPIES.test(text)) return text;
  const found = findCopies(text);
  const sure = found.filter(({isSure}) => isSure);
  if (sure.length === 0) return text;
  const copies = Math.max(...sure.map((formula) => formula.copies));
  let [mended, copied] = ['', 0];
  for (const formula of found) {
    const isCopied =
      formula.isSure || (formula.copies === copies && !isOnlyItself(formula));
    if (!isCopied) continue;
    mended += `${text.slice(copied, formula.start)}\\(${formula.latex}\\)`;
    copied = formula.end;
  }
  return mended + text.slice(copied);
}
