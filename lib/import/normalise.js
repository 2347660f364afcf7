const FULL_WIDTH_OFFSET = 0xfee0;

const spellings = (characters, plain) =>
  [...characters].map((character) => [character, plain]);

const PLAIN_FORMS = new Map([
  ...spellings('\r\v\f\u0085\u2028\u2029', '\n'),
  ...spellings('\u00a0\u2002\u2003\u2007\u2009\u200a\u202f\u3000', ' '),
  // Marks that show nothing, and the noncharacters that we use to hold places.
  ...spellings(
    '\0\x1a\u00ad\u200b\u200e\u200f\u2060\u2061\u2062\ufeff\ufdd0\ufdd2\ufdd3\ufdd4\ufdd5',
    '',
  ),
  ['ﬀ', 'ff'],
  ['ﬁ', 'fi'],
  ['ﬂ', 'fl'],
  ['ﬃ', 'ffi'],
  ['ﬄ', 'ffl'],
]);

// Chinese and Japanese prose keeps its own punctuation.
const FULL_WIDTH_SIGNS = '０-９Ａ-Ｚａ-ｚ＃-＆＊＋－／＜-＞［-｀｛-｝';
const HAN_OR_KANA = /[\u3040-\u9fff]/;

const unusual = (fullWidth) =>
  new RegExp(`[${[...PLAIN_FORMS.keys()].join('')}${fullWidth}]`, 'g');
const UNUSUAL = unusual('！-～〖〗');
const UNUSUAL_AMONG_HAN = unusual(FULL_WIDTH_SIGNS);

// eslint-disable-next-line no-control-regex -- recognisers that run in a terminal print these
const TERMINAL_COLOR = /\x1b\[[\d;]*m/g;

// Word groups the parts of a copied equation with these.
const WORD_BRACKETS = {'〖': '(', '〗': ')'};

const plainForm = (character) =>
  PLAIN_FORMS.get(character) ??
  WORD_BRACKETS[character] ??
  String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET);

/** The text as a clean file would have it, whatever saved or typed it. */
export const normalise = (text, isAmongHan = HAN_OR_KANA.test(text)) =>
  text
    .replaceAll('\r\n', '\n')
    .replace(TERMINAL_COLOR, '')
    .replace(isAmongHan ? UNUSUAL_AMONG_HAN : UNUSUAL, plainForm)
    .normalize();

const STRETCH = 100000;
// Nothing joins with the character before one of these.
const STANDS_ALONE = /[ -~\u4e00-\u9fff]/g;

export function* normaliseInSteps(text) {
  const isAmongHan = HAN_OR_KANA.test(text);
  const stretches = [];
  let start = 0;
  while (start < text.length) {
    STANDS_ALONE.lastIndex = start + STRETCH;
    const end = STANDS_ALONE.exec(text)?.index ?? text.length;
    stretches.push(normalise(text.slice(start, end), isAmongHan));
    start = end;
    yield 0;
  }
  return stretches.join('');
}
