// What the rules need to know about an expression.
import {Form, hasDecimals, unlessRefused} from '../algebra';
import {build, findNode, mapArgs} from '../latex';

/** Remembers what `compute` gave for each object. */
export function remembered(compute) {
  const known = new WeakMap();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      value = compute(key);
      known.set(key, value);
    }
    return value;
  };
}

export const ZERO = build.number(0);
export const ONE = build.number(1);

export const isNegated = (node) => node.type === 'neg';
export const unsigned = (node) => (isNegated(node) ? node.args[0] : node);
export const opposite = (node) =>
  isNegated(node) || node.value === 0 ? unsigned(node) : build.neg(node);

export const isWhole = (node) => Number.isSafeInteger(node.value);
export const isCall = (node, name) =>
  node.type === 'call' && node.name === name;

// Any other letter is taken to be real.
export const COMPLEX_LETTERS = ['z', 'w'];
export const hasComplexLetter = (node) =>
  findNode(node, ({name}) => COMPLEX_LETTERS.includes(name)) !== null;

/** The terms ('add') or factors ('mul') of a node, however they are grouped. */
export function operandsOf(node, type) {
  if (node.type !== type || node.mixed) return [node];
  return node.args.some((arg) => arg.type === type)
    ? node.args.flatMap((arg) => operandsOf(arg, type))
    : [...node.args];
}

/** The normal form, or null for what has none, such as 1/0. */
export const formOf = remembered((node) =>
  unlessRefused(() => Form.from(node)),
);

/** A form as an expression, with decimals if `source` was written with them. */
export const writtenLike = (form, source) =>
  Form.toExpression(form, {decimals: hasDecimals(source)});

/** Whether a node is a plain number or a fraction of two, with any sign. */
export function isNumeric(node) {
  const {type, args} = unsigned(node);
  return (
    type === 'number' ||
    (type === 'div' && args.every(isWhole) && args[1].value !== 0)
  );
}

// a×(b×c) is not (a×b)×c.
const isRegrouped = (node) =>
  (node.type === 'add' && !node.mixed) ||
  (node.type === 'mul' && !(node.sign && formOf(node)?.isOpaque));

/** The expression without the brackets that group a sum in a sum, or a product in a product. */
export function ungrouped(node) {
  const inner = mapArgs(node, ungrouped);
  return isRegrouped(node)
    ? {...inner, args: operandsOf(inner, inner.type)}
    : inner;
}

/** The same text for expressions that differ only in the order and grouping of terms and factors. */
export const shapeOf = remembered((node) => {
  const {type, name = '', text, variable = '', order = '', args} = node;
  if (!args) return text ?? name;
  const parts = isRegrouped(node)
    ? operandsOf(node, type).map(shapeOf).sort()
    : args.map(shapeOf);
  return `${type}${name}${variable}${order}(${parts.join()})`;
});

/** The expression with one of its nodes, known by identity, replaced. */
export const replaced = (node, target, replacement) =>
  node === target
    ? replacement
    : mapArgs(node, (arg) => replaced(arg, target, replacement));
