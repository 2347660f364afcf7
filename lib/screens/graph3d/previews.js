import {fromByteArray} from 'base64-js';
import {useEffect, useState} from 'react';
import {
  SAMPLE_IDS,
  TEXTURES,
  buildParts,
  copySample,
  encodePng,
  paintTexture,
} from '../../plot';
import {isCancelled, runInSlices} from '../../work';
import {withOffscreenStage} from './stage';

const SWATCH_SIDE = 96;
const SAMPLE_SIZE = {width: 360, height: 300};
const SAMPLE_RESOLUTION = 48;

function* uriOf(image) {
  return `data:image/png;base64,${fromByteArray(yield* encodePng(image))}`;
}

const inTurn = (ids, make) =>
  ids.reduce((earlier, id) => earlier.then(() => make(id)), Promise.resolve());

const paintSwatches = (ids, keep, controls) =>
  inTurn(ids, async (id) =>
    keep(id, await runInSlices(paintTexture(id, SWATCH_SIDE), controls)),
  );

const drawSamples = (ids, keep, controls) =>
  withOffscreenStage((stage) =>
    inTurn(ids, async (id) => {
      const {surfaces, camera} = copySample(id);
      const coarse = surfaces.map((surface) => ({
        ...surface,
        resolution: Math.min(surface.resolution, SAMPLE_RESOLUTION),
      }));
      stage.show(await runInSlices(buildParts(coarse, {}), controls));
      await keep(id, await stage.capture(camera, SAMPLE_SIZE));
    }),
  );

export const SWATCHES = {
  ids: Object.keys(TEXTURES),
  draw: paintSwatches,
  made: new Map(),
};
export const SAMPLE_PICTURES = {
  ids: SAMPLE_IDS,
  draw: drawSamples,
  made: new Map(),
};

/** The addresses of a set's pictures, by id. They fill in, and are made only once. */
export function usePreviews({ids, draw, made}) {
  const [uris, setUris] = useState(() => Object.fromEntries(made));
  useEffect(() => {
    const missing = ids.filter((id) => !made.has(id));
    if (missing.length === 0) return undefined;
    const stopper = new AbortController();
    const controls = {signal: stopper.signal};
    async function keep(id, image) {
      made.set(id, await runInSlices(uriOf(image), controls));
      setUris(Object.fromEntries(made));
    }
    draw(missing, keep, controls).catch((error) => {
      if (!isCancelled(error)) throw error;
    });
    return () => stopper.abort();
  }, [ids, draw, made]);
  return uris;
}
