import {createBudget, readVariables} from '../../algebra';
import {Refusal, message, partOf} from '../../work';
import {explicitCurve, implicitCurve} from '../curves';
import {levelLines, sampleField} from '../fields/contours';
import {paintDomain, paintHeat} from '../fields/paint';
import {scaleOf} from '../fields/scale';
import {encodePng} from '../png';
import {graphFunctions} from './formulas';
import {lookOf} from './graph';

const MOST_STEPS = 2e7;
const CELLS = {sharp: 2.5, coarse: 9};
const PAINTERS = {heat: paintHeat, domain: paintDomain};

const cellFor = (fn, detail) =>
  CELLS[fn.compile(fn.expression) ? detail : 'coarse'];

const WORK = {
  *curves({branches, isImplicit}, frame, detail) {
    const follow = isImplicit ? implicitCurve : explicitCurve;
    const lines = [];
    for (const fn of branches)
      lines.push(yield* follow(fn, frame, cellFor(fn, detail)));
    return {lines: lines.flat()};
  },
  *heat({branches: [fn]}, frame) {
    return {scale: yield* scaleOf(fn, frame)};
  },
  *contours({branches: [fn]}, frame, detail) {
    const scale = yield* scaleOf(fn, frame);
    const field = yield* sampleField(fn, frame, cellFor(fn, detail));
    const contours = [];
    for (const level of scale ? [-Number.MAX_VALUE, ...scale.levels] : []) {
      contours.push(levelLines(field, level));
      yield;
    }
    return {scale, contours};
  },
};

/** Runs work on a formula's functions, and refuses if their slow points took too long. */
function* withFunctions(latex, mode, table, work) {
  const budget = createBudget(MOST_STEPS);
  const result = yield* work(graphFunctions(latex, mode, table, budget)) ?? [];
  // Past the budget points have no value, which would pass for a gap in the graph.
  budget.spend(0);
  return result;
}

/**
 * Work that finds what each of a graph's functions shows in a frame: its `lines`,
 * its `scale` and `contours`, or its `problem`. `detail` is 'sharp' or 'coarse'.
 */
export function* graphContent(graph, variables, frame, detail = 'sharp') {
  const {functions, mode} = graph;
  const table = readVariables(variables);
  const work = (read) => WORK[lookOf(graph)]?.(read, frame, detail);
  const content = [];
  for (const [at, latex] of functions.entries()) {
    try {
      const share = [at, at + 1].map((done) => done / functions.length);
      content.push({
        ...(yield* partOf(withFunctions(latex, mode, table, work), ...share)),
      });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      content.push({problem: message(error.code, error.values)});
    }
  }
  return content;
}

/** Whether a graph's colours are an image, under its drawn axes. */
export const isPainted = (graph) =>
  lookOf(graph) in PAINTERS && graph.functions.length > 0;

/** Work that gives those colours as a PNG file of `size` pixels, or null if there are none. */
export function* paintGraph(graph, variables, size, scale) {
  const look = lookOf(graph);
  if (look === 'heat' && !scale) return null;
  const paint = ({branches: [fn]}) => PAINTERS[look](fn, graph, size, scale);
  const painting = withFunctions(
    graph.functions[0],
    graph.mode,
    readVariables(variables),
    paint,
  );
  return yield* partOf(encodePng(yield* partOf(painting, 0, 0.6)), 0.6, 1);
}
