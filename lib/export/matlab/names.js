import {FUNCTIONS} from '../../numbers';

// MATLAB's keywords, and the built-in names that our scripts rely on.
const RESERVED = new Set([
  ...FUNCTIONS.flatMap(({matlab, angle}) =>
    angle ? [matlab, `${matlab}d`] : matlab,
  ),
  ...`break case catch classdef continue do else elseif end for function global if otherwise parfor
  persistent return spmd switch try until while ans pi Inf NaN true false format integral arrayfun sum
  prod dot cross deg2rad choose extrapolate figure hold grid axis axes plot linspace meshgrid imagesc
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

/** Hands out identifiers, none of them twice. */
export class Names {
  taken = new Set();

  uses = new Map();

  symbols = new Map();

  fresh(name) {
    const stem = identifier(name);
    let chosen = stem;
    while (this.taken.has(chosen)) {
      this.uses.set(stem, (this.uses.get(stem) ?? 1) + 1);
      chosen = stem + this.uses.get(stem);
    }
    this.taken.add(chosen);
    return chosen;
  }

  /** A symbol has the same identifier wherever it stands. */
  of(symbol) {
    if (!this.symbols.has(symbol)) this.symbols.set(symbol, this.fresh(symbol));
    return this.symbols.get(symbol);
  }
}
