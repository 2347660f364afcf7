import {unlessRefused} from '../../algebra';
import {
  build,
  freeSymbols,
  isConstantName,
  nodesIn,
  substitute,
} from '../../latex';
import {Refusal} from '../../work';

const USUAL_UNKNOWNS = ['x', 'y', 'z', 'w', 't', 'u', 'v', 'theta', 'lambda'];
const LETTER_BEFORE = {e: 'd', i: 'h'};
const STAND_INS = {e: 'e_letter', i: 'i_letter'};

export const isUsualUnknown = (name) =>
  USUAL_UNKNOWNS.includes(name.split('_')[0]);

function placeOf(name) {
  const [letter, subscript = ''] = name.split('_');
  const rank = USUAL_UNKNOWNS.indexOf(letter);
  return `${rank < 0 ? letter : rank} ${subscript.padStart(4)}`;
}

export const likeliestFirst = (names) =>
  [...names].sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1));

/** The letters that a formula can be solved for, likeliest first. */
export const unknownsOf = (ast) =>
  likeliestFirst(freeSymbols(ast).filter((name) => !isConstantName(name)));

/** The derivatives of functions that the variable table defines. */
export const tableSlopesIn = (ast, definitionOf) =>
  nodesIn(ast).filter(
    ({type, args}) =>
      type === 'derivative' &&
      args[0].type === 'symbol' &&
      unlessRefused(() => definitionOf(args[0].name))?.parameters,
  );

/** The unknowns once the table's functions are written out: x, and not f, in f'(x). */
export function lettersIn(ast, definitionOf) {
  const slopes = tableSlopesIn(ast, definitionOf);
  const functions = slopes.map(({args}) => args[0].name);
  return likeliestFirst(
    new Set([
      ...unknownsOf(ast).filter((name) => !functions.includes(name)),
      ...slopes.map(({variable}) => variable ?? 'x'),
    ]),
  );
}

/** Those of e and i that only go on with the alphabet, as in a, b, c, d, e. */
export function runOnLetters(ast) {
  const names = freeSymbols(ast);
  return names.filter((name) => names.includes(LETTER_BEFORE[name]));
}

/** The unknown that the user chose, or the only one. */
export function unknownIn(ast, {variable}) {
  const names = variable ? [variable] : unknownsOf(ast);
  if (names.length > 1) throw new Refusal('solving.needsUnknown', {names});
  if (names.length === 0) throw new Refusal('solving.noUnknown');
  return names[0];
}

const renaming = (pairs) => (node) =>
  pairs.length === 0
    ? node
    : substitute(
        node,
        Object.fromEntries(pairs.map(([from, to]) => [from, build.symbol(to)])),
      );

/** Where e or i is among `names` or in the variable table, it is worked with under another name, as a plain letter. */
export function plainLetters({definitionOf}, names = []) {
  const pairs = Object.entries(STAND_INS).filter(
    ([name]) => names.includes(name) || definitionOf(name),
  );
  return {
    nameOf: (name) => pairs.find(([letter]) => letter === name)?.[1] ?? name,
    hide: renaming(pairs),
    restore: renaming(pairs.map(([name, standIn]) => [standIn, name])),
  };
}
