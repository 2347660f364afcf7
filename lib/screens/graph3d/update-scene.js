import {reviseItem, staleGraphIn} from '../../document';
import {takeSnapshot} from './parts';

/** The document with the snapshot of one stale 3D graph made again. */
export async function updateScene(document, {store, platform, signal}) {
  const {id, payload} = staleGraphIn(document, 'graph3d');
  const sources = {document, store, platform};
  return reviseItem(
    document,
    id,
    await takeSnapshot(payload, [], sources, {signal}),
  );
}
