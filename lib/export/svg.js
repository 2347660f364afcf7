import {fromByteArray} from 'base64-js';
import {escapeUTF8} from 'entities/escape';

import {svgShapes} from '../typeset';
import {finish} from '../work';
import {piecesOf} from './pieces';

// XML has no way to write these.
const UNWRITABLE = /[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;

export const escapeXml = (text) =>
  escapeUTF8(String(text).replace(UNWRITABLE, ''));

const MARKS_AT_A_TIME = 500;
// Base 64 takes three bytes at a time.
const BYTES_AT_A_TIME = 3 * 2 ** 14;

function* dataUri(name, bytes) {
  let uri = `data:image/${name.endsWith('.png') ? 'png' : 'jpeg'};base64,`;
  for (const piece of piecesOf(bytes, BYTES_AT_A_TIME)) {
    uri += fromByteArray(piece);
    yield;
  }
  return uri;
}

const kebabCase = (name) =>
  name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

// SVG itself spells these in camel case.
const CAMEL_CASED = new Set([
  'preserveAspectRatio',
  'textLength',
  'lengthAdjust',
]);

function writeAttribute([name, value]) {
  // Path data is long, and holds nothing but numbers and commands.
  const text = name === 'd' ? value : escapeXml(value);
  return ` ${CAMEL_CASED.has(name) ? name : kebabCase(name)}="${text}"`;
}

export function writeElement({element, attributes, text = ''}, more = '') {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(writeAttribute);
  return `<${element}${written.join('')}${more}>${escapeXml(text)}</${element}>`;
}

/** Work that gives marks as SVG elements, which hold their images. */
export function* writeMarks(marks, images) {
  let svg = '';
  for (let at = 0; at < marks.length; at += MARKS_AT_A_TIME) {
    for (const shape of svgShapes(marks.slice(at, at + MARKS_AT_A_TIME))) {
      const source =
        shape.element === 'image'
          ? ` href="${yield* dataUri(shape.name, images.get(shape.name))}"`
          : '';
      svg += writeElement(shape, source);
      yield;
    }
  }
  return svg;
}

/** Puts elements on white paper of a picture's size. */
export const onPaper = ({width, height}, elements, scale = 1) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}"><rect width="100%" height="100%" fill="#ffffff"/>${elements}</svg>`;

/** A picture as SVG that needs no other file. */
export const writeSvg = (picture, {images}) =>
  onPaper(picture, finish(writeMarks(picture.marks, images)));
