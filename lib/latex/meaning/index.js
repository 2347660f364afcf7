export {parseFormula} from './parse-formula';
