import {newId, keptFiles} from '../document';
import {Refusal} from '../work';
import {imagePath, isPlainName} from './paths';

const ENDINGS = {'image/jpeg': 'jpg', 'image/png': 'png'};

/** The image files of documents. Each is written once, under a new name. */
export function createImages({files}) {
  const read = async (id, name) =>
    isPlainName(name) ? files.readBytes(imagePath(id, name)) : null;

  return {
    read,

    uri: async (id, name) =>
      isPlainName(name) ? files.uri(imagePath(id, name)) : null,

    async add(id, {bytes, mime}) {
      if (!ENDINGS[mime]) throw new Refusal('store.imageUnreadable');
      const name = `${newId()}.${ENDINGS[mime]}`;
      await files.writeBytes(imagePath(id, name), bytes);
      return name;
    },

    /** Gives `copy` its own files, one at a time since photos are large. */
    copy: (originalId, copy) =>
      [...new Set(keptFiles(copy))].reduce(async (earlier, name) => {
        await earlier;
        await files.copy(imagePath(originalId, name), imagePath(copy.id, name));
      }, Promise.resolve()),
  };
}
