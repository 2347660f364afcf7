export {repairFormula} from './repair';
export {isKnownCommand} from './vocabulary';
