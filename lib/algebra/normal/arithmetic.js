import {Rational} from '../../numbers';
import {
  MINUS_ONE,
  ZERO,
  baseOf,
  coefficientOf,
  exponentOf,
  factorsOf,
  isRational,
  likenessOf,
  rational,
  rawProduct,
  rawSum,
  termsOf,
} from './form';
import {pow} from './power';
import {isRadical, multiplyRadicals} from './radicals';

const withCoefficient = (term, coefficient) =>
  rawProduct(coefficient, factorsOf(term));

/** The sum of a list of forms, with like terms collected. */
export function sumOf(forms) {
  const terms = new Map();
  forms.forEach((form) => {
    termsOf(form).forEach((term) => {
      const likeness = likenessOf(term);
      const like = terms.get(likeness);
      const coefficient =
        like && Rational.add(coefficientOf(like), coefficientOf(term));
      if (!like) terms.set(likeness, term);
      else if (Rational.isZero(coefficient)) terms.delete(likeness);
      else terms.set(likeness, withCoefficient(term, coefficient));
    });
  });
  return rawSum([...terms.values()]);
}

/** A form times a rational, which goes into each term of a sum. */
export function scale(form, factor) {
  if (Rational.isOne(factor)) return form;
  if (Rational.isZero(factor)) return ZERO;
  return rawSum(
    termsOf(form).map((term) =>
      withCoefficient(term, Rational.mul(coefficientOf(term), factor)),
    ),
  );
}

/** The product of a list of forms, with powers of one base collected. */
export function productOf(forms) {
  let coefficient = Rational.ONE;
  const byBase = new Map();
  const radicals = [];

  function include(form) {
    if (isRational(form) || form.type === 'product') {
      coefficient = Rational.mul(coefficient, coefficientOf(form));
      factorsOf(form).forEach(include);
    } else if (isRadical(form)) {
      radicals.push(form);
    } else {
      const base = baseOf(form);
      const like = byBase.get(base.key);
      if (like) {
        byBase.delete(base.key);
        include(pow(base, sumOf([exponentOf(like), exponentOf(form)])));
      } else {
        byBase.set(base.key, form);
      }
    }
  }

  forms.forEach(include);
  const numeric =
    radicals.length > 1 ? multiplyRadicals(radicals) : radicals[0];
  const factors = [...byBase.values()];
  if (numeric) {
    coefficient = Rational.mul(coefficient, coefficientOf(numeric));
    factors.push(...factorsOf(numeric));
  }
  return factors.length === 1 && factors[0].type === 'sum'
    ? scale(factors[0], coefficient)
    : rawProduct(coefficient, factors);
}

export const add = (...forms) => sumOf(forms);
export const mul = (...forms) => productOf(forms);
export const neg = (form) =>
  isRational(form)
    ? rational(Rational.neg(form.value))
    : scale(form, Rational.MINUS_ONE);
export const sub = (a, b) => sumOf([a, neg(b)]);
export const div = (a, b) => productOf([a, pow(b, MINUS_ONE)]);
