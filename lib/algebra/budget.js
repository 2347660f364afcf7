import {Refusal} from '../work';

// A step is about one operation on Numbers.
const DEFAULT_STEPS = 1e8;

/** Counts the steps of one task, and refuses to go on past `limit`. */
export function createBudget(limit = DEFAULT_STEPS) {
  let left = limit;
  return {
    spend(steps) {
      left -= steps;
      if (left < 0) throw new Refusal('maths.tooLong');
    },
  };
}

/** The result of `compute`, or `otherwise` if it refuses. */
export function unlessRefused(compute, otherwise = null) {
  try {
    return compute();
  } catch (error) {
    if (error instanceof Refusal) return otherwise;
    throw error;
  }
}

/** The result of `work`, or null if it refuses. */
export function* unlessWorkRefused(work) {
  try {
    return yield* work;
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

const GIVING_UP = new Set(['maths.tooLong', 'maths.imprecise']);

/** The result of `work`, or null if it proves too long or too imprecise. */
export function* unlessGivenUp(work) {
  try {
    return yield* work;
  } catch (error) {
    if (GIVING_UP.has(error.code)) return null;
    throw error;
  }
}
