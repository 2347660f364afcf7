import {findNode, freeSymbols, isConstantName} from './walk';

export const isAntiderivative = ({type, args}) =>
  type === 'integral' && args.length === 1;

export const isMatrixNode = ({type}) => type === 'matrix' || type === 'tuple';

export const holdsMatrix = (node) => findNode(node, isMatrixNode) !== null;

/** Whether a node holds no letter but e, i and π. */
export const isLetterless = (node) => freeSymbols(node).every(isConstantName);

export const isStatement = ({type}) =>
  type === 'relation' || type === 'list' || type === 'unit';

export const isTwoSidedEquation = ({type, operators}) =>
  type === 'relation' && operators.join() === '=';

export const isCondition = ({type, operators}) =>
  type === 'in' ||
  (type === 'relation' &&
    !operators.some((sign) => sign === '=' || sign === 'approx'));
