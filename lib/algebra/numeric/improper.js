import {Refusal} from '../../work';
import {fadeOut, fadesFarOut, isNegligible, judge} from './convergence';
import {gaussKronrod, totalOf} from './quadrature';

const MOST_BLOCKS = 100;
const FADED_BLOCKS = 11;
const SPLITS_TOWARDS_INFINITY = 600;
const SPLITS_TOWARDS_POINT = 100;
const RESOLVED = 1e-8;
// Any nearer to a point, and x minus that point has too few digits.
const NEAREST = 1e-7;

/** Integrates span after span, until they no longer count or can't be resolved. */
function* takeBlocks(f, spanAt, count, mostSplits) {
  const blocks = [];
  const totals = [];
  let mass = 0;
  while (blocks.length < count) {
    const block = yield* gaussKronrod(f, [spanAt(blocks.length)], mostSplits);
    if (
      !(block.error <= RESOLVED * (mass + block.mass)) ||
      block.mass === Infinity
    )
      break;
    blocks.push(block);
    totals.push((totals.at(-1) ?? 0) + block.value);
    mass += block.mass;
    if (isNegligible(block, mass)) return {blocks, totals, isComplete: true};
  }
  return {blocks, totals, isComplete: false};
}

function limitOf(blocks, totals, mayStillFade) {
  const {error, mass} = totalOf(blocks);
  const verdict = judge(blocks, totals, mass);
  if (verdict.diverges && !mayStillFade()) throw new Refusal('maths.diverges');
  return {value: verdict.value, error: verdict.error + error, mass};
}

/** The integral of `f` from `start`, which is positive, to infinity. */
export function* towardsInfinity(f, start) {
  const spanAt = (index) => [start * 2 ** index, start * 2 ** (index + 1)];
  const {blocks, totals, isComplete} = yield* takeBlocks(
    f,
    spanAt,
    MOST_BLOCKS,
    SPLITS_TOWARDS_INFINITY,
  );
  if (isComplete) return totalOf(blocks);
  // Blocks end early when the function swings too often to follow.
  const firstFaded =
    blocks.length < MOST_BLOCKS
      ? Math.max(0, blocks.length - FADED_BLOCKS)
      : null;
  for (
    let index = firstFaded ?? blocks.length;
    index < blocks.length;
    index++
  ) {
    const [from, to] = spanAt(index);
    const faded = (x) => f(x) * fadeOut(x / from - 1);
    const {value} = yield* gaussKronrod(
      faded,
      [[from, to]],
      SPLITS_TOWARDS_INFINITY,
    );
    totals[index] += value - blocks[index].value;
  }
  return limitOf(blocks, totals.slice(firstFaded ?? 0), () =>
    fadesFarOut(f, spanAt(blocks.length)[0], blocks.at(-1)),
  );
}

/** The integral of `f` between a point where it is unbounded and `point + reach`. */
export function* towardsPoint(f, point, reach) {
  // Near zero, Numbers are fine enough to turn the point into infinity.
  if (point === 0)
    return yield* towardsInfinity(
      (t) => (f(reach / t) * Math.abs(reach)) / t / t,
      1,
    );
  const spanAt = (index) =>
    [point + reach / 2 ** index, point + reach / 2 ** (index + 1)].sort(
      (a, b) => a - b,
    );
  const count = Math.min(
    MOST_BLOCKS,
    Math.log2(Math.abs(reach / point) / NEAREST),
  );
  const {blocks, totals, isComplete} = yield* takeBlocks(
    f,
    spanAt,
    count,
    SPLITS_TOWARDS_POINT,
  );
  return isComplete ? totalOf(blocks) : limitOf(blocks, totals, () => false);
}
