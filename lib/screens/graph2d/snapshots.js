import {graphSnapshot, isStaleGraph, reviseItem} from '../../document';
import {variablesOfGraph} from '../../plot';
import {runInSlices} from '../../work';

/** Promises a graph as it is drawn with the document's variables, its snapshot stored. */
export async function withSnapshot(
  graph,
  {id, variables},
  {store, ...controls},
) {
  const bytes = await runInSlices(graphSnapshot(graph, variables), controls);
  return {
    ...graph,
    snapshotUri:
      bytes && (await store.addImage(id, {bytes, mime: 'image/png'})),
    snapshotVariables: variablesOfGraph(graph, variables),
  };
}

const firstStale = ({items, variables}) =>
  items.find((item) => isStaleGraph(item, variables));

export const hasStaleGraphs = (document) => Boolean(firstStale(document));

/** Promises the document with its first stale graph drawn again. */
export async function updateGraphs(document, {store, signal}) {
  const {id, payload} = firstStale(document);
  return reviseItem(
    document,
    id,
    await withSnapshot(payload, document, {store, signal}),
  );
}
