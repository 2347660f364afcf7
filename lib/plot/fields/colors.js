import {interpolateRainbow, interpolateViridis} from 'd3-scale-chromatic';
import tinycolor from 'tinycolor2';

// The rainbow is turned so that positive numbers are red, as is the custom.
const RED_AT = 0.25;
const DARKEST = 0.72;

/** The colour of a value this share of the way up its scale. */
export const heatColor = interpolateViridis;

/** The colour of an argument this share of the way from -π to π. */
export const phaseColor = (share) =>
  tinycolor(interpolateRainbow(share - 0.5 + RED_AT)).toHexString();

/** How bright a modulus of 2^power is: it brightens up to each doubling. */
export const brightnessAt = (power) =>
  DARKEST + (1 - DARKEST) * (power - Math.floor(power));

export const mixed = (color, other, percent) =>
  tinycolor.mix(color, other, percent).toHexString();

/** A colour map as red, green and blue bytes, from share 0 to share 1. */
export const paletteOf = (colorAt, steps) =>
  Uint8Array.from(
    Array.from({length: steps + 1}, (_, step) => {
      const {r, g, b} = tinycolor(colorAt(step / steps)).toRgb();
      return [r, g, b];
    }).flat(),
  );
