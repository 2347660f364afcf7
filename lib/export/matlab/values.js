import {evaluate, unlessRefused} from '../../algebra';
import {freeSymbols} from '../../latex';
import {finish, Refusal} from '../../work';

export const inexpressible = () => new Refusal('exporting.inexpressible');

/** Our own value of a node, or null if it has none or depends on a parameter. */
export function valueOf(node, {bound, definitionOf, angle}) {
  if (freeSymbols(node).some((name) => bound.includes(name))) return null;
  return unlessRefused(
    () => finish(evaluate(node, {definitionOf, angle})).value,
  );
}

export function wholeValueOf(node, scope) {
  const value = valueOf(node, scope);
  return value?.im === 0 && Number.isInteger(value.re) ? value.re : null;
}

/** Parameters are taken to be real. */
export function isReal(node, scope) {
  const value = valueOf(node, scope);
  return value
    ? value.im === 0
    : scope.bound.includes('i') || !freeSymbols(node).includes('i');
}
