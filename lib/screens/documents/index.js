export {Documents} from './Documents';
