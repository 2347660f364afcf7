import {
  placeFrom,
  readScript,
  readSigned,
  readTerm,
  readValue,
} from './arithmetic';
import {readFactor} from './factors';
import {nameWithSubscript} from './names';
import {isRoundBracket, place, startsOperand} from './pieces';
import {raise} from './powers';
import {forDisplay} from './trouble';

export const isDifferentialSign = (piece) =>
  (piece?.kind === 'partial' ||
    (piece?.kind === 'letter' && piece.text === 'd')) &&
  !piece.scripts?.sub &&
  !piece.scripts?.primes;

function orderOf(piece, context) {
  if (!piece.scripts?.sup) return 1;
  const {value} = readScript(piece.scripts.sup, context);
  if (!Number.isInteger(value) || value === 0) throw forDisplay(piece);
  return value;
}

/** The variables and orders in dx² or ∂x∂y, or null for any other denominator. */
function stepsIn(bottom, context) {
  const steps = [];
  for (let at = 0; at < bottom.length; at += 2) {
    const [sign, letter] = [bottom[at], bottom[at + 1]];
    if (!isDifferentialSign(sign) || letter?.kind !== 'letter') return null;
    if (letter.scripts?.primes) throw forDisplay(letter);
    steps.push({
      variable: nameWithSubscript(letter.text, letter),
      order: orderOf(sign, context) * orderOf(letter, context),
    });
  }
  return steps;
}

/** What d/dx acts on: its bracket if it has one, or else the rest of the term. */
function readOperand(piece, cursor) {
  const [next, after] = cursor.pieces.slice(cursor.at, cursor.at + 2);
  if (!startsOperand(next) || piece.scripts) throw forDisplay(piece);
  const isEnclosed =
    next.kind === 'bracket' && !next.scripts && after?.kind !== 'bracket';
  if (!isEnclosed) return readSigned(cursor, readTerm);
  // d/dx (x+1)e^x could end at the bracket or at the term.
  if (startsOperand(after)) throw forDisplay(after);
  return readFactor(cursor);
}

/** Reads a fraction such as dy/dx or ∂/∂x, or gives null for an ordinary one. */
export function readDerivative(piece, top, bottom, cursor) {
  if (!isDifferentialSign(top[0]) || !isDifferentialSign(bottom[0]))
    return null;
  const {context} = cursor;
  const steps = stepsIn(bottom, context);
  if (!steps) {
    if (startsOperand(bottom[1])) throw forDisplay(piece);
    return null;
  }
  const total = steps.reduce((sum, {order}) => sum + order, 0);
  const next = cursor.pieces[cursor.at];
  const isAtPoint =
    top.length > 1 && isRoundBracket(next) && next.body.length === 1;
  if (total !== orderOf(top[0], context) || isAtPoint) throw forDisplay(piece);
  const body =
    top.length > 1
      ? readValue(top.slice(1), context)
      : readOperand(piece, cursor);
  const derivative = steps.reduceRight((inner, step) => {
    const node = {type: 'derivative', ...step, args: [inner]};
    if (top[0].kind === 'partial') node.partial = true;
    return top.length > 1
      ? place(node, piece.node)
      : placeFrom(node, piece, cursor);
  }, body);
  return raise(derivative, piece, cursor);
}

/** Reads dy/dx or d/dx from its first d, which is already taken, or gives null. */
export function readSlashedDerivative(cursor) {
  const {pieces, at} = cursor;
  const slashAt = pieces[at]?.kind === 'letter' ? at + 1 : at;
  const bottom = pieces.slice(slashAt + 1, slashAt + 3);
  const isSlashed =
    pieces[slashAt]?.text === '/' &&
    isDifferentialSign(bottom[0]) &&
    bottom[1]?.kind === 'letter';
  if (!isSlashed || !isDifferentialSign(pieces[at - 1])) return null;
  const range = {start: pieces[at - 1].start, end: bottom[1].end};
  cursor.at = slashAt + 3;
  return readDerivative(
    {...range, node: range},
    pieces.slice(at - 1, slashAt),
    bottom,
    cursor,
  );
}
