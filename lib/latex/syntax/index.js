export {MAX_DEPTH, parseSyntax} from './parse';
export {printSyntax} from './print';
export {COMMAND_SIGNATURES, commandSet, wordsOf} from './signatures';
export {
  characterEnd,
  closingBrace,
  commandEnd,
  isLetterCode,
  spaceEnd,
  tokenAt,
  tokenize,
} from './tokens';
export {childrenOf, contentOf, tableOf, walkSyntax} from './walk';
export {
  applyEdits,
  editedPieces,
  insertAt,
  joinPieces,
  rename,
  replaceNode,
  replaceRange,
  surround,
} from './edits';
export {mathsInText} from './text-maths';
export {cellsOf, isEmptyGroup, isOperandSlot} from './slots';
