import {formOf, remembered, shapeOf} from '../nodes';

const CLEARLY_APART = 1e-6;
const CONSTANTS = new Map([
  ['e', Math.E],
  ['pi', Math.PI],
  ['i', NaN],
]);

// Sums are left out, since they can cancel to mere rounding.
const TRIAL_VALUES = {
  number: (_, {value}) => value,
  symbol: (_, {name}) => CONSTANTS.get(name) ?? name.charCodeAt(0) / 89,
  neg: ([value]) => -value,
  mul: (factors) => factors.reduce((a, b) => a * b, 1),
  div: ([top, bottom]) => top / bottom,
  pow: ([base, exponent]) => base ** exponent,
};

/** A product of powers with a number for each letter. NaN for anything else. */
const trialValue = remembered(
  (node) => TRIAL_VALUES[node.type]?.(node.args?.map(trialValue), node) ?? NaN,
);

/** Whether two nodes have the same normal form. Most that don't are told apart by a number, which costs far less. */
export function areEqual(one, other) {
  const ratio = trialValue(one) / trialValue(other);
  if (ratio > 1 + CLEARLY_APART || ratio < 1 - CLEARLY_APART) return false;
  return (
    shapeOf(one) === shapeOf(other) ||
    (formOf(one) !== null && formOf(one).key === formOf(other)?.key)
  );
}
