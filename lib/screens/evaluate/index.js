export {Evaluation} from './Evaluation';
export {ResultStrip} from './ResultStrip';
