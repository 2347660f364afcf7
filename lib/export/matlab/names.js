import {FUNCTIONS} from '../../numbers';

// MATLAB's keywords, and the built-in names that our scripts rely on.
const RESERVED = new Set([
  ...FUNCTIONS.flatMap(({matlab, angle}) =>
    angle ? [matlab, `${matlab}d`] : matlab,
  ),
  ...`break case catch classdef continue do else elseif end for function global if otherwise parfor
  persistent return spmd switch try until while ans pi Inf NaN true false format integral arrayfun sum
  prod dot cross deg2rad rad2deg choose extrapolate figure hold grid axis axes plot linspace meshgrid imagesc
  contour colorbar surf isosurface view patch camlight colormap where_real within xs ys zs us vs`.split(
    /\s+/,
  ),
]);

const LONGEST = 50;

export function identifier(name) {
  const plain = name
    .normalize('NFD')
    .replace(/^text:|\p{M}/gu, '')
    .replaceAll("'", '_prime')
    .replace(/[\W_]+/g, '_')
    .replace(/^_|_$/g, '')
    .slice(0, LONGEST);
  if (!/^[a-z]/i.test(plain)) return `v${plain}`;
  return RESERVED.has(plain) ? `${plain}_` : plain;
}

/** Gives a function that hands out identifiers, none of them twice. */
function createPool() {
  const taken = new Set();
  const uses = new Map();
  return (name) => {
    const stem = identifier(name);
    let chosen = stem;
    while (taken.has(chosen)) {
      uses.set(stem, (uses.get(stem) ?? 1) + 1);
      chosen = stem + uses.get(stem);
    }
    taken.add(chosen);
    return chosen;
  };
}

/**
 * `of(symbol)` is a symbol's identifier wherever it stands, and `fresh(name)`
 * is one to assign to. Neither takes that of a variable of the table.
 */
export function createNames(tableNames) {
  const [forSymbol, fresh] = [createPool(), createPool()];
  const symbols = new Map(tableNames.map((name) => [name, forSymbol(name)]));
  tableNames.forEach((name) => fresh(name));
  return {
    fresh,
    of(symbol) {
      if (!symbols.has(symbol)) symbols.set(symbol, forSymbol(symbol));
      return symbols.get(symbol);
    },
  };
}
