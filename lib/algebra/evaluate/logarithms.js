import {build} from '../../latex';
import {Complex} from '../../numbers';
import {Refusal} from '../../work';
import {LARGEST_FACTORIAL, logFactorial} from '../numeric/wide';
import {FROM_CHILDREN, evaluateNode} from './nodes';
import {isMatrix} from './operations';
import * as Scalar from './scalar';
import {call} from './scalar-functions';

// ln 200! and e^1000 / e^999 are modest numbers with parts that no Number holds.
// Such parts are worked with as their logarithms.

const overflow = () => new Refusal('maths.overflow');

const kindOf = (node) => (node.type === 'call' ? node.name : node.type);

function realOnly(scalar) {
  if (scalar.im !== 0) throw overflow();
  return scalar;
}

function* each(nodes, work, scope) {
  const results = [];
  for (const node of nodes) results.push(yield* work(node, scope));
  return results;
}

/** Whether a refusal may come only from the range of Numbers. */
export const isDueToRange = (error, {used}) =>
  error.code === 'maths.overflow' ||
  (used.outOfRange &&
    /^maths\.(underflow|undefined|imprecise)$/.test(error.code));

/** The value as usual, or null if the range of Numbers spoils it. */
function* valueInRange(node, scope) {
  scope.used.outOfRange = false;
  try {
    const value = yield* evaluateNode(node, scope);
    const isSpoiled =
      isMatrix(value) ||
      Scalar.isOutOfRange(value) ||
      (scope.used.outOfRange && !value.exact);
    return isSpoiled ? null : value;
  } catch (error) {
    if (isDueToRange(error, scope)) return null;
    throw error;
  }
}

function* logOfPower([base, exponent], scope) {
  const times = yield* evaluateByLogarithms(exponent, scope);
  const log = yield* logOf(base, scope);
  return Scalar.mul(
    times,
    Scalar.wholeValueOf(times) === null ? realOnly(log) : log,
  );
}

const logOfRoot = ([radicand, degree = build.number(2)], scope) =>
  logOfPower([radicand, build.div(build.number(1), degree)], scope);

function* logOfSum(terms, scope) {
  const logs = yield* each(terms, logOf, scope);
  const largest = logs.reduce((a, b) => (a.re > b.re ? a : b));
  const shares = logs.map((log) => call('exp', Scalar.sub(log, largest)));
  return Scalar.add(largest, call('ln', shares.reduce(Scalar.add)));
}

function* logOfFactorial([operand], scope) {
  const {re, error} = realOnly(yield* evaluateByLogarithms(operand, scope));
  if (re < LARGEST_FACTORIAL) throw overflow();
  const log = logFactorial(re);
  return Scalar.approximately(
    Complex.of(log),
    error * Math.log(re) + 4 * Number.EPSILON * log,
  );
}

const factorial = (node) => build.call('factorial', node);
const arrangements = (n, k) =>
  build.div(factorial(n), factorial(build.sub(n, k)));

// Each gives a node's logarithm from its children.
const LOGARITHMS = {
  *mul(args, scope) {
    return (yield* each(args, logOf, scope)).reduce(Scalar.add);
  },
  *div(args, scope) {
    return Scalar.sub(...(yield* each(args, logOf, scope)));
  },
  neg: (args, scope) => LOGARITHMS.mul([build.number(-1), ...args], scope),
  pow: logOfPower,
  sqrt: logOfRoot,
  root: logOfRoot,
  exp: ([exponent], scope) => evaluateByLogarithms(exponent, scope),
  factorial: logOfFactorial,
  gamma: ([x], scope) => logOfFactorial([build.sub(x, build.number(1))], scope),
  perm: ([n, k], scope) => logOf(arrangements(n, k), scope),
  binom: ([n, k], scope) =>
    LOGARITHMS.div([arrangements(n, k), factorial(k)], scope),
};

function* logOf(node, scope) {
  const value = yield* valueInRange(node, scope);
  const fromChildren =
    node.type === 'add' ? logOfSum : LOGARITHMS[kindOf(node)];
  if (!value && fromChildren) return yield* fromChildren(node.args, scope);
  return call('ln', value ?? (yield* evaluateByLogarithms(node, scope)));
}

/** The value of an expression, parts of which are out of the range of Numbers. */
export function* evaluateByLogarithms(node, scope) {
  yield;
  const value = yield* valueInRange(node, scope);
  if (value) return value;
  const kind = kindOf(node);
  if (LOGARITHMS[kind])
    return call('exp', yield* LOGARITHMS[kind](node.args, scope));
  if (kind === 'ln') return realOnly(yield* logOf(node.args[0], scope));
  if (kind === 'log') {
    const [operand, base = build.number(10)] = node.args;
    return Scalar.div(
      ...(yield* each([operand, base], logOf, scope)).map(realOnly),
    );
  }
  if (node.type !== 'add' && node.type !== 'call') throw overflow();
  const args = yield* each(node.args, evaluateByLogarithms, scope);
  return FROM_CHILDREN[node.type](args, node, scope);
}
