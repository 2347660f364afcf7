import {ruleMark} from '../../typeset';
import {brightnessAt, heatColor, mixed, phaseColor} from '../fields/colors';
import {ticksUp} from './axes';
import {INKS, label, numberLatex, paths} from './marks';

const BAR = {gap: 12, width: 12};
const STRIPS = 96;
const TIP = 8;
const TITLE_ROOM = 36;
const PHASES = ['-\\pi', '-\\pi/2', '0', '\\pi/2', '\\pi'];
const MODULI = ['1/2', '1', '2', '4'];

const stripsOf = (colorAt) =>
  Array.from({length: STRIPS}, (_, at) => colorAt((at + 0.5) / STRIPS));

const evenly = (names) =>
  names.map((latex, at) => ({latex, share: at / (names.length - 1)}));

/** A bar of `colors` from the bottom up, with each of `values` at its share of the height. */
function bar({x, y, height}, colors, values) {
  const strip = height / colors.length;
  return [
    // Each strip runs under the next, so that no seam shows.
    ...colors.map((color, at) => {
      const depth = Math.min(2, colors.length - at) * strip;
      return ruleMark(
        x,
        y + height - at * strip - depth,
        BAR.width,
        depth,
        color,
      );
    }),
    ...values.flatMap(({latex, share}) => {
      const level = y + height * (1 - share);
      return [
        ruleMark(x + BAR.width, level - 0.5, 3, 1, INKS.axis),
        label(latex, {x: x + BAR.width + 6, y: level, room: 36}),
      ];
    }),
  ];
}

const title = (latex, x, top) =>
  label(latex, {x, y: top - 12, size: 13, color: INKS.text});

/** The colour bar of a real field. A pointed end says that the values go on. */
export function scaleKey(scale, frame, colors = stripsOf(heatColor)) {
  const {low, high, isOpenBelow, isOpenAbove} = scale;
  const x = frame.right + BAR.gap;
  const top = frame.y + (isOpenAbove ? TIP : 0);
  const bottom = frame.bottom - (isOpenBelow ? TIP : 0);
  const tip = (base, point, fill) =>
    paths(
      base === point
        ? []
        : [[x, base, x + BAR.width / 2, point, x + BAR.width, base]],
      {fill},
    );
  const values = ticksUp(low, high, frame).map((value) => ({
    latex: numberLatex(value),
    share: (value - low) / (high - low),
  }));
  return [
    ...bar({x, y: top, height: bottom - top}, colors, values),
    ...tip(top, frame.y, colors.at(-1)),
    ...tip(bottom, frame.bottom, colors[0]),
    title('z', x + 3, frame.y),
  ];
}

/** The key to domain colouring: hues for the argument, over shades for the modulus. */
export function domainKey({right, y, height, bottom}) {
  const x = right + BAR.gap;
  const hasRoom = height > 4 * TITLE_ROOM;
  const lower = 0.3 * height;
  const upper = hasRoom ? height - lower - TITLE_ROOM : height;
  const shadeAt = (share) =>
    mixed(
      '#000000',
      INKS.grid,
      100 * brightnessAt(share * (MODULI.length - 1)),
    );
  const phases = [
    ...bar({x, y, height: upper}, stripsOf(phaseColor), evenly(PHASES)),
    title('\\arg w', x, y),
  ];
  if (!hasRoom) return phases;
  return [
    ...phases,
    ...bar(
      {x, y: bottom - lower, height: lower - TIP},
      stripsOf(shadeAt),
      evenly(MODULI),
    ),
    title('|w|', x, bottom - lower - 2),
  ];
}
