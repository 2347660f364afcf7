import * as Form from './normal';

export {Form};
export {createBudget, unlessRefused} from './budget';
export {checkEquivalence} from './equivalence';
export {evaluate, functionOf, plainValue} from './evaluate';
export {definitionIn, readVariables} from './evaluate/definitions';
export {expand, simplify} from './simplify';
