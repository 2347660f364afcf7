export {preload} from './preload';
export {Quadrille} from './Quadrille';
