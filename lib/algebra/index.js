import * as Form from './normal';
import * as Polynomial from './polynomial';

export {Form, Polynomial};
export {createBudget, unlessRefused} from './budget';
export {checkEquivalence} from './equivalence';
export {evaluate, functionOf, plainValue} from './evaluate';
export {definitionIn, readVariables} from './evaluate/definitions';
export {expand, simplify} from './simplify';
export {hasDegreeSign} from './evaluate/angles';
export {resolveNames} from './evaluate/resolve';
