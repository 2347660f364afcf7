import tinycolor from 'tinycolor2';

import {TEXTURES} from './patterns';

const SHADES = 256;

/** A blend through the colours, each shade as one RGBA pixel. */
function paletteOf(colors) {
  const stops = colors.map((color) => tinycolor(color).toRgb());
  const bytes = new Uint8ClampedArray(4 * SHADES).fill(255);
  for (let shade = 0; shade < SHADES; shade++) {
    const place = (shade / (SHADES - 1)) * (stops.length - 1);
    const [from, to] = [stops[Math.floor(place)], stops[Math.ceil(place)]];
    const blend = (part) => from[part] + (to[part] - from[part]) * (place % 1);
    bytes.set(['r', 'g', 'b'].map(blend), 4 * shade);
  }
  return new Uint32Array(bytes.buffer);
}

/** Work that paints one tile of a built-in texture, as RGBA `pixels`. */
export function* paintTexture(id, side) {
  const {colors, shade} = TEXTURES[id];
  const palette = paletteOf(colors);
  const tile = new Uint32Array(side * side);
  const clamped = new Uint8ClampedArray(1);
  for (let row = 0; row < side; row++) {
    const v = (row + 0.5) / side;
    for (let column = 0; column < side; column++) {
      clamped[0] = (SHADES - 1) * shade((column + 0.5) / side, v);
      tile[row * side + column] = palette[clamped[0]];
    }
    yield v;
  }
  return {width: side, height: side, pixels: new Uint8Array(tile.buffer)};
}
