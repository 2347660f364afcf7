export {openImport, useImportOnPasteOrDrop} from './open-import';
