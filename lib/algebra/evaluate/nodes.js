import {matrixRows, printExpression} from '../../latex';
import {Rational, functionNamed} from '../../numbers';
import {Refusal} from '../../work';
import {COMPARISONS} from '../comparisons';
import {isMatrix, matrixOperation, scalarOnly} from '../matrices/operations';
import {fromRadians, hasDegreeSign, toRadians} from './angles';
import {SCALARS} from './field';
import {evaluateIntegral} from './integrals';
import * as Scalar from './scalar';
import {call, pow} from './scalar-functions';
import {evaluateProduct, evaluateSum} from './series';

const STEPS_PER_NODE = 50;
const BITS_PER_STEP = 32;
const TINY = 1e-6;
const HUGE = 1e12;

const CONSTANTS = new Map([
  ['e', Scalar.E],
  ['i', Scalar.I],
  ['pi', Scalar.PI],
]);

export const valueOfName = (name, scope) =>
  scope.values.get(name) ?? CONSTANTS.get(name);

export const noValue = (node) =>
  new Refusal('maths.noValue', {latex: printExpression(node)});

function evaluateCall(args, node, scope) {
  const {angle, real, discrete} = functionNamed(node.name);
  if (angle === 'takes')
    return call(node.name, toRadians(args[0], node.args[0], scope));
  const value = call(node.name, ...args);
  if (discrete && !Scalar.rationalOf(args[0]))
    scope.used.nearJump ||= isAtJump(node, args);
  // tanh 30 is 1 but for something tiny.
  if (value.exact === null && args.length === 1 && args[0].re)
    scope.used.tinyValue ||=
      Math.abs(real(args[0].re * Infinity) - value.re) < TINY;
  return angle === 'gives' ? fromRadians(value, scope) : value;
}

function evaluateAddition(args, node, scope) {
  const terms = hasDegreeSign(node, scope)
    ? args.map((value, at) => toRadians(value, node.args[at], scope))
    : args;
  return terms.reduce(Scalar.add);
}

function evaluatePolar(args, node, scope) {
  const exponent = Scalar.mul(
    Scalar.I,
    toRadians(args[1], node.args[1], scope),
  );
  return Scalar.mul(args[0], pow(Scalar.E, exponent));
}

const matrixOf = (entries, columns) =>
  matrixRows({
    rows: entries.length / columns,
    columns,
    args: entries,
  });

// Each takes the values of the node's children, as scalars.
export const FROM_CHILDREN = {
  add: evaluateAddition,
  neg: (args) => Scalar.neg(args[0]),
  mul: (args) => args.reduce(Scalar.mul),
  div: (args) => Scalar.div(args[0], args[1]),
  pow: (args) => pow(args[0], args[1]),
  call: evaluateCall,
  degrees: (args) => Scalar.mul(args[0], Scalar.DEGREE),
  percent: (args) => Scalar.div(args[0], Scalar.whole(100)),
  polar: evaluatePolar,
  unit: (args) => args[0],
  matrix: (args, {columns}) => matrixOf(args, columns),
  tuple: (args) => matrixOf(args, args.length),
};

/** A real Number, which unlike any other value may be infinite. */
export function* evaluateBound(node, scope) {
  if (node.type === 'symbol' && node.name === 'infty') return Infinity;
  if (node.type === 'neg')
    return 0 - (yield* evaluateBound(node.args[0], scope));
  const value = scalarOnly(yield* evaluateNode(node, scope));
  if (value.error > Scalar.ROUGHEST) Scalar.trusted(value);
  if (value.im !== 0) throw new Refusal('maths.badLimits');
  return Scalar.wholeValueOf(value) ?? value.re;
}

function* holds(condition, scope) {
  const {type, args, operators, joiner} = condition;
  if (type !== 'list' && type !== 'relation') throw noValue(condition);
  const verdicts = [];
  if (type === 'list') {
    for (const part of args) verdicts.push(yield* holds(part, scope));
    return joiner === 'or'
      ? verdicts.includes(true)
      : !verdicts.includes(false);
  }
  for (const [at, operator] of operators.entries()) {
    const difference =
      (yield* evaluateBound(args[at], scope)) -
      (yield* evaluateBound(args[at + 1], scope));
    if (difference === 0) scope.onJump?.();
    verdicts.push(COMPARISONS[operator](difference));
  }
  return !verdicts.includes(false);
}

function* evaluatePiecewise({args}, scope) {
  for (let at = 0; at < args.length; at += 2) {
    if (!args[at + 1] || (yield* holds(args[at + 1], scope))) {
      return yield* evaluateNode(args[at], scope);
    }
  }
  throw new Refusal('maths.undefined');
}

// The formula for a derivative doesn't hold where the function jumps or has no value.
function* evaluateSlope({args: [derivative, original]}, scope) {
  const onJump = () => {
    throw new Refusal('maths.noDerivative');
  };
  yield* evaluateNode(original, {...scope, angle: null, onJump});
  return yield* evaluateNode(derivative, {...scope, angle: null});
}

// Each decides for itself which children to evaluate, and how often.
const FROM_NODE = {
  piecewise: evaluatePiecewise,
  slope: evaluateSlope,
  sum: (node, scope) => evaluateSum(node, scope),
  product: (node, scope) => evaluateProduct(node, scope),
  integral: (node, scope) => evaluateIntegral(node, scope),
};

function evaluateLeaf(node, scope) {
  if (node.type === 'number')
    return Scalar.exactly(Rational.fromDecimal(node.text));
  const value = valueOfName(node.name, scope);
  if (!value) throw noValue(node);
  return value;
}

function isAtJump({type, name}, args) {
  const row = type === 'call' && functionNamed(name);
  return (
    row.discrete &&
    Math.abs(row.breaks?.(...args.map(({re}) => re))) < Scalar.NOISE
  );
}

function noteOperand(scalar, {used, budget, staysReal}) {
  const {re, im, exact} = scalar;
  if (staysReal && im !== 0) throw new Refusal('maths.undefined');
  if (scalar.error > 0 && Scalar.isOutOfRange(scalar)) used.outOfRange = true;
  if (re !== 0 && Math.abs(re) < TINY) used.tinyValue = true;
  if (Math.abs(re) > HUGE) used.hugeValue = true;
  if (!exact) used.cancellation ||= re === 0 && im === 0;
  else if (!Rational.isSmall(exact))
    budget.spend((Rational.bits(exact) / BITS_PER_STEP) ** 2);
}

/** The value, a scalar or a matrix, of an expression whose names are resolved. */
export function* evaluateNode(node, scope) {
  if (!node.args) return evaluateLeaf(node, scope);
  scope.budget.spend(STEPS_PER_NODE * node.args.length);
  if (FROM_NODE[node.type]) return yield* FROM_NODE[node.type](node, scope);
  if (!FROM_CHILDREN[node.type]) throw noValue(node);
  const args = [];
  let hasMatrix = false;
  for (let at = 0; at < node.args.length; at++) {
    const arg = node.args[at];
    const value = arg.args
      ? yield* evaluateNode(arg, scope)
      : evaluateLeaf(arg, scope);
    if (isMatrix(value)) hasMatrix = true;
    else noteOperand(value, scope);
    args.push(value);
  }
  if (hasMatrix) {
    return (
      (yield* matrixOperation(node, args, SCALARS)) ??
      FROM_CHILDREN[node.type](args.map(scalarOnly), node, scope)
    );
  }
  if (scope.onJump && isAtJump(node, args)) scope.onJump();
  return FROM_CHILDREN[node.type](args, node, scope);
}
