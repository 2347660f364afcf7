import {graphContent, isPainted, paintGraph} from '../plot';

// About 300 to the inch at the size at which a field is first placed.
const SNAPSHOT_WIDTH = 864;

/** The first graph of a kind that was last drawn with other values of its variables. */
export const staleGraphIn = ({items, variables}, graphKind) =>
  items.find(
    ({kind, payload}) =>
      kind === graphKind &&
      Object.entries(payload.snapshotVariables).some(
        ([name, latex]) => (variables[name] ?? null) !== latex,
      ),
  );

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
