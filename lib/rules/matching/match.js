// Every matcher takes the letters bound so far, and `next`, which goes on with
// more of them. It gives the first result that `next` accepts, or null.
import {Form, Polynomial, createBudget, unlessRefused} from '../../algebra';
import {build, substitute} from '../../latex';
import {unknownsOf} from '../../solver';
import {
  ONE,
  formOf,
  isNegated,
  isWhole,
  operandsOf,
  opposite,
  unsigned,
  writtenLike,
} from '../nodes';
import {areEqual} from './equality';
import {isCoefficient, isPlaceholder} from './patterns';
import {exactRoot, generalView, withoutMultiple} from './views';

// The ways to choose among a long sum's terms are countless, so a pattern gets only so many.
const MOST_TRIES = 600;
const BUDGET = Symbol('budget');

const RESTRICTIONS = {
  M: isWhole,
  N: isWhole,
  t: (node) => unknownsOf(node).length > 0,
};

const without = (list, at) => list.slice(0, at).concat(list.slice(at + 1));

function bind(name, node, bound, next) {
  if (bound[name]) return areEqual(bound[name], node) ? next(bound) : null;
  if (RESTRICTIONS[name]?.(node) === false) return null;
  return next({...bound, [name]: node});
}

function matchInOrder(patterns, nodes, bound, next, at = 0) {
  if (at === patterns.length) return next(bound);
  return match(patterns[at], nodes[at], bound, (more) =>
    matchInOrder(patterns, nodes, more, next, at + 1),
  );
}

function matchAlike(pattern, node, bound, next) {
  const isAlike =
    pattern.type === node.type &&
    pattern.name === node.name &&
    pattern.order === node.order &&
    pattern.args.length === node.args.length;
  if (!isAlike || node.variable === null) return null;
  const matchArgs = (more) => matchInOrder(pattern.args, node.args, more, next);
  return pattern.variable
    ? bind(pattern.variable, build.symbol(node.variable), bound, matchArgs)
    : matchArgs(bound);
}

/** Terms or factors in any order. A last free letter takes all that remain; `next` is given any others. */
function matchOperands(type, patterns, nodes, bound, next) {
  if (patterns.length === 0) return next(bound, nodes);
  if (type === 'add' && nodes.length < patterns.length) return null;
  bound[BUDGET].spend(nodes.length);
  const [pattern, ...later] = patterns;
  const goOn = (left) => (more) => matchOperands(type, later, left, more, next);

  const takesRest =
    later.length === 0 &&
    isPlaceholder(pattern) &&
    (nodes.length > 0 || (type === 'mul' && isCoefficient(pattern)));
  if (takesRest) {
    const rest =
      nodes.length > 1 ? {type, args: nodes, isRest: true} : (nodes[0] ?? ONE);
    const found = bind(pattern.name, rest, bound, goOn([]));
    if (found || !bound[pattern.name]) return found;
  }
  if (type === 'mul' && pattern.value > 1) {
    const left = withoutMultiple(nodes, pattern.value);
    return left && goOn(left.length > 0 ? left : [ONE])(bound);
  }
  const settled = settledValue(pattern, bound);
  for (let at = 0; at < nodes.length; at++) {
    if (settled && !areEqual(settled, nodes[at])) continue;
    const withOthers = (more) => goOn(without(nodes, at))(more);
    const found = settled
      ? withOthers(bound)
      : matchOpen(pattern, nodes[at], bound, withOthers);
    if (found) return found;
  }
  return null;
}

const matchAll = ({type, args}, nodes, bound, next) =>
  matchOperands(type, args, nodes, bound, (more, left) =>
    left.length === 0 ? next(more) : null,
  );

/** A coefficient also takes up the sign of a term, and a number that it is divided by. */
function withCoefficient(node) {
  if (isNegated(node))
    return [build.neg(ONE), ...withCoefficient(unsigned(node))];
  return node.type === 'div' && isWhole(node.args[1])
    ? [build.div(ONE, node.args[1]), ...withCoefficient(node.args[0])]
    : operandsOf(node, 'mul');
}

