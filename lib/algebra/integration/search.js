import {unlessRefused} from '../budget';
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
import {byPartialFractions} from './methods/rational';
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
// leads to, and gives a form or nothing. Those with the neatest answers come first.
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
  byPartialFractions,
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

/** Tries each method in turn on an integrand, and yields what it finds, or nothing. */
export function* candidatesFor(whole) {
  const known = new Map();
  let effort = BASE_EFFORT + EFFORT_PER_CHARACTER * whole.key.length;

  function* attempts(integrand, depth) {
    const {constant, rest} = splitConstant(integrand);
    const scaled = (integral) => integral && distribute(constant, integral);
    if (Form.isOne(rest) || known.has(rest.key) || depth > DEEPEST) {
      yield scaled(Form.isOne(rest) ? X : known.get(rest.key));
      return;
    }
    effort -= rest.key.length;
    const integrate = (simpler) =>
      firstResult(attempts(simpler, depth + 1), (found) => found);
    for (const method of METHODS) {
      if (effort < 0) return;
      // A method that leads back to this integrand has failed.
      known.set(rest.key, null);
      known.set(
        rest.key,
        unlessRefused(() => method(rest, integrate)),
      );
      yield scaled(known.get(rest.key));
    }
  }

  yield* attempts(whole, 0);
}
