import {
  DocumentDirectoryPath,
  copyFile,
  exists,
  mkdir,
  read,
  readFile,
  readdir,
} from '@dr.pogodin/react-native-fs';
import {
  parentOf,
  readBytes,
  remove,
  unlessMissing,
  uriOf,
  writeBase64,
  writeBytes,
} from './disk';

// iOS moves this directory at each update, so only relative paths are stored.
const locate = (path) => `${DocumentDirectoryPath}/${path}`;

// Stored text is ASCII, so the engine's atob and btoa can convert it. The
// library's own conversion is a loop in JavaScript.
export const files = {
  read: (path) =>
    unlessMissing(locate(path), async (file) =>
      atob(await readFile(file, 'base64')),
    ),

  async readStart(path, length) {
    try {
      return atob(await read(locate(path), length, 0, 'base64'));
    } catch {
      // Android takes an empty file's length for -1.
      return (await exists(locate(path))) ? '' : null;
    }
  },

  readBytes: (path) => unlessMissing(locate(path), readBytes),
  write: (path, text) => writeBase64(locate(path), btoa(text)),
  writeBytes: (path, bytes) => writeBytes(locate(path), bytes),

  async copy(from, to) {
    await mkdir(parentOf(locate(to)));
    await unlessMissing(locate(from), (file) => copyFile(file, locate(to)));
  },

  list: async (folder) => (await unlessMissing(locate(folder), readdir)) ?? [],
  remove: (path) => remove(locate(path)),
  uri: async (path) =>
    (await exists(locate(path))) ? uriOf(locate(path)) : null,
};
