import {
  build,
  freeSymbols,
  isMatrixNode,
  mapArgs,
  parseFormula,
  printExpression,
} from '../../latex';
import {functionNamed} from '../../numbers';
import {Refusal} from '../../work';
import {add, div, mul, productOf, sub, sumOf} from './arithmetic';
import {call} from './calls';
import {MINUS_ONE, ONE, ZERO, dependsOn, rational, symbol} from './form';
import {pow} from './power';
import {isReal} from './signs';
import {toExpression} from './to-expression';
import {replace, rewrite, toForm} from './to-form';

const HIGHEST_ORDER = 100;
const LONGEST_KEY = 100000;

const tableDerivatives = new Map();

const unknownDerivative = (form) =>
  new Refusal('maths.noDerivative_of', {
    latex: printExpression(toExpression(form)),
  });

function deriveCall(form, variable) {
  const {name, args} = form;
  if (name === 'log' && args.length === 2) {
    return derive(div(call('ln', args[0]), call('ln', args[1])), variable);
  }
  const {derivative, exact} = functionNamed(name);
  // Those with exact values, such as |x|, have derivatives only along the real line.
  if (!derivative || (exact && !isReal(form))) throw unknownDerivative(form);
  if (!tableDerivatives.has(name))
    tableDerivatives.set(name, toForm(parseFormula(derivative).ast));
  return mul(
    replace(tableDerivatives.get(name), symbol('x'), args[0]),
    derive(args[0], variable),
  );
}

function derivePower(form, variable) {
  const [base, exponent] = form.args;
  const byBase = dependsOn(base, variable)
    ? mul(exponent, pow(base, add(exponent, MINUS_ONE)), derive(base, variable))
    : ZERO;
  if (!dependsOn(exponent, variable)) return byBase;
  return add(byBase, mul(form, call('ln', base), derive(exponent, variable)));
}

const deriveChildren = (isChosen) => (node, variable) =>
  toForm(
    mapArgs(node, (arg, at) =>
      isChosen(at)
        ? rewrite(arg, (form) => derive(form, variable), {
            variables: [node.variable],
          })
        : arg,
    ),
  );

// Leibniz's rule.
function deriveIntegral(node, variable) {
  const [body, from, to] = node.args.map(toForm);
  if (!from && node.variable === variable) return body;
  const varies = node.variable !== variable && dependsOn(body, variable);
  const inside = varies
    ? deriveChildren((at) => at === 0)(node, variable)
    : ZERO;
  const atLimit = (limit) =>
    limit && dependsOn(limit, variable)
      ? mul(
          replace(body, symbol(node.variable), limit),
          derive(limit, variable),
        )
      : ZERO;
  return add(inside, sub(atLimit(to), atLimit(from)));
}

function deriveDerivative(node, variable) {
  const [body] = node.args;
  if (body.type === 'symbol')
    return (
      node.variable === variable && toForm({...node, order: node.order + 1})
    );
  return derive(
    differentiate(toForm(body), node.variable ?? variable, node.order),
    variable,
  );
}

const STRICT_SIGNS = {'<=': '<', '>=': '>'};
const OPPOSITE_SIGNS = {'<': '>', '<=': '>', '>': '<', '>=': '<'};

const comparisonsIn = (condition) =>
  condition.type === 'list'
    ? condition.args.flatMap(comparisonsIn)
    : (condition.operators ?? []).map((sign, at) =>
        build.relation([sign], condition.args.slice(at, at + 2)),
      );

const strictly = (condition) =>
  condition.operators
    ? {
        ...condition,
        operators: condition.operators.map(
          (sign) => STRICT_SIGNS[sign] ?? sign,
        ),
      }
    : mapArgs(condition, strictly);

/** "Otherwise", without the points where the other pieces end. */
function betweenPieces(conditions) {
  const ends = conditions.flatMap(comparisonsIn);
  const signs = ends.length === 1 ? OPPOSITE_SIGNS : {};
  const apart = ends.map(({operators: [sign], args}) =>
    build.relation([signs[sign] ?? '!='], args),
  );
  return apart.length === 1 ? apart[0] : build.list(apart);
}

/** A piece's derivative holds only inside the piece: where two meet, there may be a jump or a corner. */
function derivePieces(node, variable) {
  const varies = (condition) => freeSymbols(condition).includes(variable);
  const conditions = node.args.filter((arg, at) => at % 2 === 1 && varies(arg));
  const args = [];
  for (let at = 0; at < node.args.length; at += 2) {
    const [value, condition] = node.args.slice(at, at + 2);
    if (!condition && conditions.length > 0)
      args.push(value, betweenPieces(conditions));
    else if (!conditions.includes(condition))
      args.push(...node.args.slice(at, at + 2));
    else if (!condition.operators?.includes('='))
      args.push(value, strictly(condition));
  }
  return (
    args.length > 0 &&
    deriveChildren((at) => at % 2 === 0)({...node, args}, variable)
  );
}

const hasFixedLimits = ({args}, variable) =>
  !dependsOn(toForm(build.list(args.slice(1))), variable);

// Each gives the derivative of an expression that has no normal form, or false.
const BY_NODE = {
  matrix: deriveChildren(() => true),
  tuple: deriveChildren(() => true),
  plusMinus: deriveChildren(() => true),
  piecewise: derivePieces,
  sum: (node, variable) =>
    hasFixedLimits(node, variable) &&
    deriveChildren((at) => at === 0)(node, variable),
  integral: deriveIntegral,
  derivative: deriveDerivative,
  apply: (node, variable) =>
    node.args.length === 1 &&
    mul(
      toForm({...node, order: node.order + 1}),
      derive(toForm(node.args[0]), variable),
    ),
};

const BY_TYPE = {
  symbol: () => ONE,
  sum: ({args}, variable) => sumOf(args.map((term) => derive(term, variable))),
  product: ({coefficient, args}, variable) =>
    sumOf(
      args.map((varied) =>
        productOf([
          rational(coefficient),
          ...args.map((factor) =>
            factor === varied ? derive(factor, variable) : factor,
          ),
        ]),
      ),
    ),
  power: derivePower,
  call: deriveCall,
  other(form, variable) {
    const derivative = BY_NODE[form.node.type]?.(form.node, variable);
    if (!derivative) throw unknownDerivative(form);
    return derivative;
  },
};

function derive(form, variable) {
  const keepsShape = form.node && isMatrixNode(form.node);
  return keepsShape || dependsOn(form, variable)
    ? BY_TYPE[form.type](form, variable)
    : ZERO;
}

/** The derivative of a form, in radians. Refuses a function that has none in the table. */
export function differentiate(form, variable, order = 1) {
  if (order > HIGHEST_ORDER || form.key.length > LONGEST_KEY)
    throw new Refusal('maths.tooLong');
  return order === 0
    ? form
    : differentiate(derive(form, variable), variable, order - 1);
}
