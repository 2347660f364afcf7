import {graphSnapshot, reviseItem, staleGraphIn} from '../../document';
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

/** Promises the document with its first stale graph drawn again. */
export async function updateGraphs(document, {store, signal}) {
  const {id, payload} = staleGraphIn(document, 'graph2d');
  return reviseItem(
    document,
    id,
    await withSnapshot(payload, document, {store, signal}),
  );
}
