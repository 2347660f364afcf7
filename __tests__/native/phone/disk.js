import {dirname} from 'node:path';
import {Platform} from 'react-native';

const isIos = Platform.OS === 'ios';

export const DOCUMENTS = '/app data/documents';
export const CACHES = '/app data/caches';
export const TEMPORARY = isIos ? '/app data/tmp' : CACHES;

const folders = new Set();

export const disk = {
  files: new Map(),
  isFull: false,
  reset() {
    disk.isFull = false;
    disk.files.clear();
    folders.clear();
    [DOCUMENTS, CACHES, TEMPORARY].forEach(makeFolder);
  },
  put(path, bytes) {
    makeFolder(dirname(path));
    disk.files.set(path, Buffer.from(bytes));
    return path;
  },
};

export const failure = (code) => Object.assign(new Error(code), {code});

function makeFolder(path) {
  for (let folder = path; folder !== '/'; folder = dirname(folder))
    folders.add(folder);
}

const exists = (path) => disk.files.has(path) || folders.has(path);

function read(path) {
  if (!disk.files.has(path)) throw failure('ENOENT');
  return disk.files.get(path);
}

function write(path, bytes) {
  if (!folders.has(dirname(path))) throw failure('ENOENT');
  // The file is truncated before anything is written.
  disk.put(path, disk.isFull ? [] : bytes);
  if (disk.isFull) throw failure(isIos ? 'ENOENT' : 'RNFS');
}

export const ReactNativeFs = {
  getConstants: () => ({
    DocumentDirectoryPath: DOCUMENTS,
    CachesDirectoryPath: CACHES,
  }),
  exists: async (path) => exists(path),
  mkdir: async (path) => makeFolder(path),
  readFile: async (path) => read(path).toString('base64'),
  writeFile: async (path, base64) => write(path, Buffer.from(base64, 'base64')),

  async read(path, length, position) {
    const bytes = read(path).subarray(position, position + length);
    if (!isIos && bytes.length === 0) throw failure('RNFS');
    return bytes.toString('base64');
  },

  async copyFile(from, to) {
    if (isIos && exists(to)) throw failure('EEXIST');
    write(to, read(from));
  },

  async readDir(folder) {
    if (!folders.has(folder)) throw failure('RNFS');
    return [...folders, ...disk.files.keys()]
      .filter((path) => dirname(path) === folder)
      .map((path) => ({path, name: path.slice(folder.length + 1)}));
  },

  async unlink(path) {
    if (!exists(path)) throw failure(isIos ? 'ENOENT' : 'RNFS');
    [folders, disk.files].forEach((entries) =>
      [...entries.keys()]
        .filter((key) => `${key}/`.startsWith(`${path}/`))
        .forEach((key) => entries.delete(key)),
    );
  },
};
