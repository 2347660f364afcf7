import {readVariables, unlessRefused} from '../algebra';

export const NOT_NUMBERS = new Set(['relation', 'list', 'tuple', 'matrix']);

/** The entries of a variable table that the `readers` of that table ask for: null if undefined. */
export function variablesReadBy(readers, variables) {
  const used = {};
  const table = readVariables(variables);
  function definitionOf(name) {
    used[name] = variables[name] ?? null;
    return table.definitionOf(name);
  }
  for (const read of readers)
    unlessRefused(() => read({...table, definitionOf}));
  return used;
}
