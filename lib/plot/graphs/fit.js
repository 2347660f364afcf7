import {extent, nice, quantile} from 'd3-array';
import {evenSteps} from '../grid';
import {readableFunctions} from './formulas';
import {MODES} from './graph';
import {rangeProblem} from './bounds';

const WIDENINGS = [1, 10, 100, 1000];
const SAMPLES = 40;
const ENOUGH_SEEN = 3;
const TAIL = 0.05;

function valuesWithin(fn, reach) {
  return Array.from(evenSteps(-reach, reach, SAMPLES), (x) =>
    fn.realAt(x),
  ).filter(Number.isFinite);
}

/** Ranges that show each of a graph's curves, or null if the usual first view does. */
export function fittedRanges(graph, variables) {
  if (graph.mode !== 'xy') return null;
  const usual = MODES.xy.reach;
  const curves = readableFunctions(graph, variables).flatMap(
    ({isImplicit, branches}) => (isImplicit ? [] : branches),
  );
  const reach =
    WIDENINGS.map((factor) => factor * usual).find((wider) =>
      curves.every((fn) => valuesWithin(fn, wider).length > 0),
    ) ?? usual;
  const samples = curves.map((fn) => valuesWithin(fn, reach));
  const isSeen = (values) =>
    values.filter((y) => Math.abs(y) < usual).length >=
    Math.min(ENOUGH_SEEN, values.length);
  if (reach === usual && samples.every(isSeen)) return null;

  const [low, high] = extent([
    0,
    ...samples.flatMap((values) => [
      quantile(values, TAIL),
      quantile(values, 1 - TAIL),
    ]),
  ]);
  const margin = (high - low) / 8;
  const [yMin, yMax] = nice(low - margin, high + margin, 10);
  return rangeProblem(yMin, yMax)
    ? null
    : {xMin: -reach, xMax: reach, yMin, yMax};
}
