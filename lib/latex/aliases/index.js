export {COMMAND_ALIASES} from './commands';
export {parseStandard, standardLatex, withoutAliases} from './standard';
export {ANSWER_BLANK} from './worksheets';
