import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {Refusal} from '../../work';
import {checkImageSize, pickedFile} from '../picked-file';
import {parentOf, pathOf, readBytes, remove} from './disk';

async function readThroughCopy({uri, size}) {
  // Android fails to copy an empty file.
  if (size === 0) return new Uint8Array();
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = pathOf(copy.localUri);
  // Each copy gets a folder of its own.
  return readBytes(path).finally(() => remove(parentOf(path)));
}

export async function pickTextFile() {
  try {
    // No file type dependably matches .tex, .md or .mmd.
    const [file] = await pick({type: types.allFiles});
    return pickedFile({
      name: file.name ?? '',
      size: file.size,
      read: () => readThroughCopy(file),
    });
  } catch (error) {
    if (
      [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(
        error.code,
      )
    )
      return null;
    throw new Refusal('store.pickerFailed');
  }
}

export async function pickImage() {
  const {didCancel, errorCode, assets} = await launchImageLibrary({
    mediaType: 'photo',
    // Otherwise iOS hands over HEIC, and calls it JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) return null;
  if (errorCode === 'permission') throw new Refusal('store.photosDenied');
  if (!assets?.[0]?.uri) throw new Refusal('store.imageUnreadable');

  const [{uri, fileName, fileSize}] = assets;
  const path = pathOf(uri);
  try {
    checkImageSize(fileSize);
    const bytes = await readBytes(path).catch(() => {
      throw new Refusal('store.imageUnreadable');
    });
    return pickedFile({
      name: fileName,
      size: fileSize,
      read: async () => bytes,
    });
  } finally {
    // Android leaves a copy in the cache, though some galleries give the original.
    if (path.startsWith(CachesDirectoryPath)) await remove(path);
  }
}
