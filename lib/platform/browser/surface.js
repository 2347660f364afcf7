import {Refusal} from '../../work';

export const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

/** The 2D context of a new canvas whose pixels are to be read back. */
export const createSurface = ({width, height}) =>
  Object.assign(document.createElement('canvas'), {width, height}).getContext(
    '2d',
    {
      willReadFrequently: true,
    },
  );

export async function pngOf(surface) {
  const blob = await new Promise((resolve) => {
    surface.canvas.toBlob(resolve, 'image/png');
  });
  // A canvas beyond the browser's limits gives no blob.
  if (!blob) throw new Refusal('store.pngFailed');
  return bytesOf(blob);
}
