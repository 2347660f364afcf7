export {hasGl, withOffscreenStage} from './offscreen';
export {createStage} from './stage';
