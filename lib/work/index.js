export {finish, runInSlices, isCancelled} from './runner';
export {Refusal, message} from './message';
