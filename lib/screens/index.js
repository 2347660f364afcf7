export {preloadScreens} from './preload';

// The navigator calls these, so that a screen’s code runs only once it is opened.
export const getDocuments = () => require('./documents').Documents;
export const getCanvas = () => require('./canvas').Canvas;
export const getCalculator = () => require('./calculator').Calculator;
export const getReference = () => require('./reference').Reference;
export const getPractice = () => require('./practice').Practice;
export const getImport = () => require('./import').Import;
export const getSettings = () => require('./settings').Settings;
export const getLicences = () => require('./settings').Licences;
export const getGraph3D = () => require('./graph3d').Graph3D;
export const getSceneUpdate = () => require('./graph3d').updateScene;
export const getGraph2D = () => require('./graph2d').Graph2D;
