export {isKnownCommand, repairFormula} from './repairs';
export {
  COMMAND_SIGNATURES,
  MAX_DEPTH,
  applyEdits,
  cellsOf,
  commandSet,
  insertAt,
  isEmptyGroup,
  isOperandSlot,
  childrenOf,
  closingBrace,
  contentOf,
  mathsInText,
  parseSyntax,
  printSyntax,
  tableOf,
  tokenAt,
  tokenize,
  walkSyntax,
} from './syntax';
export {
  GREEK_LETTERS,
  build,
  findNode,
  freeSymbols,
  isConstantName,
  mapArgs,
  matrixRows,
  nodesIn,
  printExpression,
  sameExpression,
  signChoices,
  substitute,
  writeOutIndexed,
  symbolLatex,
} from './expression';
export {parseFormula} from './meaning';
export {parseStandard, standardLatex} from './aliases';
