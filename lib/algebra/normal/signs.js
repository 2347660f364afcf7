import {Rational} from '../../numbers';
import {compileReal} from '../numeric/compile';
import {coefficientOf, dependsOn, isRational} from './form';
import {toExpression} from './to-expression';

// Letters stand for real numbers of either sign.

const CONSTANTS = new Map([
  ['e', Math.E],
  ['pi', Math.PI],
]);
const NEVER_NEGATIVE = new Set([
  'abs',
  'norm',
  'cosh',
  'sech',
  'arccos',
  'arcosh',
]);
const CLEAR_OF_ZERO = 1e-9;

const isConstant = (form) =>
  form.args
    ? form.args.every(isConstant)
    : isRational(form) || CONSTANTS.has(form.key);

/** The Number that a real form with no letters is near, and NaN for any other. */
export function approximate(form) {
  if (isRational(form)) return Rational.toNumber(form.value);
  const compiled =
    isConstant(form) &&
    compileReal(toExpression(form), [], (name) => CONSTANTS.get(name));
  return compiled ? compiled() : NaN;
}

/** False of what holds i, and of a number such as ln(-1). */
export const isReal = (form) =>
  !dependsOn(form, 'i') &&
  !(form.args && isConstant(form) && Number.isNaN(approximate(form)));

function isPositiveSum(terms) {
  const values = terms.map(approximate);
  const total = values.reduce((sum, value) => sum + value);
  return total > CLEAR_OF_ZERO * Math.max(...values);
}

const SIGN_RULES = {
  rational: ({value}) => !Rational.isNegative(value),
  symbol: ({name}) => CONSTANTS.has(name),
  sum: (form) =>
    form.args.every(isNeverNegative) ||
    (isConstant(form) && isPositiveSum(form.args)),
  product: (form) =>
    !Rational.isNegative(coefficientOf(form)) &&
    form.args.every(isNeverNegative),
  power(form) {
    const [base, exponent] = form.args;
    const isEven =
      isRational(exponent) &&
      !(
        Rational.hasOddNumerator(exponent.value) &&
        Rational.hasOddDenominator(exponent.value)
      );
    if (isConstant(form)) return approximate(form) >= 0;
    return isReal(form) && (isEven || isNeverNegative(base));
  },
  call: (form) =>
    form.name === 'abs' ||
    (isConstant(form)
      ? approximate(form) > CLEAR_OF_ZERO
      : NEVER_NEGATIVE.has(form.name) && isReal(form)),
  other: () => false,
};

/** Whether a form is known to be zero or more wherever it has a real value. */
export function isNeverNegative(form) {
  return SIGN_RULES[form.type](form);
}
