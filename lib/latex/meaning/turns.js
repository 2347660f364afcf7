import {findNode, isLetterless, mapArgs} from '../expression';
import {place} from './pieces';

/** The factors `above` and `below` the line of a product or a quotient. */
export function factorsOf(node, above = [], below = []) {
  if (node.type === 'mul' || node.type === 'neg') {
    node.args.forEach((arg) => factorsOf(arg, above, below));
  } else if (node.type === 'div') {
    factorsOf(node.args[0], above, below);
    factorsOf(node.args[1], below, above);
  } else above.push(node);
  return {above, below};
}

export const isInDegrees = ({type, args, holdsAngle = false}) =>
  holdsAngle ||
  type === 'degrees' ||
  (type === 'add' && args.some(isInDegrees));

export const isTurn = ({value}) => value === 180 || value === 360;

const isPi = ({name, text}) => name === 'pi' || /^3\.14/.test(text);

const dividesBy = (term, top, bottom) =>
  findNode(
    term,
    (node) =>
      node.type === 'div' &&
      factorsOf(node).above.includes(top) &&
      factorsOf(node).below.includes(bottom),
  ) !== null;

/** A term's 180 or 360 whose degree sign doesn't match that across the line. */
function mismatchedTurnIn(node) {
  const {above, below} = factorsOf(node);
  const angles = [above, below].map((side) => side.filter(isInDegrees));
  if (angles.flat().length !== 1) return null;
  const [[over], [under]] = angles;
  if (over) {
    const turn = below.find(isTurn);
    // 90/360·360° is a share of an angle, and 90°/360 a share of the turn.
    const converts =
      above.some(isPi) ||
      (dividesBy(node, over, turn) && !isTurn(over.args?.[0] ?? over));
    return converts ? turn : null;
  }
  const dividesPlainNumber =
    under.type === 'degrees' &&
    isTurn(under.args[0]) &&
    (above.every(isLetterless) ||
      above.some(({holdsPlainNumber}) => holdsPlainNumber));
  return dividesPlainNumber ? under : above.find(isTurn);
}

/** In 30°·π/180 and 360/30°, the 180 and the 360 are degrees too. 40/360° is 40/360. */
export function withTurnsMarked(node, outerTurn) {
  if (node === outerTurn)
    return place(
      node.type === 'degrees'
        ? {...node.args[0]}
        : {type: 'degrees', args: [node]},
      node,
    );
  if (!['mul', 'neg', 'div'].includes(node.type))
    return mapArgs(node, (arg) => withTurnsMarked(arg));
  // A part of a term is never judged apart from the rest.
  const turn = outerTurn ?? mismatchedTurnIn(node) ?? false;
  return mapArgs(node, (arg) => withTurnsMarked(arg, turn));
}
