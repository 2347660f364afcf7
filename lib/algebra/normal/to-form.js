import {
  build,
  isConstantName,
  mapArgs,
  printExpression,
  substitute,
} from '../../latex';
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

const other = (node, isOpaque) => ({
  type: 'other',
  node,
  isOpaque,
  key: `{${printExpression(node)}}`,
});

/** The normal form of an expression. Refuses one that is undefined, such as 1/0. */
export function toForm(node) {
  if (node.type === 'number') return rational(Rational.fromDecimal(node.text));
  if (node.type === 'symbol' && !isNotNumber(node)) return symbol(node.name);
  // The i of a sum over i is not the imaginary unit.
  if (isConstantName(node.variable)) return other(node, false);
  const args = node.args?.map((arg) => toForm(arg)) ?? [];
  const combine = FROM_CHILDREN[node.type];
  const isOpaque = combine
    ? args.some((arg) => arg.isOpaque)
    : isNotNumber(node);
  if (combine && !isOpaque) return combine(args, node);
  return other(
    mapArgs(node, (_, at) => toExpression(args[at])),
    isOpaque,
  );
}

/** Changes an expression as a form, with those of e, i and π among `variables` as plain letters. */
export function rewrite(node, change, {variables = [], ...style} = {}) {
  const aliases = variables
    .filter(isConstantName)
    .map((name) => [name, `${name}_variable`]);
  const renamed = (expression, pairs) =>
    pairs.length === 0
      ? expression
      : substitute(
          expression,
          Object.fromEntries(
            pairs.map(([from, to]) => [from, build.symbol(to)]),
          ),
        );
  const nameOf = (name) => new Map(aliases).get(name) ?? name;
  const changed = toExpression(
    change(toForm(renamed(node, aliases)), nameOf),
    style,
  );
  return renamed(
    changed,
    aliases.map(([name, alias]) => [alias, name]),
  );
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
