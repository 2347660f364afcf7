import {Rational} from '../../../numbers';
import {createBudget} from '../../budget';
import {exactField} from '../../matrices/exact';
import * as Form from '../../normal';
import {asFraction, splitCommonFactor} from '../../simplify/fractions';
import {rewriteParts} from '../forms';

// Arithmetic on constants that may hold surds and letters. Each result is in
// lowest terms, so that a zero is seen to be one.

// The search counts its own effort, so only constants that swell past reading are stopped.
const STEPS_PER_OPERATION = 5e6;
export const FIELD = exactField({
  spend: (steps) => createBudget(STEPS_PER_OPERATION).spend(steps),
});
export const {add: plus, sub: minus, mul: times, div: over} = FIELD;

export const withoutBars = (form) =>
  rewriteParts(
    form,
    (part) => Form.isCall(part, 'abs') && withoutBars(part.args[0]),
  );

/** A square root of either sign, for formulas in which both serve: that of 4a² is 2a. */
export function eitherRoot(form) {
  if (Form.isRational(form)) return Form.sqrt(form);
  const [above, below] = Object.values(asFraction(form)).map((part) => {
    const {content, common, rest} = splitCommonFactor(part);
    const signed = Form.scale(rest, Rational.of(Rational.sign(content)));
    return Form.mul(
      Form.sqrt(Form.rational(Rational.abs(content))),
      Form.sqrt(Form.mul(common, signed)),
    );
  });
  return withoutBars(Form.div(above, below));
}

export const discriminantOf = ([c, b, a]) =>
  minus(times(b, b), times(Form.integer(4), times(a, c)));
