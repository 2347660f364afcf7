export {Quadrille} from './Quadrille';
