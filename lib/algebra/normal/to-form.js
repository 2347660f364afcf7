import {mapArgs, printExpression, substitute} from '../../latex';
import {Rational} from '../../numbers';
import {mul, neg, productOf, scale, sumOf} from './arithmetic';
import {call} from './calls';
import {E, I, MINUS_ONE, PI, rational, symbol} from './form';
import {pow} from './power';
import {toExpression} from './to-expression';

const FROM_CHILDREN = {
  add: (args) => sumOf(args),
  mul: (args) => productOf(args),
  neg: (args) => neg(args[0]),
  div: (args) => mul(args[0], pow(args[1], MINUS_ONE)),
  pow: (args) => pow(args[0], args[1]),
  call: (args, {name}) => call(name, ...args),
  degrees: (args) => scale(mul(args[0], PI), Rational.of(1, 180)),
  percent: (args) => scale(args[0], Rational.of(1, 100)),
  slope: (args) => args[0],
  polar: (args) => mul(args[0], pow(E, mul(I, args[1]))),
};

// The laws of numbers don't hold for these: AB is not BA, and ∞ - ∞ is not 0.
const isNotNumber = ({type, name}) =>
  type === 'matrix' ||
  type === 'tuple' ||
  (type === 'symbol' && (name === 'infty' || name.startsWith('vec:')));

/** The normal form of an expression. Refuses one that is undefined, such as 1/0. */
export function toForm(node) {
  if (node.type === 'number') return rational(Rational.fromDecimal(node.text));
  if (node.type === 'symbol' && !isNotNumber(node)) return symbol(node.name);
  const args = node.args?.map((arg) => toForm(arg)) ?? [];
  const combine = FROM_CHILDREN[node.type];
  const isOpaque = combine
    ? args.some((arg) => arg.isOpaque)
    : isNotNumber(node);
  if (combine && !isOpaque) return combine(args, node);
  const tidied = mapArgs(node, (_, at) => toExpression(args[at]));
  return {
    type: 'other',
    node: tidied,
    isOpaque,
    key: `{${printExpression(tidied)}}`,
  };
}

const REBUILDERS = {
  sum: (args) => sumOf(args),
  product: (args, {coefficient}) => productOf([rational(coefficient), ...args]),
  power: (args) => pow(args[0], args[1]),
  call: (args, {name}) => call(name, ...args),
};

/** The form with each of its children changed, back in normal form. */
export function mapForm(form, change) {
  if (!form.args) return form;
  const args = form.args.map((arg) => change(arg));
  return args.every((arg, at) => arg === form.args[at])
    ? form
    : REBUILDERS[form.type](args, form);
}

/** Puts `replacement` wherever `target` stands whole. */
export function replace(form, target, replacement) {
  if (form.key === target.key) return replacement;
  if (form.type === 'other' && target.type === 'symbol') {
    return toForm(
      substitute(form.node, {[target.name]: toExpression(replacement)}),
    );
  }
  return mapForm(form, (arg) => replace(arg, target, replacement));
}
