import {sum} from 'd3-array';
import {nodeCount} from '../algebra';

const PRODUCTS = new Set(['mul', 'div', 'neg']);

const isNumber = (node, value) =>
  node.type === 'number' && node.value === value;

const isReciprocal = ({type, args}) => type === 'div' && isNumber(args[0], 1);

const isInverse = ({type, args}) =>
  type === 'pow' && args[1].type === 'neg' && isNumber(args[1].args[0], 1);

const isHalf = (node) =>
  isNumber(node, 0.5) || (isReciprocal(node) && isNumber(node.args[1], 2));

/** What a product or quotient is made of, above and below its bar. */
function factorsOf(node) {
  if (isInverse(node)) return factorsOf(node.args[0]);
  if (isReciprocal(node)) return factorsOf(node.args[1]);
  return PRODUCTS.has(node.type) ? node.args.flatMap(factorsOf) : [node];
}

const termsOf = (node) =>
  node.type === 'add' ? node.args.flatMap(termsOf) : [node];

function partsOf(node) {
  const {type, args = []} = node;
  if (type === 'add') return termsOf(node);
  if (PRODUCTS.has(type) || isInverse(node)) return factorsOf(node);
  return type === 'pow' && isHalf(args[1]) ? [args[0]] : args;
}

/** Leaves minus signs out, and is the same for x/2 and ½x, or √x and x^½. */
const partCount = (node) =>
  node.type === 'neg'
    ? partCount(node.args[0])
    : 1 + sum(partsOf(node), partCount);

/** Minus signs, but for those of exponents, which spell a quotient. */
const signCount = ({type, args = []}) =>
  Number(type === 'neg') + sum(type === 'pow' ? [args[0]] : args, signCount);

/** Whether an answer has no more nodes than the target, or only by its spelling. */
export function isAsSimple(answer, target) {
  if (nodeCount(answer) <= nodeCount(target)) return true;
  // Turning a difference round, as in -(2-x), takes a second sign.
  return (
    partCount(answer) <= partCount(target) &&
    signCount(answer) <= 2 * signCount(target)
  );
}
