import {Complex, Rational, functionNamed} from '../../numbers';
import {Refusal} from '../../work';
import * as Scalar from './scalar';

// The system's functions are good to a few units in the last place.
const FUNCTION_ROUNDING = 2 * Number.EPSILON;
const ROUGHEST_ANGLE = 1e-3;
const POLE_SIZE = 1e9;

function valueAt(row, points) {
  if (points.every((point) => point.im === 0)) {
    const real = row.real(...points.map((point) => point.re));
    if (!Number.isNaN(real)) return Complex.of(real);
  }
  return row.complex?.(...points) ?? Complex.of(NaN);
}

/** How far the value moves when each argument moves by its own error. */
function spreadOf(row, args, value) {
  return args.reduce((spread, {re, im, error}, index) => {
    if (error === 0) return spread;
    const moveBy = (step) => {
      const moved = Complex.of(re + step, im === 0 ? 0 : im + step);
      const points = args.map((arg, at) => (at === index ? moved : arg));
      return Complex.abs(Complex.sub(valueAt(row, points), value));
    };
    return spread + Math.max(moveBy(error), moveBy(-error));
  }, 0);
}

/** Takes 0.9999999999999999 as 1 where the function jumps or ends at 1. */
function settled(row, arg) {
  const nearest = arg.exact ? null : Scalar.wholeValueOf(arg);
  if (nearest === null) return arg;
  const isSensitive =
    row.discrete || (row.arity[1] === 1 && row.breaks?.(nearest) === 0);
  const keepsDoubt =
    nearest === 0 &&
    !row.discrete &&
    Number.isFinite(row.real(-Scalar.NOISE) + row.real(0));
  return isSensitive && !keepsDoubt ? Scalar.whole(nearest) : arg;
}

function callNumerically(row, args) {
  const value = valueAt(row, args.map(Scalar.inRange));
  const size = Complex.abs(value);
  if (size === Infinity && row.breaks?.(...args.map(({re}) => re)) === 0) {
    throw new Refusal('maths.undefined');
  }
  if (!Number.isFinite(size)) return Scalar.approximately(value);
  const spread = spreadOf(row, args, value);
  if (
    size > POLE_SIZE &&
    !(spread < size / 4) &&
    args[0].error < Scalar.NOISE
  ) {
    throw new Refusal('maths.undefined');
  }
  const isPlain = ({re, error}) => error === 0 && Math.abs(re) <= 1;
  const isWhole =
    spread === 0 && value.im === 0 && Number.isSafeInteger(value.re);
  if (isWhole && (row.discrete || args.every(isPlain)))
    return Scalar.whole(value.re);
  // Only a function that fades away gives a zero that is too small to hold.
  if (isWhole && size === 0 && !row.fades) return Scalar.ZERO;
  return Scalar.denoised(value, spread + FUNCTION_ROUNDING * size);
}

/** A trigonometric function of an exact multiple of π, however large. */
function callOnHalfTurns(row, halfTurns) {
  const turns = functionNamed('round').exact(
    Rational.mul(halfTurns, Rational.HALF),
  );
  const reduced = Rational.sub(halfTurns, Rational.add(turns, turns));
  const angle = Scalar.exactly(reduced, 1);
  if (reduced.den <= 6) {
    const value = row.real(angle.re);
    if (Math.abs(value) > POLE_SIZE) throw new Refusal('maths.undefined');
    const rational = Rational.near(value, Scalar.NOISE, 2);
    if (rational) return Scalar.exactly(rational);
  }
  return callNumerically(row, [angle]);
}

/** A function of the table, on scalars. Angles are in radians. */
export function call(name, ...given) {
  const row = functionNamed(name);
  const args = given.map((arg) => settled(row, arg));
  if (row.angle === 'takes') {
    if (args[0].piPower === 1) return callOnHalfTurns(row, args[0].exact);
    if (args[0].error > ROUGHEST_ANGLE) throw new Refusal('maths.imprecise');
  }
  const exact =
    args.every(Scalar.rationalOf) &&
    row.exact?.(...args.map(Scalar.rationalOf));
  if (exact) return Scalar.exactly(exact);
  return name === 'ln' && isNearOne(args[0])
    ? lnNearOne(args[0])
    : callNumerically(row, args);
}

function isNearOne(scalar) {
  return (
    Boolean(Scalar.rationalOf(scalar)) &&
    scalar.error > 0 &&
    Math.abs(scalar.re - 1) < 0.01
  );
}

// From the exact difference, which 1 + 10^-20 as a Number has lost.
function lnNearOne(scalar) {
  const excess = Scalar.sub(scalar, Scalar.ONE);
  return Scalar.approximately(
    Complex.of(Math.log1p(excess.re)),
    2 * excess.error,
  );
}

function exactPower(base, exponent) {
  const piPower =
    base.piPower === 0 ? 0 : base.piPower * Rational.toNumber(exponent);
  const exact =
    Number.isInteger(piPower) &&
    Math.abs(piPower) < 20 &&
    Rational.power(base.exact, exponent);
  return exact ? Scalar.exactly(exact, piPower) : null;
}

function powerOfZero(base, exponent) {
  if (exponent.re <= 0) return Scalar.div(Scalar.ONE, base);
  return base.exact
    ? base
    : Scalar.approximately(base, base.error ** exponent.re);
}

export function pow(base, exponent) {
  const rational = Scalar.rationalOf(exponent);
  if (rational && Rational.isZero(rational)) return Scalar.ONE;
  const exact = rational && base.exact && exactPower(base, rational);
  if (exact) return exact;
  if (base === Scalar.E) return call('exp', exponent);
  if (Complex.isZero(base)) return powerOfZero(base, exponent);
  if (
    base.im === 0 &&
    base.re < 0 &&
    rational &&
    Rational.hasOddDenominator(rational)
  ) {
    const size = pow(Scalar.neg(base), exponent);
    return Rational.hasOddNumerator(rational) ? Scalar.neg(size) : size;
  }
  if (isNearOne(base))
    return call('exp', Scalar.mul(exponent, lnNearOne(base)));
  const isReal =
    Scalar.inRange(base).im === 0 &&
    Scalar.inRange(exponent).im === 0 &&
    base.re > 0;
  const value = isReal
    ? Complex.of(base.re ** exponent.re)
    : Complex.pow(base, exponent);
  const ownRounding = isReal ? 0 : FUNCTION_ROUNDING * Complex.abs(exponent);
  const relativeError =
    (Complex.abs(exponent) * base.error) / Complex.abs(base) +
    Complex.abs(Complex.ln(base)) * (exponent.error + ownRounding);
  return Scalar.denoised(
    value,
    Complex.abs(value) * (relativeError + FUNCTION_ROUNDING),
  );
}
