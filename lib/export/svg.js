import {fromByteArray} from 'base64-js';
import {escapeUTF8} from 'entities/escape';

import {svgShapes} from '../typeset';

// XML has no way to write these.
const UNWRITABLE = /[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;

export const escapeXml = (text) =>
  escapeUTF8(String(text).replace(UNWRITABLE, ''));

const dataUri = (name, bytes) =>
  `data:image/${name.endsWith('.png') ? 'png' : 'jpeg'};base64,${fromByteArray(bytes)}`;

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

function writeShape({element, attributes, text = '', name}, images) {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(writeAttribute);
  if (element === 'image')
    written.push(` href="${dataUri(name, images.get(name))}"`);
  return `<${element}${written.join('')}>${escapeXml(text)}</${element}>`;
}

/** A picture as SVG that needs no other file, on white. `overlay` is more shapes. */
export function writeSvg(
  {width, height, marks},
  {images, scale = 1, overlay = []},
) {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}">`,
    '<rect width="100%" height="100%" fill="#ffffff"/>',
    ...[...svgShapes(marks), ...overlay].map((shape) =>
      writeShape(shape, images),
    ),
    '</svg>',
  ].join('');
}
