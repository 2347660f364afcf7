export {BLOCK, blocksAlong, compileBounds} from './bounds';
export {groupByAxes, planGrid, sampleGrid} from './plan';
export {compileRows} from './rows';
export {evenSteps} from './steps';
