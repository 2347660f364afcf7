import {readVariables, unlessRefused} from '../algebra';

export const NOT_NUMBERS = new Set(['relation', 'list', 'tuple', 'matrix']);

export const isEquation = ({type, operators}) =>
  type === 'relation' && operators.join() === '=';

/** The entries of a variable table that the `readers` of that table ask for. */
export function variablesReadBy(readers, variables) {
  const used = {};
  if (Object.keys(variables).length === 0) return used;
  const table = readVariables(variables);
  function definitionOf(name) {
    if (Object.hasOwn(variables, name)) used[name] = variables[name];
    return table.definitionOf(name);
  }
  for (const read of readers)
    unlessRefused(() => read({...table, definitionOf}));
  return used;
}
