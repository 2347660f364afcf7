export {runTask, taskWork} from './run-task';
export {lastWorking} from './evaluate/working';
export {pickStatement, statementsIn} from './statements';
export {calculusChoices} from './calculus';
export {unknownsOf} from './algebraic';
export {ANSWER, calculate, memorySum, operandOf} from './calculator';
