// How far the argument of a function reaches where it has no brackets.
import {build, findNode, freeSymbols, isLetterless} from '../expression';
import {
  checkAdjacent,
  placeFrom,
  productOf,
  readSigned,
  readValue,
  startsPowerOfTen,
} from './arithmetic';
import {readFactor} from './factors';
import {isPlain, isUnitName, startsOperand} from './pieces';
import {endsInDegrees} from './powers';
import {forDisplay} from './trouble';

const ENDS_ARGUMENT = new Set(['function', 'operator', 'words', 'angle']);
const TAKE_MATRICES = new Set(['det', 'rank', 'trace']);

const isFunctionOfItsOwn = ({type, args}) =>
  type === 'call' ||
  type === 'apply' ||
  type === 'derivative' ||
  (type === 'pow' && args[0].name === 'e');

/** Vectors, differentials and units stand outside a bare argument. */
function mayJoinArgument(row, {pieces, at, context}) {
  const [before, piece, after] = pieces.slice(at - 1, at + 2);
  if (piece?.kind === 'table') return TAKE_MATRICES.has(row.name);
  if (!startsOperand(piece) || ENDS_ARGUMENT.has(piece.kind)) return false;
  const isVector = piece.kind === 'accent' && /^(vec|hat)$/.test(piece.text);
  const isDifferential =
    piece.text === 'd' && !piece.scripts && after?.kind === 'letter';
  const isSetOff =
    piece.gap > 0 && before.kind === 'letter' && !context.hasUprightVariables;
  const isUnit =
    piece.upright && isUnitName(piece.text) && (piece.isText || isSetOff);
  return !isVector && !isDifferential && !isUnit;
}

/** In sin x(1+x), the x is no function of what follows it. */
function readArgumentFactor(cursor) {
  const {pieces, at, context} = cursor;
  const isLetterBeforeBracket =
    pieces[at]?.kind === 'letter' &&
    pieces[at + 1]?.kind === 'bracket' &&
    !/^([fgh]|Gamma)$/.test(pieces[at].text) &&
    !context.functions.includes(pieces[at].text);
  if (!isLetterBeforeBracket) return readFactor(cursor);
  cursor.at++;
  return readValue([pieces[at]], context);
}

/** The 2x of sin 2x cos x: factors side by side, up to the next function. */
function readBareArgument(row, cursor) {
  const {pieces} = cursor;
  const first = pieces[cursor.at];
  const factors = [readArgumentFactor(cursor)];
  let hasVariable = false;
  const isClosed = first.kind === 'bracket' || first.kind === 'table';
  while (
    !isClosed &&
    mayJoinArgument(row, cursor) &&
    factors.at(-1).type !== 'degrees'
  ) {
    const {at} = cursor;
    const piece = pieces[at];
    // The angle of cos x(1+x) is complete at the x.
    if (
      row.inverse &&
      piece.kind === 'bracket' &&
      /^(x|theta)$/.test(factors.at(-1).name)
    )
      break;
    checkAdjacent(pieces[at - 1], piece);
    const factor = readArgumentFactor(cursor);
    hasVariable ||= !isLetterless(factors.at(-1));
    if (
      findNode(factor, isFunctionOfItsOwn) &&
      (hasVariable || (piece.kind !== 'root' && !isLetterless(factor)))
    ) {
      // Kept, so that the factor is read once however deeply such calls nest.
      cursor.pieces[at] = {
        ...piece,
        kind: 'read',
        value: factor,
        after: cursor.at,
      };
      cursor.at = at;
      break;
    }
    // Nothing says whether ln x(1+x) ends at the x.
    if (hasVariable && /bracket|fraction/.test(piece.kind))
      throw forDisplay(piece);
    factors.push(factor);
  }
  return productOf(factors, first, pieces[cursor.at - 1]);
}

/** sin π/6 is the sine of π/6, but cos θ/2 could be either. */
function readSlashedAngle(angle, cursor) {
  const slash = cursor.pieces[cursor.at];
  if (slash?.text !== '/' || !isPlain(cursor.pieces[cursor.at + 1], 'number'))
    return angle;
  if (angle.type === 'degrees') return angle;
  if (!freeSymbols(angle).includes('pi')) throw forDisplay(slash);
  cursor.at++;
  return placeFrom(build.div(angle, readFactor(cursor)), angle, cursor);
}

/** Nobody means the sine of 2 in sin 2·15° or sin 2π·50·t, nor says where its angle ends. */
function checkAngleEnds(angle, {pieces, at}) {
  const [sign, next] = pieces.slice(at, at + 2);
  if (sign?.kind !== 'times' || !next) return;
  if (next.kind === 'function' || next.text === 'e') return;
  const [first, ...others] = angle.type === 'mul' ? angle.args : [angle];
  const isCoefficient =
    (first.value === 2 && others.every(({name}) => name === 'pi')) ||
    (endsInDegrees(next) && isLetterless(angle) && angle.type !== 'degrees');
  if (isCoefficient) throw forDisplay({start: angle.start, end: next.end});
}

/** The argument of log 1.8×10⁻⁵ is all of that number, but ln 2×10³ may be a multiple of ln 2. */
function readPowerOfTen(mantissa, cursor) {
  const isScientific =
    mantissa.type === 'number' &&
    mantissa.value < 10 &&
    startsPowerOfTen(cursor.pieces, cursor.at);
  if (!isScientific) return mantissa;
  const sign = cursor.pieces[cursor.at++].text;
  const power = readFactor(cursor);
  const number = productOf(
    [mantissa, power],
    mantissa,
    cursor.pieces[cursor.at - 1],
    sign,
  );
  if (Number.isInteger(mantissa.value) && power.args[1]?.type !== 'neg')
    throw forDisplay(number);
  return number;
}

/** ln 1/2 is no multiple of ln 1. */
function readReciprocal(one, cursor) {
  const [slash, next] = cursor.pieces.slice(cursor.at, cursor.at + 2);
  if (one.value !== 1 || slash?.text !== '/' || !next) return one;
  if (!/number|letter|root|bracket/.test(next.kind)) return one;
  cursor.at++;
  const quotient = placeFrom(build.div(one, readFactor(cursor)), one, cursor);
  const after = cursor.pieces[cursor.at];
  if (startsOperand(after) && after.kind !== 'function')
    throw forDisplay(slash);
  return quotient;
}

/** A bare argument, with what follows a sign and still belongs to it. */
export function readLongArgument(row, cursor) {
  const start = readSigned(cursor, () => readBareArgument(row, cursor));
  if (row.name === 'log' || row.name === 'ln')
    return readReciprocal(readPowerOfTen(start, cursor), cursor);
  if (row.angle === 'takes') checkAngleEnds(start, cursor);
  return row.inverse || row.angle ? readSlashedAngle(start, cursor) : start;
}
