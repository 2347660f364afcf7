import {Complex, Rational} from '../../numbers';
import {Refusal} from '../../work';

// A scalar is a complex number that knows how far it can be trusted:
// {re, im, error, exact, piPower}. `error` bounds the rounding so far. While
// `exact` is a rational, the value is exactly that times π^piPower.

const {EPSILON, MIN_VALUE} = Number;

/** A result that cancels to less than this is zero; a rougher one is unknown. */
export const NOISE = 1e-9;
/** The largest relative error of a value that is shown. */
export const ROUGHEST = 1e-6;
const UNDERFLOW = 1e-290;

export function approximately({re, im}, error = 0) {
  if (Math.abs(re) === Infinity || Math.abs(im) === Infinity) {
    throw new Refusal('maths.overflow');
  }
  if (Number.isNaN(re + im)) throw new Refusal('maths.undefined');
  const rounding = EPSILON * Math.abs(re) + EPSILON * Math.abs(im) + MIN_VALUE;
  return {re, im, error: error + rounding, exact: null, piPower: 0};
}

const isHeldExactly = (rational, value) =>
  rational.den === 1 ||
  (rational.den === 1n &&
    Number.isFinite(value) &&
    BigInt(value) === rational.num);

export function exactly(exact, power = 0) {
  const piPower = exact.num === 0 ? 0 : power;
  const re =
    Rational.toNumber(exact) * (piPower === 0 ? 1 : Math.PI ** piPower);
  const error =
    piPower === 0 && isHeldExactly(exact, re)
      ? 0
      : EPSILON * Math.abs(re) * (1 + Math.abs(piPower)) + MIN_VALUE;
  const scalar = {re, im: 0, error, exact, piPower};
  const isManageable =
    Rational.isSmall(exact) || Rational.bits(exact) <= Rational.MAX_BITS;
  return isManageable ? scalar : approximately(scalar, error);
}

export const whole = (value) => exactly(Rational.of(value));

export const ZERO = whole(0);
export const ONE = whole(1);
export const PI = exactly(Rational.ONE, 1);
export const DEGREE = exactly(Rational.of(1, 180), 1);
export const E = approximately(Complex.of(Math.E));
export const I = {...approximately(Complex.I), error: 0};

export const rationalOf = (scalar) =>
  scalar.piPower === 0 ? scalar.exact : null;
const isExactZero = (scalar) => scalar.exact?.num === 0;

/** An exact value may pass the range of Numbers; an approximate one may not. */
export function inRange(scalar) {
  if (!Number.isFinite(scalar.re)) throw new Refusal('maths.overflow');
  return scalar;
}

/** Whether a value is too large or too small for a Number to hold. */
export const isOutOfRange = ({re, im, error}) =>
  error === Infinity ||
  (error > 0 && Math.abs(re) + Math.abs(im) + error < UNDERFLOW);

const sizeOf = (scalar) => Complex.abs(inRange(scalar));

/** Drops each part that rounding alone could have made. */
export const denoised = ({re, im}, error) =>
  approximately(
    Complex.of(Math.abs(re) < error ? 0 : re, Math.abs(im) < error ? 0 : im),
    error,
  );

export const neg = (a) => ({
  re: -a.re,
  im: -a.im,
  error: a.error,
  exact: a.exact && Rational.neg(a.exact),
  piPower: a.piPower,
});

function addParts(left, right, error) {
  const total = left + right;
  return left !== 0 && right !== 0 && Math.abs(total) <= error ? 0 : total;
}

export function add(a, b) {
  if (isExactZero(a)) return b;
  if (isExactZero(b)) return a;
  if (a.exact && b.exact && a.piPower === b.piPower) {
    return exactly(Rational.add(a.exact, b.exact), a.piPower);
  }
  const error = inRange(a).error + inRange(b).error;
  return approximately(
    Complex.of(addParts(a.re, b.re, error), addParts(a.im, b.im, error)),
    error,
  );
}

export const sub = (a, b) => add(a, neg(b));

export function mul(a, b) {
  if (a.exact && b.exact) {
    return exactly(Rational.mul(a.exact, b.exact), a.piPower + b.piPower);
  }
  if (isExactZero(a) || isExactZero(b)) return ZERO;
  const error = sizeOf(a) * b.error + (sizeOf(b) + b.error) * a.error;
  const product = Complex.mul(a, b);
  return a.im === 0 || b.im === 0
    ? approximately(product, error)
    : denoised(product, error);
}

export function div(a, b) {
  if (b.exact) return mul(a, exactly(Rational.inverse(b.exact), 0 - b.piPower));
  if (Complex.isZero(b)) {
    if (b.error < UNDERFLOW) throw new Refusal('maths.overflow');
    throw new Refusal(b.error > NOISE ? 'maths.imprecise' : 'maths.undefined');
  }
  if (isExactZero(a)) return ZERO;
  const quotient = Complex.div(inRange(a), b);
  const error =
    a.error / sizeOf(b) + Complex.abs(quotient) * (b.error / sizeOf(b));
  return b.im === 0
    ? approximately(quotient, error)
    : denoised(quotient, error);
}

/** The whole number that a scalar is but for rounding, or null. */
export function wholeValueOf(scalar) {
  const nearest = Math.round(scalar.re);
  if (scalar.exact) {
    return scalar.piPower === 0 && Rational.isInteger(scalar.exact)
      ? nearest
      : null;
  }
  const isWhole =
    scalar.im === 0 &&
    scalar.error < ROUGHEST &&
    Math.abs(scalar.re - nearest) <= scalar.error;
  return isWhole && scalar.error > UNDERFLOW ? nearest : null;
}

/** Refuses a result that is out of range, or that rounding has swamped. */
export function trusted(scalar) {
  const size = Complex.abs(scalar);
  if (!(size <= 1e308)) throw new Refusal('maths.overflow');
  if (scalar.error <= ROUGHEST * size) return scalar;
  if (scalar.error < UNDERFLOW) throw new Refusal('maths.underflow');
  if (size === 0 && scalar.error <= NOISE) return scalar;
  throw new Refusal('maths.imprecise');
}
