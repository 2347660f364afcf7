import tinycolor from 'tinycolor2';
import {colors} from '../theme';

const COLOR_NAMES = {
  [colors.ink]: 'drawing.black',
  [colors.blue]: 'drawing.blue',
  [colors.teal]: 'drawing.teal',
  [colors.mint]: 'drawing.mint',
  [colors.lime]: 'drawing.lime',
  [colors.red]: 'drawing.red',
};

export const PALETTE = Object.keys(COLOR_NAMES);

export const colorName = (t, color) =>
  COLOR_NAMES[color] ? t(COLOR_NAMES[color]) : color;

/** Black or white, whichever reads better on a colour. */
export const readableOn = (color) =>
  tinycolor.mostReadable(color, ['#000000', colors.paper]).toHexString();
