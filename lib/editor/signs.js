import {commandSet} from '../latex';

const RELATIONS = new Set([
  ...'=<>≤≥≠≈',
  ...commandSet(`le leq leqslant ge geq geqslant ne neq lt gt approx equiv sim
    simeq cong propto in notin subset subseteq to rightarrow Rightarrow
    Leftrightarrow implies iff mapsto perp parallel`),
]);
const PAUSES = new Set([...',;&', '\\ ', ...commandSet('\\ , ; quad qquad')]);
const OPERATORS = new Set([
  ...'+-*/:−×·÷±',
  ...commandSet('pm mp cdot times div cup cap int iint oint sum prod'),
]);
const BRACKET_DEPTHS = {'(': 1, '[': 1, '\\{': 1, ')': -1, ']': -1, '\\}': -1};

export const isRelation = (name) => RELATIONS.has(name);

/** 1 for a bracket that opens without `\left`, and -1 for one that closes. */
export const bracketDepth = ({name}) => BRACKET_DEPTHS[name] ?? 0;

export const endsSide = ({name}) => RELATIONS.has(name) || PAUSES.has(name);

export const endsTerm = (atom) =>
  endsSide(atom) || OPERATORS.has(atom.name) || atom.kind === 'limits';

/** How far a row runs from a place until an atom `ends` it, passing over whole brackets. */
export function reach({row, index}, step, ends) {
  let depth = 0;
  for (let at = index; ; at += step) {
    const atom = row.atoms[step < 0 ? at - 1 : at];
    if (!atom || (depth === 0 && ends(atom))) return at;
    depth += step * bracketDepth(atom);
    if (depth < 0) return at;
  }
}
