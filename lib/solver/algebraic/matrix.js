import {
  Form,
  divisorOfRank,
  eigenvaluesOf,
  evaluate,
  exactValue,
  isMatrix,
  mapValue,
  plainValue,
  scalarOf,
  simplifyEach,
  unlessGivenUp,
} from '../../algebra';
import {build, findNode, holdsMatrix, mapArgs} from '../../latex';
import {Complex, Rational, valueLatex} from '../../numbers';
import {Refusal} from '../../work';
import {lastWorking} from '../evaluate/working';
import {pickStatement} from '../statements';
import {givesAngle, withAngleUnit} from './degrees';
import {plainLetters, runOnLetters, unknownsOf} from './letters';
import {rootList} from './root-list';
import {listed, writerFor} from './writing';

const calling = (name, ...alike) => ({
  isWritten: (node) =>
    node.type === 'call' && [name, ...alike].includes(node.name),
  of: (node) => build.call(name, node),
});

const OPERATIONS = {
  det: calling('det', 'abs'),
  rank: calling('rank'),
  transpose: calling('transpose'),
  trace: calling('trace'),
  norm: calling('norm', 'abs'),
  inverse: {
    isWritten: (node) =>
      calling('inverse').isWritten(node) ||
      (node.type === 'pow' &&
        Form.equals(Form.from(node.args[1]), Form.MINUS_ONE)),
    of: (node) => build.pow(node, build.number(-1)),
  },
};

/** Puts in the matrices that letters stand for. */
export function withMatrices(node, definitionOf, path = []) {
  if (node.type !== 'symbol')
    return mapArgs(node, (arg) => withMatrices(arg, definitionOf, path));
  const names = [...path, node.name];
  if (path.includes(node.name))
    throw new Refusal('maths.cycle', {names, cycle: names.join(' → ')});
  const definition = definitionOf(node.name);
  const value =
    definition && withMatrices(definition.expression, definitionOf, names);
  return value && holdsMatrix(value) ? value : node;
}

/** Beside a square matrix, as in A - λI, I is the identity. */
export function withIdentity(expression) {
  if (!findNode(expression, ({name}) => name === 'I')) return expression;
  const size = findNode(
    expression,
    ({type, rows, columns}) => type === 'matrix' && rows === columns,
  )?.rows;
  const axis = Array.from({length: size}, (_, at) => at);
  function replace(node) {
    if (node.type === 'matrix') return node;
    if (node.type !== 'symbol' || node.name !== 'I')
      return mapArgs(node, replace);
    return build.matrix(
      axis.map((down) =>
        axis.map((across) => build.number(Number(down === across))),
      ),
    );
  }
  return size ? replace(expression) : expression;
}

/** Marks the products of letters that stand for vectors, so that a×b isn't written ab. */
function withSignsKept(node, definitionOf) {
  if (node.type === 'matrix') return node;
  const inner = mapArgs(node, (arg) => withSignsKept(arg, definitionOf));
  const isVector = (arg) => holdsMatrix(withMatrices(arg, definitionOf));
  return node.type === 'mul' && node.args.filter(isVector).length > 1
    ? {...inner, isOfVectors: true}
    : inner;
}

function* eigenvalues(matrix, writer, budget) {
  if (!isMatrix(matrix)) throw new Refusal('solving.notMatrix');
  const roots = yield* eigenvaluesOf(matrix, budget);
  const repeated = ({value, multiplicity}) =>
    new Array(multiplicity).fill(Complex.toPair(value));
  return {
    latex: rootList('\\lambda', roots, writer),
    value: roots.every(({value}) => value) ? roots.flatMap(repeated) : null,
    notes: [],
  };
}

const isUnreadable = (form) =>
  Form.isRational(form) &&
  !Rational.isSmall(form.value) &&
  !Form.isInteger(form);

/** What follows the question: the exact entries, or their decimals if a fraction is too long to read. */
function matrixAnswer(matrix, value, writer, {decimals}) {
  const isRounded =
    matrix.some((row) => row.some(isUnreadable)) &&
    value?.flat(2).every(Number.isFinite);
  return isRounded
    ? `\\approx${valueLatex(value, {decimals})}`
    : `=${writer.print(build.matrix(mapValue(matrix, writer.expression)))}`;
}

/** A rank with letters is the usual one, which special values lower. */
function* rankConditions(node, writer, budget) {
  if (!node.args || node.type === 'matrix') return [];
  const conditions = [];
  for (const arg of node.args)
    conditions.push(...(yield* rankConditions(arg, writer, budget)));
  const matrix =
    node.name === 'rank' && (yield* exactValue(node.args[0], budget));
  const divisor = isMatrix(matrix) && (yield* divisorOfRank(matrix, budget));
  return divisor ? [...conditions, writer.notZero(divisor)] : conditions;
}

function* exactAnswer(question, writer, options) {
  const {budget} = options;
  const result = yield* simplifyEach(yield* exactValue(question, budget));
  const values = mapValue(result, scalarOf);
  const value = [values].flat(2).includes(null) ? null : plainValue(values);
  const answer = isMatrix(result)
    ? matrixAnswer(result, value, writer, options)
    : writer.equals({form: result, value: values});
  const conditions = yield* rankConditions(question, writer, budget);
  return {latex: listed([answer, ...conditions]), value};
}

/** For numbers whose exact result is too long to find. */
function* decimalAnswer(question, {decimals}) {
  if (unknownsOf(question).length > 0) throw new Refusal('maths.tooLong');
  const value = plainValue((yield* evaluate(question)).value);
  return {latex: `\\approx ${valueLatex(value, {decimals})}`, value};
}

export function* matrixTask(ast, options) {
  const {statement, definitionOf} = pickStatement(ast, options);
  const working = lastWorking(statement);
  const expression = withAngleUnit(
    withIdentity(withMatrices(working, definitionOf)),
    options,
  );
  if (!holdsMatrix(expression)) throw new Refusal('solving.notMatrix');
  const operation = OPERATIONS[options.operation];
  const applied =
    operation && !operation.isWritten(working) ? operation.of : (node) => node;
  const letters = plainLetters({definitionOf}, runOnLetters(expression));
  const isAngle = options.angle === 'deg' && givesAngle(expression);
  const writer = writerFor(expression, {...options, isAngle}, letters);
  const question = letters.hide(applied(expression));
  if (options.operation === 'eigenvalues') {
    const matrix = yield* exactValue(question, options.budget);
    return yield* eigenvalues(matrix, writer, options.budget);
  }

  const {latex, value} =
    (yield* unlessGivenUp(exactAnswer(question, writer, options))) ??
    (yield* decimalAnswer(question, options));
  const subject = applied(
    statement.type === 'relation' ? statement.args[0] : working,
  );
  return {
    latex: writer.print(withSignsKept(subject, definitionOf)) + latex,
    value,
    notes: [],
  };
}
