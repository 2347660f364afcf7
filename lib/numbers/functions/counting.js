import * as Complex from '../complex';
import {gcd} from '../integers';
import * as Rational from '../rational';
import {atGammaPoles} from './breaks';
import {complexGamma, gamma} from './special';

const isCount = (r) => r.den === 1 && r.num >= 0;

/** top (top - step) (top - 2 step) …, with `count` factors. */
function fallingProduct(top, count, step = 1) {
  let product = 1;
  for (
    let index = 0;
    index < count && product !== 0 && Number.isFinite(product);
    index++
  ) {
    product *= top - index * step;
  }
  return product;
}

function exactFallingProduct(top, count, step = 1) {
  const rough = fallingProduct(top, count, step);
  if (Number.isSafeInteger(rough)) return Rational.of(rough);
  if (count * Math.log2(top) > Rational.MAX_BITS) return null;
  let product = 1n;
  for (let index = 0; index < count; index++)
    product *= BigInt(top - index * step);
  return Rational.of(product);
}

function binomial(n, k) {
  if (!Number.isInteger(k))
    return gamma(n + 1) / (gamma(k + 1) * gamma(n - k + 1));
  const count = Number.isInteger(n) && n >= 0 ? Math.min(k, n - k) : k;
  if (count > Rational.MAX_BITS) return n > count ? Infinity : NaN;
  let product = count < 0 ? 0 : 1;
  for (let index = 1; index <= count; index++) {
    product = (product * (n - index + 1)) / index;
  }
  return product;
}

function exactBinomial(n, k) {
  if (!isCount(n) || !isCount(k) || k.num > n.num) return null;
  const count = Math.min(k.num, n.num - k.num);
  const top = exactFallingProduct(n.num, count);
  return top && Rational.div(top, exactFallingProduct(count, count));
}

const overWholeNumbers =
  (combine) =>
  (...values) =>
    values.every(Number.isInteger) ? values.reduce(combine) : NaN;
const overWholeRationals =
  (combine) =>
  (...values) =>
    values.every(Rational.isInteger) ? values.reduce(combine) : null;

const lcm = (a, b) => (a === 0 ? 0 : Math.abs((a / gcd(a, b)) * b));
const exactLcm = (a, b) =>
  Rational.isZero(a)
    ? a
    : Rational.abs(Rational.div(Rational.mul(a, b), Rational.gcd(a, b)));

export const COUNTING = [
  {
    name: 'factorial',
    spellings: [],
    real: (x) => gamma(x + 1),
    complex: (z) => complexGamma(Complex.add(z, Complex.ONE)),
    exact: (n) => (isCount(n) ? exactFallingProduct(n.num, n.num) : null),
    breaks: (x) => atGammaPoles(x + 1),
  },
  {
    name: 'doubleFactorial',
    spellings: [],
    real: (n) =>
      Number.isInteger(n) && n >= -1 ? fallingProduct(n, n / 2, 2) : NaN,
    exact: (n) =>
      isCount(n) ? exactFallingProduct(n.num, n.num / 2, 2) : null,
    matlab: null,
    discrete: true,
  },
  {
    name: 'binom',
    spellings: ['nCr'],
    arity: [2, 2],
    real: binomial,
    exact: exactBinomial,
    matlab: 'nchoosek',
  },
  {
    name: 'perm',
    spellings: ['nPr'],
    arity: [2, 2],
    real: (n, k) =>
      Number.isInteger(k) && k >= 0 ? fallingProduct(n, k) : NaN,
    exact: (n, k) => {
      if (!isCount(n) || !isCount(k)) return null;
      return k.num > n.num ? Rational.ZERO : exactFallingProduct(n.num, k.num);
    },
    matlab: null,
    discrete: true,
  },
  {
    name: 'gcd',
    spellings: ['gcd', 'hcf', 'mcd', 'ggT', 'pgcd'],
    arity: [2, Infinity],
    real: overWholeNumbers(gcd),
    exact: overWholeRationals(Rational.gcd),
    discrete: true,
  },
  {
    name: 'lcm',
    spellings: ['lcm', 'mcm', 'kgV', 'ppcm'],
    arity: [2, Infinity],
    real: overWholeNumbers(lcm),
    exact: overWholeRationals(exactLcm),
    discrete: true,
  },
];
