import {readJpeg} from '../../../document';
import {colourSpace, imageEntries} from './entries';

// Four-channel files store their inks inverted.
const INVERTED = '/Decode[1 0 1 0 1 0 1 0]';

/** A PDF holds a JPEG file as it is. */
export function* addJpeg(file, bytes) {
  const jpeg = yield* readJpeg(bytes);
  const space = yield* colourSpace(file, jpeg.channels, jpeg.profile);
  return file.addEncoded(
    bytes,
    'DCTDecode',
    imageEntries(jpeg, space) + (jpeg.channels === 4 ? INVERTED : ''),
  );
}
