import {Rational} from '../../numbers';
import {Refusal} from '../../work';
import {createBudget} from '../budget';
import * as Form from '../normal';
import {add, bits, degree, mul, of, pow} from './arithmetic';

const HIGHEST_DEGREE = 1000;
const MOST_POWER_STEPS = 1e5;

function wholeExponent(form) {
  const exponent = Form.exponentOf(form);
  if (!Form.isInteger(exponent) || Rational.isNegative(exponent.value))
    return null;
  if (exponent.value.num > HIGHEST_DEGREE) throw new Refusal('maths.tooLong');
  return exponent.value.num;
}

function readPower(form, name) {
  const base = fromForm(form.args[0], name);
  const exponent = base && wholeExponent(form);
  if (exponent === null) return null;
  if (form.args[0].type === 'sum') {
    createBudget(MOST_POWER_STEPS).spend(
      (degree(base) * exponent) ** 2 * (1 + bits(base) / 8),
    );
  }
  return pow(base, exponent);
}

/** A form as a polynomial in `name` with rational coefficients, or null if it isn't one. */
export function fromForm(form, name) {
  if (Form.isRational(form)) return of([form.value]);
  if (form.type === 'symbol')
    return form.name === name ? [Rational.ZERO, Rational.ONE] : null;
  if (form.type === 'power') return readPower(form, name);
  if (form.type !== 'sum' && form.type !== 'product') return null;
  const parts = form.args.map((arg) => fromForm(arg, name));
  if (parts.includes(null)) return null;
  return form.type === 'sum'
    ? parts.reduce(add)
    : parts.reduce(mul, [form.coefficient]);
}

/** The sum of each coefficient, a form, times its power of `unknown`. */
export const fromCoefficients = (coefficients, unknown) =>
  Form.sumOf(
    coefficients.map((coefficient, power) =>
      Form.isZero(coefficient)
        ? coefficient
        : Form.mul(coefficient, Form.pow(unknown, Form.integer(power))),
    ),
  );

export const toForm = (polynomial, unknown) =>
  fromCoefficients(polynomial.map(Form.rational), unknown);

/** The forms that multiply each power of `name`, lowest first, or null if it stands in anything else. */
export function coefficientsIn(form, name) {
  const byPower = [];
  for (const term of Form.termsOf(Form.expand(form))) {
    const factors = Form.factorsOf(term);
    const [power, ...others] = factors.filter((factor) =>
      Form.dependsOn(factor, name),
    );
    if (others.length > 0 || (power && Form.baseOf(power).type !== 'symbol'))
      return null;
    const exponent = power ? wholeExponent(power) : 0;
    if (exponent === null) return null;
    byPower[exponent] ??= [];
    byPower[exponent].push(
      Form.mul(
        Form.rational(Form.coefficientOf(term)),
        ...factors.filter((factor) => factor !== power),
      ),
    );
  }
  return Array.from(byPower, (terms = []) => Form.sumOf(terms));
}
