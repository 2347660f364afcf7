import {build} from '../expression';
import {contentOf} from '../syntax';
import {placeFrom} from './arithmetic';
import {readTypedCount} from './counting';
import {readExponent} from './exponents';
import {scriptText} from './names';
import {exactDigits, flatten, isPlain, isRoundBracket, place} from './pieces';
import {endsInDegrees, raise} from './powers';
import {forDisplay} from './trouble';

const numberAt = (text, range) =>
  place({type: 'number', value: Number(text), text}, range);

/** The digits of an argument that is one whole number, or null. */
function wholeNumberIn(argument) {
  const pieces = flatten(contentOf(argument));
  return pieces.length === 1 && isPlain(pieces[0], 'number')
    ? pieces[0].text
    : null;
}

/** 2\frac{1}{2}: a whole number before a proper fraction of whole numbers. */
function readMixed(whole, cursor) {
  const {node} = cursor.pieces[cursor.at];
  const [top, bottom] = node.args.map(wholeNumberIn);
  if (!top || !bottom || Number(top) >= Number(bottom)) return null;
  cursor.at++;
  const part = build.div(
    numberAt(top, node.args[0]),
    numberAt(bottom, node.args[1]),
  );
  const args = [whole, place(part, node)];
  return placeFrom({type: 'add', mixed: true, args}, whole, cursor);
}

/** 2 1/2, typed with a blank that its slash doesn't have. */
function readTypedMixed(piece, cursor) {
  const [slash, bottom] = cursor.pieces.slice(cursor.at, cursor.at + 2);
  if (
    piece.written ||
    slash.afterBlank ||
    !isPlain(bottom, 'number') ||
    bottom.afterBlank
  )
    return null;
  const top = piece.text.slice(piece.blankAt);
  if (
    !/^[1-9]\d?$/.test(top) ||
    bottom.written ||
    Number(top) >= Number(bottom.text)
  )
    return null;
  cursor.at += 2;
  const part = build.div(numberAt(top, piece), numberAt(bottom.text, bottom));
  const args = [
    numberAt(piece.text.slice(0, piece.blankAt), piece),
    place(part, piece, bottom),
  ];
  return place({type: 'add', mixed: true, args}, piece, bottom);
}

const markedDigits = (piece, marks) =>
  isPlain(piece, 'accent') && marks.includes(piece.text)
    ? wholeNumberIn(piece.node.args[0])
    : null;

/** The digits under a bar, in brackets, or from one dotted digit to another. */
function scanPeriod(pieces, from) {
  const {body, scripts} = isRoundBracket(pieces[from]) ? pieces[from] : {};
  if (
    !scripts &&
    body?.length === 1 &&
    pieces[from - 1].kind === 'point' &&
    !body[0].scripts &&
    /^\d+$/.test(body[0].text)
  )
    return {digits: body[0].text, after: from + 1};
  const digits = markedDigits(pieces[from], ['bar', 'dot']);
  if (!digits) return null;
  const middle = isPlain(pieces[from + 1], 'number')
    ? pieces[from + 1].text
    : '';
  const closeAt = from + (middle ? 2 : 1);
  const last = markedDigits(pieces[closeAt], ['bar', 'dot']);
  return last
    ? {digits: digits + middle + last, after: closeAt + 1}
    : {digits, after: from + 1};
}

/** 0.1\overline{6} as the fraction that it is. */
function readRepeating(piece, cursor) {
  const [whole, decimals = ''] = piece.text.split('.');
  if (!decimals && cursor.pieces[cursor.at].kind !== 'point') return null;
  const period = scanPeriod(cursor.pieces, cursor.at + (decimals ? 0 : 1));
  if (!period) return null;
  // In 2.(3)(4), the 2. may number an exercise.
  if (cursor.pieces[period.after]?.kind === 'bracket' && !decimals) return null;
  cursor.at = period.after;
  const top =
    BigInt(whole + decimals + period.digits) - BigInt(whole + decimals);
  const bottom = '9'.repeat(period.digits.length) + '0'.repeat(decimals.length);
  const range = placeFrom({}, piece, cursor);
  return place(
    build.div(numberAt(String(top), range), numberAt(bottom, range)),
    range,
  );
}

/** The minutes and seconds of 30°15'20''. */
function readMinutes(degrees, cursor) {
  const terms = [...degrees.args];
  [1, 2].forEach((primes) => {
    const piece = cursor.pieces[cursor.at];
    if (piece?.kind !== 'number' || piece.scripts?.primes !== primes) return;
    if (piece.scripts.sup || piece.scripts.sub) throw forDisplay(piece);
    const parts = numberAt(String(60 ** primes), piece);
    terms.push(place(build.div(numberAt(piece.text, piece), parts), piece));
    cursor.at++;
  });
  if (terms.length === 1) return degrees;
  const args = [placeFrom(build.add(...terms), degrees, cursor)];
  return placeFrom({type: 'degrees', args}, degrees, cursor);
}

/** Where a point is also a times sign, 3.10^8 is 3×10⁸. A square beside π or another decimal is a length's. */
const mayBePowerOfTen = (piece, {source}) =>
  /^[2-9]\.10$/.test(piece.text) &&
  !endsInDegrees(piece) &&
  !(
    piece.scripts.sup &&
    scriptText(piece.scripts.sup) === '2' &&
    /\\pi|\d\.(?!10)\d/.test(source)
  );

/** Where decimals take a comma, 0,1(6) is 0.1666… to some and 0.1·6 to others. */
function checkBracketedPeriod(piece, {pieces, at}) {
  const [bracket, next] = pieces.slice(at, at + 2);
  const mayRepeat =
    /^\d+,\d{1,2}$/.test(piece.written) &&
    !bracket.scripts &&
    bracket.body.length === 1 &&
    isPlain(bracket.body[0], 'number') &&
    /^\d+$/.test(bracket.body[0].text) &&
    next?.kind !== 'bracket';
  if (mayRepeat) throw forDisplay({start: piece.start, end: bracket.end});
}

export function readNumber(piece, cursor) {
  const number = numberAt(exactDigits(piece, cursor.context.source), piece);
  if (piece.scripts) {
    if (mayBePowerOfTen(piece, cursor.context)) throw forDisplay(piece);
    number.end = piece.scripts.start;
    const raised = raise(number, piece, cursor);
    return raised.type === 'degrees' ? readMinutes(raised, cursor) : raised;
  }
  const next = cursor.pieces[cursor.at];
  if (!next) return number;
  if (isPlain(next, 'fraction') && !piece.text.includes('.')) {
    return readMixed(number, cursor) ?? number;
  }
  if (
    next.kind === 'fraction' &&
    endsInDegrees(next) &&
    !piece.text.includes('.')
  ) {
    const mixed = readMixed(number, cursor);
    return mixed ? raise(mixed, next, cursor) : number;
  }
  if (piece.blankAt && next.text === '/')
    return readTypedMixed(piece, cursor) ?? number;
  if (next.kind === 'accent' || next.kind === 'point') {
    return readRepeating(piece, cursor) ?? number;
  }
  if (isRoundBracket(next)) checkBracketedPeriod(piece, cursor);
  if (next.text === 'C' || next.text === 'P') {
    return readTypedCount(number, cursor) ?? number;
  }
  if (next.text === 'e' || next.text === 'E') {
    return readExponent(piece, cursor) ?? number;
  }
  return number;
}
