export {withOffscreenStage} from './offscreen';
export {createStage} from './stage';
