import {unlessRefused, unlessWorkRefused} from '../budget';
import * as Form from '../normal';
import {X, distribute, firstResult, splitConstant} from './forms';
import {
  byReturningParts,
  byUndeterminedCoefficients,
} from './methods/exponential';
import {byInverseFunction, byRoot, byShift} from './methods/inversion';
import {byTerms} from './methods/linearity';
import {byParts, byProductRule, byRepeatedParts} from './methods/parts';
import {byQuadraticRoot} from './methods/quadratic-root';
import {byFactorsUnderRoots, byIdentitiesUnderRoots} from './methods/radicands';
import {partialFractionsWork} from './methods/rational';
import {
  byCommonFactor,
  byExpanding,
  byHyperbolicDefinitions,
  byNaturalLogarithms,
  byProductToSum,
  bySimplifying,
} from './methods/rewriting';
import {byCases, byEvenness} from './methods/signs';
import {
  byExponential,
  byInnerFunction,
  byBinomial,
  byPowerOfVariable,
} from './methods/substitution';
import {byTable} from './methods/table';
import {
  bySymmetry,
  byTangentOfHalfAngle,
  byTrigonometricPowers,
} from './methods/trigonometric';

// A method takes an integrand and `integrate`, for the simpler integrals that it
// leads to, and gives a form or nothing. One that leads to none may give it as work.
// Those with the neatest answers come first.
const METHODS = [
  byTable,
  byTerms,
  byNaturalLogarithms,
  byUndeterminedCoefficients,
  byReturningParts,
  byInnerFunction,
  byShift,
  byTrigonometricPowers,
  byPowerOfVariable,
  partialFractionsWork,
  byQuadraticRoot,
  byExponential,
  byProductToSum,
  byIdentitiesUnderRoots,
  bySymmetry,
  byParts,
  byRoot,
  byBinomial,
  byFactorsUnderRoots,
  byEvenness,
  byCases,
  byRepeatedParts,
  byExpanding,
  byTangentOfHalfAngle,
  byInverseFunction,
  byHyperbolicDefinitions,
  byProductRule,
  byCommonFactor,
  bySimplifying,
];

const DEEPEST = 10;
// Effort is the total length of the integrands that were tried.
const BASE_EFFORT = 5000;
const EFFORT_PER_CHARACTER = 20;
const EFFORT_BETWEEN_PAUSES = 300;

// Methods that integrate can't yield, so a long search unwinds to pause. It finds its way back
// through the integrals that are `known` and the method that each has `reached`.
class Pause extends Error {}

/** Tries each method in turn on an integrand, and yields what it finds, or nothing. */
export function* candidatesFor(whole) {
  const known = new Map();
  const reached = new Map();
  let effort = BASE_EFFORT + EFFORT_PER_CHARACTER * whole.key.length;
  let pauseAt = effort - whole.key.length - EFFORT_BETWEEN_PAUSES;

  function begin({key}) {
    reached.set(key, 0);
    effort -= key.length;
    if (effort >= pauseAt) return;
    pauseAt = effort - EFFORT_BETWEEN_PAUSES;
    throw new Pause();
  }

  function* attempts(integrand, depth) {
    const {constant, rest} = splitConstant(integrand);
    const scaled = (integral) => integral && distribute(constant, integral);
    if (Form.isOne(rest) || known.has(rest.key) || depth > DEEPEST) {
      yield scaled(Form.isOne(rest) ? X : known.get(rest.key));
      return;
    }
    const {key} = rest;
    if (!reached.has(key)) begin(rest);
    const integrate = (simpler) =>
      firstResult(attempts(simpler, depth + 1), (found) => found);
    while (effort >= 0 && reached.get(key) < METHODS.length) {
      const method = METHODS[reached.get(key)];
      // A method that leads back to this integrand has failed.
      known.set(key, null);
      try {
        const found = unlessRefused(() => method(rest, integrate));
        known.set(key, found?.next ? yield* unlessWorkRefused(found) : found);
        reached.set(key, reached.get(key) + 1);
      } catch (error) {
        known.delete(key);
        if (depth > 0 || !(error instanceof Pause)) throw error;
      }
      yield scaled(known.get(key));
    }
  }

  yield* attempts(whole, 0);
}
