import {Complex} from '../../numbers';
import {finish} from '../../work';
import {compileReal} from '../numeric/compile';

import {compileWide} from '../numeric/wide';
import {evaluateNode, valueOfName} from './nodes';
import {scalarOnly} from '../matrices/operations';
import * as Scalar from './scalar';

const STEPS_PER_SAMPLE = 2;
const WIDE_COST = 5;
// The relative error of a value that was worked out from logarithms up to 10^5.
const WIDE_ROUNDING = 1e5 * Number.EPSILON;
const COSTLY_STEPS = 500;
const OUT_OF_DOMAIN = new Set([
  'maths.undefined',
  'maths.overflow',
  'maths.imprecise',
  'maths.diverges',
]);

export const scalarAt = (point) =>
  Number.isSafeInteger(point)
    ? Scalar.whole(point)
    : Scalar.approximately(Complex.of(point));

/** A scope in which `values` can be set without touching the outer one. */
export const innerScope = (scope) => ({
  ...scope,
  values: new Map(scope.values),
});

/** `compileReal`, with the scope's real values as its constants. */
export const compileIn = (scope, node, names, onCost) =>
  compileReal(
    node,
    names,
    (name) => {
      const value = valueOfName(name, scope);
      return value?.im === 0 ? value.re : undefined;
    },
    onCost,
  );

/**
 * The body of a sum or an integral as a function on Numbers. It runs compiled,
 * and asks the evaluator wherever that gives no finite real value.
 */
function createSampler({variable, args: [body]}, scope, part) {
  const inner = innerScope(scope);
  let wide;
  let steps = STEPS_PER_SAMPLE;
  const sampler = {
    compiled: compileIn(scope, body, [variable], (cost) => {
      steps += cost;
    }),
    isCostly: () => !sampler.compiled || steps > COSTLY_STEPS,
    isComplex: false,
    refusal: null,
    // The rounding that the points so far have had beyond the usual, added up.
    doubt: 0,
    *carefulWork(point, otherwise = NaN) {
      inner.values.set(variable, scalarAt(point));
      try {
        const value = scalarOnly(yield* evaluateNode(body, inner));
        sampler.isComplex ||= value.im !== 0;
        return value[part];
      } catch (error) {
        if (!OUT_OF_DOMAIN.has(error.code)) throw error;
        sampler.refusal = error;
        return otherwise;
      }
    },
    carefully: (point, otherwise) =>
      finish(sampler.carefulWork(point, otherwise)),
    /** For a point where the compiled function overflowed, or had no real value. */
    again(point, otherwise) {
      wide ??=
        sampler.compiled &&
        compileWide(body, (node) => compileIn(scope, node, [variable]));
      scope.budget.spend(WIDE_COST * steps);
      const value = sampler.compiled ? wide(point) : NaN;
      if (!Number.isFinite(value)) return sampler.carefully(point, otherwise);
      sampler.doubt += WIDE_ROUNDING * Math.abs(value);
      return part === 're' ? value : 0;
    },
    at(point) {
      scope.budget.spend(steps);
      const value = sampler.compiled ? sampler.compiled(point) : NaN;
      if (value - value !== 0) return sampler.again(point, value);
      return part === 're' ? value : 0;
    },
  };
  if (!sampler.compiled)
    sampler.at.inSteps = (point) => {
      scope.budget.spend((1 + WIDE_COST) * steps);
      return sampler.carefulWork(point);
    };
  return sampler;
}

/** Runs `total`, which gives `{value, error}`, on the real part and on any imaginary part. */
export function* totalByParts(node, scope, total) {
  const sampler = createSampler(node, scope, 're');
  const real = yield* total(sampler);
  const imaginary = sampler.isComplex
    ? yield* total(createSampler(node, scope, 'im'))
    : {value: 0, error: 0};
  const error = real.error + imaginary.error;
  const value = Complex.of(real.value, imaginary.value);
  return error === 0 && Complex.isZero(value)
    ? Scalar.ZERO
    : Scalar.denoised(value, error);
}
