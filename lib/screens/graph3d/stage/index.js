export {createStage} from './stage';
