export {SolveSheet} from './SolveSheet';
export {Answer} from './Answer';
export {ChoiceChips} from './ChoiceChips';
export {useAnswer} from './use-answer';
