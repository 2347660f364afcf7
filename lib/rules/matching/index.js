export {findMatch} from './match';
export {parsed, patternsFor} from './patterns';
export {UNWRITTEN_TEN, generalView} from './views';
