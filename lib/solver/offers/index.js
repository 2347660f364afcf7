export {answerWork, equationsAmong} from './answers';
export {offerFor, offersFor, readQuestion} from './offers';
