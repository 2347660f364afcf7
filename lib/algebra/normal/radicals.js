import {Rational, primeFactors} from '../../numbers';
import {
  fraction,
  integer,
  isRational,
  rational,
  rawPower,
  rawProduct,
} from './form';

const HIGHEST_ROOT = 12;

const isSmallRational = (form) =>
  isRational(form) && Rational.isSmall(form.value);

/** Whether a form is a positive rational to a fractional power. */
export const isRadical = (form) =>
  form.type === 'power' &&
  form.args.every(isSmallRational) &&
  form.args[0].value.num > 0 &&
  form.args[1].value.den > 1;

function exponentsOfPrimes(radicals) {
  const exponents = new Map();
  const count = (whole, exponent) =>
    primeFactors(whole).forEach(({prime, count: times}) => {
      const more = Rational.mul(exponent, Rational.of(times));
      exponents.set(
        prime,
        Rational.add(exponents.get(prime) ?? Rational.ZERO, more),
      );
    });
  radicals.forEach(({args: [base, exponent]}) => {
    count(base.value.num, exponent.value);
    count(base.value.den, Rational.neg(exponent.value));
  });
  return exponents;
}

function underOneRoot(powers, degree) {
  const radicand = powers.reduce(
    (product, {prime, exponent}) => product * prime ** exponent.num,
    1,
  );
  return degree <= HIGHEST_ROOT && Number.isSafeInteger(radicand)
    ? [rawPower(integer(radicand), fraction(1, degree))]
    : powers.map(({prime, exponent}) =>
        rawPower(integer(prime), rational(exponent)),
      );
}

/** A product of radicals as a rational times roots of whole numbers: √6 √2 = 2√3. */
export function multiplyRadicals(radicals) {
  let coefficient = Rational.ONE;
  const factors = [];
  const byDegree = new Map();
  exponentsOfPrimes(radicals).forEach((total, prime) => {
    const whole = Rational.floor(total);
    const exponent = Rational.sub(total, whole);
    const outside = Rational.power(Rational.of(prime), whole);
    if (!outside || !Rational.isSmall(exponent)) {
      factors.push(rawPower(integer(prime), rational(total)));
      return;
    }
    coefficient = Rational.mul(coefficient, outside);
    if (Rational.isZero(exponent)) return;
    byDegree.set(exponent.den, [
      ...(byDegree.get(exponent.den) ?? []),
      {prime, exponent},
    ]);
  });
  byDegree.forEach((powers, degree) =>
    factors.push(...underOneRoot(powers, degree)),
  );
  return rawProduct(coefficient, factors);
}
