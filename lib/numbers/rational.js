import {Refusal} from '../work';
import {
  bitLength,
  gcd as wholeGcd,
  magnitude,
  wholeRoot,
  wholeToNumber,
} from './integers';

// Rationals are {num, den} in lowest terms with den > 0. Both parts are Numbers
// while both fit, and BigInts otherwise: BigInt is very slow on Hermes.

const SAFE = Number.MAX_SAFE_INTEGER;
const fits = (whole) => whole <= SAFE && whole >= -SAFE;

/** Powers and counts that would need more bits than this give null. */
export const MAX_BITS = 12000;

function reduced(num, den) {
  if (!den) throw new Refusal('maths.undefined');
  const divisor = den < 0 ? -wholeGcd(num, den) : wholeGcd(num, den);
  return {num: num / divisor, den: den / divisor};
}

const narrowed = (r) =>
  fits(r.num) && fits(r.den) ? {num: Number(r.num), den: Number(r.den)} : r;

/** From whole Numbers or BigInts. Refuses a zero denominator as undefined. */
export function of(num, den = 1) {
  if (
    typeof num === 'number' &&
    typeof den === 'number' &&
    fits(num) &&
    fits(den)
  ) {
    if (num === 0 && den !== 0) return {num: 0, den: 1};
    return den === 1 ? {num, den} : reduced(num, den);
  }
  return narrowed(reduced(BigInt(num), BigInt(den)));
}

export const ZERO = of(0);
export const ONE = of(1);
export const MINUS_ONE = of(-1);
export const TWO = of(2);
export const HALF = of(1, 2);

/** The exact value of decimal digits such as '0.1'. */
export function fromDecimal(text) {
  const point = text.indexOf('.');
  if (point < 0 && text.length <= 15) return {num: Number(text), den: 1};
  const digits =
    point < 0 ? text : text.slice(0, point) + text.slice(point + 1);
  const places = point < 0 ? 0 : text.length - point - 1;
  return digits.length <= 15
    ? of(Number(digits), 10 ** places)
    : of(BigInt(digits), 10n ** BigInt(places));
}

export const isSmall = (r) => typeof r.num === 'number';
export const isZero = (r) => r.num === 0;
export const isOne = (r) => r.num === 1 && r.den === 1;
export const isInteger = (r) => r.den === 1 || r.den === 1n;
export const isNegative = (r) => r.num < 0;
export const sign = (r) => Number(r.num > 0) - Number(r.num < 0);
export const equals = (a, b) => a.num === b.num && a.den === b.den;
export const bits = (r) => Math.max(bitLength(r.num), bitLength(r.den));
export const numerator = (r) => of(r.num);
export const denominator = (r) => of(r.den);
export const toText = (r) => (isInteger(r) ? `${r.num}` : `${r.num}/${r.den}`);

const isOdd = (whole) =>
  typeof whole === 'number' ? whole % 2 !== 0 : whole % 2n !== 0n;
export const hasOddNumerator = (r) => isOdd(r.num);
export const hasOddDenominator = (r) => isOdd(r.den);

export function toNumber(r) {
  if (isSmall(r)) return r.num / r.den;
  if (r.den === 1n) return wholeToNumber(r.num);
  // Either part alone may be past the range of Numbers.
  const shift = Math.round(bitLength(r.den) - bitLength(r.num)) + 80;
  const scaled = wholeToNumber((r.num << BigInt(shift)) / r.den);
  const half = Math.trunc(shift / 2);
  return scaled * 2 ** -half * 2 ** (half - shift);
}

export const neg = (r) => (r.num === 0 ? r : {num: -r.num, den: r.den});
export const abs = (r) => (r.num < 0 ? neg(r) : r);

export function inverse(r) {
  if (r.num === 0) throw new Refusal('maths.undefined');
  return r.num < 0 ? {num: -r.den, den: -r.num} : {num: r.den, den: r.num};
}

const widened = (r) =>
  isSmall(r) ? {num: BigInt(r.num), den: BigInt(r.den)} : r;

// These cancel before they multiply, since the gcd of long numbers is what costs.

