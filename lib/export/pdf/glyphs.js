import {glyphOutline} from '../../typeset';
import {hex} from './file';
import {writePath} from './path';

// A glyph's shape is `{advance, box, paint}`, at 1000 units an em with y up.

export function outlineShape(font, char) {
  const {d, advance, box} = glyphOutline(font, char);
  return {advance, box, paint: d && `${writePath(d)} f`};
}

const PIXELS_PER_EM = 128;
const ASCENT = 1000;
const DESCENT = 375;

function stencilOf(text, advance, drawCharacter) {
  const pixels = (units) => Math.ceil((units * PIXELS_PER_EM) / 1000);
  const width = Math.max(1, pixels(advance));
  const height = pixels(ASCENT + DESCENT);
  const coverage = drawCharacter(text, {
    width,
    height,
    baseline: pixels(ASCENT),
    size: PIXELS_PER_EM,
  });

  const rowBytes = Math.ceil(width / 8);
  const bits = new Uint8Array(rowBytes * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (coverage[y * width + x] >= 128)
        bits[y * rowBytes + (x >> 3)] |= 128 >> (x & 7);
    }
  }
  const data = Array.from(bits, (byte) => hex(byte, 2)).join('');
  return `${advance} 0 0 ${ASCENT + DESCENT} 0 ${-DESCENT} cm BI /IM true /W ${width} /H ${height} /D [1 0] /F /AHx ID ${data}> EI`;
}

/**
 * System text has no outlines, so `drawCharacter` paints it. Without one it is
 * an empty box that can still be searched and copied.
 */
export function systemShape(text, advance, drawCharacter) {
  const paint = drawCharacter
    ? stencilOf(text, advance, drawCharacter)
    : `100 0 ${advance - 200} 700 re 140 40 ${advance - 280} 620 re f*`;
  return {advance, box: [0, -DESCENT, advance, ASCENT], paint};
}
