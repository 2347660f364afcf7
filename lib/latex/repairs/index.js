export {repairFormula} from './repair';
export {charactersOf, isKnownCommand} from './vocabulary';
