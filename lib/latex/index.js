export {isKnownCommand, repairFormula} from './repairs';
export {
  MAX_DEPTH,
  childrenOf,
  closingBrace,
  contentOf,
  parseSyntax,
  printSyntax,
  tableOf,
  tokenAt,
  tokenize,
  walkSyntax,
} from './syntax';
export {
  build,
  findNode,
  freeSymbols,
  isConstantName,
  mapArgs,
  matrixRows,
  printExpression,
  sameExpression,
  signChoices,
  substitute,
  writeOutIndexed,
  symbolLatex,
} from './expression';
export {parseFormula} from './meaning';
export {parseStandard, standardLatex} from './aliases';