function addLarge(a, b) {
  const shared = wholeGcd(a.den, b.den);
  const num = a.num * (b.den / shared) + b.num * (a.den / shared);
  const divisor = wholeGcd(num, shared);
  return narrowed({
    num: num / divisor,
    den: (a.den / shared) * (b.den / divisor),
  });
}

function mulLarge(a, b) {
  const first = wholeGcd(a.num, b.den);
  const second = wholeGcd(b.num, a.den);
  return narrowed({
    num: (a.num / first) * (b.num / second),
    den: (a.den / second) * (b.den / first),
  });
}

export function add(a, b) {
  if (a.den === 1 && b.den === 1 && fits(a.num + b.num))
    return {num: a.num + b.num, den: 1};
  if (isSmall(a) && isSmall(b)) {
    const left = a.num * b.den;
    const right = b.num * a.den;
    const den = a.den * b.den;
    if (Math.abs(left) + Math.abs(right) <= SAFE && den <= SAFE) {
      return of(left + right, den);
    }
  }
  return addLarge(widened(a), widened(b));
}

export function mul(a, b) {
  if (a.num === 0 || b.num === 0) return ZERO;
  if (isSmall(a) && isSmall(b)) {
    const num = a.num * b.num;
    const den = a.den * b.den;
    if (fits(num) && den <= SAFE)
      return den === 1 ? {num, den} : reduced(num, den);
  }
  return mulLarge(widened(a), widened(b));
}

export const sub = (a, b) => add(a, neg(b));
export const div = (a, b) => mul(a, inverse(b));
export const compare = (a, b) => sign(sub(a, b));

export function floor(r) {
  const rest = r.num % r.den;
  const truncated = of((r.num - rest) / r.den);
  return rest < 0 ? add(truncated, MINUS_ONE) : truncated;
}

/** The remainder that has the sign of `b`. */
export const mod = (a, b) => sub(a, mul(b, floor(div(a, b))));

/** The largest rational of which both are whole multiples. */
export const gcd = (a, b) =>
  isZero(b) ? abs(a) : abs(div(b, denominator(div(a, b))));

/** `r` to a whole Number, or null past MAX_BITS. */
export function pow(r, exponent) {
  if (exponent < 0) return pow(inverse(r), -exponent);
  if (exponent === 0) return ONE;
  const size = bits(r) * exponent;
  if (size === 0) return exponent % 2 === 0 ? abs(r) : r;
  if (!(size <= MAX_BITS)) return null;
  if (size > 52) {
    const times = BigInt(exponent);
    return narrowed({num: BigInt(r.num) ** times, den: BigInt(r.den) ** times});
  }
  const result = {num: r.num, den: r.den};
  for (let count = 1; count < exponent; count++) {
    result.num *= r.num;
    result.den *= r.den;
  }
  return result;
}

/** The real root of a whole positive degree, or null if it isn't rational. */
export function root(r, degree) {
  if (degree === 1) return r;
  if (r.num < 0 && degree % 2 === 0) return null;
  const num = wholeRoot(magnitude(r.num), degree);
  const den = num === null ? null : wholeRoot(r.den, degree);
  if (den === null) return null;
  return of(r.num < 0 ? -num : num, den);
}

/** `base` to a rational power, or null if that isn't a rational within MAX_BITS. */
export function power(base, exponent) {
  if (!isSmall(exponent)) return null;
  const rooted = root(base, exponent.den);
  return rooted && pow(rooted, exponent.num);
}

/** The simplest fraction within `tolerance` of `value`, or null. */
export function near(value, tolerance, maxDenominator = 10000) {
  let previous = {num: 1, den: 0};
  let current = {num: Math.floor(value), den: 1};
  let rest = value - current.num;
  while (current.den <= maxDenominator && fits(current.num)) {
    if (Math.abs(current.num / current.den - value) <= tolerance) {
      return of(current.num, current.den);
    }
    const whole = Math.floor(1 / rest);
    rest = 1 / rest - whole;
    const next = {
      num: whole * current.num + previous.num,
      den: whole * current.den + previous.den,
    };
    previous = current;
    current = next;
  }
  return null;
}
