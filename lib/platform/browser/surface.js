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

/** An image file in the form that WebGL takes. */
export async function textureImage(uri) {
  const image = Object.assign(new Image(), {src: uri});
  await image.decode();
  return image;
}
