import {Complex, Rational} from '../../numbers';
import {Refusal} from '../../work';
import * as Scalar from '../evaluate/scalar';

const {EPSILON} = Number;
const MOST_ROUNDS = 500;
const SURE_TO = 1e-10;
const STEPS_PER_TERM = 30;
const STEPS_PER_EXACT_TERM = 300;
const DOUBLE_BITS = 53;
const SMALLEST_EXACT = 1e-280;

/** Horner's rule in Numbers, with a bound on its rounding. */
function roundedValue(coefficients, z) {
  const size = Complex.abs(z);
  let re = 0;
  let im = 0;
  let error = 0;
  for (let power = coefficients.length - 1; power >= 0; power--) {
    const term = coefficients[power];
    const next = re * z.re - im * z.im + term.re;
    im = re * z.im + im * z.re + term.im;
    re = next;
    error =
      error * size + term.error + 4 * EPSILON * (Math.abs(re) + Math.abs(im));
  }
  return {re, im, error};
}

/** Horner's rule in whole numbers, for roots so close that rounding hides them. */
function exactValue(coefficients, z, budget) {
  budget.spend(STEPS_PER_EXACT_TERM * coefficients.length ** 2);
  const {add, sub, mul} = Rational;
  const shift = Math.max(
    0,
    DOUBLE_BITS - Math.floor(Math.log2(Complex.abs(z))),
  );
  const [x, y, unit] = [z.re, z.im, 1].map((part) =>
    Rational.of(Math.round(part * 2 ** shift)),
  );
  let [re, im, scale] = [
    coefficients.at(-1).exact,
    Rational.ZERO,
    Rational.ONE,
  ];
  for (let power = coefficients.length - 2; power >= 0; power--) {
    scale = mul(scale, unit);
    [re, im] = [
      add(sub(mul(re, x), mul(im, y)), mul(coefficients[power].exact, scale)),
      add(mul(re, y), mul(im, x)),
    ];
  }
  const unscaled = (part) => Rational.toNumber(Rational.div(part, scale));
  return {re: unscaled(re), im: unscaled(im), error: 0};
}

/** Points on circles whose radii, from Newton's polygon, are near the sizes of the roots. */
function firstGuesses(coefficients) {
  const heights = coefficients.map((value) => Math.log(Complex.abs(value)));
  const guesses = [];
  while (guesses.length < coefficients.length - 1) {
    const from = guesses.length;
    const slopes = heights
      .slice(from + 1)
      .map((height, at) => (height - heights[from]) / (at + 1));
    const steepest = Math.max(...slopes);
    if (!Number.isFinite(steepest)) throw new Refusal('maths.imprecise');
    const count = slopes.lastIndexOf(steepest) + 1;
    for (let at = 0; at < count; at++) {
      guesses.push(
        Complex.polar(
          Math.exp(-steepest),
          (2 * Math.PI * at + 0.7) / count + from,
        ),
      );
    }
  }
  return guesses;
}

/** Improves the guesses until rounding stops them. A root lies within each one's `error`. */
function* iterate(guesses, coefficients, valueAt, budget) {
  const roots = [...guesses];
  const leading = coefficients.at(-1);
  for (
    let round = 0, isMoving = true;
    isMoving && round < MOST_ROUNDS;
    round++
  ) {
    budget.spend(STEPS_PER_TERM * roots.length ** 2);
    isMoving = false;
    for (let at = 0; at < roots.length; at++) {
      const z = roots[at];
      if (z.isSettled) continue;
      let {re, im} = leading;
      for (let other = 0; other < roots.length; other++) {
        if (other === at) continue;
        const across = z.re - roots[other].re;
        const up = z.im - roots[other].im;
        const next = re * across - im * up;
        im = re * up + im * across;
        re = next;
      }
      const value = valueAt(coefficients, z, budget);
      const step = Complex.div(value, {re, im});
      const stride = Complex.abs(step);
      const noise =
        value.error / Math.hypot(re, im) + 2 * EPSILON * Complex.abs(z);
      isMoving ||= stride > noise;
      roots[at] = {
        re: z.re - step.re,
        im: z.im - step.im,
        error: roots.length * (stride + noise),
        isSettled:
          stride <= noise &&
          noise < (SURE_TO * Complex.abs(z)) / roots.length ** 2,
      };
    }
    yield;
  }
  return roots;
}

const areSure = (roots) =>
  roots.every(
    (root, at) =>
      root.error <= SURE_TO * Complex.abs(root) &&
      roots
        .slice(0, at)
        .every(
          (other) =>
            Complex.abs(Complex.sub(root, other)) >
            3 * (root.error + other.error),
        ),
  );

/** The roots, as scalars, of a polynomial with a constant term and no repeated root. */
export function* durandKerner(coefficients, budget) {
  let roots = yield* iterate(
    firstGuesses(coefficients),
    coefficients,
    roundedValue,
    budget,
  );
  if (
    !areSure(roots) &&
    coefficients.every(Scalar.rationalOf) &&
    roots.every((root) => Complex.abs(root) > SMALLEST_EXACT)
  ) {
    roots = yield* iterate(
      roots.map((root) => Scalar.approximately(root)),
      coefficients,
      exactValue,
      budget,
    );
  }
  if (!areSure(roots)) throw new Refusal('maths.imprecise');
  return roots.map((root) => Scalar.denoised(root, root.error));
}
