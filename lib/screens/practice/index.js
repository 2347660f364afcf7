export {Practice} from './Practice';
