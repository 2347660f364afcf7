// An endless sum or an improper integral is taken in blocks, each reaching twice
// as far as the last. These judge the blocks, and find the limit of their totals.

const NEGLIGIBLE = 1e-16;
const CONVINCING = 1e-7;
const WINDOW_LENGTHS = [1, 3, 5, 7, 9];
const FAR_POINTS = [0, 1, 2, 3, 5].map((offset) => 1e15 + offset);

export const isNegligible = (block, mass) =>
  mass > 0 && block.mass <= NEGLIGIBLE * mass;

/** Falls smoothly from 1 to 0. Fading a block out with it cancels any oscillation. */
export const fadeOut = (share) =>
  1 / (1 + Math.exp(2 / (1 - share) - 2 / share));

// Wynn's epsilon algorithm removes geometric terms, and his rho algorithm
// those that fall like powers. They differ only in the numerator.
const NUMERATORS = [() => 1, (column) => column];

function accelerate(totals, numerator) {
  let previous = totals.map(() => 0);
  let current = totals;
  for (let column = 1; column < totals.length; column++) {
    const next = [];
    for (let at = 1; at < current.length; at++) {
      next.push(
        previous[at] + numerator(column) / (current[at] - current[at - 1]),
      );
    }
    previous = current;
    current = next;
  }
  return current[0];
}

/** The limit of running totals, from whichever method changes least near their end. */
export function extrapolate(totals) {
  const lags = [0, 1, Math.max(2, Math.floor(totals.length / 8))];
  let best = {value: NaN, error: Infinity};
  for (const length of WINDOW_LENGTHS.filter(
    (size) => size + lags[2] <= totals.length,
  )) {
    for (const numerator of NUMERATORS) {
      const [value, ...earlier] = lags.map((lag) =>
        accelerate(totals.slice(-length - lag, totals.length - lag), numerator),
      );
      const error =
        2 * Math.max(...earlier.map((other) => Math.abs(other - value)));
      if (error < best.error) best = {value, error};
    }
  }
  return best;
}

/** Whether the blocks shrink. Extrapolation gives 1 + 2 + 4 + … a value too. */
export function isShrinking(blocks) {
  if (blocks.length < 3) return false;
  const [third, second, last] = blocks.slice(-3);
  const oscillates = last.mass > 2 * Math.abs(last.value);
  return oscillates
    ? last.swing < 0.93 * Math.min(third.swing, 1.05 * second.swing)
    : last.swing < (1 - CONVINCING) * second.swing;
}

/** Whether each block adds, in the end, the same amount. */
function levelsOff(totals, {swing}) {
  const {value, error} = extrapolate(
    totals.slice(1).map((total, at) => total - totals[at]),
  );
  return Math.abs(value) > swing / 2 && error < 1e-5 * swing;
}

/** Whether the blocks shrink no faster than 1, 1/2, 1/3, … */
function shrinksTooSlowly(blocks) {
  const [third, second, last] = blocks.slice(-3).map(({swing}) => 1 / swing);
  const growth = (last - second) / last;
  const bend = (last - second) / (second - third) - 1;
  return growth * blocks.length > 0.1 && bend * blocks.length < 0.005;
}

/** `{value, error, diverges}` for blocks that never became negligible. */
export function judge(blocks, totals, mass) {
  const unknown = {value: NaN, error: Infinity, diverges: false};
  if (blocks.length < 3) return unknown;
  if (mass === 0) return {value: 0, error: 0, diverges: false};
  if (!isShrinking(blocks)) return {...unknown, diverges: true};
  const limit = extrapolate(totals);
  if (limit.error <= CONVINCING * mass) return {...limit, diverges: false};
  return {
    ...unknown,
    diverges: levelsOff(totals, blocks.at(-1)) || shrinksTooSlowly(blocks),
  };
}

/** Whether a function that seemed to diverge fades after all, far beyond the blocks. */
export const fadesFarOut = (f, reach, lastBlock) =>
  FAR_POINTS.every(
    (x) => x > reach && Math.abs(f(x)) * x < 1e-3 * lastBlock.swing,
  );
