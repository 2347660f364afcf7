export {Import} from './Import';
export {openImport, useImportOnPasteOrDrop} from './open-import';
