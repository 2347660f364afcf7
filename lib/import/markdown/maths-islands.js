import {closingBrace} from '../../latex';
import {mathAt} from '../../markdown';

import {isBareFormula} from '../bare-maths';
import {expandMathInSteps} from '../tex';
import {hasSpacedTokens} from './bare-islands';

const HAS_LATEX = /\\[a-zA-Z]|[\^_]|=/;
const LOOSE_DOLLARS = /\$((?:\\[^]|[^\\$\n]){1,2000})\$(?!\d)/y;
const SENTENCE =
  /(?:^|\s)[a-zA-Z]{2,},? [a-z]{2,},? [a-z]{2,}|[.?!] [A-Z][a-z]+ /;
const EATEN_DISPLAY =
  /^[ \t]*(?:# )?\[(?: *\n|(?!.* \{ ) [^\\\n]*\\[a-zA-Z].* \]$)/m;
const LONGEST_WIKIPEDIA = 4000;

const QUOTE_MARKS = /\n[ \t]*(?:> ?)+/g;

const inline = (latex) =>
  function* write({draft, job}) {
    draft.math(yield* expandMathInSteps(latex, job));
  };

export const display = (latex) =>
  function* write({draft, job}) {
    const unquoted = draft.quoted ? latex.replace(QUOTE_MARKS, '\n') : latex;
    draft.formula(yield* expandMathInSteps(unquoted, job));
  };

/** Words outside braces mean that a dollar sign was no delimiter. */
const isSentence = (text) =>
  SENTENCE.test(text) && SENTENCE.test(text.replace(/\{[^{}]*\}/g, ''));

/** Where a delimiter's backslash is doubled, the formula's may all be. */
const undoubled = (latex, opener) =>
  opener.startsWith('\\\\') && !/(?:^|[^\\])\\[a-zA-Z]/.test(latex)
    ? latex.replaceAll('\\\\', '\\')
    : latex;

function dollars(page, {index}) {
  const {source} = page;
  if (page.findNearby('$', index + 1) < 0) return null;
  const math = mathAt(source, index);
  if (math) {
    const {latex, end} = math;
    return isSentence(latex) && !/[\\^_]/.test(latex)
      ? null
      : {end, write: inline(latex)};
  }
  // A blank just inside one dollar is fine if what they hold is surely maths.
  LOOSE_DOLLARS.lastIndex = index;
  const latex = LOOSE_DOLLARS.exec(source)?.[1];
  const isMaths =
    latex &&
    !/^[\d.,]+[\s)]+(?:$|[a-z]{2})/.test(latex) &&
    (latex.trim().startsWith('\\') || isBareFormula(latex.trim())) &&
    !/^\s*[a-z]{2,}\s*$/.test(latex);
  return isMaths ? {end: index + latex.length + 2, write: inline(latex)} : null;
}

/** A display that its recogniser never closed ends with its paragraph. */
const displayUntil =
  (closer) =>
  (page, {0: opener, index}) => {
    const start = index + opener.length;
    const close = page.find(closer, start);
    const end = page.paragraphEnd(start);
    const reopens =
      closer !== opener &&
      page.find(`\n${opener}`, start) >= 0 &&
      page.find(`\n${opener}`, start) < close;
    if (
      close >= 0 &&
      (close < end ||
        (!reopens &&
          !isSentence(page.source.slice(end, Math.min(close, end + 400)))))
    ) {
      const latex = undoubled(page.source.slice(start, close), opener);
      const isEscapedBracket =
        /^(?:\d+(?:[,–-] ?\d+)*|[a-zA-Z]{3}[\w ,.]*)$/.test(latex) &&
        opener === '\\[' &&
        !/(?:^|\n)\s*$/.test(page.source.slice(Math.max(0, index - 4), index));
      if (isEscapedBracket) return null;
      return {end: close + closer.length, write: display(latex), isBlock: true};
    }
    const latex = page.source.slice(start, end);
    page.job.spend(latex.length);
    return HAS_LATEX.test(latex) && !isSentence(latex)
      ? {end, write: (reader) => reader.tex(`\\[${latex}`)}
      : null;
  };

const inlineUntil =
  (closer) =>
  (page, {0: opener, index}) => {
    const start = index + opener.length;
    const close = page.findNearby(closer, start);
    if (close < 0) return opener.endsWith('(') ? {text: ''} : null;
    return {
      end: close + closer.length,
      write: inline(undoubled(page.source.slice(start, close), opener)),
    };
  };

/** Copying from a chat turns a line "=" into a heading's underline. */
const withoutHeadings = (latex) =>
  latex.replace(/^# (.*)$/gm, '$1 =').replace(/^ *([=-])\1+ *$/gm, '$1');

function eatenDisplay(page, {0: opener, 1: headingMark = '', index}) {
  const start = index + opener.length;
  const body = /^[^]*?(?=\n[ \t]*\][ \t]*(?:\n|$))/.exec(
    page.source.slice(start, start + 3000),
  )?.[0];
  page.job.spend(body?.length ?? 300);
  if (
    !body ||
    isSentence(body) ||
    !(HAS_LATEX.test(body) || isBareFormula(body.trim()))
  )
    return null;
  const end = page.source.indexOf(']', start + body.length) + 1;
  return {
    end,
    write: display(withoutHeadings(headingMark + body)),
    isBlock: true,
  };
}

