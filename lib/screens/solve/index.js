export {SolveSheet} from './SolveSheet';
