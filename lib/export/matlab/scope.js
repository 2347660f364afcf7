import {hasDegreeSign, readVariables, resolveNames} from '../../algebra';
import {build} from '../../latex';
import {atom} from './code';
import {writeExpression} from './expression';
import {createNames} from './names';
import {inexpressible, valueOf} from './values';

/** Code for an expression as it was parsed. */
export const writeResolved = (node, scope) =>
  writeExpression(
    resolveNames(node, scope.definitionOf, scope.bound).expression,
    scope,
  );

/**
 * What the code of one script shares. A variable of the table is declared when
 * it is first asked for, which puts `declarations` in order of dependency.
 */
export function createScope(variables, angle) {
  const table = readVariables(variables);
  const declared = new Map();
  const scope = {
    ...table,
    variables,
    angle,
    bound: [],
    names: createNames(Object.keys(variables)),
    angleNames: new Set(),
    helpers: new Set(),
    declarations: [],
    variable(name, {definitionOf} = table) {
      const definition = definitionOf(name);
      // In a=2, b=3a the formula's own a comes before the table's.
      if (definition !== table.definitionOf(name))
        return writeResolved(definition.expression, {...scope, definitionOf});
      if (!declared.has(name)) declared.set(name, declare(name, definition));
      return declared.get(name);
    },
  };

  function declare(name, {expression}) {
    if (!valueOf(build.symbol(name), scope)) throw inexpressible();
    const {text, size} = writeResolved(expression, scope);
    if (hasDegreeSign(expression, scope)) scope.angleNames.add(name);
    scope.declarations.push(`${scope.names.of(name)} = ${text};`);
    return atom(scope.names.of(name), size);
  }

  return scope;
}
