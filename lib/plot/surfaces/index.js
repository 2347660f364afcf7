export {extentOf} from './extent';
export {COORDINATES, surfaceExpressions, variablesUsedBy} from './formulas';
export {MOST_SURFACES, MOST_TRIANGLES, RESOLUTIONS} from './limits';
export {meshSurface} from './mesh';
