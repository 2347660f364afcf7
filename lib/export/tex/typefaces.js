const IN_T1 =
  /[\u00a0-\u0125\u0128-\u0137\u0139-\u013e\u0141-\u0148\u014a-\u0165\u0168-\u017e\u0218-\u021b–—‘’‚“”„†‡•…‰‹›€№™]/;
export const IN_LGR = /[ΆΈ-ΊΌΎ-ΡΣ-ώ]/;
export const IN_T2A = /[Ѐ-џҐґҒғҖ-қҢңҮ-ҳҺһӘәӨө]/;

const CJK = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3]/;
const IN_NOTO_CJK =
  /[\u00a0-\u0103–—‘’“”†‡•…‰€№™Α-ΡΣ-Ωα-ωЁА-яё\u2160-\u216b\u2460-\u24ff\u3000-\u303f\u3041-\u3096\u309b-\u30ff\u3400-\u4db5\u4e00-\u9fef\uac00-\ud7a3\uff01-\uff9f]/;

// Armenian, Hebrew, Arabic, Devanagari, Bengali, Gurmukhi, Gujarati, Tamil, Thai and Georgian.
const WORLD_SCRIPTS =
  // eslint-disable-next-line no-misleading-character-class -- vowel marks are wanted singly
  /[\u0531-\u0556\u0561-\u0587\u0591-\u05ea\u060c\u061b\u061f-\u06ff\u0900-\u0977\u0981-\u09fb\u0a01-\u0a75\u0a81-\u0af1\u0b82-\u0bfa\u0e01-\u0e5b\u10d0-\u10fa]/;
const JOINERS = /\u200c|\u200d/;

const anyOf =
  (...patterns) =>
  (char) =>
    patterns.some((pattern) => pattern.test(char));

const inXelatex = (...lines) => ['\\usepackage[no-math]{fontspec}', ...lines];

const breakingLines = (locale) => [
  `\\XeTeXlinebreaklocale "${locale}"`,
  '\\XeTeXlinebreakskip = 0pt plus 1pt',
];

// A document is set in the first that it `needs`. Each `holds` these beyond ASCII.
const TYPEFACES = [
  {
    needs: CJK,
    holds: anyOf(IN_NOTO_CJK),
    xelatexLines: inXelatex(
      '\\setmainfont{Noto Serif CJK SC}[AutoFakeSlant]',
      '\\setsansfont{Noto Sans CJK SC}[AutoFakeSlant]',
      '\\setmonofont{Noto Sans Mono CJK SC}[AutoFakeSlant]',
      ...breakingLines('zh'),
    ),
  },
  {
    needs: WORLD_SCRIPTS,
    holds: anyOf(WORLD_SCRIPTS, JOINERS, IN_T1, IN_LGR, IN_T2A, /[Ḁ-ỹ]/),
    hasRightToLeft: true,
    // Only the regular face has every script. With none named, XeTeX finds each word's own.
    xelatexLines: inXelatex(
      '\\defaultfontfeatures{Extension=.otf, Script=Default, AutoFakeBold, AutoFakeSlant}',
      '\\setmainfont{FreeSerif}',
      '\\setsansfont{FreeSerif}',
      '\\setmonofont{FreeSerif}',
      '\\TeXXeTstate = 1',
      ...breakingLines('th'),
    ),
  },
];

const PDFLATEX = {holds: anyOf(IN_T1)};

export const typefaceFor = (text) =>
  TYPEFACES.find(({needs}) => needs.test(text)) ?? PDFLATEX;
