import * as build from './build';

export {build};
export {COMMAND_LETTERS, GREEK_LETTERS, symbolLatex} from './names';
export {printExpression} from './print';
export {join as joinLatex, script} from './print-parts';
export {
  findNode,
  freeSymbols,
  isConstantName,
  mapArgs,
  matrixRows,
  nodesIn,
  sameExpression,
  signChoices,
  substitute,
} from './walk';
export {writeOutIndexed} from './indexed';
export {
  holdsMatrix,
  isAntiderivative,
  isCondition,
  isLetterless,
  isMatrixNode,
  isStatement,
  isTwoSidedEquation,
} from './kinds';
