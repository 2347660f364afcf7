export {Board} from './Board';
export {useViewport} from './use-viewport';
