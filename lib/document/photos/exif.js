import {range} from 'd3-array';
import {textAt, viewOf} from './bytes';

const ORIENTATION_TAG = 0x0112;
const HEADER_LENGTH = 8;
const ENTRY_LENGTH = 12;
const UPRIGHT = 1;

/** The orientation, 1 to 8, in the Exif block of a JPEG or a PNG. A damaged block gives none. */
export function orientationIn(exif) {
  if (!exif || exif.length < HEADER_LENGTH) return UPRIGHT;
  const view = viewOf(exif);
  const isLittleEndian = textAt(exif, 0, 2) === 'II';
  const shortAt = (at) =>
    at + 2 <= exif.length ? view.getUint16(at, isLittleEndian) : 0;

  const directory = view.getUint32(4, isLittleEndian);
  const entry = range(shortAt(directory))
    .map((index) => directory + 2 + index * ENTRY_LENGTH)
    .find((at) => shortAt(at) === ORIENTATION_TAG);
  const orientation = entry && shortAt(entry + 8);
  return orientation >= 1 && orientation <= 8 ? orientation : UPRIGHT;
}
