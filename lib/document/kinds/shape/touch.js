import {pairs, range, sum} from 'd3-array';
import svgpath from 'svgpath';
import {clamp} from '../../../work';
import {paired} from './points';

const CURVE_STEPS = 12;

function alongCurve(controls, part) {
  const rest = 1 - part;
  const weights = [
    rest ** 3,
    3 * rest ** 2 * part,
    3 * rest * part ** 2,
    part ** 3,
  ];
  const mixed = (axis) =>
    sum(controls, (point, at) => weights[at] * point[axis]);
  return {x: mixed('x'), y: mixed('y')};
}

/** Each unbroken part of a path, as points close enough to join by lines. */
function runsOf(d) {
  const runs = [];
  svgpath(d).iterate(([command, ...numbers], _, x, y) => {
    if (command === 'M') runs.push([]);
    const run = runs.at(-1);
    const points = command === 'Z' ? [run[0]] : paired(numbers);
    const onCurve = (step) =>
      alongCurve([{x, y}, ...points], (step + 1) / CURVE_STEPS);
    run.push(...(command === 'C' ? range(CURVE_STEPS).map(onCurve) : points));
  });
  return runs;
}

function distanceToEdge({x, y}, [from, to]) {
  const across = to.x - from.x;
  const down = to.y - from.y;
  const projected =
    ((x - from.x) * across + (y - from.y) * down) /
    (across ** 2 + down ** 2 || 1);
  const part = clamp(projected, 0, 1);
  return Math.hypot(from.x + part * across - x, from.y + part * down - y);
}

/** How many times a run, once closed, goes round a point. */
const windings = ({x, y}, run) =>
  sum(pairs([...run, run[0]]), ([from, to]) => {
    if (from.y <= y === to.y <= y) return 0;
    const crossing =
      from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y);
    return crossing > x ? Math.sign(to.y - from.y) : 0;
  });

/** Whether a point is on a path mark's fill, or within `reach` of its line. */
export const touchesInk = ({d, fill, strokeWidth}, point, reach) =>
  runsOf(d).some(
    (run) =>
      (fill && windings(point, run) !== 0) ||
      pairs(run).some(
        (edge) => distanceToEdge(point, edge) <= reach + strokeWidth / 2,
      ),
  );
