import {evenSteps, sampleGrid} from '../grid';
import {partOf} from '../../work';
import {brightnessAt, heatColor, paletteOf, phaseColor} from './colors';
import {complexRows} from './complex-rows';

const SHADES = 512;
const PAPER = 255;
const SIZE_IF_SLOW = {width: 64, height: 64};

const palettes = new Map();

function palette(colorAt) {
  if (!palettes.has(colorAt)) palettes.set(colorAt, paletteOf(colorAt, SHADES));
  return palettes.get(colorAt);
}

/** A white image, and the x and y of its pixels' centres, top row first. */
function blankImage({xMin, xMax, yMin, yMax}, {width, height}) {
  const [halfX, halfY] = [
    (xMax - xMin) / width / 2,
    (yMax - yMin) / height / 2,
  ];
  return {
    width,
    height,
    pixels: new Uint8Array(4 * width * height).fill(PAPER),
    xs: evenSteps(xMin + halfX, xMax - halfX, width),
    ys: evenSteps(yMax - halfY, yMin + halfY, height),
  };
}

/** Work that paints fn(x, y) on its scale. Where it has no value is left white. */
export function* paintHeat(fn, ranges, size, {low, high}) {
  const image = blankImage(
    ranges,
    fn.compile(fn.expression) ? size : SIZE_IF_SLOW,
  );
  const {width, height, pixels, xs, ys} = image;
  const values = yield* partOf(sampleGrid(fn, {x: xs, y: ys}), 0, 0.5);
  const colors = palette(heatColor);
  const shadesPerUnit = SHADES / (high - low);
  for (let row = 0, at = 0; row < height; row++) {
    for (const end = at + width; at < end; at++) {
      let shade = (values[at] - low) * shadesPerUnit;
      if (shade < 0) shade = 0;
      else if (shade > SHADES) shade = SHADES;
      if (shade >= 0) {
        const color = 3 * (shade | 0);
        pixels[4 * at] = colors[color];
        pixels[4 * at + 1] = colors[color + 1];
        pixels[4 * at + 2] = colors[color + 2];
      }
    }
    yield 0.5 + row / height / 2;
  }
  return image;
}

/** Work that paints fn(z): its argument as hue, and its modulus as rings. */
export function* paintDomain(fn, ranges, size) {
  const {isSlow} = complexRows(fn, Float64Array.of(0));
  const image = blankImage(ranges, isSlow ? SIZE_IF_SLOW : size);
  const {width, height, pixels, xs, ys} = image;
  const {rowAt} = complexRows(fn, xs);
  const colors = palette(phaseColor);
  const {atan2, log2, PI} = Math;
  for (let row = 0, at = 0; row < height; row++) {
    const {re, im} = rowAt(ys[row]);
    for (let i = 0; i < width; i++, at += 4) {
      const a = re[i];
      const b = im[i];
      const brightness = brightnessAt(log2(a * a + b * b) / 2);
      if (brightness > 0) {
        const color = 3 * (((atan2(b, a) / PI + 1) * (SHADES / 2)) | 0);
        pixels[at] = colors[color] * brightness;
        pixels[at + 1] = colors[color + 1] * brightness;
        pixels[at + 2] = colors[color + 2] * brightness;
      } else if (a * a + b * b === 0) {
        pixels.fill(0, at, at + 3);
      }
    }
    yield row / height;
  }
  return image;
}
