import {build, findNode, substitute} from '../../latex';
import {Complex, Rational, functionNamed} from '../../numbers';
import {Refusal} from '../../work';
import {
  isMatrix,
  mapValue,
  matrixOperation,
  scalarOnly,
} from '../matrices/operations';
import {sumRange, sumToInfinity} from '../numeric/series';
import {SCALARS} from './field';
import {evaluateBound, evaluateNode} from './nodes';
import {innerScope, totalByParts} from './sampler';
import * as Scalar from './scalar';
import {pow} from './scalar-functions';

const MOST_CAREFUL_TERMS = 400;
const LEADING_FACTORS = 32;
const LONGEST_FRACTION_BITS = 200;
const STEPS_PER_TERM = 100;

const SUM = {type: 'add', empty: Scalar.ZERO};
const PRODUCT = {type: 'mul', empty: Scalar.ONE};

// The denominator of a long sum of fractions grows without end.
function shortened(scalar) {
  const {exact} = scalar;
  const isLong =
    exact &&
    !Rational.isSmall(exact) &&
    !Rational.isInteger(exact) &&
    Rational.bits(exact) > LONGEST_FRACTION_BITS;
  return isLong ? Scalar.approximately(scalar, scalar.error) : scalar;
}

function* termByTerm(kind, {variable, args}, scope, from, to) {
  scope.budget.spend(Math.max(0, to - from) * STEPS_PER_TERM);
  const inner = innerScope(scope);
  let total = null;
  for (let index = from; index <= to; index++) {
    inner.values.set(variable, Scalar.whole(index));
    const term = yield* evaluateNode(args[0], inner);
    if (!total) total = term;
    else if (isMatrix(total) || isMatrix(term))
      total = yield* matrixOperation(kind, [total, term], SCALARS);
    else total = SCALARS[kind.type](total, term);
    total = mapValue(total, shortened);
    if ((index - from) % 16 === 0) yield;
  }
  return total ?? kind.empty;
}

const usesAngleUnit = (body) =>
  findNode(
    body,
    ({type, name}) => type === 'call' && functionNamed(name).angle,
  );

/** Compiled terms, unless rounding makes them up, as it does for sin(nπ). */
function termsFrom(sampler, from) {
  const agreesAt = (index) => {
    const careful = sampler.carefully(index);
    return (
      Math.abs(sampler.at(index) - careful) <= Scalar.NOISE * Math.abs(careful)
    );
  };
  const verdicts = [0, 1, 2, 3].map(
    (offset) => from + offset !== 0 && agreesAt(from + offset),
  );
  if (sampler.refusal) throw sampler.refusal;
  if (!verdicts.includes(true)) sampler.compiled = null;
  let previous = 0;
  return (index) => {
    const quick = sampler.at(index);
    // A term also drops to zero when only its denominator has overflowed.
    previous = quick === 0 && previous !== 0 ? sampler.again(index, 0) : quick;
    if (sampler.refusal?.code === 'maths.undefined') throw sampler.refusal;
    return previous;
  };
}

const longSum = (node, scope, from, to) =>
  totalByParts(node, scope, function* total(sampler) {
    if (scope.angle === 'deg' && usesAngleUnit(node.args[0]))
      sampler.compiled = null;
    const terms = {at: termsFrom(sampler, from), isCostly: sampler.isCostly()};
    if (to < Infinity) scope.budget.spend(4 * (to - from));
    const {value, error} = yield* to < Infinity
      ? sumRange(terms, from, to)
      : sumToInfinity(terms, from);
    return {value, error: error + sampler.doubt};
  });

const withBody = (node, body) => ({
  ...node,
  args: [body, ...node.args.slice(1)],
});

const sumBetween = (node, scope, from, to) =>
  to - from < MOST_CAREFUL_TERMS
    ? termByTerm(SUM, node, scope, from, to)
    : longSum(node, scope, from, to);

function* productBetween(node, scope, from, to) {
  if (to < Infinity) return yield* termByTerm(PRODUCT, node, scope, from, to);
  const split = Math.max(from, 0) + LEADING_FACTORS;
  const leading = yield* termByTerm(PRODUCT, node, scope, from, split - 1);
  if (Complex.isZero(leading)) return leading;
  const logarithms = withBody(node, build.call('ln', node.args[0]));
  const exponent = yield* longSum(logarithms, scope, split, to);
  return Scalar.mul(scalarOnly(leading), pow(Scalar.E, exponent));
}

function* overIndices(between, {type}, node, scope) {
  const from = yield* evaluateBound(node.args[1], scope);
  const to = yield* evaluateBound(node.args[2], scope);
  const isIndex = (bound, end) => Number.isSafeInteger(bound) || bound === end;
  if (!isIndex(from, -Infinity) || !isIndex(to, Infinity))
    throw new Refusal('maths.badLimits_whole');
  if (from > -Infinity) return yield* between(node, scope, from, to);
  const opposite = {[node.variable]: build.neg(build.symbol(node.variable))};
  const mirrored = withBody(node, substitute(node.args[0], opposite));
  const upToZero = yield* between(mirrored, scope, Math.max(0, -to), Infinity);
  const beyond = yield* between(node, scope, 1, to);
  return SCALARS[type](upToZero, scalarOnly(beyond));
}

export const evaluateSum = (node, scope) =>
  overIndices(sumBetween, SUM, node, scope);
export const evaluateProduct = (node, scope) =>
  overIndices(productBetween, PRODUCT, node, scope);
