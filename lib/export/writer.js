import {usedFiles} from '../document';
import {Refusal, runInSlices} from '../work';

async function readImages(document, readImage) {
  const read = async (name) => {
    const bytes = await readImage?.(name);
    if (!bytes) throw new Refusal('exporting.imageMissing');
    return [name, bytes];
  };
  return new Map(
    await Promise.all([...new Set(usedFiles(document))].map(read)),
  );
}

/**
 * Makes a writer of a generator, which gets the document's `images` as bytes by
 * name. The writer takes `readImage(name)`, `signal` and `onProgress`.
 */
export const writerOf =
  (steps) =>
  async (document, {readImage, signal, onProgress, ...options} = {}) => {
    if (document.items.length === 0) throw new Refusal('exporting.empty');
    const images = await readImages(document, readImage);
    return runInSlices(steps(document, {...options, images}), {
      signal,
      onProgress,
    });
  };
