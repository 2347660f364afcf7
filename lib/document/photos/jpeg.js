import {joinBytes} from '../../work';
import {textAt, viewOf} from './bytes';

const MARKER = 0xff;
const END = 0xd9;
const SCAN = 0xda;
const HEADER_LENGTH = 4;
// Baseline, extended and progressive: those that phones, browsers and PDF all read.
const FRAMES = [0xc0, 0xc1, 0xc2];
// Huffman and quantisation tables, and the restart interval.
const TABLES = [0xc4, 0xdb, 0xdd];
const PIXEL_SEGMENTS = [...FRAMES, ...TABLES, SCAN, END];
const PROFILE = {code: 0xe2, label: 'ICC_PROFILE', numberAt: 16, dataAt: 18};
const COLOR_LABELS = {[PROFILE.code]: PROFILE.label, 0xee: 'Adobe'};
const EXIF = {code: 0xe1, label: 'Exif\0\0'};

// After 0xff, these are an escaped 0xff, padding, and the restarts within a scan.
const opensNoSegment = (code) =>
  code === 0 || code === MARKER || (code >= 0xd0 && code <= 0xd7);

function nextSegment(bytes, from) {
  let at = bytes.indexOf(MARKER, from);
  while (at >= 0 && opensNoSegment(bytes[at + 1]))
    at = bytes.indexOf(MARKER, at + 1);
  if (at < 0) throw new RangeError('The JPEG file is cut short');
  return at;
}

function segmentEnd(bytes, start) {
  const code = bytes[start + 1];
  if (code === END) return start + 2;
  const end = start + 2 + viewOf(bytes).getUint16(start + 2);
  return code === SCAN ? nextSegment(bytes, end) : end;
}

const isLabelled = (segment, label) =>
  Boolean(label) && textAt(segment, HEADER_LENGTH, label.length) === label;

function profileIn(segments) {
  const pieces = segments
    .filter(([, code]) => code === PROFILE.code)
    .sort((one, other) => one[PROFILE.numberAt] - other[PROFILE.numberAt])
    .map((segment) => segment.subarray(PROFILE.dataAt));
  return pieces.length > 0 ? joinBytes(pieces) : null;
}

/** Work that gives the parts of a JPEG file that make its picture, and what they say of it. */
export function* readJpeg(bytes) {
  const kept = [bytes.subarray(0, 2)];
  let exif = null;
  let at = 2;
  // What follows the end, such as a motion photo's video, has metadata too.
  while (kept.at(-1)[1] !== END) {
    const start = nextSegment(bytes, at);
    at = segmentEnd(bytes, start);
    const segment = bytes.subarray(start, at);
    const code = segment[1];
    if (
      PIXEL_SEGMENTS.includes(code) ||
      isLabelled(segment, COLOR_LABELS[code])
    )
      kept.push(segment);
    if (code === EXIF.code && isLabelled(segment, EXIF.label))
      exif ??= segment.subarray(HEADER_LENGTH + EXIF.label.length);
    yield at / bytes.length;
  }
  const frame = kept.find(([, code]) => FRAMES.includes(code));
  const isEightBit = frame?.[HEADER_LENGTH] === 8;
  if (!isEightBit || !kept.some(([, code]) => code === SCAN))
    throw new RangeError('The JPEG file has no picture that can be shown');
  const [heightPx, widthPx] = [5, 7].map((field) =>
    viewOf(frame).getUint16(field),
  );
  return {
    kept,
    exif,
    widthPx,
    heightPx,
    channels: frame[9],
    profile: profileIn(kept),
  };
}
