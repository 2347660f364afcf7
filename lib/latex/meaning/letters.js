import {build, findNode} from '../expression';
import {placeFrom, readValue} from './arithmetic';
import {readChoices} from './counting';
import {readSlashedDerivative} from './derivatives';
import {leadingPoints, nameWithSubscript} from './names';
import {argumentPieces, isPlain, place, startsOperand} from './pieces';
import {applySuperscript, raise} from './powers';
import {broken, forDisplay} from './trouble';
import {readApplication, readIndexed, readPrimed} from './user-functions';

const NAME_MARKS = new Map([
  ['*', 'star'],
  ['\\ast', 'star'],
  ['\\star', 'star'],
  ['+', 'plus'],
  ['-', 'minus'],
]);
const FIGURE_POINTS = {triangle: 3, odot: 1};
const TIME_DERIVATIVES = {dot: 1, ddot: 2};

/** Reads `letters` with the scripts of `piece`, as a variable or a function. */
function readNamed(letters, piece, cursor) {
  const {context} = cursor;
  const {scripts} = piece;
  const name = nameWithSubscript(letters, piece);
  const special =
    (scripts?.sub && readIndexed(letters, piece, cursor)) ||
    readApplication(name, piece, cursor) ||
    (scripts && readPrimed(name, piece, context));
  if (special) return special;
  if (!scripts) return place(build.symbol(name), piece);
  // With a subscript below it, the (3) of x_i^{(3)} is one more index.
  if (scripts.sub && scripts.sup?.length === 3 && scripts.sup[2].name === ')')
    throw forDisplay(piece);
  const primed = name.replace(/_|$/, `${"'".repeat(scripts.primes)}$&`);
  const symbol = place(build.symbol(primed), piece);
  if (!scripts.sub && scripts.primes === 0) symbol.end = scripts.start;
  return applySuperscript(symbol, piece, context);
}

/** The sign on x^* or V^+ is part of the name. */
function readScripted(piece, cursor) {
  const {text, scripts} = piece;
  const mark = scripts.sup?.length === 1 && NAME_MARKS.get(scripts.sup[0].name);
  if (!mark)
    return readChoices(piece, cursor.context) ?? readNamed(text, piece, cursor);
  // e^-x is a power that lost its braces.
  if (mark !== 'star' && startsOperand(cursor.pieces[cursor.at]))
    throw broken(piece);
  return readNamed(
    `${mark}:${text}`,
    {...piece, scripts: {...scripts, sup: null, start: piece.end}},
    cursor,
  );
}

/** After a, b and c, the d of dx is one more coefficient. */
function isDifferential(piece, next, context) {
  if (context.variables.includes('d') || next.text === 'd') return false;
  if (piece.upright && !next.upright) return true;
  return !context.hasLetterC && /^([r-z]|theta)$/.test(next.text);
}

export function readLetter(piece, cursor) {
  const {context} = cursor;
  const {text, scripts} = piece;
  const next = cursor.pieces[cursor.at];
  if (piece.upright && !'deij'.includes(text))
    context.hasUprightVariables = true;
  if (text === 'c') context.hasLetterC = true;
  const derivative = text === 'd' && readSlashedDerivative(cursor);
  if (derivative) return derivative;
  if (scripts) return readScripted(piece, cursor);
  // m∠A is the measure of the angle.
  if (text === 'm' && next?.kind === 'angle')
    return readAngle(cursor.pieces[cursor.at++], cursor);
  // Δx and dx are each one quantity.
  const isChange =
    next?.kind === 'letter' &&
    (text === 'Delta' ||
      (text === 'd' && isDifferential(piece, next, context)));
  if (!isChange) return readNamed(text, piece, cursor);
  cursor.at++;
  return readNamed(
    `${text}:${next.text}`,
    {...next, start: piece.start},
    cursor,
  );
}

/** △ABC and ⊙M are each one name. Before anything else, △ is a recogniser's Δ. */
export function readFigure(piece, cursor) {
  const points = leadingPoints(cursor.pieces.slice(cursor.at, cursor.at + 3));
  if (piece.text === 'triangle' && points.length < 2)
    return readLetter({...piece, text: 'Delta'}, cursor);
  // After a factor, ⊙ is a product of its own.
  if (points.length !== FIGURE_POINTS[piece.text] || cursor.at > 1)
    throw forDisplay(piece);
  cursor.at += points.length;
  return placeFrom(
    build.symbol(`${piece.text}:${points.join('')}`),
    piece,
    cursor,
  );
}

/** ∠ABC, ∠A and ∠1 are each one angle. */
export function readAngle(piece, cursor) {
  const following = cursor.pieces.slice(cursor.at, cursor.at + 3);
  const points = leadingPoints(following);
  const [next] = following;
  if (
    points.length === 0 &&
    (isPlain(next, 'letter') || isPlain(next, 'number'))
  ) {
    points.push(next.text);
  }
  if (points.length === 0 || piece.scripts) throw forDisplay(piece);
  cursor.at += points.length;
  return placeFrom(build.symbol(`angle:${points.join('')}`), piece, cursor);
}

/** A quantity named in words: \text{speed}. */
export function readWords(piece, cursor) {
  const next = cursor.pieces[cursor.at];
  const isName =
    !/[_:.\d\\(){}[\]]/.test(piece.text) &&
    (!next || /sign|times|divide|relation/.test(next.kind));
  if (!isName) throw forDisplay(piece);
  return readNamed(`text:${piece.text}`, piece, cursor);
}

function markedName(mark, pieces, content) {
  if (
    pieces.length === 1 &&
    pieces[0].kind !== 'bracket' &&
    content.type === 'symbol'
  ) {
    return `${mark}:${content.name}`;
  }
  const points = leadingPoints(pieces);
  return points.length === pieces.length ? `${mark}:${points.join('')}` : null;
}

const isComplexLetter = ({type, name}) =>
  type === 'symbol' && /^[ijzw](_|$)/.test(name);

export function readAccent(piece, cursor) {
  const {context} = cursor;
  const mark = piece.text;
  const pieces = argumentPieces(piece.node.args[0], piece);
  const content = readValue(pieces, context);
  const order = TIME_DERIVATIVES[mark];
  if (order && context.timeDerivatives && content.type === 'symbol') {
    const rate = {type: 'derivative', variable: 't', order, args: [content]};
    return raise(place(rate, piece.node), piece, cursor);
  }
  const name = markedName(mark, pieces, content);
  if (name && !(name.includes('_') && piece.scripts?.sub)) {
    return readNamed(name, piece, cursor);
  }
  // Over anything else, a bar may be a mean or the digits of a number.
  const isConjugate =
    mark === 'bar' &&
    (pieces[0].kind === 'bracket' || findNode(content, isComplexLetter));
  if (isConjugate) {
    return raise(place(build.call('conj', content), piece.node), piece, cursor);
  }
  if (mark === 'underline') return raise(content, piece, cursor);
  throw forDisplay(piece);
}
