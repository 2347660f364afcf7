import {mapArgs} from '../expression';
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

const isInDegrees = ({type, args}) =>
  type === 'degrees' || (type === 'add' && args.some(isInDegrees));

function unmarkedTurnIn(node) {
  const {above, below} = factorsOf(node);
  const converts =
    above.some(isInDegrees) &&
    above.some(({name}) => name === 'pi') &&
    !below.some(isInDegrees);
  return converts
    ? below.find(({value}) => value === 180 || value === 360)
    : null;
}

/** In 30°·π/180 and 60°/360·2πr, the 180 and the 360 are degrees too. */
export function withTurnsMarked(node, outerTurn) {
  if (node === outerTurn) return place({type: 'degrees', args: [node]}, node);
  const turn = outerTurn ?? unmarkedTurnIn(node);
  return mapArgs(node, (arg) => withTurnsMarked(arg, turn));
}
