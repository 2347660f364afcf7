import {randomUUID} from 'node:crypto';
import {pathToFileURL} from 'node:url';
import {Platform} from 'react-native';
import {CACHES, TEMPORARY, disk, failure} from './disk';

const uriOf = (path) => pathToFileURL(path).href;

/** What the user will choose: a `{name, bytes}`, or null to cancel. */
export const choices = {
  reset: () =>
    Object.assign(choices, {file: null, photo: null, deniesPhotos: false}),
};

export const RNDocumentPicker = {
  async pick() {
    if (!choices.file) throw failure('OPERATION_CANCELED');
    const {name, bytes, size = bytes.length} = choices.file;
    return [
      {
        uri: 'content://downloads/7',
        type: 'application/octet-stream',
        name,
        size,
      },
    ];
  },

  async keepLocalCopy({files: [{uri: sourceUri, fileName}]}) {
    const {bytes, isUnreachable} = choices.file;
    if (isUnreachable || (Platform.OS === 'android' && bytes.length === 0)) {
      return [{status: 'error', sourceUri, copyError: 'No data was copied'}];
    }
    const localUri = uriOf(
      disk.put(`${CACHES}/${randomUUID()}/${fileName}`, bytes),
    );
    return [{status: 'success', sourceUri, localUri}];
  },
};

function photoResponse() {
  if (choices.deniesPhotos) return {errorCode: 'permission'};
  if (!choices.photo) return {didCancel: true};
  const {name, bytes, ...size} = choices.photo;
  const uri = uriOf(disk.put(`${TEMPORARY}/${name}`, bytes));
  return {
    assets: [
      {uri, fileName: name, fileSize: bytes.length, type: 'image/jpg', ...size},
    ],
  };
}

export const ImagePicker = {
  launchImageLibrary: (options, answer) => answer(photoResponse()),
};
