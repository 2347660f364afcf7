import {Refusal} from '../../work';
import {towardsInfinity, towardsPoint} from './improper';
import {gaussKronrod, simpson, slowSample, totalOf} from './quadrature';

const APPROACH = 16;
const CLOSEST_TO_ZERO = 1e-45;
const CLOSEST_SHARE = 1e-14;
const NEGLIGIBLE = 1e-11;
const CONFIRMED = 1e-12;
const MOST_SPLITS = 20000;
const REFINED_SPANS = 61;

const spanBetween = (a, b) => (a < b ? [a, b] : [b, a]);

/** Whether two samples show the function closing in smoothly on its value at an end. */
function hasSettled(farther, nearer, atEnd) {
  const power = Math.log(farther / nearer) / Math.log(APPROACH);
  if (!(Math.abs(power - Math.round(power)) < 1e-3) || power < -0.5)
    return false;
  if (!Number.isFinite(atEnd)) return true;
  return (
    Math.abs(atEnd - (power < 0.5 ? nearer : 0)) <= 1e-3 * Math.abs(nearer)
  );
}

/**
 * Spans that shrink from `end + reach` towards `end` until nothing can hide
 * there, or null if the function never calms down.
 */
function* spansTowards(f, end, reach) {
  const atEnd = f.inSteps ? yield* slowSample(f, end) : f(end);
  const sizeAtEnd = Number.isFinite(atEnd) ? Math.abs(atEnd) : 0;
  const closest = Math.max(CLOSEST_TO_ZERO, CLOSEST_SHARE * Math.abs(end));
  const spans = [];
  const start = end + reach;
  let farther = f.inSteps ? yield* slowSample(f, start) : f(start);
  let largestArea = Math.abs(farther * reach);
  for (let gap = reach; Math.abs(gap) > closest; gap /= APPROACH) {
    const point = end + gap / APPROACH;
    const nearer = f.inSteps ? yield* slowSample(f, point) : f(point);
    if (Math.abs(nearer) === Infinity) return null;
    const width = Math.abs(gap / APPROACH);
    const isBounded = Math.abs(nearer) <= Math.abs(farther) * 1.001;
    const isSpent =
      isBounded &&
      Math.max(Math.abs(nearer), sizeAtEnd) * width < NEGLIGIBLE * largestArea;
    if (isSpent || hasSettled(farther, nearer, atEnd))
      return [...spans, spanBetween(end, end + gap)];
    spans.push(spanBetween(end + gap / APPROACH, end + gap));
    largestArea = Math.max(largestArea, Math.abs(nearer) * width);
    farther = nearer;
  }
  return largestArea === 0 ? spans : null;
}

/** Cuts the range into `spans` on which `f` is bounded, and `improper` work for the rest. */
function* plan(f, from, to, breaks) {
  const points = [from, ...breaks, to].filter(Number.isFinite);
  if (points.length === 0) points.push(0);
  const spans = [];
  const improper = [];

  function* approach(end, reach) {
    const found = yield* spansTowards(f, end, reach);
    if (found) spans.push(...found);
    else improper.push(towardsPoint(f, end, reach));
  }

  function* leave(end, direction) {
    const start = Math.max(1, Math.abs(end));
    yield* approach(end, direction * start);
    // Measured from zero where it can be, since powers of x then shrink evenly.
    const origin = end * direction >= 1 ? 0 : end;
    const distance = start + Math.abs(end - origin);
    const outwards = (x) => f(origin + direction * x);
    outwards.inSteps = f.inSteps && ((x) => f.inSteps(origin + direction * x));
    improper.push(towardsInfinity(outwards, distance));
  }

  for (let at = 1; at < points.length; at++) {
    const half = (points[at] - points[at - 1]) / 2;
    yield* approach(points[at - 1], half);
    yield* approach(points[at], -half);
    yield;
  }
  if (from === -Infinity) yield* leave(points[0], -1);
  if (to === Infinity) yield* leave(points.at(-1), 1);
  return {spans, improper};
}

const subdivided = (spans, widest) =>
  spans.flatMap(([from, to]) => {
    const count = Math.ceil((to - from) / widest);
    const cut = (at) => (at === count ? to : from + ((to - from) * at) / count);
    return Array.from({length: count}, (_, at) => [cut(at), cut(at + 1)]);
  });

/** Simpson's rule if Gauss–Kronrod confirms it, and a finer pass if not. */
function* confirmedSimpson(f, from, to, spans) {
  const value = simpson(f, from, to);
  const check = yield* gaussKronrod(f, spans, REFINED_SPANS);
  const gap = Math.abs(value - check.value) + check.error;
  if (gap <= CONFIRMED * check.mass) return {...check, value, error: gap};
  return yield* gaussKronrod(
    f,
    subdivided(spans, (to - from) / REFINED_SPANS),
    MOST_SPLITS,
  );
}

const isOdd = (f, reach) =>
  [1e-9, 0.0137, 0.291, 0.618, 0.943].every(
    (share) => f(share * reach) === -f(-share * reach),
  );

/**
 * `{value, error}` for the integral of `f` over from < to, either of which may be
 * infinite. `breaks` are the points between at which it may not be smooth.
 * Refuses an integral that diverges, or whose value can't be confirmed.
 */
export function* integrate(f, from, to, {breaks, isCostly}) {
  const {spans, improper} = yield* plan(f, from, to, breaks);
  const parts = [];
  for (const work of improper) parts.push(yield* work);
  parts.push(
    improper.length > 0 || isCostly
      ? yield* gaussKronrod(f, spans, MOST_SPLITS)
      : yield* confirmedSimpson(f, from, to, spans),
  );
  const {value, error, mass} = totalOf(parts);
  if (!(error <= 1e-6 * mass) || !Number.isFinite(value))
    throw new Refusal('maths.imprecise');
  if (Math.abs(value) > error + CONFIRMED * mass) return {value, error};
  const isExactlyZero = from === -to && isOdd(f, to === Infinity ? 5 : to);
  return {value: 0, error: isExactlyZero ? 0 : error + Math.abs(value)};
}
