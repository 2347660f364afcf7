export {createStore} from './store';
