export {runTask, taskWork} from './run-task';
export {lastWorking} from './evaluate/working';
export {pickStatement, statementsIn} from './statements';
export {factoredExpression, unknownsOf} from './algebraic';
export {ANSWER, calculate, memorySum, operandOf} from './calculator';
export {checkVariables, entryIn, entryName, warningFor} from './variables';
export {
  answerWork,
  equationsAmong,
  offerFor,
  offersFor,
  readQuestion,
} from './offers';
