import {readVariables, unlessRefused} from '../../algebra';
import {
  build,
  freeSymbols,
  isConstantName,
  printExpression,
  substitute,
} from '../../latex';
import {createSurface} from '../scenes/scene';
import {drawnStatements} from './conditions';
import {isNamed, withConjugates} from './formulas';
import {MODES, createGraph} from './graph';

const flat = (mode, functions) => ({
  kind: 'graph2d',
  payload: createGraph({
    mode,
    functions: functions.slice(0, MODES[mode].mostFunctions),
  }),
});

const solid = (kind, expressions) => ({
  kind: 'graph3d',
  payload: {
    surfaces: [createSurface(kind, {exprs: expressions.map(printExpression)})],
  },
});

const coordinatesIn = (node) =>
  ['x', 'y', 'z']
    .filter((name) => freeSymbols(withConjugates(node)).includes(name))
    .join('');

/** A formula in one other letter, such as t, is drawn with that letter as x. */
function inTermsOfX(statement, body, table) {
  const letters = freeSymbols(body).filter(
    (name) => !isConstantName(name) && !table.definitionOf(name),
  );
  return letters.length === 1 && !coordinatesIn(body)
    ? substitute(body, {[letters[0]]: build.symbol('x')})
    : statement;
}

function curvesOf(written, table) {
  const [left, right] = written.args ?? [];
  // x = 2 is an upright line, and x = t² a position in time.
  if (isNamed(written, [], table) && left.name === 'x' && !coordinatesIn(right))
    return [inTermsOfX(written, right, table)];
  if (isNamed(written, ['x'], table))
    return [inTermsOfX(written, written.args[1], table)];
  const statement = inTermsOfX(written, written, table);
  if (statement.type !== 'relation') return [statement];
  const {args} = statement;
  return coordinatesIn(statement).includes('y')
    ? args.slice(1).map((side, at) => build.equation(args[at], side))
    : args;
}

/** f(y) = y² is the same function as f(x) = x². */
function withArgumentX(statement) {
  const [left] = statement.args ?? [];
  const isOfY =
    left?.type === 'apply' &&
    left.args.map(({name}) => name).join() === 'y' &&
    coordinatesIn(statement) === 'y';
  return isOfY ? substitute(statement, {y: build.symbol('x')}) : statement;
}

/** x = cos t, y = sin t is one curve, of a kind that isn't drawn. */
const isParametricCurve = (statements, table) =>
  statements.map(({args}) => args?.[0].name).join() === 'x,y' &&
  statements.some(({args}) => inTermsOfX(null, args[1], table));

function graphOf(written, table) {
  const statements = drawnStatements(written).map(withArgumentX);
  if (isParametricCurve(statements, table)) return null;
  const ast = statements.length === 1 ? statements[0] : written;
  if (ast.type === 'tuple' && ast.args.length === 3)
    return solid('parametric', ast.args);
  const body = isNamed(ast, ['x'], table) ? ast.args[1] : ast;
  const coordinates = coordinatesIn(body);
  const isRelation = body.type === 'relation';
  const value = isRelation ? build.sub(...body.args.slice(0, 2)) : ast;
  const hasTwoInputs = body !== ast && ast.args[0].args?.length === 2;
  if (statements.length === 1) {
    if (coordinates === 'z') return flat('complex', [printExpression(value)]);
    if (coordinates.includes('z')) return solid('implicit', [ast]);
    if (hasTwoInputs || (coordinates.includes('y') && !isRelation))
      return flat('xyHeat', [printExpression(ast)]);
  }
  const curves = statements.flatMap((statement) => curvesOf(statement, table));
  return flat('xy', curves.map(printExpression));
}

/** The graph that fits a formula, as `{kind, payload}`. */
export function graphFor(latex, variables) {
  const table = readVariables(variables);
  const {ast} = table.parse(latex);
  return (
    (ast && unlessRefused(() => graphOf(ast, table))) ?? flat('xy', [latex])
  );
}
