import {functionOf, readVariables} from '../../algebra';
import {build, isTwoSidedEquation} from '../../latex';
import {Refusal} from '../../work';
import {NOT_NUMBERS, variablesReadBy} from '../formulas';

export const COORDINATES = ['x', 'y', 'z'];

// What each kind's formulas are functions of, and what an equation means there.
const KINDS = {
  implicit: {
    names: COORDINATES,
    fromEquation: build.sub,
    refusal: 'graph3d.notEquation',
  },
  parametric: {
    names: ['u', 'v'],
    fromEquation: (left, right, at) =>
      left.name === COORDINATES[at] ? right : null,
    refusal: 'graph3d.notCoordinate',
  },
};

function expressionAt({kind, exprs}, at, {parse}) {
  const {ast, error} = parse(exprs[at]);
  if (error) throw new Refusal(error.code, error.values);
  const expression = isTwoSidedEquation(ast)
    ? KINDS[kind].fromEquation(...ast.args, at)
    : ast;
  if (!expression || NOT_NUMBERS.has(expression.type))
    throw new Refusal(KINDS[kind].refusal);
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

/** The variables that these surfaces use, directly or not: null if undefined. */
export function variablesUsedBy(surfaces, variables) {
  const readers = surfaces.flatMap((surface) =>
    surface.exprs.map(
      (latex, at) => (table) =>
        functionOf(
          expressionAt(surface, at, table),
          KINDS[surface.kind].names,
          table,
        ),
    ),
  );
  return variablesReadBy(readers, variables);
}
