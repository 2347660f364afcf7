// Other ways to see a node, so that a pattern fits what is meant as well as what is written.
import {Form} from '../../algebra';
import {build} from '../../latex';
import {Rational} from '../../numbers';
import {formOf, isWhole, operandsOf, remembered, writtenLike} from '../nodes';

const E = build.symbol('e');
const TWO = build.number(2);
export const UNWRITTEN_TEN = build.number(10);

const GENERAL_CALLS = {
  exp: ([exponent]) => build.pow(E, exponent),
  sqrt: ([radicand]) => build.call('root', radicand, TWO),
  ln: ([argument]) => build.call('log', argument, E),
  log: ([argument, base = UNWRITTEN_TEN]) => build.call('log', argument, base),
};

/** ln as a logarithm with a base, √ as a root with an index, and exp as a power. */
export const generalView = (node) =>
  (node.type === 'call' && GENERAL_CALLS[node.name]?.(node.args)) || node;

/** The factors that are left when a whole number is taken out of them, or null. */
export function withoutMultiple(factors, whole) {
  const at = factors.findIndex(
    (factor) =>
      isWhole(factor) && factor.value > 0 && factor.value % whole === 0,
  );
  if (at < 0) return null;
  const left = factors[at].value / whole;
  return factors.flatMap((factor, index) => {
    if (index !== at) return [factor];
    return left === 1 ? [] : [build.number(left)];
  });
}

function rootOfEach(node, degree) {
  const args = node.args.map((arg) => exactRoot(arg, degree));
  return args.every(Boolean) ? {type: node.type, args} : null;
}

const EXACT_ROOTS = {
  number(node, degree) {
    const root = node.value > 0 && Rational.root(formOf(node).value, degree);
    return root ? writtenLike(Form.rational(root), node) : null;
  },
  pow({args: [base, exponent]}, degree) {
    const left = withoutMultiple(operandsOf(exponent, 'mul'), degree);
    if (!left) return null;
    return left.length === 0 ? base : build.pow(base, build.mul(...left));
  },
  mul: rootOfEach,
  div: rootOfEach,
};

const rootsOf = remembered(() => new Map());

/** What a node is a power of: 9x² is the square of 3x. Null if nothing tidy. */
export function exactRoot(node, degree) {
  const known = rootsOf(node);
  if (!known.has(degree))
    known.set(degree, EXACT_ROOTS[node.type]?.(node, degree) ?? null);
  return known.get(degree);
}
