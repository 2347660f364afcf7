import {nice, quantileSorted, ticks} from 'd3-array';
import {sampleField} from './contours';

const SAMPLES = {width: 48, height: 48};
const CLOSER_SAMPLES = {width: 12, height: 12};
const TAIL = 0.04;
const LEVELS = 10;

/** The finite values in the cells around the sample that has this value. */
function* valuesAround({fn, xs, ys, values}, value) {
  const at = values.indexOf(value);
  const [i, j] = [at % xs.length, Math.floor(at / xs.length)];
  const around = {
    xMin: xs[i - 1] ?? xs[i],
    xMax: xs[i + 1] ?? xs[i],
    yMin: ys[j - 1] ?? ys[j],
    yMax: ys[j + 1] ?? ys[j],
  };
  const closer = yield* sampleField(fn, {...around, ...CLOSER_SAMPLES}, 1);
  return closer.values.filter(Number.isFinite);
}

/**
 * Work that chooses the round values that a field's colours span, or null if it
 * has no values. Towards a pole the scale is left open, so that the rest shows.
 */
export function* scaleOf(fn, ranges) {
  const field = yield* sampleField(fn, {...ranges, ...SAMPLES}, 1);
  const sorted = field.values.filter(Number.isFinite).sort();
  if (sorted.length === 0) return null;
  const [least, most] = [sorted[0], sorted[sorted.length - 1]];
  const leap = most / 2 - least / 2;
  const isOpenBelow = (yield* valuesAround(field, least)).some(
    (value) => value < least - leap,
  );
  const isOpenAbove = (yield* valuesAround(field, most)).some(
    (value) => value > most + leap,
  );
  const from = quantileSorted(sorted, isOpenBelow ? TAIL : 0);
  const to = quantileSorted(sorted, isOpenAbove ? 1 - TAIL : 1);
  const isFlat = to - from <= 1e-12 * Math.abs(to);
  const margin = isFlat ? Math.abs(to) || 1 : 0;
  const [low, high] = nice(from - margin, to + margin, LEVELS);
  const levels = isFlat ? [] : ticks(low, high, LEVELS).slice(1, -1);
  return {low, high, levels, isOpenBelow, isOpenAbove};
}