function eatenInline(page, {1: inner, index}) {
  const {source} = page;
  page.lostBackslashes ??= EATEN_DISPLAY.test(source);
  const isSpaced = inner.startsWith(' ') && inner.endsWith(' ');
  if (!page.lostBackslashes && !(isSpaced && /[\\^_]/.test(inner))) return null;
  const before = source.slice(Math.max(0, index - 3), index);
  const isLabel =
    /^\d+$/.test(inner) ||
    (/^[a-z]$|^[ivx]+$/.test(inner) && /(?:^|\n)\s*$/.test(before));
  const isInFormula =
    /[^\s*:]$|[=+/] $/.test(before) ||
    /^[\^_(]|^ [=+]/.test(source.substr(index + inner.length + 2, 2));
  if (
    isLabel ||
    isInFormula ||
    /^ ?[a-z]{3,} ?$/.test(inner) ||
    !isBareFormula(inner.trim())
  )
    return null;
  const areItsBrackets = !page.lostBackslashes && page.isInBareFormula(index);
  return areItsBrackets ? null : {write: inline(inner)};
}

/** Wikipedia's pages copy each formula twice: symbol by symbol, then as TeX. */
function spelledOutStart(source, end, latex) {
  let unspelled = latex.replace(
    /\\(?:[dt]?frac|sqrt|left|right|math[a-z]+)/g,
    '',
  );
  let start = end;
  const before = source.slice(Math.max(0, end - 30 * latex.length), end);
  for (const word of (before.match(/\S+\s*/g) ?? []).reverse()) {
    const symbol = word.trim();
    const isSpelled = /^[a-z]{2,}$/.test(symbol)
      ? new RegExp(`\\b${symbol}(?![a-z])`).test(unspelled)
      : unspelled.includes(symbol);
    if (!isSpelled && !/^[^ -~]$/u.test(symbol)) break;
    unspelled = unspelled.replace(symbol, '');
    start -= word.length;
  }
  return start;
}

function wikipedia(page, {0: opener, index}) {
  const near = page.source.slice(index, index + LONGEST_WIKIPEDIA);
  const close = closingBrace(near, 0);
  page.job.spend(close < 0 ? near.length : 0);
  if (close < 0 || /[}a-z]/.test(page.source[index - 1] ?? '')) return null;
  const latex = near.slice(opener.length, close);
  const start = spelledOutStart(page.source, index, latex);
  return {start, end: index + close + 1, write: inline(latex)};
}

export const MATHS_ISLANDS = [
  // Forums, Anki, WordPress and Sphinx
  {
    starts: '[',
    opening: /\[(i?tex|i?math|latex|\$\$?)\]/iy,
    find: (page, match) => inlineUntil(`[/${match[1]}]`)(page, match),
  },
  {starts: '$', opening: /\$latex /y, find: inlineUntil('$')},
  {starts: ':{', opening: /(?::math:|\{math\})`/y, find: inlineUntil('`')},
  {
    starts: '\\',
    opening: /(\\\$(?:\\\$)?)([^$\n]{1,400})\1(?!\d)/y,
    find: (page, [, , latex]) =>
      HAS_LATEX.test(latex) &&
      !/^[\d.,]+ |\s$/.test(latex) &&
      isBareFormula(latex) && {write: inline(latex)},
  },
  // A currency, as in R$ 10,00
  {
    starts: '$',
    opening: /(?<=\b(?:R|US|AU|CA|HK|NZ|MX))\$(?= ?\d[\d.,]*(?:[\s;)?]|$))/y,
    find: () => ({text: '\\$'}),
  },
  // TeX's own delimiters
  {
    starts: '$',
    opening: /\$\$/y,
    find: (page, match) => displayUntil('$$')(page, match) ?? {text: '\\$\\$'},
  },
  {starts: '$', opening: /\$`/y, find: inlineUntil('`$')},
  {
    starts: '$',
    opening: /\$/y,
    find: (page, match) => dollars(page, match) ?? {text: '\\$'},
  },
  {starts: '\\', opening: /\\\(/y, find: inlineUntil('\\)')},
  {starts: '\\', opening: /\\\[/y, find: displayUntil('\\]')},
  {
    starts: '\\',
    opening: /\\\\\((?=[^\n]{1,400}?\\\\\))/y,
    find: inlineUntil('\\\\)'),
  },
  {
    starts: '\\',
    opening: /\\\\\[(?![\d.]+ ?[a-z]{2}\])/y,
    find: displayUntil('\\\\]'),
  },
  {starts: '#[', opening: /(?<=^[ \t]{0,12})(# )?\[ *\n/my, find: eatenDisplay},
  {
    starts: '[',
    opening: /(?<=^[ \t]{0,12}|: )\[ (.{1,1000}) \][.,]? *$/my,
    find: (page, [, latex]) =>
      HAS_LATEX.test(latex) &&
      !hasSpacedTokens(latex) &&
      isBareFormula(latex) && {write: display(latex), isBlock: true},
  },
  {
    starts: '(',
    opening: /\(((?:[^()\n$]|\([^()\n]{0,80}\)){1,200})\)/y,
    find: eatenInline,
  },
  {starts: '{', opening: /\{\\(?:display|text)style /y, find: wikipedia},
];
