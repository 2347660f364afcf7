import {Rational} from '../../../numbers';
import {Refusal} from '../../../work';
import * as Form from '../../normal';
import {fromCoefficients} from '../../polynomial';
import {longDivision} from '../../polynomial/arithmetic';
import {asFraction} from '../../simplify/fractions';
import {X} from '../forms';
import {FIELD, minus, over, plus, times} from './coefficients';

// Polynomials in x as lists of forms, from the constant up. Zero is the empty list.

export const HIGHEST_DEGREE = 64;
const LONGEST_COEFFICIENT = 400;

export const ONE = [Form.ONE];

function trimmed(list) {
  if (list.some(({key}) => key.length > LONGEST_COEFFICIENT))
    throw new Refusal('maths.tooLong');
  return list.slice(0, list.findLastIndex((entry) => !Form.isZero(entry)) + 1);
}

export const keyOf = (polynomial) => polynomial.map(({key}) => key).join();

export const monomial = (coefficient, degree) => [
  ...Array(degree).fill(Form.ZERO),
  coefficient,
];

export const toForm = (polynomial, variable = X) =>
  fromCoefficients(polynomial, variable);

const entryByEntry = (combine) => (a, b) =>
  trimmed(
    (a.length > b.length ? a : b).map((_, degree) =>
      b[degree] ? combine(a[degree] ?? Form.ZERO, b[degree]) : a[degree],
    ),
  );

export const add = entryByEntry(plus);
export const sub = entryByEntry(minus);

export const scale = (polynomial, factor) =>
  Form.isOne(factor)
    ? polynomial
    : trimmed(polynomial.map((entry) => times(entry, factor)));

export const shrink = (polynomial, divisor) =>
  scale(polynomial, over(Form.ONE, divisor));

export function mul(a, b) {
  if (a.length === 0 || b.length === 0) return [];
  if (a.length === 1) return scale(b, a[0]);
  if (b.length === 1) return scale(a, b[0]);
  if (a.length + b.length - 2 > HIGHEST_DEGREE)
    throw new Refusal('maths.tooLong');
  const product = Array(a.length + b.length - 1).fill(Form.ZERO);
  a.forEach((left, low) => {
    if (Form.isZero(left)) return;
    b.forEach((right, high) => {
      if (!Form.isZero(right))
        product[low + high] = plus(product[low + high], times(left, right));
    });
  });
  return trimmed(product);
}

export const pow = (polynomial, count) =>
  Array(count).fill(polynomial).reduce(mul, ONE);

export const derivative = (polynomial) =>
  polynomial
    .slice(1)
    .map((entry, degree) => times(entry, Form.integer(degree + 1)));

export function divide(dividend, divisor) {
  const {quotient, remainder} = longDivision(dividend, divisor, FIELD);
  return {quotient, remainder: trimmed(remainder)};
}

export const divides = (divisor, dividend) =>
  divide(dividend, divisor).remainder.length === 0;

/** The t with t·bottom ≡ top, by Euclid's algorithm. Refuses if there is none. */
export function divideModulo(top, bottom, modulus) {
  const reduce = (polynomial) => divide(polynomial, modulus).remainder;
  let [earlier, latest] = [modulus, reduce(bottom)];
  let [earlierFactor, factor] = [[], ONE];
  while (latest.length > 1) {
    const {quotient, remainder} = divide(earlier, latest);
    [earlier, latest] = [latest, remainder];
    [earlierFactor, factor] = [
      factor,
      sub(earlierFactor, mul(quotient, factor)),
    ];
  }
  return shrink(reduce(mul(reduce(top), factor)), latest[0] ?? Form.ZERO);
}

/**
 * Long division by a linear map that raises every degree by `rise`: the target
 * is the image of `source`, plus a `remainder` of a degree below `rise`.
 */
export function preimage(target, imageOf, rise) {
  let source = [];
  let remainder = target;
  while (remainder.length > rise) {
    const unit = monomial(Form.ONE, remainder.length - 1 - rise);
    const image = imageOf(unit);
    const factor = over(remainder.at(-1), image.at(-1));
    source = add(source, scale(unit, factor));
    remainder = sub(remainder.slice(0, -1), scale(image.slice(0, -1), factor));
  }
  return {source, remainder};
}

/** The one multiple of a polynomial that has no fractions and no common factor. */
export function primitive(polynomial) {
  const denominatorOf = (entry) =>
    Form.rational(
      Rational.inverse(
        Form.termsOf(entry)
          .map(Form.coefficientOf)
          .reduce(Rational.gcd, Rational.ONE),
      ),
    );
  const clearing = (factorOf) => (cleared, _, degree) =>
    scale(cleared, factorOf(cleared[degree]));
  const monic = shrink(polynomial, polynomial.at(-1));
  const whole = monic.reduce(
    clearing((entry) => asFraction(entry).bottom),
    monic,
  );
  return whole.reduce(clearing(denominatorOf), whole);
}
