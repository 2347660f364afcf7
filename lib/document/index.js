export {
  appendBlocks,
  buildDocument,
  documentFromBlocks,
  itemOfBlock,
} from './blocks';
export {
  bottomOf,
  boundsOf,
  contains,
  encloses,
  inflate,
  overlaps,
  rightOf,
} from './boxes';
export {
  copyDocument,
  createDocument,
  keptFiles,
  renameDocument,
  usedFiles,
} from './documents';
export {markedWholesOf} from './drawings';
export {
  addItems,
  bringToFront,
  findItem,
  findItems,
  moveItems,
  removeItems,
  sendToBack,
} from './edits';
export {fillFigure} from './figures';
export {newId} from './ids';
export {
  createItem,
  inlineFormulaAt,
  itemAt,
  itemPicture,
  resizeItem,
  sizingOf,
} from './items';
export {LIMITS} from './limits';
export {cleanPhoto, isPhotoFile, readJpeg, readPng} from './photos';
export {
  addAtEnd,
  addBelow,
  addInView,
  duplicateItems,
  replaceItem,
  reviseItem,
} from './placement';
export {readingOrder} from './reading-order';
export {createShape, endsOf, reviseShape} from './shapes';
export {SHEET, isOnSheet} from './sheet';
export {snapBox} from './snapping';
export {
  evaluateFormula,
  evaluationOptions,
  hasStaleResults,
  updateResults,
} from './results';
export {removeVariable, setVariable} from './variables';
export {answerItems} from './answers';
export {graphSnapshot, staleGraphIn} from './graphs';
export {withResult} from './kinds/formula';
