import {least} from 'd3-array';
import {Complex} from '../../numbers';
import {readableFunctions} from './formulas';
import {roundedWithin} from './frame';

const NEWTON_STEPS = 30;
const TRACE_DIGITS = 3;

/** The y near `start` at which fn(x, y) = 0, by Newton's method. NaN if there is none. */
function solvedY({realAt}, x, start, span) {
  const nudge = span * 1e-7;
  let y = start;
  for (let step = 0; step < NEWTON_STEPS; step++) {
    const value = realAt(x, y);
    const change = value && (value * nudge) / (realAt(x, y + nudge) - value);
    y -= change;
    if (Math.abs(change) < nudge) return roundedWithin(y, span, 6);
  }
  return NaN;
}

const READERS = {
  xy(functions, {x, y}, span) {
    const points = functions.flatMap(({branches, isImplicit, index}) =>
      branches.map((fn) => ({
        index,
        x,
        y: isImplicit ? solvedY(fn, x, y, span) : fn.realAt(x),
      })),
    );
    const point = least(points, (each) => Math.abs(each.y - y)) ?? points[0];
    return {...point, values: {x: [x, 0], y: [point.y, 0]}};
  },
  xyHeat: ([{branches}], {x, y}) => ({
    x,
    y,
    values: {x: [x, 0], y: [y, 0], z: [branches[0].realAt(x, y), 0]},
  }),
  complex([{branches}], {x, y}) {
    const w = branches[0].valueAt(Complex.of(x, y)) ?? Complex.of(NaN);
    return {x, y, values: {z: [x, y], w: Complex.toPair(w)}};
  },
};

/**
 * What a graph has at the round point nearest `near`: {x, y, values}, each value
 * as [re, im]. Among curves it is on the nearest, whose `index` it has. Null if none can be read.
 */
export function traceAt(graph, variables, near) {
  const functions = readableFunctions(graph, variables);
  if (functions.length === 0) return null;
  const [width, height] = [graph.xMax - graph.xMin, graph.yMax - graph.yMin];
  const x = roundedWithin(near.x, width, TRACE_DIGITS);
  const y = roundedWithin(near.y, height, TRACE_DIGITS);
  return READERS[graph.mode](functions, {x, y}, height);
}
