import {stridesOf} from './plan';
import {compileRows} from './rows';

// Interval arithmetic on a plan, a row of blocks at a time. It bounds the
// values at the grid's points only, so a table's bounds are exact whatever
// functions it holds. A bound of NaN is one that isn't known.

/** Cells along a block's side. Neighbours share the points between them. */
export const BLOCK = 4;

export const blocksAlong = (points) => Math.ceil((points - 1) / BLOCK);

function blockExtremes({values, strides}, points) {
  const [alongX, alongY, alongZ] = strides;
  const spans = strides.map((stride) =>
    Array.from({length: stride ? blocksAlong(points) : 1}, (_, block) => ({
      first: block * BLOCK,
      last: stride ? Math.min((block + 1) * BLOCK, points - 1) : 0,
    })),
  );
  const [lows, highs] = [[], []];
  function measure(x, y, z) {
    let low = Infinity;
    let high = -Infinity;
    let total = 0;
    for (let k = z.first; k <= z.last; k++) {
      for (let j = y.first; j <= y.last; j++) {
        const row = j * alongY + k * alongZ;
        const end = row + x.last * alongX;
        for (let at = row + x.first; at <= end; at++) {
          const value = values[at];
          if (value < low) low = value;
          if (value > high) high = value;
          total += value;
        }
      }
    }
    // At the edge of a domain, values lie beyond those of the grid's points.
    const isAtEdge = Number.isNaN(total) && low <= high;
    lows.push(isAtEdge ? NaN : low);
    highs.push(isAtEdge ? NaN : high);
  }
  const [xSpans, ySpans, zSpans] = spans;
  zSpans.forEach((z) =>
    ySpans.forEach((y) => xSpans.forEach((x) => measure(x, y, z))),
  );
  return [lows, highs].map((extremes) => ({
    operation: 'table',
    values: Float64Array.from(extremes),
    strides: stridesOf(spans.map(({length}) => length)),
  }));
}

// Each rule turns the first operand's bounds into the result's.

function sum({low, high}, other) {
  for (let i = 0; i < low.length; i++) {
    low[i] += other.low[i];
    high[i] += other.high[i];
  }
}

function difference({low, high}, other) {
  for (let i = 0; i < low.length; i++) {
    low[i] -= other.high[i];
    high[i] -= other.low[i];
  }
}

function product({low, high}, other) {
  for (let i = 0; i < low.length; i++) {
    const a = low[i] * other.low[i];
    const b = low[i] * other.high[i];
    const c = high[i] * other.low[i];
    const d = high[i] * other.high[i];
    low[i] = Math.min(a, b, c, d);
    high[i] = Math.max(a, b, c, d);
  }
}

/** For a function that turns, or has a pole, only at zero. */
function turningAtZero({low, high}, other, real) {
  const least = Math.min(real(0), real(-0));
  const most = Math.max(real(0), real(-0));
  for (let i = 0; i < low.length; i++) {
    const hasZero = low[i] <= 0 && high[i] >= 0;
    const a = real(low[i]);
    const b = real(high[i]);
    low[i] = Math.min(a, b, hasZero ? least : a);
    high[i] = Math.max(a, b, hasZero ? most : a);
  }
}

/** Sine and cosine change no faster than their angle. */
function wave({low, high}, other, real) {
  for (let i = 0; i < low.length; i++) {
    const radius = (high[i] - low[i]) / 2;
    const middle = real(low[i] + radius);
    low[i] = Math.max(-1, middle - radius);
    high[i] = Math.min(1, middle + radius);
  }
}

function risingInBoth({low, high}, other, real) {
  for (let i = 0; i < low.length; i++) {
    low[i] = real(low[i], other.low[i]);
    high[i] = real(high[i], other.high[i]);
  }
}

function unknown({low, high}) {
  low.fill(NaN);
  high.fill(NaN);
}

const RULES = {
  add: sum,
  sub: difference,
  mul: product,
  div(top, bottom) {
    turningAtZero(bottom, null, (value) => 1 / value);
    product(top, bottom);
  },
  square: (base) => turningAtZero(base, null, (value) => value * value),
  sin: wave,
  cos: wave,
  max: risingInBoth,
  min: risingInBoth,
  ...Object.fromEntries(
    'power abs sqrt exp ln sinh cosh tanh arctan'
      .split(' ')
      .map((name) => [name, turningAtZero]),
  ),
};

/** `(j, k) => {low, high}` for a row of blocks, in a cube of `points` a side. */
export function compileBounds(plan, points) {
  const blocks = blocksAlong(points);
  if (plan.args) {
    const rule = RULES[plan.name ?? plan.operation] ?? unknown;
    const [first, second] = plan.args.map((arg) => compileBounds(arg, points));
    return (j, k) => {
      const bounds = first(j, k);
      rule(bounds, second?.(j, k) ?? bounds, plan.real);
      return bounds;
    };
  }
  const low = new Float64Array(blocks);
  const high = new Float64Array(blocks);
  if (plan.operation !== 'table')
    return () => ({low: low.fill(NaN), high: high.fill(NaN)});
  const [lowsAt, highsAt] = blockExtremes(plan, points).map((extremes) =>
    compileRows(extremes, blocks),
  );
  return (j, k) => {
    low.set(lowsAt(low, 0, blocks, j, k));
    high.set(highsAt(high, 0, blocks, j, k));
    return {low, high};
  };
}
