export {BLOCK, blocksAlong, compileBounds} from './bounds';
export {planGrid, sampleGrid} from './plan';
export {compileRows} from './rows';
export {evenSteps} from './steps';
