export {Calculator} from './Calculator';
