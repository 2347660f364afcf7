import {range} from 'd3-array';
import UPNG from 'upng-js';

const imageEntries = (width, height, colours) =>
  `/Subtype/Image/Width ${width}/Height ${height}/BitsPerComponent 8/ColorSpace${colours}`;

// By number of channels. Four-channel JPEG files store their inks inverted.
const JPEG_COLOURS = {
  1: '/DeviceGray',
  3: '/DeviceRGB',
  4: '/DeviceCMYK/Decode[1 0 1 0 1 0 1 0]',
};
const PNG_TYPES = {grey: 0, palette: 3};
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];

// A PDF holds a JPEG file as it is, beside the facts of its frame header.
function addJpeg(file, bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let at = 2;
  while (!FRAME_MARKERS.includes(view.getUint16(at)))
    at += 2 + view.getUint16(at + 2);
  const entries = imageEntries(
    view.getUint16(at + 7),
    view.getUint16(at + 5),
    JPEG_COLOURS[bytes[at + 9]],
  );
  return file.addEncoded(bytes, 'DCTDecode', entries);
}

// The decoder skews rows of packed greys and misses a transparent black, but reads a palette well.
function withGreysAsPalette(png) {
  if (png.ctype !== PNG_TYPES.grey || png.depth > 8) return png;
  const levels = range(2 ** png.depth);
  const tabs = {
    PLTE: levels.flatMap((level) =>
      Array(3).fill((255 * level) / levels.at(-1)),
    ),
    tRNS: levels.map((level) => (level === png.tabs.tRNS ? 0 : 255)),
  };
  return {...png, ctype: PNG_TYPES.palette, tabs};
}

function addPng(file, bytes) {
  const png = UPNG.decode(bytes);
  const pixels = new Uint8Array(UPNG.toRGBA8(withGreysAsPalette(png))[0]);
  const alpha = new Uint8Array(png.width * png.height);
  const colour = new Uint8Array(alpha.length * 3);
  for (let pixel = 0; pixel < alpha.length; pixel++) {
    colour[pixel * 3] = pixels[pixel * 4];
    colour[pixel * 3 + 1] = pixels[pixel * 4 + 1];
    colour[pixel * 3 + 2] = pixels[pixel * 4 + 2];
    alpha[pixel] = pixels[pixel * 4 + 3];
  }
  const mask = alpha.every((value) => value === 255)
    ? ''
    : `/SMask ${file.addBytes(alpha, imageEntries(png.width, png.height, '/DeviceGray'))}`;
  return file.addBytes(
    colour,
    imageEntries(png.width, png.height, '/DeviceRGB') + mask,
  );
}

export const addImage = (file, name, bytes) =>
  (name.endsWith('.png') ? addPng : addJpeg)(file, bytes);
