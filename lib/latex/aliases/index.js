export {COMMAND_ALIASES} from './commands';
export {parseStandard, standardLatex} from './standard';
export {ANSWER_BLANK} from './worksheets';
