export {Reference} from './Reference';
