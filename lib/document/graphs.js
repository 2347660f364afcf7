import {graphContent, isPainted, paintGraph, variablesOfGraph} from '../plot';

// About 300 to the inch at the size at which a field is first placed.
const SNAPSHOT_WIDTH = 864;

/** Whether a 2D graph was last drawn with other values than its variables have now. */
export const isStaleGraph = ({kind, payload}, variables) =>
  kind === 'graph2d' &&
  JSON.stringify(payload.snapshotVariables) !==
    JSON.stringify(variablesOfGraph(payload, variables));

/** Work that gives a 2D graph's snapshot as a PNG file, or null if it has no use for one. */
export function* graphSnapshot(graph, variables) {
  if (!isPainted(graph)) return null;
  const [{scale, problem}] = yield* graphContent(graph, variables, graph);
  if (problem) return null;
  const size = {
    width: SNAPSHOT_WIDTH,
    height: Math.round(SNAPSHOT_WIDTH * graph.aspect),
  };
  return yield* paintGraph(graph, variables, size, scale);
}
