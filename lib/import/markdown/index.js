export {readMarkdown} from './reader';
