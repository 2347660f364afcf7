import {holdsMatrix, matrixRows} from '../../latex';
import {Rational} from '../../numbers';
import {vanishes} from '../evaluate/forms';
import {noValue} from '../evaluate/nodes';
import * as Form from '../normal';
import {asOneFraction, hasDivisor} from '../simplify/fractions';
import {isMatrix, matrixOperation, scalarOnly} from './operations';

const STEPS_PER_NUMBER = 150;
const STEPS_PER_CHARACTER = 500;
const STEPS_PER_CANCELLED_PAIR = 50;

/** Forms as a field, each result one fraction in lowest terms. */
export function exactField(budget) {
  const operation = (onRationals, onForms) => (a, b) => {
    if (a.type !== 'rational' || b.type !== 'rational') {
      const length = a.key.length + b.key.length;
      const cancelling =
        hasDivisor(a) || hasDivisor(b)
          ? STEPS_PER_CANCELLED_PAIR * length ** 2
          : 0;
      budget.spend(STEPS_PER_CHARACTER * length + cancelling);
      return asOneFraction(onForms(a, b));
    }
    const result = Form.rational(onRationals(a.value, b.value));
    budget.spend(STEPS_PER_NUMBER + result.key.length ** 2 / 4);
    return result;
  };
  return {
    ZERO: Form.ZERO,
    ONE: Form.ONE,
    whole: Form.integer,
    neg: Form.neg,
    add: operation(Rational.add, Form.add),
    sub: operation(Rational.sub, Form.sub),
    mul: operation(Rational.mul, Form.mul),
    div: operation(Rational.div, Form.div),
    call: Form.call,
    isFormula: (form) => !Form.isRational(form),
    wholeValueOf: (form) => (Form.isInteger(form) ? form.value.num : null),
    // Any number makes a better pivot than a formula, and a short formula than a long one.
    sizeOf(form) {
      if (vanishes(form)) return 0;
      return Form.isRational(form)
        ? 1 + Math.abs(Form.approximate(form))
        : 1 / form.key.length;
    },
  };
}

const FROM_NUMBERS = {
  add: (args, node, {add}) => args.reduce(add),
  neg: (args) => Form.neg(args[0]),
  mul: (args, node, {mul}) => args.reduce(mul),
  div: (args, node, {div}) => div(...args),
  pow: (args) => Form.pow(...args),
  call: (args, {name}) => Form.call(name, ...args),
  matrix: (args, {rows, columns}) => matrixRows({rows, columns, args}),
  tuple: (args) => [args],
};

function formOf(node) {
  const form = Form.from(node);
  if (form.isOpaque) throw noValue(node);
  return form;
}

function* valueOver(field, node) {
  if (!FROM_NUMBERS[node.type]) throw noValue(node);
  const args = [];
  for (const arg of node.args) {
    args.push(
      arg.args && holdsMatrix(arg) ? yield* valueOver(field, arg) : formOf(arg),
    );
  }
  if (!args.some(isMatrix)) return FROM_NUMBERS[node.type](args, node, field);
  return (
    (yield* matrixOperation(node, args, field)) ??
    FROM_NUMBERS[node.type](args.map(scalarOnly), node, field)
  );
}

/** An expression as a form, or as rows of forms, with its matrix operations worked out. */
export function* exactValue(expression, budget) {
  return holdsMatrix(expression)
    ? yield* valueOver(exactField(budget), expression)
    : formOf(expression);
}
