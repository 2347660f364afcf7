import {isPlain} from './piece';
import {forDisplay} from '../trouble';
import {WIDE_GAP} from './vocabulary';

// How digits and marks make one number. A blank stands for a thin space.
const FORMATS = [
  {pattern: /^\d*\.\d+$/, decimalMark: '.'},
  {pattern: /^[1-9]\d{0,2},000$/, decimalMark: '.'},
  {pattern: /^\d+,\d+$/, decimalMark: ','},
  {pattern: /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/, decimalMark: '.'},
  {pattern: /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/, decimalMark: ','},
  {pattern: /^\d{1,3}( \d{3})*(\.(\d{3} )*\d+)?$/, decimalMark: '.'},
  {pattern: /^\d{1,3}( \d{3})*,(\d{3} )*\d+$/, decimalMark: ','},
];
// A thousand and a half in English, one and a half in German.
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2},(?!000)\d{3}$/;
const PLAIN_DECIMAL = /^\d+\.\d+$/;
const DECIMAL_COMMA = /\b0,\d|\d,(\d{1,2}|\d{4,})(?!\d)/;
const DECIMAL_POINT = /\d\s*\.\s*\d/;

function digitsOf(written) {
  if (PLAIN_DECIMAL.test(written)) return written;
  const format = FORMATS.find(({pattern}) => pattern.test(written));
  if (!format) return null;
  const [whole, decimals] = written
    .split(format.decimalMark)
    .map((part) => part.replace(/\D/g, ''));
  return decimals ? `${whole || '0'}.${decimals}` : whole;
}

/** The number that starts at `from`, as written, and the index after it. */
function scanNumeral(pieces, from, isMark) {
  let written = '';
  let at = from;
  while (at === from || !pieces[at - 1].scripts) {
    const piece = pieces[at];
    const next = pieces[at + 1];
    if (piece?.strike !== pieces[from].strike) break;
    if (piece?.kind === 'number' && (at === from || piece.gap < WIDE_GAP)) {
      written += (at === from ? '' : ' ') + (piece.written ?? piece.text);
      at += 1;
    } else if (
      next?.kind === 'number' &&
      next.gap === 0 &&
      isMark(piece, next)
    ) {
      written += piece.text + (next.written ?? next.text);
      at += 2;
    } else break;
  }
  return {written, after: at};
}

function joinAtMarks(pieces, isMark, canStart, isDoubtful) {
  const joined = [];
  for (let at = 0; at < pieces.length;) {
    const first = pieces[at];
    const numeral =
      canStart(first, pieces[at - 1]) && scanNumeral(pieces, at, isMark);
    if (numeral && numeral.after > at + 1) {
      const {written, after} = numeral;
      const {end, scripts} = pieces[after - 1];
      const text = digitsOf(written);
      if (!text || isDoubtful?.(written)) throw forDisplay({...first, end});
      joined.push({...first, kind: 'number', text, written, end, scripts});
      at = after;
    } else {
      joined.push(first);
      at++;
    }
  }
  return joined;
}

const isNumber = ({kind}) => kind === 'number';

const isSureMark = (piece) =>
  piece.kind === 'point' || (piece.text === ',' && piece.isBraced);

const startsNumeral = (piece, previous) =>
  isNumber(piece) ||
  (piece.kind === 'point' && !/number|letter|close|point/.test(previous?.kind));

/** Joins digits across points, braced commas and thin spaces. */
export const joinNumerals = (pieces) =>
  joinAtMarks(pieces, isSureMark, startsNumeral);

// In a list, a blank follows the comma and none comes before it.
const isTightComma = (piece, next) =>
  piece.text === ',' &&
  piece.gap === 0 &&
  (piece.afterBlank || !next.afterBlank);

/** Whether the piece at `at` is a comma that could be part of a number. */
export const isCommaInDigits = (pieces, at) =>
  isPlain(pieces[at - 1], 'number') &&
  pieces[at + 1]?.kind === 'number' &&
  pieces[at + 1].gap === 0 &&
  isTightComma(pieces[at], pieces[at + 1]);

/** Joins digits across bare commas. For places where no list could stand. */
export function joinAtCommas(pieces, context) {
  const joined = joinAtMarks(
    pieces,
    isTightComma,
    isNumber,
    (written) =>
      THOUSANDS_OR_DECIMAL.test(written) &&
      !DECIMAL_COMMA.test(context.source) &&
      !DECIMAL_POINT.test(context.source),
  );
  context.hasDecimalCommas ||= joined.length < pieces.length;
  return joined;
}

/** Beside a decimal point, the comma of 12,500 can only group thousands. */
export function exactDigits({text, written}, source) {
  const isGrouped =
    written && THOUSANDS_OR_DECIMAL.test(written) && DECIMAL_POINT.test(source);
  return isGrouped ? written.replace(',', '') : text;
}
