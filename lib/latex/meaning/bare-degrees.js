import {findNode, mapArgs} from '../expression';
import {place} from './pieces';
import {factorsOf} from './turns';

const ARITHMETIC = new Set(['number', 'add', 'neg', 'plusMinus', 'mul', 'div']);

const isPlain = (node) => !findNode(node, ({type}) => !ARITHMETIC.has(type));

const isSumWithUnknown = (node) =>
  node.type === 'add' &&
  findNode(node, ({type, name}) => type === 'symbol' && name !== 'pi') !== null;

function isAngle(node) {
  if (node.type === 'add') return node.args.some(isAngle);
  if (!['neg', 'mul', 'div'].includes(node.type))
    return node.type === 'degrees';
  const {above, below} = factorsOf(node);
  return above.filter(isAngle).length === 1 && !below.some(isAngle);
}

function marked(node) {
  const isSigned = node.type === 'neg' || node.type === 'plusMinus';
  if (isSigned || (node.type === 'add' && !node.mixed))
    return mapArgs(node, marked);
  return isPlain(node) ? place({type: 'degrees', args: [node]}, node) : node;
}

/** In 180° - 40 - 60 and 2x + 30° = 180, the plain numbers are degrees too. */
export function withBareDegreesMarked(written) {
  const node = mapArgs(written, withBareDegreesMarked);
  const {type, args} = node;
  const addsUp =
    type === 'add' ||
    (type === 'relation' && args.length === 2 && args.some(isSumWithUnknown));
  return addsUp && args.some(isAngle) ? mapArgs(node, marked) : node;
}
