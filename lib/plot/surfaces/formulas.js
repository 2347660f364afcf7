import {functionOf, readVariables, unlessRefused} from '../../algebra';
import {build, parseFormula} from '../../latex';
import {Refusal} from '../../work';

export const COORDINATES = ['x', 'y', 'z'];

const isEquation = ({type, operators}) =>
  type === 'relation' && operators.join() === '=';

// What each kind's formulas are functions of, and what an equation means there.
const KINDS = {
  implicit: {names: COORDINATES, fromEquation: build.sub},
  parametric: {
    names: ['u', 'v'],
    fromEquation: (left, right, at) =>
      left.name === COORDINATES[at] ? right : null,
  },
};

const NOT_NUMBERS = new Set(['relation', 'list', 'tuple', 'matrix']);

function expressionAt({kind, exprs}, at, {valueNames}) {
  const {ast, error} = parseFormula(exprs[at], {variables: valueNames});
  if (error) throw new Refusal(error.code, error.values);
  const expression = isEquation(ast)
    ? KINDS[kind].fromEquation(...ast.args, at)
    : ast;
  if (!expression || NOT_NUMBERS.has(expression.type))
    throw new Refusal('graph3d.notSurface', {context: kind});
  return expression;
}

/** A surface's x, y and z, or its F, as expressions. */
export function surfaceExpressions(surface, variables) {
  const table = readVariables(variables);
  return surface.exprs.map((latex, at) => expressionAt(surface, at, table));
}

/** The same as functions, with the document's variables put in. */
export function surfaceFunctions(surface, variables) {
  const {definitionOf} = readVariables(variables);
  return surfaceExpressions(surface, variables).map((expression) =>
    functionOf(expression, KINDS[surface.kind].names, {definitionOf}),
  );
}

/** The part of the variable table that these surfaces use, directly or not. */
export function variablesUsedBy(surfaces, variables) {
  const table = readVariables(variables);
  const used = {};
  function definitionOf(name) {
    if (Object.hasOwn(variables, name)) used[name] = variables[name];
    return table.definitionOf(name);
  }
  if (Object.keys(variables).length === 0) return used;
  for (const surface of surfaces) {
    const {names} = KINDS[surface.kind];
    surface.exprs.forEach((latex, at) =>
      unlessRefused(() =>
        functionOf(expressionAt(surface, at, table), names, {definitionOf}),
      ),
    );
  }
  return used;
}
