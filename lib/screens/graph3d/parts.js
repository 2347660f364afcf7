import {
  PHOTO,
  SNAPSHOT_SIZE,
  buildParts,
  encodePng,
  variablesUsedBy,
} from '../../plot';
import {runInSlices} from '../../work';
import {withOffscreenStage} from './stage';

// `sources` are {document, store, platform}, and `controls` are useWork's.

async function withPhoto(part, {document, store, platform}) {
  const {textureId, photo} = part.surface;
  if (textureId !== PHOTO) return part;
  const uri = await store.imageUri(document.id, photo.localUri);
  const size = {width: photo.widthPx, height: photo.heightPx};
  return {...part, photo: uri && (await platform.textureImage(uri, size))};
}

/** All that a stage needs to show these surfaces. */
export async function loadParts(surfaces, earlier, sources, controls) {
  const work = buildParts(surfaces, sources.document.variables, earlier);
  const parts = await runInSlices(work, controls);
  return Promise.all(parts.map((part) => withPhoto(part, sources)));
}

const capture = (parts, {showAxes, camera}) =>
  withOffscreenStage((stage) => {
    stage.show(parts, showAxes);
    return stage.capture(camera, SNAPSHOT_SIZE);
  });

/**
 * Stores a picture of the scene, and gives the payload's fields that record it.
 * With nothing to draw, or no GL, there is no picture: an old one would be wrong.
 */
export async function takeSnapshot(scene, earlier, sources, controls) {
  const {document, store} = sources;
  const parts = await loadParts(scene.surfaces, earlier, sources, controls);
  const image = parts.some(({mesh}) => mesh)
    ? await capture(parts, scene)
    : null;
  const bytes = image && (await runInSlices(encodePng(image), controls));
  return {
    snapshotUri:
      bytes && (await store.addImage(document.id, {bytes, mime: 'image/png'})),
    snapshotVariables: variablesUsedBy(scene.surfaces, document.variables),
  };
}
