export {Canvas} from './Canvas';
