import {Rational} from '../../numbers';
import * as Form from '../normal';
import {commonMonomial, contentOf, divideExactly, gcd} from './multivariate';
import {asPolynomials} from './polynomials';

const MOST_CONJUGATES = 4;

const times = (a, b) => Form.expand(Form.mul(a, b));

export const hasDivisor = (form) =>
  Form.termsOf(form)
    .flatMap(Form.factorsOf)
    .some((factor) => {
      const base = Form.baseOf(factor);
      return (
        Form.leadsWithMinus(Form.exponentOf(factor)) ||
        (base.type === 'sum' && hasDivisor(base))
      );
    });

function inLowestTerms(top, bottom) {
  if (Form.isOne(bottom)) return {top, bottom};
  if (Form.isRational(bottom) || Form.isZero(top))
    return {top: Form.div(top, bottom), bottom: Form.ONE};
  const {polynomials, formOf} = asPolynomials([top, bottom]);
  const common = gcd(...polynomials);
  const [above, below] = polynomials.map((polynomial) =>
    divideExactly(polynomial, common),
  );
  const factor = Rational.inverse(contentOf(below));
  const written = (polynomial) =>
    Form.expand(Form.scale(formOf(polynomial), factor));
  return {top: written(above), bottom: written(below)};
}

const addFractions = (a, b) =>
  Form.equals(a.bottom, b.bottom)
    ? inLowestTerms(Form.add(a.top, b.top), a.bottom)
    : inLowestTerms(
        Form.add(times(a.top, b.bottom), times(b.top, a.bottom)),
        times(a.bottom, b.bottom),
      );

const isNumber = ({top, bottom}) => Form.isRational(top) && Form.isOne(bottom);

const sumOfFractions = (fractions) =>
  fractions.every(({bottom}) => Form.isOne(bottom))
    ? {top: Form.sumOf(fractions.map(({top}) => top)), bottom: Form.ONE}
    : fractions.reduce(addFractions);

// Cancelled crosswise first, since multiplying roots out can hide a common factor.
function multiplyFractions(a, b) {
  const left = inLowestTerms(a.top, b.bottom);
  const right = inLowestTerms(b.top, a.bottom);
  const top = times(left.top, right.top);
  const bottom = times(left.bottom, right.bottom);
  return isNumber(left) || isNumber(right)
    ? {top, bottom}
    : inLowestTerms(top, bottom);
}

function powerAsFraction(form) {
  const [base, exponent] = form.args;
  const isInverse =
    Form.isRational(exponent) && Rational.isNegative(exponent.value);
  const raise = (part) =>
    Form.expand(Form.pow(part, isInverse ? Form.neg(exponent) : exponent));
  const {top, bottom} = Form.isInteger(exponent)
    ? asFraction(base)
    : {top: base, bottom: Form.ONE};
  return isInverse
    ? inLowestTerms(raise(bottom), raise(top))
    : {top: raise(top), bottom: raise(bottom)};
}

/** A form over one denominator, in lowest terms: `{top, bottom}`, both expanded. */
export function asFraction(form) {
  if (form.type === 'sum') return sumOfFractions(form.args.map(asFraction));
  if (form.type === 'power') return powerAsFraction(form);
  if (form.type !== 'product') return {top: form, bottom: Form.ONE};
  if (!hasDivisor(form)) return {top: Form.expand(form), bottom: Form.ONE};
  return [Form.rational(form.coefficient), ...form.args]
    .map(asFraction)
    .reduce(multiplyFractions);
}

const isSurd = (factor) =>
  Form.equals(factor, Form.I) ||
  (Form.isRational(Form.baseOf(factor)) &&
    Form.equals(Form.exponentOf(factor), Form.HALF));

/** Clears square roots and i from a denominator that has no letters. */
export function rationalised({top, bottom}, tries = MOST_CONJUGATES) {
  const terms = Form.termsOf(bottom);
  const factors = terms.flatMap(Form.factorsOf);
  if (terms.length < 2 || tries === 0 || !factors.every(isSurd))
    return {top, bottom};
  const holdsSurd = (term) =>
    Form.factorsOf(term).some((factor) => Form.equals(factor, factors[0]));
  const conjugate = Form.sumOf(
    terms.map((term) => (holdsSurd(term) ? Form.neg(term) : term)),
  );
  return rationalised(
    {top: times(top, conjugate), bottom: times(bottom, conjugate)},
    tries - 1,
  );
}

/** An expanded form as a rational `content`, a `common` factor and the `rest`. */
export function splitCommonFactor(form) {
  const {
    polynomials: [polynomial],
    formOf,
  } = asPolynomials([form]);
  if (polynomial.length === 0)
    return {content: Rational.ZERO, common: Form.ONE, rest: Form.ONE};
  const [{powers}] = commonMonomial(polynomial);
  const isAllNegative = polynomial.every(({coefficient}) =>
    Rational.isNegative(coefficient),
  );
  const content = isAllNegative
    ? contentOf(polynomial)
    : Rational.abs(contentOf(polynomial));
  return {
    content,
    common: formOf([{powers, coefficient: Rational.ONE}]),
    rest: formOf(divideExactly(polynomial, [{powers, coefficient: content}])),
  };
}

/** An expanded form with each of the `candidates` drawn out as often as it divides. */
export function drawOut(form, candidates) {
  if (candidates.length === 0 || form.type !== 'sum') return form;
  const {polynomials, formOf} = asPolynomials([form, candidates[0]]);
  const quotient = polynomials[1].length > 1 && divideExactly(...polynomials);
  return quotient
    ? Form.mul(candidates[0], drawOut(formOf(quotient), candidates))
    : drawOut(form, candidates.slice(1));
}

/** A form as one expanded fraction in lowest terms, its denominator rational where it can be. */
export function asOneFraction(form) {
  if (!hasDivisor(form)) return Form.expand(form);
  const {top, bottom} = rationalised(asFraction(form));
  return Form.div(top, bottom);
}
