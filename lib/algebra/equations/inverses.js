import {FUNCTIONS, Rational} from '../../numbers';
import * as Form from '../normal';
import {bothSigns} from './formulas';

const {ONE, PI, TWO, add, call, div, mul, pow, sub} = Form;

/** Stands for any whole number in a family of roots. */
export const TURNS = Form.symbol('text:turns');

const FINEST_ANGLE = 120;

function angleOf(name, value) {
  const angle = call(name, value);
  const halfTurns = Rational.near(
    Form.approximate(angle) / Math.PI,
    1e-14,
    FINEST_ANGLE,
  );
  // A rational's known angles are in the table; a surd's, such as π/8, show only in Numbers.
  return halfTurns && !Rational.isZero(halfTurns) && !Form.isRational(value)
    ? Form.scale(PI, halfTurns)
    : angle;
}

const repeating = (angles, period) =>
  angles.map((angle) => add(angle, mul(period, TURNS)));
const FULL_TURN = mul(TWO, PI);

// Each gives every real argument at which its function may have the value.
const ARGUMENTS = {
  ...Object.fromEntries(
    FUNCTIONS.filter(({inverse}) => inverse).map(({name, inverse}) => [
      inverse,
      (value) => [call(name, value)],
    ]),
  ),
  abs: (value) => bothSigns(value),
  ln: (value) => [pow(Form.E, value)],
  log: (value, base = Form.integer(10)) => [pow(base, value)],
  sin: (value) =>
    repeating(
      [angleOf('arcsin', value), sub(PI, angleOf('arcsin', value))],
      FULL_TURN,
    ),
  cos: (value) => repeating(bothSigns(angleOf('arccos', value)), FULL_TURN),
  tan: (value) => repeating([angleOf('arctan', value)], PI),
};

function basesFor(value, exponent) {
  if (Form.leadsWithMinus(exponent))
    return basesFor(div(ONE, value), Form.neg(exponent));
  const base = pow(value, div(ONE, exponent));
  return Form.isRational(exponent) && !Rational.hasOddNumerator(exponent.value)
    ? bothSigns(base)
    : [base];
}

const exponentFor = (value, base) =>
  Form.isInteger(base)
    ? call('log', value, base)
    : div(call('ln', value), call('ln', base));

/** Undoes a power or a function: its `inner` part, and that part's `valuesFor` a value of the whole. Or null. */
export function inverseOf(form, name) {
  const [inner, another] =
    form.args?.filter((arg) => Form.dependsOn(arg, name)) ?? [];
  if (!inner || another) return null;
  const [first, second] = form.args;
  if (form.type === 'call') {
    return inner === first && ARGUMENTS[form.name]
      ? {inner, valuesFor: (value) => ARGUMENTS[form.name](value, second)}
      : null;
  }
  if (form.type !== 'power') return null;
  if (inner === first)
    return {inner, valuesFor: (value) => basesFor(value, second)};
  return Form.approximate(first) <= 0
    ? null
    : {inner, valuesFor: (value) => [exponentFor(value, first)]};
}
