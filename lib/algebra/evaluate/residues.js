import {Rational} from '../../numbers';
import {evaluateNode} from './nodes';
import * as Scalar from './scalar';

// 3^100000 mod 7 needs only the remainders of its parts.

/** A node's exact value as a BigInt, or null if it is too large or not whole. */
function* wholeOf(node, scope) {
  try {
    const exact = Scalar.rationalOf(yield* evaluateNode(node, scope));
    return exact && Rational.isInteger(exact) ? BigInt(exact.num) : null;
  } catch (error) {
    if (error.code === 'maths.overflow') return null;
    throw error;
  }
}

function* residueOfPower([base, exponent], modulus, scope) {
  const factor = yield* residueOf(base, modulus, scope);
  const times = yield* wholeOf(exponent, scope);
  if (factor === null || times === null || times < 0n) return null;
  const stepsPerDigit = modulus.toString(32).length ** 2;
  let power = 1n;
  for (const digit of times.toString(2)) {
    scope.budget.spend(stepsPerDigit);
    power = (power * power * (digit === '1' ? factor : 1n)) % modulus;
  }
  return power;
}

const FROM_RESIDUES = {
  add: (terms) => terms.reduce((a, b) => a + b),
  mul: (factors) => factors.reduce((a, b) => a * b),
  neg: ([residue]) => -residue,
};

function* residueOf(node, modulus, scope) {
  const whole = yield* wholeOf(node, scope);
  if (whole !== null) return whole % modulus;
  if (node.type === 'pow')
    return yield* residueOfPower(node.args, modulus, scope);
  if (!FROM_RESIDUES[node.type]) return null;
  const parts = [];
  for (const arg of node.args)
    parts.push(yield* residueOf(arg, modulus, scope));
  return parts.includes(null)
    ? null
    : FROM_RESIDUES[node.type](parts) % modulus;
}

/** The exact remainder of sums, products and powers of whole numbers. Null for anything else. */
export function* remainderOf([dividend, divisor], scope) {
  const modulus = yield* wholeOf(divisor, scope);
  const residue = modulus ? yield* residueOf(dividend, modulus, scope) : null;
  return residue === null
    ? null
    : Scalar.exactly(Rational.mod(Rational.of(residue), Rational.of(modulus)));
}
