import {contours} from 'd3-contour';
import {clamp} from '../../work';
import {evenSteps, sampleGrid} from '../grid';

const HALVINGS = 10;

/** Work that samples fn(x, y) from edge to edge of a frame, about every `cell` units. */
export function* sampleField(
  fn,
  {xMin, xMax, yMin, yMax, width, height},
  cell,
) {
  // An even count keeps the samples off the middle, where poles often are.
  const count = (length) => 2 * Math.ceil(length / cell / 2);
  const xs = evenSteps(xMin, xMax, count(width));
  const ys = evenSteps(yMin, yMax, count(height));
  return {fn, xs, ys, values: yield* sampleGrid(fn, {x: xs, y: ys})};
}

/** The sample at these indices. Past the frame, that is the nearest one. */
function sampleAt({xs, ys, values}, column, row) {
  const i = clamp(column, 0, xs.length - 1);
  const j = clamp(row, 0, ys.length - 1);
  return {x: xs[i], y: ys[j], value: values[j * xs.length + i]};
}

function halfway(fn, a, b) {
  const [x, y] = [(a.x + b.x) / 2, (a.y + b.y) / 2];
  return {x, y, value: fn.realAt(x, y)};
}

/**
 * Where an outline passes between two samples. It also runs along the frame, the
 * domain's edge and poles, and there it isn't on the level.
 */
function crossing(fn, level, first, second) {
  if (first.x === second.x && first.y === second.y) return first;
  let [above, below] = first.value >= level ? [first, second] : [second, first];
  for (let step = 0; step < HALVINGS; step++) {
    const middle = halfway(fn, above, below);
    const isBounded = Number.isFinite(above.value + middle.value + below.value);
    const isOnLevel =
      middle.value <= above.value && middle.value >= below.value;
    if (middle.value >= level) above = middle;
    else below = middle;
    if (isBounded) {
      const share = (above.value - level) / (above.value - below.value);
      return {
        x: above.x + share * (below.x - above.x),
        y: above.y + share * (below.y - above.y),
        isOnLevel,
      };
    }
  }
  return above;
}

/**
 * Where a sampled field reaches a level: the closed `outlines` of what lies
 * above it, and the `lines` on which it has that value. Each is [x, y, x, y…].
 */
export function levelLines(field, level) {
  const {fn, xs, ys, values} = field;
  const {coordinates} = contours()
    .size([xs.length, ys.length])
    .smooth(false)
    .contour(values, level);
  const lines = [];
  const outlines = coordinates.flat().map((ring) => {
    lines.push([]);
    return ring.flatMap(([column, row]) => {
      // d3 puts each sample in the middle of a cell.
      const beside = (round) =>
        sampleAt(field, round(column - 0.5), round(row - 0.5));
      const {x, y, isOnLevel} = crossing(
        fn,
        level,
        beside(Math.floor),
        beside(Math.ceil),
      );
      if (isOnLevel) lines.at(-1).push(x, y);
      else lines.push([]);
      return [x, y];
    });
  });
  return {level, outlines, lines: lines.filter(({length}) => length > 2)};
}
