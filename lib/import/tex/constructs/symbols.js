import {STYLE} from '../../draft';
import {each, rowsFrom} from '../../rows';

const LIGATURES = {
  '---': '—',
  '--': '–',
  '``': '“',
  "''": '”',
  '`': '‘',
  '!`': '¡',
  '?`': '¿',
  '<<': '«',
  '>>': '»',
  ',,': '„',
};
const LIGATURE = /---?|``?|''|[!?]`|<<|>>|,,/g;

const GERMAN_SHORTHANDS = {
  a: 'ä',
  o: 'ö',
  u: 'ü',
  A: 'Ä',
  O: 'Ö',
  U: 'Ü',
  s: 'ß',
  z: 'ß',
  '`': '„',
  "'": '“',
  '<': '«',
  '>': '»',
  '=': '-',
  '-': '',
  '|': '',
  '"': '',
};
const GERMAN = ['german', 'ngerman', 'austrian', 'naustrian'];

export const withLigatures = (text, style) =>
  style & STYLE.code
    ? text
    : text.replace(LIGATURE, (found) => LIGATURES[found]);

/** babel's shorthands, which begin with a double quote. */
export function readShorthand(text, {loaded}) {
  if (!text.includes('"')) return text;
  if (GERMAN.some((language) => loaded.has(language))) {
    return text.replace(
      /"(.)/g,
      (found, next) => GERMAN_SHORTHANDS[next] ?? found,
    );
  }
  return text.replaceAll('"--', '--');
}

// prettier-ignore
const WORD_SYMBOLS = {
  ss: 'ß', ae: 'æ', AE: 'Æ', oe: 'œ', OE: 'Œ', aa: 'å', AA: 'Å', o: 'ø', O: 'Ø',
  dj: 'đ', DJ: 'Đ', l: 'ł', L: 'Ł', i: 'ı', j: 'ȷ', S: '§', P: '¶', dag: '†', ddag: '‡', slash: '/',
  ...each('ldots dots textellipsis', '…'), ...each('euro texteuro EUR', '€'),
  ...each('pounds textsterling', '£'), ...each('copyright textcopyright', '©'),
  ...each('textdegree degree', '°'), ...each('textnumero No', '№'),
  ...each('guillemotleft guillemetleft flqq og', '«'),
  ...each('guillemotright guillemetright frqq fg', '»'),
  ...each('textquotedblleft grqq', '“'), textquotedblright: '”', glqq: '„',
  ...each('textquoteleft lq grq', '‘'), ...each('textquoteright rq', '’'), glq: '‚',
  ...each('textquotedbl dq', '"'), textquotesingle: "'", textasciigrave: '`',
  textbackslash: '\\', textasciitilde: '~', textasciicircum: '^', textbar: '|',
  textless: '<', textgreater: '>', textunderscore: '_', textdollar: '$',
  textbraceleft: '{', textbraceright: '}', lbrack: '[', rbrack: ']',
  textendash: '–', textemdash: '—', textbullet: '•', textperiodcentered: '·',
  textexclamdown: '¡', textquestiondown: '¿', textsection: '§', textdagger: '†',
  textregistered: '®', texttrademark: '™', textcelsius: '°C', textmu: 'µ',
  texttimes: '×', textdiv: '÷', textpm: '±', textminus: '−', textcent: '¢',
  textonehalf: '½', textonequarter: '¼', textthreequarters: '¾', textyen: '¥',
  textordmasculine: 'º', textordfeminine: 'ª', no: 'nº', ier: 'er', iere: 're', ieme: 'e',
  textperthousand: '‰', textasteriskcentered: '*', textrightarrow: '→',
};

// These leave the blank after them alone.
const SYMBOLS = {
  ...rowsFrom(each('% $ & # _ { } TeX LaTeX'), (_, name) => name),
  ...each(
    ', ; : > quad qquad enspace enskip thinspace space nobreakspace hfill hfil',
    ' ',
  ),
  ...each('- / @ ! xspace', ''),
  ' ': ' ',
  '\n': ' ',
  '\t': ' ',
  '': '',
  LaTeXe: 'LaTeX2e',
};

// prettier-ignore
const ACCENTS = {
  '`': '\u0300', "'": '\u0301', '^': '\u0302', '~': '\u0303', '=': '\u0304',
  u: '\u0306', '.': '\u0307', '"': '\u0308', r: '\u030a', H: '\u030b',
  v: '\u030c', d: '\u0323', c: '\u0327', k: '\u0328', b: '\u0331', t: '\u0361',
};

const accent = (mark) => (reader, name) => {
  const {scanner, draft} = reader;
  scanner.skipBlanks();
  const written = scanner.take(/\\[ij]\b ?/y) ?? scanner.argument();
  const letters = written.trim().replace(/^\\(?=[ij]$)/, '');
  if (letters.includes('\\')) reader.read(letters);
  else
    draft.text(
      letters ? letters.replace(/^./u, `$&${mark}`).normalize() : name[1],
    );
};

/** pifont's numbers. Unicode has most of Zapf Dingbats in the same order. */
function dingbat(code) {
  if (code >= 172 && code <= 181) return String.fromCharCode(code + 0x23b4);
  return code >= 49 && code <= 71 ? String.fromCharCode(code + 0x26e0) : '•';
}

export const commands = {
  ...rowsFrom(
    SYMBOLS,
    (text) =>
      ({draft}) =>
        draft.text(text),
  ),
  ...rowsFrom(WORD_SYMBOLS, (text) => ({scanner, draft}) => {
    draft.text(text);
    if (!'…€“”«»'.includes(text)) scanner.skipBlanks();
  }),
  ...rowsFrom(ACCENTS, accent),
  ding: ({scanner, draft}) => draft.text(dingbat(Number(scanner.name()))),
};
