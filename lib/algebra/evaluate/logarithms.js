import {build, substitute} from '../../latex';
import {Complex, Rational} from '../../numbers';
import {Refusal} from '../../work';
import {LARGEST_FACTORIAL, logFactorial} from '../numeric/wide';
import {FROM_CHILDREN, evaluateBound, evaluateNode} from './nodes';
import {isMatrix} from '../matrices/operations';
import {remainderOf} from './residues';
import * as Scalar from './scalar';
import {call} from './scalar-functions';

// ln 200! and e^1000 / e^999 are modest numbers with parts that no Number holds.
// Such parts are worked with as their logarithms. That of an exact zero is null.

const LARGEST_LOG = Math.log(1e308);
const MOST_TERMS = 2000;
const WRITTEN_OUT = {sum: 'add', product: 'mul'};

const overflow = () => new Refusal('maths.overflow');

const kindOf = (node) => (node.type === 'call' ? node.name : node.type);

function ofNonZero(log) {
  if (!log) throw new Refusal('maths.undefined');
  return log;
}

const realPart = ({re, error}) => Scalar.approximately(Complex.of(re), error);

function realOnly(scalar) {
  if (ofNonZero(scalar).im !== 0) throw overflow();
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
  if (!log && times.re > 0) return null;
  if (ofNonZero(log).im === 0 || Scalar.wholeValueOf(times) !== null)
    return Scalar.mul(times, log);
  const fraction = Scalar.rationalOf(times);
  const isOddRootOfReal =
    fraction &&
    Rational.hasOddDenominator(fraction) &&
    Math.abs(Math.sin(log.im)) < Math.min(log.error, Scalar.NOISE);
  if (!isOddRootOfReal) throw overflow();
  const size = Scalar.mul(times, realPart(log));
  return Math.cos(log.im) < 0 && Rational.hasOddNumerator(fraction)
    ? Scalar.add(size, Scalar.mul(Scalar.I, Scalar.PI))
    : size;
}

const logOfRoot = ([radicand, degree = build.number(2)], scope) =>
  logOfPower([radicand, build.div(build.number(1), degree)], scope);

function* logOfSum(terms, scope) {
  const logs = (yield* each(terms, logOf, scope)).filter(Boolean);
  if (logs.length === 0) return null;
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
    const logs = yield* each(args, logOf, scope);
    return logs.includes(null) ? null : logs.reduce(Scalar.add);
  },
  *div(args, scope) {
    const [top, bottom] = yield* each(args, logOf, scope);
    const divisor = ofNonZero(bottom);
    return top && Scalar.sub(top, divisor);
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

const logOfHyperbolic =
  (join) =>
  ([x], scope) =>
    LOGARITHMS.div(
      [
        join(build.call('exp', x), build.call('exp', build.neg(x))),
        build.number(2),
      ],
      scope,
    );

// The same, for nodes whose own values are better found from those of their children.
const LOGARITHMS_OF_PARTS = {
  ...LOGARITHMS,
  add: logOfSum,
  cosh: logOfHyperbolic(build.add),
  sinh: logOfHyperbolic(build.sub),
  unit: ([amount], scope) => logOf(amount, scope),
  *abs([operand], scope) {
    const log = yield* logOf(operand, scope);
    return log && realPart(log);
  },
};

/** A short Σ or Π as its terms or factors, and any other node as it is. */
function* writtenOut(node, scope) {
  if (!WRITTEN_OUT[node.type]) return node;
  const [body, ...bounds] = node.args;
  const [from, to] = yield* each(bounds, evaluateBound, scope);
  const isShort =
    [from, to].every(Number.isSafeInteger) &&
    from <= to &&
    to - from < MOST_TERMS;
  if (!isShort) throw overflow();
  const args = Array.from({length: to - from + 1}, (_, at) =>
    substitute(body, {[node.variable]: build.number(from + at)}),
  );
  return {type: WRITTEN_OUT[node.type], args};
}

function* logOf(part, scope) {
  let value = yield* valueInRange(part, scope);
  if (!value) {
    const node = yield* writtenOut(part, scope);
    const fromChildren = LOGARITHMS_OF_PARTS[kindOf(node)];
    if (fromChildren) return yield* fromChildren(node.args, scope);
    value = yield* evaluateByLogarithms(node, scope);
  }
  return value.exact?.num === 0 ? null : call('ln', value);
}

/** Whether an expression's own value is known to be above 10³⁰⁸ in size. */
export function* isKnownToOverflow(node, scope) {
  try {
    const log = yield* logOf(node, scope);
    return log !== null && log.re - log.error > LARGEST_LOG;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/** The value of an expression, parts of which are out of the range of Numbers. */
export function* evaluateByLogarithms(expression, scope) {
  yield;
  const value = yield* valueInRange(expression, scope);
  if (value) return value;
  const node = yield* writtenOut(expression, scope);
  const kind = kindOf(node);
  if (LOGARITHMS[kind]) {
    const log = yield* LOGARITHMS[kind](node.args, scope);
    return log ? call('exp', log) : Scalar.ZERO;
  }
  const remainder = kind === 'mod' && (yield* remainderOf(node.args, scope));
  if (remainder) return remainder;
  if (kind === 'ln') return realOnly(yield* logOf(node.args[0], scope));
  if (kind === 'log') {
    const [operand, base = build.number(10)] = node.args;
    return Scalar.div(
      ...(yield* each([operand, base], logOf, scope)).map(realOnly),
    );
  }
  if (!['add', 'call', 'unit'].includes(node.type)) throw overflow();
  const args = yield* each(node.args, evaluateByLogarithms, scope);
  return FROM_CHILDREN[node.type](args, node, scope);
}
