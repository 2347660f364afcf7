export {HintSheet} from './HintSheet';
export {SearchSheet} from './SearchSheet';
