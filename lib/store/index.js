export {createStore} from './store';
export {observable} from './observable';
export {DECIMAL_PLACES} from './settings';
