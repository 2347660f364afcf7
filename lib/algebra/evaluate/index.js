import {freeSymbols} from '../../latex';
import {Complex} from '../../numbers';
import {finish} from '../../work';
import {createBudget, unlessRefused} from '../budget';
import {hasDegreeSign, measuresArc} from './angles';
import {evaluateNode, valueOfName} from './nodes';
import {mapValue} from '../matrices/operations';
import {resolveNames} from './resolve';
import {compileIn, scalarAt} from './sampler';
import * as Scalar from './scalar';
import {blamedOnStep, trustedValue} from './trust';

const STEPS_PER_POINT = 2e6;

const nothingDefined = () => undefined;

function asScalar(value) {
  if (typeof value === 'number') return scalarAt(value);
  return value.exact ? value : Scalar.approximately(value, value.error);
}

/** Resolves an expression's names, and evaluates the variables that it uses. */
function* prepare(
  node,
  free,
  {definitionOf = nothingDefined, angle = 'rad', budget = createBudget()},
) {
  const {expression, needed} = resolveNames(node, definitionOf, free);
  const scope = {
    values: new Map(),
    angleNames: new Set(),
    arcNames: new Set(),
    angle,
    budget,
    used: {
      angle: null,
      tinyValue: false,
      hugeValue: false,
      cancellation: false,
      outOfRange: false,
      nearJump: false,
    },
  };
  for (const [name, definition] of needed) {
    try {
      scope.values.set(name, yield* evaluateNode(definition, scope));
    } catch (error) {
      throw blamedOnStep(error);
    }
    if (hasDegreeSign(definition, scope)) scope.angleNames.add(name);
    if (measuresArc(definition, scope)) scope.arcNames.add(name);
  }
  return {expression, scope};
}

/**
 * Gives the `value`, a scalar or a matrix of them; the `angle` unit if the value
 * depended on it; and `isAngle` if degree signs make it an angle, in radians.
 */
export function* evaluate(node, options = {}) {
  const {expression, scope} = yield* prepare(node, [], options);
  const value = yield* trustedValue(expression, scope);
  return {
    value,
    angle: scope.used.angle,
    isAngle:
      hasDegreeSign(expression, scope) && !measuresArc(expression, scope),
  };
}

/**
 * An expression as a function of `names`, in radians. The options are `evaluate`'s;
 * without a `budget`, each point has one of its own.
 * - valueAt takes Numbers or complex numbers, and gives a value or null.
 * - valueOrRefusalAt throws the reason in place of giving null.
 * - realAt takes Numbers, and gives a Number: NaN where there is no real value.
 * - partAt(part, …) is valueAt for a part of `expression`.
 * - compile(part, variables) is `compileReal` for a part of `expression`.
 */
export function functionOf(node, names, options = {}) {
  const {expression, scope} = finish(
    prepare(node, names, {...options, angle: 'rad'}),
  );
  const compile = (part, variables = names) =>
    compileIn(scope, part, variables);

  function partOrRefusalAt(part, point, staysReal = false) {
    const values = new Map(scope.values);
    point.forEach((value, at) => {
      values.set(names[at], asScalar(value));
    });
    const inner = {
      ...scope,
      values,
      staysReal,
      budget: options.budget ?? createBudget(STEPS_PER_POINT),
    };
    return finish(evaluateNode(part, inner));
  }

  const valueOrRefusalAt = (...point) => partOrRefusalAt(expression, point);
  const partAt = (part, ...point) =>
    unlessRefused(() => partOrRefusalAt(part, point));
  const valueAt = (...point) => unlessRefused(() => valueOrRefusalAt(...point));

  /** As when compiled, √x·√(x-1) has no value below 0. Only a formula with complex numbers in it may pass through them. */
  function carefulRealAt() {
    const staysReal = !freeSymbols(expression).some(
      (name) => !names.includes(name) && valueOfName(name, scope)?.im,
    );
    return (...point) => {
      const value = unlessRefused(() =>
        partOrRefusalAt(expression, point, staysReal),
      );
      return value?.im === 0 ? value.re : NaN;
    };
  }

  return {
    expression,
    compile,
    partAt,
    valueAt,
    valueOrRefusalAt,
    realAt: compile(expression) ?? carefulRealAt(),
  };
}

/** A value as the doors give it: `[re, im]`, or rows of those. */
export const plainValue = (value) => mapValue(value, Complex.toPair);
