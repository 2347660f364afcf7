import {Rational} from '../../numbers';

// A polynomial in one unknown is an array of rationals, lowest power first,
// that doesn't end in a zero. The empty array is the polynomial 0.

export const ONE = [Rational.ONE];

export const of = (coefficients) =>
  coefficients.slice(
    0,
    coefficients.findLastIndex((value) => !Rational.isZero(value)) + 1,
  );

export const degree = (polynomial) => polynomial.length - 1;
export const leading = (polynomial) => polynomial[polynomial.length - 1];
export const isZero = (polynomial) => polynomial.length === 0;

/** The bits in the longest coefficient. */
export const bits = (polynomial) =>
  Math.max(0, ...polynomial.map(Rational.bits));

export const scale = (polynomial, factor) =>
  Rational.isZero(factor)
    ? []
    : polynomial.map((value) => Rational.mul(value, factor));

export function add(a, b) {
  if (a.length < b.length) return add(b, a);
  return of(a.map((value, at) => (b[at] ? Rational.add(value, b[at]) : value)));
}

export const sub = (a, b) => add(a, b.map(Rational.neg));

export function mul(a, b) {
  if (isZero(a) || isZero(b)) return [];
  const product = new Array(a.length + b.length - 1).fill(Rational.ZERO);
  a.forEach((left, shift) => {
    if (Rational.isZero(left)) return;
    for (let at = 0; at < b.length; at++) {
      product[shift + at] = Rational.add(
        product[shift + at],
        Rational.mul(left, b[at]),
      );
    }
  });
  return product;
}

export function pow(polynomial, exponent) {
  if (exponent < 2) return exponent === 0 ? ONE : polynomial;
  const half = pow(polynomial, Math.floor(exponent / 2));
  return exponent % 2 === 0
    ? mul(half, half)
    : mul(polynomial, mul(half, half));
}

/** Long division of lists of coefficients from any `field`, such as the rationals. */
export function longDivision(dividend, divisor, field) {
  const rest = [...dividend];
  const top = degree(divisor);
  const quotient = [];
  for (let shift = dividend.length - divisor.length; shift >= 0; shift--) {
    const factor = field.div(rest[shift + top], divisor[top]);
    quotient.push(factor);
    for (let at = 0; at < top; at++) {
      rest[shift + at] = field.sub(
        rest[shift + at],
        field.mul(factor, divisor[at]),
      );
    }
  }
  return {quotient: quotient.reverse(), remainder: rest.slice(0, top)};
}

export function divide(dividend, divisor) {
  const {quotient, remainder} = longDivision(dividend, divisor, Rational);
  return {quotient, remainder: of(remainder)};
}

export const derivative = (polynomial) =>
  polynomial
    .slice(1)
    .map((value, at) => Rational.mul(value, Rational.of(at + 1)));

export const valueAt = (polynomial, point) =>
  polynomial.reduceRight(
    (total, value) => Rational.add(Rational.mul(total, point), value),
    Rational.ZERO,
  );

/** The rational that leaves coprime whole coefficients, the leading one positive. */
export function content(polynomial) {
  const size = polynomial.reduce(Rational.gcd, Rational.ZERO);
  return Rational.isNegative(leading(polynomial)) ? Rational.neg(size) : size;
}

const dividedBy = (partOf) => (polynomial) =>
  isZero(polynomial)
    ? polynomial
    : scale(polynomial, Rational.inverse(partOf(polynomial)));

export const primitive = dividedBy(content);
export const monic = dividedBy(leading);

/** About the steps that multiplying or dividing two polynomials takes. */
export const costOf = (a, b) =>
  10 * a.length * b.length * (1 + (bits(a) + bits(b)) / 256);

/** The monic greatest common divisor. */
export function gcd(a, b, budget) {
  if (isZero(b)) return monic(a);
  budget?.spend(10 * b.length * (1 + bits(b)) * (1 + bits(b) / 256));
  return gcd(b, primitive(divide(a, b).remainder), budget);
}
