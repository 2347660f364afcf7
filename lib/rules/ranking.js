import {nodeCount} from '../algebra';

// Lower comes first.
const TIER_COSTS = {first: 0, general: 1.5, usual: 3, rare: 8};
const COST_OF_DEPTH = 2;
const COST_OF_CONDITION = 0.5;
const COST_OF_DETOUR = 4;
const GAIN_OF_SHORTENING = 2.5;
// For a rule that gives just what Simplify, Expand or Factor does.
export const GAIN_OF_AGREEMENT = 0.75;

/** How far down the list a step belongs, on a node `depth` levels inside the selection. */
export function costOf(step, depth) {
  const {rule, before, after, conditions, isPartial} = step;
  const growth = nodeCount(after) - nodeCount(before);
  // To lengthen a formula by reading a rule backwards, or on some of its terms, is seldom the aim.
  const isDetour = growth >= 0 && (rule.isReversed || isPartial);
  return (
    TIER_COSTS[rule.tier] +
    COST_OF_DEPTH * Math.sqrt(depth) +
    (conditions.length > 0 ? COST_OF_CONDITION : 0) +
    (isDetour ? COST_OF_DETOUR : 0) -
    (growth < 0 ? GAIN_OF_SHORTENING : 0)
  );
}
