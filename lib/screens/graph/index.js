export {AddGraphSheet} from './AddGraphSheet';
export {GraphFrame} from './GraphFrame';
export {GraphRoute} from './GraphRoute';
export {graphFormula, isGraph, openGraph} from './opening';
export {RangeRow} from './RangeRow';
export {usePlacing} from './use-placing';
