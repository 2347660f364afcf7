import {definitionIn} from '../../algebra';
import {
  build,
  freeSymbols,
  isCondition,
  isLetterless,
  mapArgs,
  substitute,
} from '../../latex';

const isCoordinate = (name) => /^[xyz]$/.test(name);

/** Puts the 2 of a = 2, y = ax in place of its letter. */
function withValuesPut(statements) {
  const used = (name, own) =>
    statements.some(
      (other) => other !== own && freeSymbols(other).includes(name),
    );
  const values = {};
  const others = statements.filter((statement) => {
    const {name, expression, parameters} = definitionIn(statement) ?? {};
    const isValue =
      name &&
      !parameters &&
      !isCoordinate(name) &&
      isLetterless(expression) &&
      used(name, statement);
    if (isValue) values[name] = expression;
    return !isValue;
  });
  return others.length > 0
    ? others.map((other) => substitute(other, values))
    : statements;
}

/** A statement that has a value only where the conditions on its variable hold. */
function restricted(statement, conditions) {
  const letters = freeSymbols(statement);
  const isVariable = letters.includes('x')
    ? isCoordinate
    : (name) => isCoordinate(name) || letters.includes(name);
  const limits = conditions.filter(
    (condition) =>
      condition.type === 'relation' && freeSymbols(condition).some(isVariable),
  );
  if (limits.length === 0) return statement;
  const within = (value) => ({
    type: 'piecewise',
    args: [value, limits.length === 1 ? limits[0] : build.list(limits)],
  });
  if (statement.type !== 'relation') return within(statement);
  const keepsLeft = definitionIn(statement) || letters.includes('y');
  return mapArgs(statement, (side, at) =>
    at === 0 && keepsLeft ? side : within(side),
  );
}

/** What a formula gives to draw. The x > 0 of y = x², x > 0 limits a curve, and is none itself. */
export function drawnStatements(ast) {
  if (ast.type !== 'list') return [ast];
  if (ast.joiner) return ast.args;
  const statements = withValuesPut(ast.args);
  const conditions = statements.filter(isCondition);
  const drawn = statements.filter((statement) => !isCondition(statement));
  return drawn.length > 0
    ? drawn.map((statement) => restricted(statement, conditions))
    : statements;
}
