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
