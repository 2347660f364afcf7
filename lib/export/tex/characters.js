import {standardLatex} from '../../latex';
import {typesetFormula} from '../../typeset';
import {provideCommands} from './commands';
import {IN_LGR, IN_T2A} from './typefaces';

// What joins letters or emoji, or chooses how they look.
const UNSEEN = /\u200c|\u200d|\u20e3|\ufe0e|\ufe0f/;
const EMOJI = /\p{Extended_Pictographic}|\p{Emoji_Presentation}/u;
// An emoji that is newer than the package has no picture.
const PRINT_EMOJI =
  '\\DeclareRobustCommand{\\printemoji}[1]{\\ifcsname twemoji #1\\endcsname\\texttwemoji{#1}\\else\\mbox{\\uppercase{[U+#1]}}\\fi}';

const RIGHT_TO_LEFT_RUN =
  /[([]?[\u0591-\u06ff](?:(?:[\s\d,.:;!?()[\]]|\u200c|\u200d)*[\u0591-\u06ff])*[)\]]?/g;

const CYRILLIC_RUN = new RegExp(
  `${IN_T2A.source}(?:[ ,.:;-]{0,3}${IN_T2A.source})*`,
  'g',
);

const ACCENTS = {
  '\u0300': '`',
  '\u0301': "'",
  '\u0302': '^',
  '\u0303': '~',
  '\u0304': '=',
  '\u0306': 'u',
  '\u0307': '.',
  '\u0308': '"',
  '\u030a': 'r',
  '\u030b': 'H',
  '\u030c': 'v',
  '\u0323': 'd',
  '\u0327': 'c',
  '\u0331': 'b',
};

const isAscii = (text) => /^[ -~]+$/.test(text);

function asSign(char, preamble) {
  const latex = standardLatex(char).trim();
  if (!isAscii(latex) || typesetFormula(latex).errors.length > 0) return null;
  provideCommands(latex, preamble);
  return `\\ensuremath{${latex}}`;
}

function asAccentedLetter(char, preamble) {
  const [letter, ...marks] = char.normalize('NFD');
  if (!/[a-z]/i.test(letter) || !marks.every((mark) => ACCENTS[mark]))
    return null;
  const accented = marks.reduce(
    (inner, mark) => `\\${ACCENTS[mark]}{${inner}}`,
    letter,
  );
  return preamble.usesXelatex
    ? `{\\usefont{OT1}{cmr}{m}{n}${accented}}`
    : accented;
}

function asPlainLetters(char) {
  const plain = char.normalize('NFKC');
  return /^[a-z\d ().,:;?!]+$/i.test(plain) ? plain : null;
}

const hexOf = (char) => char.codePointAt(0).toString(16).padStart(4, '0');

function asEmoji(char, preamble) {
  if (!EMOJI.test(char)) return null;
  preamble.packages.add('twemojis');
  preamble.definitions.add(PRINT_EMOJI);
  return `\\printemoji{${hexOf(char)}}`;
}

const drawingOf = (char, preamble) =>
  asSign(char, preamble) ??
  asAccentedLetter(char, preamble) ??
  asPlainLetters(char) ??
  asEmoji(char, preamble) ??
  `\\mbox{[U+${hexOf(char).toUpperCase()}]}\\allowbreak`;

function provideCharacter(char, preamble) {
  if (preamble.typeface.holds(char)) return;
  if (!preamble.usesXelatex && IN_LGR.test(char)) preamble.scripts.add('greek');
  else if (!preamble.usesXelatex && IN_T2A.test(char))
    preamble.scripts.add('cyrillic');
  else {
    const drawing = UNSEEN.test(char) ? '' : drawingOf(char, preamble);
    preamble.packages.add('newunicodechar');
    preamble.definitions.add(`\\newunicodechar{${char}}{${drawing}}`);
  }
}

/**
 * TeX drops a character that its font lacks and carries on. This leaves the
 * text as typed, and teaches the preamble to draw each of its characters.
 */
export function provideCharacters(text, preamble) {
  const visible = text
    .normalize('NFC')
    .replace(/(?![\n\t]|\u200c|\u200d)\p{C}/gu, '');
  new Set(visible.match(/[^\n\t -~]/gu)).forEach((char) =>
    provideCharacter(char, preamble),
  );
  return visible;
}

/** pdflatex has Cyrillic in an encoding of its own. */
export function withCyrillicFont(latex, preamble) {
  if (preamble.usesXelatex || !IN_T2A.test(latex)) return latex;
  preamble.definitions.add(
    '\\DeclareTextFontCommand{\\textcyrillic}{\\fontencoding{T2A}\\selectfont}',
  );
  return `\\textcyrillic{${latex}}`;
}

const withRightToLeft = (latex, {typeface}, write) =>
  typeface.hasRightToLeft ? latex.replace(RIGHT_TO_LEFT_RUN, write) : latex;

/** XeTeX orders only the letters of a word, so a phrase in a formula becomes one word. */
export const withPhrasesJoined = (latex, preamble) =>
  withRightToLeft(latex, preamble, (run) => run.replaceAll(' ', '\u00a0'));

const NAMED_SPECIALS = {
  '\\': '\\textbackslash{}',
  '^': '\\textasciicircum{}',
  '~': '\\textasciitilde{}',
  '`': '\\textasciigrave{}',
};

// The first of a pair that TeX would join into a dash or a quotation mark.
const LIGATURE = /([-<>,'])(?=\1)/g;

// TeX would let a word as long as an address run off the page.
const LONG_WORD = /([!-~]{40,})/;
const UP_TO_A_BREAK = /[^/]{0,20}\/+|[^/]{1,20}/g;

const escapeSpecials = (text) =>
  text
    .replace(/[\\^~`{}$&#%_]/g, (char) => NAMED_SPECIALS[char] ?? `\\${char}`)
    .replace(LIGATURE, '$1{}');

const withBreaks = (word) =>
  word.match(UP_TO_A_BREAK).map(escapeSpecials).join('\\allowbreak{}');

/** The user's text as LaTeX that prints exactly that text. */
export function escapeText(text, preamble) {
  const escaped = text
    .normalize('NFC')
    .split(LONG_WORD)
    .map((part, at) => (at % 2 ? withBreaks(part) : escapeSpecials(part)))
    .join('');
  return withRightToLeft(
    provideCharacters(escaped, preamble),
    preamble,
    '\\beginR{}$&\\endR{}',
  ).replace(CYRILLIC_RUN, (run) => withCyrillicFont(run, preamble));
}