const MATCHERS = {
  number: (pattern, node, bound, next) =>
    pattern.text === node.text ? next(bound) : null,

  add: (pattern, node, bound, next) =>
    node.type === 'add'
      ? matchAll(pattern, operandsOf(node, 'add'), bound, next)
      : null,

  mul: (pattern, node, bound, next) =>
    matchAll(
      pattern,
      pattern.args.some(isCoefficient)
        ? withCoefficient(node)
        : operandsOf(node, 'mul'),
      bound,
      next,
    ),

  pow(pattern, node, bound, next) {
    const [base, exponent] = pattern.args;
    if (isPlaceholder(base) && exponent.value > 1) {
      const root = exactRoot(node, exponent.value);
      return root && match(base, root, bound, next);
    }
    const mayBeFirstPower = isPlaceholder(exponent) && bound[base.name];
    return (
      matchAlike(pattern, node, bound, next) ??
      (mayBeFirstPower
        ? matchInOrder(pattern.args, [node, ONE], bound, next)
        : null)
    );
  },

  polynomial({coefficients}, node, bound, next) {
    const name = bound.x?.name ?? unknownsOf(node)[0];
    const forms =
      name &&
      formOf(node) &&
      unlessRefused(() => Polynomial.coefficientsIn(formOf(node), name));
    if (forms?.length !== coefficients.length) return null;
    if (forms.slice(1).some(Form.isZero)) return null;
    const values = coefficients.map((letter, at) => [
      letter,
      writtenLike(forms[at], node),
    ]);
    return next({
      ...bound,
      ...Object.fromEntries(values),
      x: build.symbol(name),
    });
  },
};

const ARITHMETIC = new Set(['symbol', 'add', 'neg', 'mul', 'div', 'pow']);

/** Once its letters are known a part fits by value, so that 2ab is found in 6x. Null until then. */
function settledValue(pattern, bound) {
  if (isPlaceholder(pattern)) return bound[pattern.name] ?? null;
  const isSettled =
    ARITHMETIC.has(pattern.type) &&
    pattern.letters.every((letter) => bound[letter]);
  return isSettled ? substitute(pattern.written, bound) : null;
}

function matchOpen(pattern, node, bound, next) {
  if (isPlaceholder(pattern)) return bind(pattern.name, node, bound, next);
  const matcher = MATCHERS[pattern.type] ?? matchAlike;
  return matcher(pattern, generalView(node), bound, next);
}

function match(pattern, node, bound, next) {
  const settled = settledValue(pattern, bound);
  if (!settled) return matchOpen(pattern, node, bound, next);
  return areEqual(settled, node) ? next(bound) : null;
}

function search(pattern, node, unbound, accept) {
  const {type, args} = pattern;
  const whole = (bound) => accept({bound, others: []});
  if (type === 'polynomial') return match(pattern, node, unbound, whole);
  if (type !== 'add' && type !== 'mul')
    return matchAlike(pattern, generalView(node), unbound, whole);

  const operands = operandsOf(node, type);
  const found = matchOperands(type, args, operands, unbound, (bound, others) =>
    accept({bound, others}),
  );
  const mayBeNegative =
    type === 'add' && operands.some(isNegated) && !args.some(isPlaceholder);
  if (found || !mayBeNegative) return found;
  const opposites = operands.map(opposite);
  return matchOperands(type, args, opposites, unbound, (bound, left) =>
    accept({
      bound,
      others: operands.filter((_, at) => left.includes(opposites[at])),
      isNegative: true,
    }),
  );
}

/**
 * The first way that a pattern fits a node which `accept({bound, others, isNegative})`
 * takes. Of a sum or product it may fit some operands and leave `others`, and it
 * may fit the negative of a sum.
 */
export const findMatch = (pattern, node, accept) =>
  unlessRefused(() =>
    search(pattern, node, {[BUDGET]: createBudget(MOST_TRIES)}, accept),
  );
