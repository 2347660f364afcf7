export {applyOffer, offersWork} from './offers';
export {mainPart, partAt, widerPart} from './parts';
export {readSubject} from './subject';
export {equationsOf, lettersOf, substituted} from './letters';
