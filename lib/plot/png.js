import {Zlib, strToU8} from 'fflate';
import UPNG from 'upng-js';
import {joinBytes} from '../work';

const SIGNATURE = [137, 80, 78, 71, 13, 10, 26, 10];
const EIGHT_BIT_RGB = [8, 2, 0, 0, 0];
const DIFFERENCE_FROM_ABOVE = 2;
const ROWS_AT_ONCE = 8;

const fourBytes = (value) => [24, 16, 8, 0].map((shift) => value >>> shift);

function chunk(name, ...parts) {
  const body = joinBytes([strToU8(name), ...parts]);
  const check = UPNG.crc.crc(body, 0, body.length);
  return joinBytes([
    fourBytes(body.length - name.length),
    body,
    fourBytes(check),
  ]);
}

function filteredRows({width, pixels}, from, to) {
  const rows = new Uint8Array((to - from) * (1 + 3 * width));
  const stride = 4 * width;
  let out = 0;
  for (let row = from; row < to; row++) {
    const line = pixels.subarray(row * stride);
    const above = row
      ? pixels.subarray((row - 1) * stride)
      : new Uint8Array(stride);
    rows[out++] = DIFFERENCE_FROM_ABOVE;
    for (let at = 0; at < stride; at += 4) {
      rows[out++] = line[at] - above[at];
      rows[out++] = line[at + 1] - above[at + 1];
      rows[out++] = line[at + 2] - above[at + 2];
    }
  }
  return rows;
}

/**
 * Work that writes opaque RGBA `pixels`, top row first, as a PNG file. A
 * library's encoder would hold a phone's one thread for seconds.
 */
export function* encodePng(image) {
  const {width, height} = image;
  const data = [];
  const stream = new Zlib({level: 1}, (part) => data.push(part));
  for (let row = 0; row < height; row += ROWS_AT_ONCE) {
    const end = Math.min(row + ROWS_AT_ONCE, height);
    stream.push(filteredRows(image, row, end), end === height);
    yield row / height;
  }
  return joinBytes([
    SIGNATURE,
    chunk('IHDR', fourBytes(width), fourBytes(height), EIGHT_BIT_RGB),
    chunk('IDAT', ...data),
    chunk('IEND'),
  ]);
}
