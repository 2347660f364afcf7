import {Refusal} from '../../work';
import {vanishes} from '../evaluate/forms';
import {exactField} from '../matrices/exact';
import * as Form from '../normal';
import {longDivision} from './arithmetic';
import {coefficientsIn, fromCoefficients} from './forms';

const trimmed = (coefficients) =>
  coefficients.slice(
    0,
    coefficients.findLastIndex((value) => !vanishes(value)) + 1,
  );

/** The `quotient` and `remainder` of two forms, or null unless both are polynomials in `name`. */
export function divideForms(dividend, divisor, name, budget) {
  const [above, below] = [dividend, divisor].map((form) =>
    coefficientsIn(form, name),
  );
  if (!above || !below) return null;
  if (below.every(vanishes)) throw new Refusal('maths.undefined');
  const {quotient, remainder} = longDivision(
    above,
    trimmed(below),
    exactField(budget),
  );
  const unknown = Form.symbol(name);
  return {
    quotient: fromCoefficients(quotient, unknown),
    remainder: fromCoefficients(remainder, unknown),
  };
}

/** The coefficients of a polynomial's gcd with its derivative, and of what that leaves. Null if no root repeats. */
export function splitRepeats(coefficients, budget) {
  const field = exactField(budget);
  let larger = coefficients;
  let smaller = coefficients
    .slice(1)
    .map((value, at) => Form.mul(value, Form.integer(at + 1)));
  while (smaller.length > 1) {
    [larger, smaller] = [
      smaller,
      trimmed(longDivision(larger, smaller, field).remainder),
    ];
  }
  return smaller.length === 0
    ? [larger, longDivision(coefficients, larger, field).quotient]
    : null;
}
