// A PNG's row is a byte that names its filter, and then its pixels. Rows pass
// between these functions as a stream of pieces, which may end anywhere.
import {range} from 'd3-array';
import {Unzlib} from 'fflate';
import UPNG from 'upng-js';

import {piecesOf} from '../../pieces';
import {createPacker} from '../packer';

const TYPES = {grey: 0, palette: 3};
const NO_FILTER = Uint8Array.of(0);
// Flat colour unpacks to a thousand times its size.
const PACKED_PIECE = 4096;
const BATCH = 48 * 1024;

export function* storedRows(packed) {
  const unpacked = [];
  const stream = new Unzlib((piece) => unpacked.push(piece));
  for (const piece of piecesOf(packed, PACKED_PIECE)) {
    stream.push(piece);
    yield* unpacked.splice(0);
  }
}

// The decoder skews rows of packed greys and misses a transparent black, but reads a palette well.
function withGreysAsPalette(png) {
  if (png.ctype !== TYPES.grey || png.depth > 8) return png;
  const levels = range(2 ** png.depth);
  const tabs = {
    PLTE: levels.flatMap((level) =>
      Array(3).fill((255 * level) / levels.at(-1)),
    ),
    tRNS: levels.map((level) => (level === png.tabs.tRNS ? 0 : 255)),
  };
  return {...png, ctype: TYPES.palette, tabs};
}

/** The rows of any PNG file, in red, green, blue and alpha. */
export function* decodedRows(bytes) {
  const png = UPNG.decode(bytes);
  const pixels = new Uint8Array(UPNG.toRGBA8(withGreysAsPalette(png))[0]);
  for (const row of piecesOf(pixels, 4 * png.width)) yield* [NO_FILTER, row];
}

/** Regroups a stream as batches of whole rows, in one buffer that is used again. */
function* inBatches(pieces, rowLength) {
  const batch = new Uint8Array(rowLength * Math.ceil(BATCH / rowLength));
  let filled = 0;
  for (const piece of pieces) {
    for (let at = 0; at < piece.length;) {
      const part = piece.subarray(at, at + batch.length - filled);
      batch.set(part, filled);
      at += part.length;
      filled = (filled + part.length) % batch.length;
      if (filled === 0) yield batch;
    }
  }
  yield batch.subarray(0, filled - (filled % rowLength));
}

function splitRows(rows, count, {widthPx, channels}) {
  const colour = new Uint8Array(count * (1 + widthPx * channels));
  const alpha = new Uint8Array(count * (1 + widthPx));
  for (let from = 0, inColour = 0, inAlpha = 0; from < rows.length;) {
    colour[inColour++] = rows[from];
    alpha[inAlpha++] = rows[from++];
    for (let pixel = 0; pixel < widthPx; pixel++) {
      for (let channel = 0; channel < channels; channel++)
        colour[inColour++] = rows[from++];
      alpha[inAlpha++] = rows[from++];
    }
  }
  return {colour, alpha};
}

/**
 * Work that gives the compressed rows of the `colour` and of the `alpha`.
 * Filters treat each channel alone, so rows can be split without undoing them.
 */
export function* splitAlpha(pieces, image) {
  const rowLength = 1 + image.widthPx * (image.channels + 1);
  const packers = {colour: createPacker(), alpha: createPacker()};
  for (const rows of inBatches(pieces, rowLength)) {
    const {colour, alpha} = splitRows(rows, rows.length / rowLength, image);
    yield* packers.colour.push(colour);
    yield* packers.alpha.push(alpha);
  }
  return {colour: packers.colour.end(), alpha: packers.alpha.end()};
}
