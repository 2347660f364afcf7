import {Rational} from '../../numbers';
import {createBudget, unlessRefused} from '../budget';
import {areSurelyCoprime} from './coprime';

// A polynomial in several unknowns is a list of {powers, coefficient}, highest
// first, where `powers` holds the exponent of each unknown.

const MOST_STEPS = 200000;

function comparePowers(a, b) {
  for (let at = 0; at < a.length; at++) {
    if (a[at] !== b[at]) return b[at] - a[at];
  }
  return 0;
}

/** A polynomial from terms in any order. */
export function collect(terms) {
  const collected = [];
  terms
    .sort((a, b) => comparePowers(a.powers, b.powers))
    .forEach(({powers, coefficient}) => {
      const last = collected.at(-1);
      if (last && comparePowers(last.powers, powers) === 0) {
        last.coefficient = Rational.add(last.coefficient, coefficient);
      } else {
        collected.push({powers, coefficient});
      }
    });
  return collected.filter(({coefficient}) => !Rational.isZero(coefficient));
}

const scale = (polynomial, factor) =>
  polynomial.map(({powers, coefficient}) => ({
    powers,
    coefficient: Rational.mul(coefficient, factor),
  }));

const sub = (a, b) => collect([...a, ...scale(b, Rational.MINUS_ONE)]);

function mul(a, b, budget) {
  const weight = a.length > 0 ? 1 + Rational.bits(a[0].coefficient) / 8 : 0;
  budget.spend(a.length * b.length * weight);
  const times = (left, right) => ({
    powers: left.powers.map((power, at) => power + right.powers[at]),
    coefficient: Rational.mul(left.coefficient, right.coefficient),
  });
  return collect(a.flatMap((left) => b.map((right) => times(left, right))));
}

/** The rational that leaves coprime whole coefficients, the first of them positive. */
export function contentOf(polynomial) {
  const size = polynomial.reduce(
    (common, {coefficient}) => Rational.gcd(common, coefficient),
    Rational.ZERO,
  );
  return Rational.isNegative(polynomial[0].coefficient)
    ? Rational.neg(size)
    : size;
}

export const primitive = (polynomial) =>
  scale(polynomial, Rational.inverse(contentOf(polynomial)));

/** The quotient, or null if there is a remainder. */
export function divideExactly(
  dividend,
  divisor,
  budget = createBudget(MOST_STEPS),
) {
  const quotient = [];
  let rest = dividend;
  while (rest.length > 0) {
    const powers = rest[0].powers.map(
      (power, at) => power - divisor[0].powers[at],
    );
    if (powers.some((power) => power < 0)) return null;
    const term = {
      powers,
      coefficient: Rational.div(rest[0].coefficient, divisor[0].coefficient),
    };
    quotient.push(term);
    budget.spend(rest.length);
    rest =
      divisor.length === 1
        ? rest.slice(1)
        : sub(rest, mul([term], divisor, budget));
  }
  return quotient;
}

/** What multiplies one power of an unknown, times that unknown to the `shift`. */
const coefficientAt = (polynomial, unknown, degree, shift = 0) =>
  polynomial
    .filter(({powers}) => powers[unknown] === degree)
    .map(({powers, coefficient}) => ({
      powers: powers.map((power, at) => (at === unknown ? shift : power)),
      coefficient,
    }));

/** The greatest factor that is free of an unknown. */
function factorFreeOf(polynomial, unknown, budget) {
  return [...new Set(polynomial.map(({powers}) => powers[unknown]))]
    .map((degree) => coefficientAt(polynomial, unknown, degree))
    .reduce((common, part) => gcdFrom(unknown + 1, common, part, budget));
}

function pseudoRemainder(dividend, divisor, unknown, budget) {
  const degree = divisor[0].powers[unknown];
  const leading = coefficientAt(divisor, unknown, degree);
  let rest = dividend;
  while (rest.length > 0 && rest[0].powers[unknown] >= degree) {
    const top = rest[0].powers[unknown];
    const multiple = mul(
      coefficientAt(rest, unknown, top, top - degree),
      divisor,
      budget,
    );
    rest = sub(mul(rest, leading, budget), multiple);
  }
  return rest;
}

// Euclid's algorithm in one unknown, whose coefficients are polynomials in the later ones.
function gcdFrom(unknown, a, b, budget) {
  const constant = [a, b].find(([{powers}]) =>
    powers.every((power) => power === 0),
  );
  if (constant) return primitive(constant);
  const freeFactor = (polynomial) => factorFreeOf(polynomial, unknown, budget);
  const reduced = (polynomial) =>
    primitive(divideExactly(polynomial, freeFactor(polynomial), budget));
  let larger = reduced(a);
  let smaller = b;
  while (smaller.length > 0) {
    const divisor = reduced(smaller);
    smaller = pseudoRemainder(larger, divisor, unknown, budget);
    larger = divisor;
  }
  return mul(
    gcdFrom(unknown + 1, freeFactor(a), freeFactor(b), budget),
    larger,
    budget,
  );
}

/** The highest product of unknowns that divides every term. */
export const commonMonomial = (terms) => [
  {
    powers: terms[0].powers.map((_, at) =>
      Math.min(...terms.map(({powers}) => powers[at])),
    ),
    coefficient: Rational.ONE,
  },
];

/** The greatest common divisor of two polynomials that aren't zero. */
export function gcd(a, b) {
  if (a.length === 1 || b.length === 1) return commonMonomial([...a, ...b]);
  const areCoprime = unlessRefused(() =>
    areSurelyCoprime(primitive(a), primitive(b), createBudget(MOST_STEPS)),
  );
  return areCoprime
    ? commonMonomial([...a, ...b])
    : gcdFrom(0, a, b, createBudget(MOST_STEPS));
}

/** The greatest factor that is free of the first unknown. */
export const factorFreeOfFirst = (polynomial) =>
  factorFreeOf(polynomial, 0, createBudget(MOST_STEPS));
