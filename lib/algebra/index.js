import * as Form from './normal';
import * as Polynomial from './polynomial';

export {Form, Polynomial};
export {createBudget, unlessGivenUp, unlessRefused} from './budget';
export {checkEquivalence} from './equivalence';
export {createRandom} from './equivalence/points';
export {evaluate, functionOf, plainValue} from './evaluate';
export {definitionIn, readVariables} from './evaluate/definitions';
export {expand, hasDecimals, simplify, simplifyForm} from './simplify';
export {hasDegreeSign} from './evaluate/angles';
export {resolveNames} from './evaluate/resolve';
export {antiderivative, changeBetween} from './integration';
export {distribute, partsOf, rewriteParts} from './integration/forms';
export {eitherRoot} from './integration/rational/coefficients';
export {
  isTypicallyNegative,
  sampled,
  typicalValue,
} from './integration/samples';
export {asFraction, splitCommonFactor} from './simplify/fractions';
export {commonUnit} from './simplify/multiples';
export {solveEquation} from './equations';
export {membersOf} from './equations/families';
export {scalarOf} from './evaluate/forms';
export {
  divisorOfRank,
  eigenvaluesOf,
  exactValue,
  isMatrix,
  mapValue,
  simplifyEach,
  solveLinear,
} from './matrices';
export {factorForm} from './polynomial/factor-form';
export {divideForms} from './polynomial/long-division';
export {finestFactors} from './integration/rational/real-factors';
export {findBreaks} from './numeric/breaks';
export {nodeCount} from './size';
