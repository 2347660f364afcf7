import {reviseItem, staleSceneIn} from '../../document';
import {takeSnapshot} from './parts';

/** The document with the snapshot of one stale 3D graph made again. */
export async function updateScene(document, {store, platform, signal}) {
  const {id, payload} = staleSceneIn(document);
  const sources = {document, store, platform};
  return reviseItem(
    document,
    id,
    await takeSnapshot(payload, [], sources, {signal}),
  );
}
