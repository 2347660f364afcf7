export {markAnswer} from './marking';
export {LEVELS, taskAt} from './tasks';
export {statsAfter} from './scoring';
