import {unzlibSync} from 'fflate';

import {readPng} from '../../../document';
import {joinBytes} from '../../../work';
import {hex} from '../file';
import {colourSpace, imageEntries} from './entries';
import {decodedRows, splitAlpha, storedRows} from './png-rows';

// By the file's colour type.
const LAYOUTS = {
  0: {channels: 1},
  2: {channels: 3},
  3: {channels: 1, hasPalette: true},
  4: {channels: 1, hasAlpha: true},
  6: {channels: 3, hasAlpha: true},
};

/** The chunk holds a name, a zero, a method and then the compressed profile. */
function profileOf({iCCP: [chunk] = []}) {
  try {
    return chunk && unzlibSync(chunk.subarray(chunk.indexOf(0) + 2));
  } catch {
    // A screen passes over a damaged profile too.
    return null;
  }
}

function* spaceOf(file, {chunks, channels, hasPalette}) {
  const base = yield* colourSpace(
    file,
    hasPalette ? 3 : channels,
    profileOf(chunks),
  );
  if (!hasPalette) return base;
  const [palette] = chunks.PLTE;
  const table = Array.from(palette, (level) => hex(level, 2)).join('');
  return `[/Indexed${base} ${palette.length / 3 - 1}<${table}>]`;
}

/** A PDF reads compressed rows just as a PNG stores them. */
const addRows = (file, rows, {channels, ...image}, space, more = '') =>
  file.addEncoded(
    rows,
    'FlateDecode',
    `${imageEntries(image, space)}/DecodeParms<</Predictor 15/Colors ${channels}/BitsPerComponent ${image.depth}/Columns ${image.widthPx}>>${more}`,
  );

function* addWithMask(file, rows, image) {
  const {colour, alpha} = yield* splitAlpha(rows, image);
  const mask = addRows(file, alpha, {...image, channels: 1}, '/DeviceGray');
  const space = yield* spaceOf(file, image);
  return addRows(file, colour, image, space, `/SMask ${mask}`);
}

export function* addPng(file, bytes) {
  const png = yield* readPng(bytes);
  const image = {...png, ...LAYOUTS[png.colourType]};
  // These few have rows that a PDF can't read, and are decoded in one go.
  if (png.isInterlaced || png.chunks.tRNS || png.depth > 8)
    return yield* addWithMask(file, decodedRows(bytes), {
      ...png,
      channels: 3,
      depth: 8,
    });
  const packed = joinBytes(png.chunks.IDAT);
  if (image.hasAlpha)
    return yield* addWithMask(file, storedRows(packed), image);
  return addRows(file, packed, image, yield* spaceOf(file, image));
}
