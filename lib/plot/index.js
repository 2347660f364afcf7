export {evenSteps, sampleGrid} from './grid';
export {encodePng} from './png';
export {createSurface} from './scenes/scene';
export {surfaceExpressions} from './surfaces';
