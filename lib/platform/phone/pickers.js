import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {isPhotoFile} from '../../document';
import {Refusal} from '../../work';
import {checkImageSize, pickedFile} from '../picked-file';
import {parentOf, pathOf, readBytes, remove} from './disk';
import {redrawnAsPng} from './redraw';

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

  const [asset] = assets;
  const path = pathOf(asset.uri);
  try {
    checkImageSize(asset.fileSize);
    const picked = await readBytes(path).catch(() => {
      throw new Refusal('store.imageUnreadable');
    });
    const bytes = isPhotoFile(picked) ? picked : await redrawnAsPng(asset);
    return pickedFile({
      name: asset.fileName,
      size: bytes.length,
      read: async () => bytes,
    });
  } finally {
    // The picker leaves a copy, though some of Android's galleries give the original.
    if (Platform.OS === 'ios' || path.startsWith(CachesDirectoryPath))
      await remove(path);
  }
}
