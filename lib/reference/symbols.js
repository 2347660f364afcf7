import {groups} from 'd3-array';
import {parseFormula} from '../latex';
import {CONSTANTS, UNITS} from './quantities';

const namesUnder = ({type, name, variable, args = []}) => [
  type === 'call' ? null : (name ?? variable),
  ...args.flatMap(namesUnder),
];

/** Every letter of a formula in written order, with functions and bound ones. */
function lettersOf(latex) {
  const {ast} = parseFormula(latex);
  return [...new Set(ast ? namesUnder(ast) : [])].filter(
    (name) => name && name !== 'infty',
  );
}

/** An entry's letters as `{names, meaning, unit, value}`, those that mean the same together. */
export const symbolsOf = ({latex, meanings}) =>
  groups(lettersOf(latex), (name) => meanings[name]).map(([id, names]) => ({
    names,
    meaning: `sheets.meanings.${id}`,
    unit: UNITS[id],
    value: CONSTANTS[id],
  }));

/** The variables that give an entry's constants their values, but for letters that the document uses already. */
export function constantsFor(entry, {items, variables}) {
  const isUsed = (name) =>
    name in variables ||
    items.some(
      ({kind, payload}) =>
        kind === 'formula' && lettersOf(payload.latex).includes(name),
    );
  return Object.fromEntries(
    symbolsOf(entry)
      .filter(({names, value}) => value && !isUsed(names[0]))
      .map(({names, value}) => [names[0], value]),
  );
}
