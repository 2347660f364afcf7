import UPNG from 'upng-js';
import {textAt, viewOf} from './bytes';

const SIGNATURE_LENGTH = 8;
const PIXEL_CHUNKS = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];
const COLOR_CHUNKS = ['cHRM', 'gAMA', 'iCCP', 'sRGB'];

/**
 * Work that gives the parts of a PNG file that make its picture, and what they
 * say of it. `chunks` holds the data of each, listed by name.
 */
export function* readPng(bytes) {
  const view = viewOf(bytes);
  const kept = [bytes.subarray(0, SIGNATURE_LENGTH)];
  const chunks = {};
  let exif = null;
  let name = null;
  // A chunk is its data's length, its name, the data and a checksum.
  for (let at = SIGNATURE_LENGTH; name !== 'IEND';) {
    const length = view.getUint32(at);
    const dataEnd = at + 8 + length;
    const data = bytes.subarray(at + 8, dataEnd);
    const checksum = view.getInt32(dataEnd);
    name = textAt(bytes, at + 4, 4);
    if (PIXEL_CHUNKS.includes(name) || COLOR_CHUNKS.includes(name)) {
      if (checksum !== UPNG.crc.crc(bytes, at + 4, 4 + length))
        throw new RangeError('The PNG file is damaged');
      kept.push(bytes.subarray(at, dataEnd + 4));
      chunks[name] ??= [];
      chunks[name].push(data);
    }
    if (name === 'eXIf') exif = data;
    at = dataEnd + 4;
    yield at / bytes.length;
  }
  if (!chunks.IDAT) throw new RangeError('The PNG file has no picture');
  return {
    kept,
    chunks,
    exif,
    widthPx: view.getUint32(16),
    heightPx: view.getUint32(20),
    depth: bytes[24],
    colourType: bytes[25],
    isInterlaced: bytes[28] === 1,
  };
}
