import {neg, symbol} from './build';

const CONSTANT_NAMES = new Set(['e', 'i', 'pi', 'infty']);

// What tells two nodes of one type apart, besides their children.
const MEANINGFUL_FIELDS = [
  'name',
  'variable',
  'order',
  'columns',
  'side',
  'unit',
  'joiner',
  'ends',
];

export const isConstantName = (name) => CONSTANT_NAMES.has(name);

/** Whether the node's `variable` exists only inside its first child. */
const binds = (node) => Boolean(node.variable) && node.args.length > 1;

/** A copy with each child changed, or the node itself if none did. */
export function mapArgs(node, change) {
  if (!node.args) return node;
  const args = node.args.map(change);
  const unchanged = args.every((arg, index) => arg === node.args[index]);
  return unchanged ? node : {...node, args};
}

/** The first node, outermost and leftmost, that passes the test, or null. */
export function findNode(node, test) {
  if (test(node)) return node;
  for (let at = 0; at < node.args?.length; at++) {
    const found = findNode(node.args[at], test);
    if (found) return found;
  }
  return null;
}

/** A node and all that it holds, outermost and leftmost first. */
export function nodesIn(root) {
  const nodes = [];
  const visit = (node) => {
    nodes.push(node);
    node.args?.forEach(visit);
  };
  visit(root);
  return nodes;
}

function collectFree(node, bound, names) {
  if (node.type === 'symbol' && !bound.includes(node.name)) {
    names.add(node.name);
  }
  node.args?.forEach((arg, index) => {
    const isBody = index === 0 && binds(node);
    collectFree(arg, isBody ? [...bound, node.variable] : bound, names);
  });
  return names;
}

/** The names that no sum, definite integral or limit binds, constants included. */
export const freeSymbols = (node) => [...collectFree(node, [], new Set())];

function substituteUnderBinder(node, replacements) {
  const [body, ...limits] = node.args;
  const taken = freeSymbols(body)
    .filter((name) => name !== node.variable)
    .flatMap((name) => freeSymbols(substitute(symbol(name), replacements)));
  // The bound name gives way to any free one that it would capture.
  let {variable} = node;
  for (let index = 1; taken.includes(variable); index++) {
    variable = `${node.variable.split('_')[0]}_${index}`;
  }
  const inBody = {...replacements, [node.variable]: symbol(variable)};
  return {
    ...node,
    variable,
    args: [
      substitute(body, inBody),
      ...limits.map((limit) => substitute(limit, replacements)),
    ],
  };
}

/** Puts expressions in place of free symbols, all at once. */
export function substitute(node, replacements) {
  if (node.type === 'symbol' && Object.hasOwn(replacements, node.name)) {
    return replacements[node.name];
  }
  if (binds(node)) return substituteUnderBinder(node, replacements);
  return mapArgs(node, (arg) => substitute(arg, replacements));
}

const significantDigits = ({text}) =>
  text.replace('.', '').replace(/^0+|0+$/g, '');

const SAME_BY_TYPE = {
  number: (left, right) =>
    left.value === right.value &&
    (left.text === right.text ||
      significantDigits(left) === significantDigits(right)),
  plusMinus: (left, right) => left.sign === right.sign,
  relation: (left, right) => left.operators.join() === right.operators.join(),
};

/** Whether two expressions have one structure, however they were spelled. */
export function sameExpression(left, right) {
  return (
    left.type === right.type &&
    left.args?.length === right.args?.length &&
    MEANINGFUL_FIELDS.every((field) => left[field] === right[field]) &&
    (SAME_BY_TYPE[left.type]?.(left, right) ?? true) &&
    (left.args ?? []).every((arg, at) => sameExpression(arg, right.args[at]))
  );
}

function chooseSign(node, positive) {
  const chosen = mapArgs(node, (arg) => chooseSign(arg, positive));
  if (node.type !== 'plusMinus') return chosen;
  return node.sign === positive ? chosen.args[0] : neg(chosen.args[0]);
}

/** The expression with all its upper signs, then with all its lower ones. */
export function signChoices(node) {
  if (!findNode(node, ({type}) => type === 'plusMinus')) return [node];
  return [chooseSign(node, 'pm'), chooseSign(node, 'mp')];
}

export const matrixRows = ({rows, columns, args}) =>
  Array.from({length: rows}, (_, row) =>
    args.slice(row * columns, (row + 1) * columns),
  );
