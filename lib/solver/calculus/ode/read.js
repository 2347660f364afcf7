import {Form} from '../../../algebra';
import {
  build,
  findNode,
  freeSymbols,
  isTwoSidedEquation,
  mapArgs,
  parseFormula,
  printExpression,
  substitute,
} from '../../../latex';
import {Refusal} from '../../../work';
import {statementsIn} from '../../statements';
import {plainName} from '../subject';

const DIFFERENTIAL = 'd:';
const LIKELY_VARIABLES = ['x', 't', 'theta'];

/** The symbol that stands for a derivative of the unknown function. */
export const derivativeName = (order) => `#${order}`;

export const notRecognised = () => new Refusal('calculus.notRecognised');

const isDerivativeOfName = ({type, args}) =>
  type === 'derivative' && ['symbol', 'apply'].includes(args[0].type);

const differentialsIn = (node) =>
  freeSymbols(node)
    .filter((name) => name.startsWith(DIFFERENTIAL))
    .map((name) => name.slice(DIFFERENTIAL.length));

const isDifferential = (statement) =>
  isTwoSidedEquation(statement) &&
  (findNode(statement, isDerivativeOfName) ||
    differentialsIn(statement).length === 2);

/** A formula's differential `equation` and its `others` statements, or null if it has none. */
export function findEquation(ast) {
  const hasDots = findNode(
    ast,
    ({type, name}) => type === 'symbol' && /^d+ot:/.test(name),
  );
  const timed =
    hasDots && parseFormula(printExpression(ast), {timeDerivatives: true}).ast;
  const statements = statementsIn(timed || ast);
  const equation = statements.find(isDifferential);
  return equation
    ? {equation, others: statements.filter((other) => other !== equation)}
    : null;
}

function namesIn(equation, options) {
  const derivative = findNode(equation, isDerivativeOfName);
  const letters = derivative
    ? freeSymbols(equation)
    : differentialsIn(equation);
  const likelyBeside = (name) => {
    const candidates = LIKELY_VARIABLES.filter((letter) => letter !== name);
    return (
      candidates.find((letter) => letters.includes(letter)) ??
      (derivative
        ? candidates[0]
        : letters.findLast((letter) => letter !== name))
    );
  };
  const written = derivative?.args[0].name ?? options.function;
  const named = findNode(
    equation,
    (node) => isDerivativeOfName(node) && node.variable,
  );
  const variable =
    named?.variable ??
    options.variable ??
    (!derivative && letters.includes('t') ? 't' : likelyBeside(written));
  return {
    name: written ?? letters.find((letter) => letter !== variable),
    variable,
  };
}

/** y(0)=1 or y'(0)=2. Any other statement about y would be ignored, so it is refused. */
function readCondition(statement, name, variable) {
  const [written, right] = statement.args;
  // With a current i, i(0) has been read as a product.
  const isProduct =
    written.type === 'mul' &&
    written.args.length === 2 &&
    written.args[0].type === 'symbol';
  const left = isProduct
    ? {
        type: 'apply',
        name: written.args[0].name,
        order: 0,
        args: [written.args[1]],
      }
    : written;
  const isCondition =
    left.type === 'apply' &&
    left.name === name &&
    !freeSymbols(build.list([...left.args, right])).some(
      (letter) => letter === name || letter === variable,
    ) &&
    !findNode(right, ({type}) => type === 'apply');
  if (!isCondition) throw new Refusal('calculus.badCondition');
  return {
    order: left.order,
    point: Form.from(left.args[0]),
    value: Form.from(right),
  };
}

/**
 * Reads an equation in the function `y` of `x`, whatever their letters. Its `residual` is
 * its left side minus its right, with symbols for the derivatives, up to its `order`.
 */
export function readProblem(ast, options) {
  const found = findEquation(ast);
  if (!found) throw notRecognised();
  const {name, variable} = namesIn(found.equation, options);
  let order = 1;

  function withSymbols(node) {
    if (node.name === DIFFERENTIAL + variable) return build.number(1);
    if (node.name === DIFFERENTIAL + name)
      return build.symbol(derivativeName(1));
    if (node.type === 'apply' && node.name === name && !node.order) {
      const [argument] = node.args;
      if (argument.name === variable) return build.symbol(name);
      if (freeSymbols(argument).includes(name))
        return build.mul(build.symbol(name), withSymbols(argument));
    }
    if (node.type === 'apply' || node.type === 'integral')
      throw notRecognised();
    if (node.type !== 'derivative') return mapArgs(node, withSymbols);
    if (
      withSymbols(node.args[0]).name !== name ||
      (node.variable ?? variable) !== variable
    )
      throw notRecognised();
    order = Math.max(order, node.order);
    return build.symbol(derivativeName(node.order));
  }

  const residual = Form.from(
    substitute(build.sub(...found.equation.args.map(withSymbols)), {
      [name]: build.symbol(plainName(name)),
    }),
  );
  if (found.others.some(isDifferential)) throw notRecognised();
  const conditions = found.others
    .filter(
      (other) =>
        isTwoSidedEquation(other) &&
        findNode(other, (node) => node.name === name),
    )
    .map((other) => readCondition(other, name, variable));
  return {
    residual,
    order,
    conditions,
    x: Form.symbol(variable),
    y: Form.symbol(plainName(name)),
    name,
  };
}
