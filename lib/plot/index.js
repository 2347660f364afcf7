export {evenSteps, sampleGrid} from './grid';
export {encodePng} from './png';
export {buildParts} from './scenes/build';
export {turnCamera, zoomCamera} from './scenes/camera';
export {SAMPLE_IDS, copySample} from './scenes/samples';
export {
  FIRST_SCENE,
  PHOTO,
  SNAPSHOT_SIZE,
  createSurface,
  nextSurface,
} from './scenes/scene';
export {
  COORDINATES,
  MOST_SURFACES,
  RESOLUTIONS,
  extentOf,
  surfaceExpressions,
  variablesUsedBy,
} from './surfaces';
export {TEXTURES, paintTexture} from './textures';
export {rangeProblem, readBound, writeBound} from './graphs/bounds';
export {graphExpressions, prefixOf, variablesOfGraph} from './graphs/formulas';
export {CURVE_COLORS, MODES, createGraph, lookOf} from './graphs/graph';
export {graphFor} from './graphs/suggest';
export {figurePicture, plotPicture} from './drawing';
export {graphContent, isPainted, paintGraph} from './graphs/content';
export {
  aspectOf,
  evenRanges,
  frameOf,
  movedRanges,
  plotBox,
  rangesOf,
} from './graphs/frame';
export {traceAt} from './graphs/trace';
export {fittedRanges} from './graphs/fit';
