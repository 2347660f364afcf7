import {Refusal, joinBytes} from '../../work';
import {textAt} from './bytes';
import {orientationIn} from './exif';
import {readJpeg} from './jpeg';
import {readPng} from './png';

export {readJpeg, readPng};

// Some PNG files are unpacked whole for a PDF, while a JPEG goes in as it is.
const FORMATS = [
  {
    mime: 'image/jpeg',
    signature: '\xff\xd8\xff',
    read: readJpeg,
    megapixels: 210,
  },
  {
    mime: 'image/png',
    signature: '\x89PNG\r\n\x1a\n\0\0\0\rIHDR',
    read: readPng,
    megapixels: 50,
  },
];

const formatOf = (bytes) =>
  FORMATS.find(
    ({signature}) => textAt(bytes, 0, signature.length) === signature,
  );

/** Whether a file is a JPEG or a PNG, whatever its name says. */
export const isPhotoFile = (bytes) => Boolean(formatOf(bytes));

function* partsOf(bytes, {read}) {
  try {
    return yield* read(bytes);
  } catch {
    throw new Refusal('store.imageDamaged');
  }
}

/**
 * Work that keeps only a photo's pixels and colours, so that no place, date or
 * camera reaches an export. Gives `{bytes, mime, widthPx, heightPx, orientation}`.
 */
export function* cleanPhoto(bytes) {
  const format = formatOf(bytes);
  if (!format) throw new Refusal('store.imageUnreadable');
  const {mime, megapixels} = format;
  const {kept, exif, widthPx, heightPx} = yield* partsOf(bytes, format);
  if (widthPx * heightPx === 0) throw new Refusal('store.imageDamaged');
  if (widthPx * heightPx > megapixels * 1e6)
    throw new Refusal('store.imageTooManyPixels', {megapixels});
  return {
    bytes: joinBytes(kept),
    mime,
    widthPx,
    heightPx,
    orientation: orientationIn(exif),
  };
}
