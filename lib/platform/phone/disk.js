import {
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';

// react-native-fs, by absolute path.

export const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));

/** The library strips `file://` by itself, but leaves `%20` as it is. */
export const pathOf = (uri) =>
  decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));

export const uriOf = (path) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/**
 * Gives null if `task` fails because nothing is at `path`. Error codes can't
 * tell: Android says ENOENT for any file that it fails to open.
 */
export const unlessMissing = (path, task) =>
  task(path).catch(async (error) => {
    if (await exists(path)) throw error;
    return null;
  });

export const readBytes = async (path) =>
  toByteArray(await readFile(path, 'base64'));

export async function writeBase64(path, base64) {
  await mkdir(parentOf(path));
  await writeFile(path, base64, 'base64');
}

export const writeBytes = (path, bytes) =>
  writeBase64(path, fromByteArray(bytes));

export const remove = (path) => unlessMissing(path, unlink);
