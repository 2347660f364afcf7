/** Whether each relation holds, given its left side minus its right. */
export const COMPARISONS = {
  '=': (difference) => difference === 0,
  approx: (difference) => difference === 0,
  '!=': (difference) => Math.abs(difference) > 0,
  '<': (difference) => difference < 0,
  '>': (difference) => difference > 0,
  '<=': (difference) => difference <= 0,
  '>=': (difference) => difference >= 0,
};
