export {isTextCommand, isTextOnlyCommand} from './constructs';
export {isInnerMathEnvironment, isMathEnvironment} from './constructs/maths';
export {Counters, NUMERALS} from './counters';
export {expandMath, expandMathInSteps, readTex} from './reader';
export {Scanner} from './scanner';
