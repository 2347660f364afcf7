export {repairFormula} from './repair';
