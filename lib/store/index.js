export {createStore} from './store';
export {DECIMAL_PLACES} from './settings';
