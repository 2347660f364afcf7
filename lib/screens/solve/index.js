export {SolveSheet} from './SolveSheet';
export {AnswerPage} from './AnswerPage';
export {ChoiceChips} from './ChoiceChips';
export {useAnswer} from './use-answer';
