import {readVariables} from '../../algebra';
import {
  findNode,
  isAntiderivative,
  isMatrixNode,
  printExpression,
} from '../../latex';
import {statementsIn} from '../statements';
import {factsOf} from './facts';

// How well a task fits, best first: the formula asks for it; it is the likely
// one; it can be done; it can once the user has said more; it can't.
const FITS = ['asked', 'likely', 'possible', 'open', 'none'];

function operationsOn({type, rows, columns}) {
  if (type === 'tuple' || rows === 1 || columns === 1)
    return ['norm', 'transpose'];
  return rows === columns
    ? ['det', 'inverse', 'transpose', 'rank', 'trace', 'eigenvalues']
    : ['transpose', 'rank'];
}

const isSum = ({type}) => type === 'add';

const calculusOffer = (choice, {isAlgebra, mayBeOde, isSystem}) => ({
  fits: {
    asked: choice?.isAsked && !mayBeOde,
    possible: choice && isAlgebra && !isSystem,
  },
  variables: choice?.variables,
});

/** For each task, which `fits` hold, and what the user may choose. */
const OFFERS = {
  solve(facts) {
    const {isEquation, isExpression, isDefinition, isSystem, unknowns} = facts;
    const open = (isEquation || isExpression) && unknowns.length > 0;
    return {
      fits: {
        likely: open && isEquation && !isDefinition && !isSystem,
        possible: isExpression
          ? facts.isPolynomial
          : open && facts.isAlgebra && !facts.isFunction && !isSystem,
        open,
      },
      variables: unknowns,
    };
  },
  factor({body, isPolynomial, isFraction, isDefinition, isSystem}) {
    const possible =
      (isPolynomial || isFraction) && !isSystem && findNode(body, isSum);
    return {
      fits: {likely: possible && isPolynomial && !isDefinition, possible},
    };
  },
  divide: ({
    isPolynomial,
    isFraction,
    isExpression,
    isDefinition,
    unknowns,
  }) => ({
    fits: {
      asked: isFraction && (isExpression || isDefinition),
      open: isPolynomial,
    },
    variables: unknowns,
    asks: isPolynomial && 'divisor',
  }),
  system: ({isSystem, isEquation, matrix}) => ({
    fits: {asked: isSystem, open: isEquation && !matrix},
    asks: (isSystem || isEquation) && 'others',
    takesWhole: true,
  }),
  matrix: ({matrix, isEquation, isDefinition, isSystem}) => ({
    fits: {
      asked: matrix && !isSystem && (isDefinition || !isEquation),
      possible: matrix && !isSystem,
    },
    operations: matrix && isMatrixNode(matrix) ? operationsOn(matrix) : [],
  }),
  derivative: (facts) => ({
    ...calculusOffer(facts.derivative, facts),
    asks: facts.derivative?.isAsked === false && 'order',
  }),
  integral: (facts) => ({
    ...calculusOffer(facts.integral, facts),
    asks:
      (facts.integral?.isAsked === false ||
        findNode(facts.body, isAntiderivative)) &&
      'limits',
  }),
  ode: ({isOde, mayBeOde}) => ({
    fits: {asked: isOde, possible: mayBeOde},
    takesWhole: true,
  }),
};

/** A formula as the tasks will read it, with the LaTeX of its `statements`; or its `error`. */
export function readQuestion(latex, variables) {
  const {parse, definitionOf} = readVariables(variables);
  const {ast, error} = parse(latex);
  const statements = ast ? statementsIn(ast).map(printExpression) : [];
  return {latex, variables, ast, error, definitionOf, statements};
}

/** In A = …, B = …, AB the statement to work on is the one that defines nothing. */
const likelyStatement = ({ast}) =>
  Math.max(
    statementsIn(ast).findLastIndex(({type}) => type !== 'relation'),
    0,
  );

function offerOn(task, facts, statement) {
  const {
    fits,
    variables = [],
    operations = [],
    asks,
    takesWhole = false,
  } = OFFERS[task](facts);
  const fit = FITS.find((name) => fits[name]) ?? 'none';
  return {
    task,
    fit,
    isReady: FITS.indexOf(fit) < FITS.indexOf('open'),
    statement,
    variables,
    operations,
    asks: asks || null,
    takesWhole,
    body: facts.body,
  };
}

/**
 * How one task suits a question. The user chooses among its `variables` and
 * `operations`, and may give what it `asks`: a divisor, others, an order or limits.
 */
export const offerFor = (task, question, statement) =>
  offerOn(task, factsOf(question, statement), statement);

/** An offer for every task, the best fit first. */
export function offersFor(question) {
  const statement = likelyStatement(question);
  const facts = factsOf(question, statement);
  const offers = Object.keys(OFFERS).map((task) =>
    offerOn(task, facts, statement),
  );
  return FITS.flatMap((name) => offers.filter(({fit}) => fit === name));
}
