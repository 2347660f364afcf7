import {readVariables, unlessRefused} from '../../algebra';
import {
  build,
  freeSymbols,
  isConstantName,
  parseFormula,
  printExpression,
  substitute,
} from '../../latex';
import {createSurface} from '../scenes/scene';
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
  if (isNamed(written, ['x'], table))
    return [inTermsOfX(written, written.args[1], table)];
  const statement = inTermsOfX(written, written, table);
  if (statement.type !== 'relation') return [statement];
  const {args} = statement;
  return coordinatesIn(statement).includes('y')
    ? args.slice(1).map((side, at) => build.equation(args[at], side))
    : args;
}

function graphOf(ast, table) {
  if (ast.type === 'tuple' && ast.args.length === 3)
    return solid('parametric', ast.args);
  const body = isNamed(ast, ['x'], table) ? ast.args[1] : ast;
  const coordinates = coordinatesIn(body);
  const isRelation = body.type === 'relation';
  const value = isRelation ? build.sub(...body.args.slice(0, 2)) : ast;
  const hasTwoInputs = body !== ast && ast.args[0].args?.length === 2;
  const statements = ast.type === 'list' ? ast.args : [ast];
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
  const {ast} = parseFormula(latex, {variables: table.valueNames});
  return (
    (ast && unlessRefused(() => graphOf(ast, table))) ?? flat('xy', [latex])
  );
}
