export {createSearch} from './search';
export {SHEETS, SUBJECTS} from './sheets';
export {constantsFor, symbolsOf} from './symbols';
