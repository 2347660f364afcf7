export {createStore} from './store';
export {observable} from './observable';
