import {createStore, get, promisifyRequest, set} from 'idb-keyval';

// Files are IndexedDB records keyed by path, so a folder is a range of keys.

const database = createStore('quadrille', 'files');
const objectUrls = new Map();

const inside = (folder) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

const read = async (path) => (await get(path, database)) ?? null;

let hasAskedToPersist = false;

function write(path, content) {
  // Otherwise a browser that is short of space may clear the documents.
  if (!hasAskedToPersist) navigator.storage?.persist();
  hasAskedToPersist = true;
  return set(path, content, database);
}

export const files = {
  read,
  readBytes: read,
  readStart: async (path, length) =>
    (await read(path))?.slice(0, length) ?? null,
  write,
  writeBytes: write,

  async copy(from, to) {
    const content = await read(from);
    if (content !== null) await write(to, content);
  },

  async list(folder) {
    const paths = await database('readonly', (records) =>
      promisifyRequest(records.getAllKeys(inside(folder))),
    );
    return [
      ...new Set(
        paths.map((path) => path.slice(folder.length + 1).split('/')[0]),
      ),
    ];
  },

  async remove(path) {
    await database('readwrite', (records) => {
      records.delete(path);
      records.delete(inside(path));
      return promisifyRequest(records.transaction);
    });
    objectUrls.forEach((url, shownPath) => {
      if (!`${shownPath}/`.startsWith(`${path}/`)) return;
      URL.revokeObjectURL(url);
      objectUrls.delete(shownPath);
    });
  },

  async uri(path) {
    const bytes = objectUrls.has(path) ? null : await read(path);
    if (bytes && !objectUrls.has(path))
      objectUrls.set(path, URL.createObjectURL(new Blob([bytes])));
    return objectUrls.get(path) ?? null;
  },
};
