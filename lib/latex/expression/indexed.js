import {add, mul, number, symbol} from './build';
import {findNode, mapArgs, substitute} from './walk';

const MOST_TERMS = 100;

const INDEX_ARITHMETIC = {
  add: (terms) => terms.reduce((sum, term) => sum + term),
  mul: (factors) => factors.reduce((product, factor) => product * factor),
  neg: ([operand]) => -operand,
};

const indexValue = ({type, value, args}) =>
  value ?? INDEX_ARITHMETIC[type]?.(args.map(indexValue)) ?? NaN;

function withTermsNamed(node) {
  const indices = node.indexed && node.args.map(indexValue);
  return indices && indices.every(Number.isSafeInteger)
    ? symbol(`${node.name}_${indices.join('')}`)
    : mapArgs(node, withTermsNamed);
}

/** A short sum or product of a_i, written out with a_1, a_2 and so on. Else null. */
export function writeOutIndexed({type, variable, args}) {
  if (type !== 'sum' && type !== 'product') return null;
  const [from, to] = args.slice(1).map(indexValue);
  const isShort =
    [from, to].every(Number.isSafeInteger) &&
    from <= to &&
    to - from < MOST_TERMS;
  if (!isShort || !findNode(args[0], ({indexed}) => indexed)) return null;
  const terms = Array.from({length: to - from + 1}, (_, offset) =>
    withTermsNamed(substitute(args[0], {[variable]: number(from + offset)})),
  );
  return (type === 'sum' ? add : mul)(...terms);
}
