export {joinBytes} from './bytes';
export {clamp} from './clamp';
export {record, redo, startHistory, undo} from './history';
export {createMemory} from './memory';
export {Refusal, distinctMessages, message} from './message';
export {observable} from './observable';
export {finish, nextTurn, partOf, runInSlices, isCancelled} from './runner';
