export {runTask, taskWork} from './run-task';
