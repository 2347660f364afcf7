import {standardLatex} from '../../latex';
import {typesetFormula} from '../../typeset';
import {provideCommands} from './commands';

export const CJK = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3]/;

// What each engine's fonts hold beyond ASCII.
const IN_T1 =
  /[\u00a0-\u0125\u0128-\u0137\u0139-\u013e\u0141-\u0148\u014a-\u0165\u0168-\u017e\u0218-\u021b–—‘’‚“”„†‡•…‰‹›€№™]/;
const IN_LGR = /[ΆΈ-ΊΌΎ-ΡΣ-ώ]/;
const IN_T2A = /[Ѐ-џҐґҒғҖ-қҢңҮ-ҳҺһӘәӨө]/;
const IN_NOTO_CJK =
  /[\u00a0-\u0103–—‘’“”†‡•…‰€№™Α-ΡΣ-Ωα-ωЁА-яё\u2160-\u216b\u2460-\u24ff\u3000-\u303f\u3041-\u3096\u309b-\u30ff\u3400-\u4db5\u4e00-\u9fef\uac00-\ud7a3\uff01-\uff9f]/;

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

const asCodePoint = (char) =>
  `\\mbox{[U+${char.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]}`;

function provideCharacter(char, preamble) {
  if (preamble.usesXelatex ? IN_NOTO_CJK.test(char) : IN_T1.test(char)) return;
  if (!preamble.usesXelatex && IN_LGR.test(char)) preamble.scripts.add('greek');
  else if (!preamble.usesXelatex && IN_T2A.test(char))
    preamble.scripts.add('cyrillic');
  else {
    const drawing =
      asSign(char, preamble) ??
      asAccentedLetter(char, preamble) ??
      asPlainLetters(char) ??
      asCodePoint(char);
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
    .replace(/(?![\n\t])[\p{C}\uFE0E\uFE0F]/gu, '');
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

const NAMED_SPECIALS = {
  '\\': '\\textbackslash{}',
  '^': '\\textasciicircum{}',
  '~': '\\textasciitilde{}',
  '`': '\\textasciigrave{}',
};

// The first of a pair that TeX would join into a dash or a quotation mark.
const LIGATURE = /([-<>,'])(?=\1)/g;

/** The user's text as LaTeX that prints exactly that text. */
export const escapeText = (text, preamble) =>
  provideCharacters(
    text
      .normalize('NFC')
      .replace(/[\\^~`{}$&#%_]/g, (char) => NAMED_SPECIALS[char] ?? `\\${char}`)
      .replace(LIGATURE, '$1{}'),
    preamble,
  ).replace(CYRILLIC_RUN, (run) => withCyrillicFont(run, preamble));
