export {divideTask} from './divide';
export {factorTask, factoredExpression} from './factor';
export {unknownsOf} from './letters';
export {matrixTask} from './matrix';
export {solveTask} from './solve';
export {systemTask} from './system';
