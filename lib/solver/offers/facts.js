import {definitionIn, unlessRefused} from '../../algebra';
import {build, holdsMatrix} from '../../latex';
import {unknownsOf} from '../algebraic';
import {isEquation} from '../algebraic/equations';
import {lettersIn, tableSlopesIn} from '../algebraic/letters';
import {withMatrices} from '../algebraic/matrix';
import {calculusChoices} from '../calculus';
import {lastWorking} from '../evaluate/working';
import {pickStatement, statementsIn} from '../statements';

const hasLetters = (node) => unknownsOf(node).length > 0;

const POLYNOMIAL_PARTS = {
  symbol: () => [],
  add: ({args}) => args,
  neg: ({args}) => args,
  mul: ({args}) => args,
  div: ({args: [top, bottom]}) => !hasLetters(bottom) && [top],
  pow: ({args: [base, power]}) => Number.isInteger(power.value) && [base],
};

function isPolynomial(node) {
  const parts = POLYNOMIAL_PARTS[node.type]?.(node);
  return parts ? parts.every(isPolynomial) : !hasLetters(node);
}

const isPolynomialFraction = ({type, args}) =>
  type === 'neg'
    ? isPolynomialFraction(args[0])
    : type === 'div' && args.every(isPolynomial) && args.every(hasLetters);

/** What a statement is about: the right side of y = …, or an equation brought to one side. */
function bodyOf(statement) {
  if (statement.type !== 'relation') return statement;
  const [left, right] = statement.args;
  return (
    definitionIn(statement)?.expression ??
    (right.value === 0 ? left : build.sub(left, right))
  );
}

/** What decides which tasks suit one statement of a formula. */
export function factsOf({ast, definitionOf}, index) {
  const picked = pickStatement(ast, {statement: index, definitionOf});
  const {statement} = picked;
  const writtenOut = (node) =>
    unlessRefused(() => withMatrices(node, picked.definitionOf), node);
  const working = writtenOut(
    unlessRefused(() => lastWorking(statement), statement),
  );
  const statements = statementsIn(ast);
  const body = bodyOf(statement);
  const definition = definitionIn(statement);
  const isDefinition = definition !== null;
  const matrix = holdsMatrix(working) ? working : null;
  const equatesMatrices =
    isEquation(statement) &&
    !isDefinition &&
    working.type === 'matrix' &&
    hasLetters(writtenOut(statement));
  const isSeveral =
    statements.length > 1 && !ast.joiner && statements.every(isEquation);
  const mayBeOde = calculusChoices(ast).ode !== null;
  // With f in the table, f'(x) = 0 asks for x.
  const isOde = mayBeOde && tableSlopesIn(ast, definitionOf).length === 0;
  const {derivative, integral} = calculusChoices(statement);
  const isCalculus = isOde || derivative?.isAsked || integral?.isAsked;
  const isAlgebra = !matrix && !isCalculus && hasLetters(body);
  return {
    body,
    matrix,
    derivative,
    integral,
    unknowns: lettersIn(
      isDefinition && hasLetters(body) ? body : statement,
      definitionOf,
    ),
    isAlgebra,
    isDefinition,
    isFunction: definition?.name === 'y' || Boolean(definition?.parameters),
    isOde,
    mayBeOde,
    isExpression: statement.type !== 'relation',
    isEquation: isEquation(statement) && !isOde && !equatesMatrices,
    isSystem: !isOde && (equatesMatrices || (isSeveral && !matrix)),
    isPolynomial: isAlgebra && isPolynomial(body),
    isFraction: isAlgebra && isPolynomialFraction(body),
  };
}
