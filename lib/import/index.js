export {blockSource, editBlock, keepOriginal} from './edit-block';
export {readFile} from './file';
export {IMPORT_LIMITS, checkSize} from './limits';
export {readSource, readSourceInSteps} from './read-source';
