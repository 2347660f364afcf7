import * as Form from '../../normal';
import {asFraction} from '../../simplify/fractions';
import {
  X,
  compose,
  distribute,
  isModest,
  raised,
  rewriteParts,
  wholeExponentOf,
} from '../forms';
import {
  COSINE,
  HYPERBOLIC,
  SINE,
  inOneAngle,
  quotientFree,
  withReciprocals,
} from '../trigonometry/families';
import {atTangent} from '../trigonometry/unwinding';
import {byPartialFractions} from './rational';
import {byProductToSum} from './rewriting';
import {tableIntegral} from './table';

// Each method here integrates a `body` in SINE and COSINE by its `angle`.

const {ONE, TWO, add, div, integer, mul, sub} = Form;

const SQUARE = raised(X, 2);

/** A form with `square` in for the square of a symbol, or null if it isn't even in that. */
function inSquares(form, symbol, square) {
  const attempt = (written) => {
    const result = rewriteParts(
      written,
      (part) =>
        Form.baseOf(part) === symbol &&
        wholeExponentOf(part) % 2 === 0 &&
        raised(square, wholeExponentOf(part) / 2),
    );
    return Form.dependsOn(result, symbol.name) ? null : result;
  };
  return attempt(form) ?? attempt(div(...Object.values(asFraction(form))));
}

function bySine({family, angle, body}, integrate) {
  const outer = inSquares(
    Form.replace(div(body, COSINE), SINE, X),
    COSINE,
    add(ONE, mul(family.sign, SQUARE)),
  );
  const integral = outer && integrate(outer);
  return integral && compose(integral, family.call('sin', angle));
}

function byCosine({family, angle, body}, integrate) {
  const outer = inSquares(
    Form.replace(div(body, mul(family.sign, SINE)), COSINE, X),
    SINE,
    mul(family.sign, sub(SQUARE, ONE)),
  );
  const integral = outer && integrate(outer);
  return integral && compose(integral, family.call('cos', angle));
}

const withTangent = (integral, family, angle) =>
  family === HYPERBOLIC
    ? compose(integral, family.call('tan', angle))
    : atTangent(integral, angle);

function byTangent({family, angle, body}, integrate) {
  const inTangent = Form.replace(
    mul(body, COSINE, COSINE),
    SINE,
    mul(X, COSINE),
  );
  const outer = inSquares(
    inTangent,
    COSINE,
    raised(sub(ONE, mul(family.sign, SQUARE)), -1),
  );
  const integral = outer && integrate(outer);
  return integral && withTangent(integral, family, angle);
}

/** Weierstrass's u = tan(θ/2), which makes any rational function of sin θ and cos θ rational. */
function byHalfAngle({family, angle, body}) {
  if (family === HYPERBOLIC) return null;
  const scale = raised(add(ONE, SQUARE), -1);
  const inHalfAngle = Form.replace(
    Form.replace(body, SINE, mul(TWO, X, scale)),
    COSINE,
    mul(sub(ONE, SQUARE), scale),
  );
  const integral = byPartialFractions(mul(TWO, scale, inHalfAngle));
  return integral && atTangent(integral, div(angle, TWO));
}

/** The reduction formulas, which bring powers of a sine and a cosine two nearer to zero. */
function byReduction(wave, sines, cosines) {
  const {family, angle} = wave;
  const term = (sineCount, cosineCount) =>
    quotientFree(family, angle, sineCount, cosineCount);
  const step = (boundary, weight, powers, divisor) =>
    div(
      Form.isZero(weight)
        ? boundary
        : add(boundary, mul(weight, byReduction(wave, ...powers))),
      divisor,
    );
  const signed = (whole) => mul(family.sign, integer(whole));
  const total = sines + cosines;
  if (sines > 1 && cosines < -1)
    return step(
      term(sines - 1, cosines + 1),
      integer(1 - sines),
      [sines - 2, cosines + 2],
      signed(cosines + 1),
    );
  if (cosines > 1 && sines < -1)
    return step(
      term(sines + 1, cosines - 1),
      signed(1 - cosines),
      [sines + 2, cosines - 2],
      integer(sines + 1),
    );
  if (cosines < -1)
    return step(
      term(sines + 1, cosines + 1),
      integer(-total - 2),
      [sines, cosines + 2],
      integer(-cosines - 1),
    );
  if (sines < -1)
    return step(
      term(sines + 1, cosines + 1),
      signed(-total - 2),
      [sines + 2, cosines],
      integer(sines + 1),
    );
  if (sines > 1)
    return step(
      term(sines - 1, cosines + 1),
      integer(1 - sines),
      [sines - 2, cosines],
      signed(total),
    );
  if (cosines > 1)
    return step(
      term(sines + 1, cosines - 1),
      integer(cosines - 1),
      [sines, cosines - 2],
      integer(total),
    );
  const last = term(sines, cosines);
  if (Form.isOne(last)) return angle;
  const [{name, args}] = Form.factorsOf(last);
  return Form.scale(tableIntegral(name, args[0]), Form.coefficientOf(last));
}

/** The textbook's choice for sinᵐθ cosⁿθ. */
function byPowers(wave, [sines, cosines], integrate) {
  const isOdd = (count) => count % 2 === 1;
  const total = sines + cosines;
  if (isOdd(cosines) && !(isOdd(sines) && sines < cosines))
    return bySine(wave, byPartialFractions);
  if (isOdd(sines)) return byCosine(wave, byPartialFractions);
  if (total < 0 && total % 2 === 0) return byTangent(wave, integrate);
  if (Math.min(sines, cosines) < 0) return byReduction(wave, sines, cosines);
  const integral = byProductToSum(
    quotientFree(wave.family, X, sines, cosines),
    integrate,
  );
  return integral && compose(integral, wave.angle);
}

function powersIn(body) {
  const factors = Form.factorsOf(body);
  const powers = [SINE, COSINE].map((symbol) => {
    const factor = factors.find((found) => Form.baseOf(found) === symbol);
    return factor ? wholeExponentOf(factor) : 0;
  });
  const isProduct =
    powers.every(Number.isInteger) &&
    Form.equals(body, mul(raised(SINE, powers[0]), raised(COSINE, powers[1])));
  return isProduct ? powers : null;
}

const onOneAngle = (method) => (integrand, integrate) => {
  const wave = isModest(integrand) && inOneAngle(integrand);
  const integral = wave && method(wave, integrate);
  return (
    integral &&
    distribute(raised(wave.slope, -1), withReciprocals(integral, wave.family))
  );
};

export const byTrigonometricPowers = onOneAngle((wave, integrate) => {
  const powers = powersIn(wave.body);
  return powers && byPowers(wave, powers, integrate);
});

export const bySymmetry = onOneAngle(
  (wave, integrate) =>
    bySine(wave, integrate) ??
    byCosine(wave, integrate) ??
    byTangent(wave, integrate),
);

export const byTangentOfHalfAngle = onOneAngle(byHalfAngle);
