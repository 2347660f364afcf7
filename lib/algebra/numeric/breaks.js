import {build} from '../../latex';
import {functionNamed} from '../../numbers';
import {nodeCount} from '../size';

// Sampling a function can miss a pole, a corner or a narrow peak. Each is where
// some simpler part of the formula, such as a denominator, is zero or least.

const GRID_SIZES = [128, 4096];
const FARTHEST = 1e30;
const NEARBY = 50;
const SAME_POINT = 1e-12;
const SAMPLES_PER_SEARCH = 200;
const POINTS_AT_ONCE = 16;

const isCount = ({type, value}) => type === 'number' && Number.isInteger(value);

function factorsOf(node) {
  if (node.type === 'mul' || node.type === 'neg')
    return node.args.flatMap(factorsOf);
  return node.type === 'pow' && isCount(node.args[1])
    ? factorsOf(node.args[0])
    : [node];
}

const TELLING_PARTS = {
  div: ({args}) => factorsOf(args[1]),
  pow: ({args}) => (isCount(args[1]) ? [] : args.flatMap(factorsOf)),
  relation: ({args}) =>
    args.slice(1).map((side, at) => build.sub(args[at], side)),
};

function callGauge({name, args}, compile) {
  const {breaks} = functionNamed(name);
  const parts = breaks ? args.map((arg) => compile(arg)) : [];
  if (parts.includes(null) || parts.every((part) => part.isConstant))
    return null;
  const [first, second] = parts;
  return second ? (x) => breaks(first(x), second(x)) : (x) => breaks(first(x));
}

/** Functions that are zero, or least in size, where the expression breaks. */
function gaugesOf(node, compile, isWanted = () => true) {
  if (!node.args) return [];
  const inner = node.args.flatMap((arg) => gaugesOf(arg, compile, isWanted));
  if (!isWanted(node)) return inner;
  const own =
    node.type === 'call'
      ? [callGauge(node, compile)]
      : (TELLING_PARTS[node.type]?.(node) ?? []).map((part) => compile(part));
  return [...own.filter((gauge) => gauge && !gauge.isConstant), ...inner];
}

function spaced(from, to, size) {
  const points = [];
  for (let at = 1; at < size; at++)
    points.push(from + ((to - from) * at) / size);
  return points;
}

/** Even steps, and on a wide range also steps that grow away from zero. */
function gridOver(from, to, size) {
  const low = Math.max(from, -FARTHEST);
  const high = Math.min(to, FARTHEST);
  const even = Number.isFinite(to - from) ? spaced(low, high, size) : [];
  const wide =
    high - low > 2 * NEARBY
      ? spaced(Math.asinh(low), Math.asinh(high), size)
          .map(Math.sinh)
          .concat(spaced(-NEARBY, NEARBY, size))
      : [];
  const margin = Math.min(high - low, 1) * 1e-9;
  const sorted = new Float64Array(
    even.concat(wide, 0, low + margin, high - margin),
  ).sort();
  const grid = [low];
  let last = low;
  for (let at = 0; at < sorted.length && sorted[at] < high; at++) {
    if (sorted[at] > last) {
      last = sorted[at];
      grid.push(last);
    }
  }
  if (high > low) grid.push(high);
  return grid;
}

function signChange(gauge, from, to) {
  const isNegative = gauge(from) < 0;
  let low = from;
  let high = to;
  for (let step = 0; step < SAMPLES_PER_SEARCH; step++) {
    const middle = (low + high) / 2;
    const value = gauge(middle);
    if (value === 0 || middle === low || middle === high) return middle;
    if (value < 0 === isNegative) low = middle;
    else high = middle;
  }
  return low;
}

