export {ValuePrompt, valueError} from './ValuePrompt';
export {VariablesSheet} from './VariablesSheet';
