export {Documents} from './Documents';
export {modifiedText} from './dates';
export {unusedTitle} from './titles';
