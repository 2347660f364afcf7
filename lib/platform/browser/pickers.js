import {isPhotoFile} from '../../document';
import {Refusal} from '../../work';
import {checkImageSize, pickedFile} from '../picked-file';
import {bytesOf, createSurface, pngOf} from './surface';

const TEXT_ENDINGS =
  '.tex,.latex,.ltx,.txt,.md,.mmd,.markdown,.json,.html,text/*';
const SIGNATURE_LENGTH = 16;

export const fromBrowserFile = (file) =>
  pickedFile({name: file.name, size: file.size, read: () => bytesOf(file)});

function chooseFile(accept) {
  const field = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  // Safari sends no events to a field that is outside the page.
  document.body.append(field);
  return new Promise((resolve) => {
    field.addEventListener('change', () => resolve(field.files[0] ?? null));
    field.addEventListener('cancel', () => resolve(null));
    field.click();
  }).finally(() => field.remove());
}

export async function pickTextFile() {
  const file = await chooseFile(TEXT_ENDINGS);
  return file && fromBrowserFile(file);
}

async function asPng(file) {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new Refusal('store.imageUnreadable');
  });
  const surface = createSurface(bitmap);
  surface.drawImage(bitmap, 0, 0);
  return new File([await pngOf(surface)], file.name);
}

export async function pickImage() {
  const file = await chooseFile('image/*');
  if (!file) return null;
  checkImageSize(file.size);
  const start = await bytesOf(file.slice(0, SIGNATURE_LENGTH));
  return fromBrowserFile(isPhotoFile(start) ? file : await asPng(file));
}
