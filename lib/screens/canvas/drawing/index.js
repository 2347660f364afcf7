export {aimLine} from './aim';
export {DrawControls} from './DrawControls';
export {DrawHeader} from './DrawHeader';
export {useDrawing} from './use-drawing';
