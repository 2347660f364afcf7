import {Rational} from '../../numbers';
import * as Form from '../normal';
import {collect} from './multivariate';

const HIGHEST_DEGREE = 1000;

/** A term's factors, with x^(n+1) as x^n and x. */
const separateFactors = (term) =>
  Form.factorsOf(term).flatMap((factor) => {
    const base = Form.baseOf(factor);
    const exponent = Form.exponentOf(factor);
    return exponent.type === 'sum' && base.type === 'symbol'
      ? exponent.args.map((part) => Form.pow(base, part))
      : factor;
  });

/** A factor as a rational power of its kernel: e^(2x) is (e^x)². */
function splitFactor(factor) {
  const base = Form.baseOf(factor);
  const exponent = Form.exponentOf(factor);
  const power = Rational.abs(Form.coefficientOf(exponent));
  const isWhole = Form.isRational(base) && Form.isRational(exponent);
  if (isWhole || Rational.bits(power) > Math.log2(HIGHEST_DEGREE)) {
    return {key: factor.key, base: factor, step: Form.ONE, power: Rational.ONE};
  }
  const step = Form.scale(exponent, Rational.inverse(power));
  return {key: `${base.key}^${step.key}`, base, step, power};
}

/**
 * Reads expanded forms as polynomials in the same unknowns, which are their
 * letters, roots and functions. `formOf` turns a polynomial back into a form.
 */
export function asPolynomials(forms) {
  const unknowns = new Map();
  forms
    .flatMap(Form.termsOf)
    .flatMap(separateFactors)
    .map(splitFactor)
    .forEach(({key, base, step, power}) => {
      // With x and √x the unknown is √x.
      const unit = Rational.gcd(unknowns.get(key)?.unit ?? Rational.ONE, power);
      unknowns.set(key, {key, base, step, unit});
    });
  const ordered = [...unknowns.values()].sort((a, b) =>
    a.key < b.key ? -1 : 1,
  );

  function readTerm(term) {
    const powers = ordered.map(() => 0);
    separateFactors(term)
      .map(splitFactor)
      .forEach(({key, power}) => {
        const unknown = unknowns.get(key);
        powers[ordered.indexOf(unknown)] = Rational.toNumber(
          Rational.div(power, unknown.unit),
        );
      });
    return {powers, coefficient: Form.coefficientOf(term)};
  }

  const raise = ({base, step, unit}, power) =>
    Form.pow(base, Form.scale(step, Rational.mul(unit, Rational.of(power))));
  const writeTerm = ({powers, coefficient}) =>
    Form.mul(
      Form.rational(coefficient),
      ...ordered.map((unknown, at) => raise(unknown, powers[at])),
    );

  return {
    polynomials: forms.map((form) => collect(Form.termsOf(form).map(readTerm))),
    formOf: (polynomial) => Form.sumOf(polynomial.map(writeTerm)),
  };
}
