export {hasEditor} from './editors';
export {ItemEditor} from './ItemEditor';
