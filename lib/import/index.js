export {looksLikeLatex} from './dialect';
export {blockSource, editBlock, keepOriginal} from './edit-block';
export {FILE_ENDINGS, readFile} from './file';
export {IMPORT_LIMITS, checkSize} from './limits';
export {readSource, readSourceInSteps} from './read-source';
