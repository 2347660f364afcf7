import {unlessRefused} from '../budget';
import * as Form from '../normal';
import {X, distribute, splitConstant} from './forms';
import {
  byReturningParts,
  byUndeterminedCoefficients,
} from './methods/exponential';
import {byTerms} from './methods/linearity';
import {byParts, byRepeatedParts} from './methods/parts';
import {byQuadraticRoot} from './methods/quadratic-root';
import {byPartialFractions} from './methods/rational';
import {
  byCommonFactor,
  byExpanding,
  byHyperbolicDefinitions,
  byNaturalLogarithms,
  byProductToSum,
  bySimplifying,
  bySquaresUnderRoots,
} from './methods/rewriting';
import {byCases} from './methods/signs';
import {
  byExponential,
  byInnerFunction,
  byInverseFunction,
  byPowerOfVariable,
  byRoot,
  byShift,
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
  bySymmetry,
  byParts,
  byRoot,
  bySquaresUnderRoots,
  byCases,
  byRepeatedParts,
  byExpanding,
  byTangentOfHalfAngle,
  byInverseFunction,
  byHyperbolicDefinitions,
  byCommonFactor,
  bySimplifying,
];

const DEEPEST = 10;
// Effort is the total length of the integrands that were tried.
const BASE_EFFORT = 5000;
const EFFORT_PER_CHARACTER = 20;

/** The first antiderivative that a method finds and `accept` turns into a result, or null. */
export function search(whole, accept) {
  const known = new Map();
  let effort = BASE_EFFORT + EFFORT_PER_CHARACTER * whole.key.length;

  function attempt(integrand, depth, finish) {
    const {constant, rest} = splitConstant(integrand);
    const scaled = (integral) =>
      integral ? finish(distribute(constant, integral)) : null;
    if (Form.isOne(rest)) return scaled(X);
    if (known.has(rest.key)) return scaled(known.get(rest.key));
    if (depth > DEEPEST) return null;
    effort -= rest.key.length;
    // A method that leads back to this integrand has failed.
    known.set(rest.key, null);
    const integrate = (simpler) =>
      attempt(simpler, depth + 1, (found) => found);
    for (const method of METHODS) {
      if (effort < 0) break;
      const integral = unlessRefused(() => method(rest, integrate));
      const result = scaled(integral);
      if (result) {
        known.set(rest.key, integral);
        return result;
      }
    }
    return null;
  }

  return attempt(whole, 0, accept);
}
