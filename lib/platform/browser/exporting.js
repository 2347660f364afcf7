import {Refusal} from '../../work';
import {createSurface, pngOf} from './surface';

const DOWNLOAD_MS = 60000;

export async function share({name, mime, bytes}) {
  const href = URL.createObjectURL(new Blob([bytes], {type: mime}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
}

/** Draws text in the system's font. Gives one byte of coverage for each pixel, row by row. */
function drawCharacter(text, {width, height, baseline, size}) {
  const surface = createSurface({width, height});
  surface.font = `${size}px serif`;
  surface.fillText(text, 0, baseline, width);
  const {data} = surface.getImageData(0, 0, width, height);
  return new Uint8Array(width * height).map((_, pixel) => data[pixel * 4 + 3]);
}

export const makePdf = async ({pdf}) => pdf({drawCharacter});

export async function capturePng({width, height, svg}) {
  const image = new Image();
  image.src = URL.createObjectURL(
    new Blob([await svg()], {type: 'image/svg+xml'}),
  );
  try {
    await image.decode();
    const surface = createSurface({width, height});
    surface.fillStyle = 'white';
    surface.fillRect(0, 0, width, height);
    surface.drawImage(image, 0, 0, width, height);
    return await pngOf(surface);
  } catch {
    throw new Refusal('store.pngFailed');
  } finally {
    URL.revokeObjectURL(image.src);
  }
}
