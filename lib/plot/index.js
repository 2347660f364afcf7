export {evenSteps, sampleGrid} from './grid';
export {encodePng} from './png';
