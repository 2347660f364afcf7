import {hasDegreeSign} from '../../algebra';
import {build, matrixRows} from '../../latex';
import {Rational} from '../../numbers';
import {writeIntegral, writeSeries} from './calculus';
import {writeCall} from './calls';
import {atom, BINDING, bracketed, called, isVector, joined} from './code';
import {inexpressible, isReal, valueOf} from './values';

const CONSTANTS = {e: 'exp(1)', i: '1i', pi: 'pi', infty: 'Inf'};
const COMPARISONS = {'=': '==', '!=': '~=', approx: '=='};
const VECTOR_PRODUCTS = {cdot: 'dot', times: 'cross'};
const CHOOSE =
  'choose = @(varargin) varargin{2 * find([varargin{1:2:end}], 1)};';

const isConstant = (name, scope) =>
  !scope.bound.includes(name) && !scope.definitionOf(name);

function writeSymbol({name}, scope) {
  if (scope.bound.includes(name)) return atom(scope.names.of(name));
  if (isConstant(name, scope)) return atom(CONSTANTS[name]);
  return scope.variable(name, scope);
}

function inRadians(node, scope) {
  const code = writeExpression(node, scope);
  return scope.angle === 'deg' && !hasDegreeSign(node, scope)
    ? called('deg2rad', [code])
    : code;
}

function writeSum(node, scope) {
  const write = hasDegreeSign(node, scope) ? inRadians : writeExpression;
  return node.args.slice(1).reduce(
    (sum, term) => {
      const [operator, operand] =
        term.type === 'neg' ? [' - ', term.args[0]] : [' + ', term];
      return joined(
        sum,
        operator,
        write(operand, scope),
        BINDING.sum,
        sum.size,
      );
    },
    write(node.args[0], scope),
  );
}

const asColumn = (vector) =>
  vector.size[1] === 1
    ? vector
    : called('transpose', [vector], vector.size.toReversed());

function multiply(left, right, sign) {
  if (!left.size || !right.size) {
    const size = left.size ?? right.size;
    return joined(left, size ? ' * ' : ' .* ', right, BINDING.product, size);
  }
  const name =
    isVector(left) &&
    isVector(right) &&
    left.size[1] !== right.size[0] &&
    VECTOR_PRODUCTS[sign];
  if (name === 'cross') return called(name, [left, right], left.size);
  // MATLAB's own dot() would conjugate the first vector.
  if (name === 'dot')
    return called('sum', [
      joined(asColumn(left), ' .* ', asColumn(right), BINDING.product),
    ]);
  return joined(left, ' * ', right, BINDING.product, [
    left.size[0],
    right.size[1],
  ]);
}

function writePower({args: [base, exponent]}, scope) {
  if (base.name === 'e' && base.type === 'symbol' && isConstant('e', scope)) {
    return writeCall(build.call('exp', exponent), scope);
  }
  // An odd root of a negative number is real, which a power in MATLAB is not.
  const {exact, piPower} = valueOf(exponent, scope) ?? {};
  if (
    exact &&
    !piPower &&
    !Rational.isInteger(exact) &&
    Rational.hasOddDenominator(exact) &&
    isReal(base, scope)
  ) {
    const root = build.call('root', base, build.number(Number(exact.den)));
    return writeExpression(
      Number(exact.num) === 1
        ? root
        : build.pow(root, build.number(Number(exact.num))),
      scope,
    );
  }
  const code = writeExpression(base, scope);
  const left = atom(bracketed(code, BINDING.atom));
  return joined(
    left,
    code.size ? '^' : '.^',
    writeExpression(exponent, scope),
    BINDING.power,
    code.size,
  );
}

function writeMatrix(rows, scope) {
  const writeRow = (row) =>
    row.map((entry) => writeExpression(entry, scope).text).join(', ');
  return atom(`[${rows.map(writeRow).join('; ')}]`, [
    rows.length,
    rows[0].length,
  ]);
}

const allOf = (conditions, operator) =>
  conditions.reduce((left, right) =>
    joined(
      atom(bracketed(left, BINDING.comparison)),
      operator,
      right,
      BINDING.logic,
    ),
  );

function writeRelation({args, operators}, scope) {
  const sides = args.map((side) => writeExpression(side, scope));
  return allOf(
    operators.map((sign, at) =>
      joined(
        sides[at],
        ` ${COMPARISONS[sign] ?? sign} `,
        sides[at + 1],
        BINDING.comparison,
      ),
    ),
    ' & ',
  );
}

function writePiecewise({args}, scope) {
  scope.helpers.add(CHOOSE);
  const parts = args.map((arg) => writeExpression(arg, scope));
  const otherwise = parts.length % 2 ? parts.pop() : atom('NaN');
  const conditionFirst = parts.map((_, at) => parts[at % 2 ? at - 1 : at + 1]);
  return called('choose', [...conditionFirst, atom('true'), otherwise]);
}

const WRITERS = {
  number: ({text}) => atom(text),
  symbol: writeSymbol,
  add: writeSum,
  neg({args}, scope) {
    const code = writeExpression(args[0], scope);
    return {
      text: `-${bracketed(code, BINDING.product)}`,
      binding: BINDING.sum,
      size: code.size,
    };
  },
  mul: ({args, sign}, scope) =>
    args
      .map((arg) => writeExpression(arg, scope))
      .reduce((left, right) => multiply(left, right, sign)),
  div({args}, scope) {
    const [top, bottom] = args.map((arg) => writeExpression(arg, scope));
    return joined(top, ' ./ ', bottom, BINDING.product, top.size);
  },
  pow: writePower,
  call: (node, scope) => writeCall(node, scope),
  degrees: ({args}, scope) =>
    called('deg2rad', [writeExpression(args[0], scope)]),
  percent: ({args}, scope) =>
    writeExpression(build.div(args[0], build.number(100)), scope),
  polar({args: [length, angle]}, scope) {
    const turn = called('exp', [multiply(atom('1i'), inRadians(angle, scope))]);
    return multiply(writeExpression(length, scope), turn);
  },
  unit: ({args}, scope) => writeExpression(args[0], scope),
  slope: ({args}, scope) => writeExpression(args[0], {...scope, angle: 'rad'}),
  matrix: (node, scope) => writeMatrix(matrixRows(node), scope),
  tuple: ({args}, scope) => writeMatrix([args], scope),
  relation: writeRelation,
  list: ({args, joiner}, scope) =>
    allOf(
      args.map((arg) => writeExpression(arg, scope)),
      joiner === 'or' ? ' | ' : ' & ',
    ),
  piecewise: writePiecewise,
  sum: (node, scope) => writeSeries(node, scope),
  product: (node, scope) => writeSeries(node, scope),
  integral: (node, scope) => writeIntegral(node, scope),
};

/** Code for an expression whose functions and derivatives are written out. */
export function writeExpression(node, scope) {
  if (!WRITERS[node.type]) throw inexpressible();
  return WRITERS[node.type](node, scope);
}
