export {finish, partOf, runInSlices, isCancelled} from './runner';
export {Refusal, message} from './message';
export {record, redo, startHistory, undo} from './history';
export {joinBytes} from './bytes';