function leastSize(gauge, from, to) {
  const {abs} = Math;
  const size = (x) => abs(gauge(x));
  let low = from;
  let high = to;
  for (let step = 0; step < SAMPLES_PER_SEARCH / 2; step++) {
    const third = (high - low) / 3;
    if (abs(gauge(low + third)) < abs(gauge(high - third))) high -= third;
    else low += third;
  }
  // A minimum is flat, so prefer the round number that it most likely is.
  const round = [0, Number(low.toPrecision(6))];
  return round.find((x) => x >= from && x <= to && size(x) <= size(low)) ?? low;
}

function breaksOnGrid(gauge, grid, end = grid.length) {
  const {length} = grid;
  const values = new Float64Array(length + 2).fill(NaN);
  for (let at = 0; at < length; at++) values[at] = gauge(grid[at]);
  const found = [];
  for (let at = 1; at < end; at++) {
    const value = values[at];
    const before = values[at - 1] / value;
    if (value === 0) {
      if (values[at - 1] !== 0 && values[at + 1] !== 0) found.push(grid[at]);
    } else if (before < 0) {
      found.push(signChange(gauge, grid[at - 1], grid[at]));
    } else if (before > 1) {
      const after = values[at + 1] / value;
      if (
        after >= 1 &&
        before + after > 2 + SAME_POINT &&
        values[at + 2] !== value
      )
        found.push(leastSize(gauge, grid[at - 1], grid[at + 1]));
    }
  }
  return found;
}

const isApart = (low, high) =>
  high - low > SAME_POINT * Math.min(Math.abs(low), Math.abs(high));

/**
 * The points strictly between `from` and `to`, in order, where an expression may
 * have a pole, a jump, a corner, a peak or an end of its domain. `compile` turns
 * a part of it into a function of the one variable, or null.
 */
export function findBreaks(node, compile, from, to, budget) {
  const gauges = gaugesOf(node, compile);
  if (gauges.length === 0) return [];
  let found = [];
  for (const size of GRID_SIZES) {
    const grid = gridOver(from, to, size);
    budget?.spend(gauges.length * grid.length * nodeCount(node));
    found = [...new Set(gauges.flatMap((gauge) => breaksOnGrid(gauge, grid)))];
    if (found.length < size / 8) break;
  }
  return found
    .sort((a, b) => a - b)
    .filter(
      (x, at, all) =>
        isApart(from, x) &&
        isApart(x, to) &&
        (at === 0 || isApart(all[at - 1], x)),
    );
}

const WHOLE_LINE = gridOver(-Infinity, Infinity, GRID_SIZES[0] / 2);

function mayChangeLaw({type, name, args}) {
  if (type === 'call') return functionNamed(name).angle !== 'takes';
  return type === 'pow' ? args[0].name !== 'e' : type === 'relation';
}

/** Where on the whole line a root, an absolute value, a logarithm or a case changes. */
export const findEdges = (node, compile) =>
  gaugesOf(node, compile, mayChangeLaw).flatMap((gauge) =>
    breaksOnGrid(gauge, WHOLE_LINE),
  );

/** The points of the whole line, as far as a grid shows them, where a function changes sign or is least in size. */
export function* lowPointsOf(gauge, {isSlow}) {
  const small = spaced(-12, 0, GRID_SIZES[0]).flatMap((exponent) => [
    -(10 ** exponent),
    10 ** exponent,
  ]);
  const points = new Set([
    ...gridOver(-Infinity, Infinity, GRID_SIZES.at(isSlow ? 0 : -1)),
    ...small,
  ]);
  const grid = new Float64Array([...points]).sort();
  const stretch = isSlow ? 1 : POINTS_AT_ONCE;
  const values = new Map();
  const known = (x) => values.get(x) ?? gauge(x);
  const found = [];
  // A point is judged by one neighbour before it and two after.
  for (let at = 0; at < grid.length; at += stretch) {
    const part = grid.subarray(at, at + stretch + 3);
    for (const x of part) values.set(x, known(x));
    found.push(...breaksOnGrid(known, part, stretch + 1));
    yield;
  }
  return found;
}
