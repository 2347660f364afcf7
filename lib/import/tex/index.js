export {isTextCommand, isTextOnlyCommand} from './constructs';
export {isInnerMathEnvironment, isMathEnvironment} from './constructs/maths';
export {Counters} from './counters';
export {readTex} from './reader';
export {Scanner} from './scanner';
