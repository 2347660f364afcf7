import {definitionIn, resolveNames, unlessRefused} from '../../algebra';
import {build, printExpression, signChoices} from '../../latex';
import {lastWorking, pickStatement, statementsIn} from '../../solver';
import {asComment} from '../comment';
import {writeHandle} from './calculus';
import {writeResolved} from './scope';
import {inexpressible, valueOf} from './values';

/** What `write` gives, or a comment that says that MATLAB has no way to say it. */
export const orComment = (write, latex) =>
  unlessRefused(write) ?? asComment(`Cannot be expressed in MATLAB: ${latex}`);

/** The letters of an expression that have no value. */
function unknownsOf(node, {definitionOf}) {
  try {
    resolveNames(node, definitionOf);
    return [];
  } catch (error) {
    if (error.code !== 'maths.needsVariable') throw error;
    return error.values.names;
  }
}

export const writeFunction = (node, parameters, scope) =>
  writeHandle(
    resolveNames(node, scope.definitionOf, parameters).expression,
    parameters,
    scope,
  );

function writeAssignment({name, expression, parameters = []}, scope) {
  const all = [...new Set([...parameters, ...unknownsOf(expression, scope)])];
  if (all.length > 0) {
    const {text} = writeFunction(expression, all, scope);
    return `${scope.names.fresh(name ?? 'f')} = ${text};`;
  }
  if (!valueOf(expression, scope))
    return asComment(`Has no value: ${printExpression(expression)}`);
  const {text} = writeResolved(expression, scope);
  return `${scope.names.fresh(name ?? 'result')} = ${text}`;
}

/** What a statement computes, and the name that it gives to that. */
function subjectOf(statement, isEvaluated, scope) {
  const definition = definitionIn(statement);
  const isOpen =
    statement.type === 'relation' &&
    !definition &&
    !isEvaluated &&
    unknownsOf(statement, scope).length > 0;
  if (!isOpen) return {...definition, expression: lastWorking(statement)};

  const [left, right] = statement.args;
  if (statement.operators[0] !== '=')
    return {name: 'holds', expression: statement};
  return {
    name: 'residual',
    expression: right.value === 0 ? left : build.sub(left, right),
  };
}

function writeStatement(statement, isEvaluated, scope) {
  const subject = subjectOf(statement, isEvaluated, scope);
  return signChoices(subject.expression)
    .map((expression) => writeAssignment({...subject, expression}, scope))
    .join('\n');
}

export function writeFormula({latex, lastResult}, scope) {
  const angle = lastResult?.angleUnit ?? scope.angle;
  const {ast} = scope.parse(latex);
  const writeEach = (statement, index) => {
    const {definitionOf} = pickStatement(ast, {
      statement: index,
      definitionOf: scope.definitionOf,
    });
    const write = () =>
      writeStatement(statement, Boolean(lastResult), {
        ...scope,
        angle,
        definitionOf,
      });
    return orComment(write, printExpression(statement));
  };
  return orComment(() => {
    if (!ast) throw inexpressible();
    return statementsIn(ast).map(writeEach).join('\n');
  }, latex);
}
