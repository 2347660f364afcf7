import {ticks} from 'd3-array';
import {ruleMark} from '../../typeset';
import {clamp} from '../../work';
import {INKS, boxOfLabel, label, numberLatex} from './marks';

const LEAST_SPACING = 48;
const MOST_TICKS = 11;
const DIGIT_WIDTH = 9;
const TICK = 4;
const GAP = 5;
const HALF_LINE = 6;

const spacingIn = ({width, height}) =>
  Math.max(LEAST_SPACING, Math.min(width, height) / MOST_TICKS);

/** Round values along a length, further apart where their numbers are long. */
function ticksAcross(frame) {
  const {xMin, xMax, width} = frame;
  const usual = ticks(xMin, xMax, width / spacingIn(frame));
  const lengths = usual.map(
    (x) => numberLatex(x).replace(/[{}^]|cdot/g, '').length,
  );
  const spacing = Math.max(
    spacingIn(frame),
    DIGIT_WIDTH * Math.max(...lengths),
  );
  return ticks(xMin, xMax, Math.max(width / spacing, 1));
}

export const ticksUp = (min, max, frame) =>
  ticks(min, max, Math.max(frame.height / spacingIn(frame), 2));

const isInside = ({x, y, width, height}, frame) =>
  x >= frame.x &&
  y >= frame.y &&
  x + width <= frame.right &&
  y + height <= frame.bottom;

/** A grid, with numbered axes through the origin. The numbers stay in view when the axes don't. */
export function crossedAxes(frame) {
  const {x, y, width, height, right, bottom, across, down} = frame;
  const [xs, ys] = [ticksAcross(frame), ticksUp(frame.yMin, frame.yMax, frame)];
  const upright = (value, color) =>
    ruleMark(across(value) - 0.5, y, 1, height, color);
  const level = (value, color) =>
    ruleMark(x, down(value) - 0.5, width, 1, color);

  const row = clamp(
    down(0) + GAP + HALF_LINE,
    y + GAP + HALF_LINE,
    bottom - GAP - HALF_LINE,
  );
  const numberAcross = (value) =>
    label(numberLatex(value), {x: across(value), y: row, anchor: 0.5});
  function numberUp(value) {
    const number = label(numberLatex(value), {
      x: Math.min(across(0), right) - GAP,
      y: down(value),
      anchor: 1,
    });
    return {...number, x: Math.max(number.x, x + GAP)};
  }
  const numbers = [
    ...xs.filter(Boolean).map(numberAcross),
    ...ys
      .filter((value) => value && Math.abs(down(value) - row) > 2 * HALF_LINE)
      .map(numberUp),
  ].filter((number) => isInside(boxOfLabel(number, 2), frame));

  return [
    ...[
      ...xs.map((value) => upright(value, INKS.grid)),
      ...ys.map((value) => level(value, INKS.grid)),
      ...numbers.map((number) => ({
        type: 'rule',
        ...boxOfLabel(number, 2),
        color: INKS.paper,
      })),
      upright(0, INKS.axis),
      level(0, INKS.axis),
    ].filter((mark) => isInside(mark, frame)),
    ...numbers,
  ];
}

/** White margins around a field, which carry its numbers and the names of its axes. */
export function marginAxes(frame, size, [nameAcross, nameUp]) {
  const {x, y, right, bottom, across, down} = frame;
  const row = bottom + TICK + 3 + HALF_LINE;
  const name = {size: 13, color: INKS.text};
  return [
    ruleMark(0, 0, size.width, y, INKS.paper),
    ruleMark(0, 0, x, size.height, INKS.paper),
    ruleMark(right, 0, size.width - right, size.height, INKS.paper),
    ruleMark(0, bottom, size.width, size.height - bottom, INKS.paper),
    ...ticksAcross(frame).flatMap((value) => [
      ruleMark(across(value) - 0.5, bottom, 1, TICK, INKS.axis),
      label(numberLatex(value), {x: across(value), y: row, anchor: 0.5}),
    ]),
    ...ticksUp(frame.yMin, frame.yMax, frame).flatMap((value) => [
      ruleMark(x - TICK, down(value) - 0.5, TICK, 1, INKS.axis),
      label(numberLatex(value), {
        x: x - TICK - 3,
        y: down(value),
        anchor: 1,
        room: x - TICK - GAP,
      }),
    ]),
    label(nameAcross, {...name, x: right + 22, y: row}),
    label(nameUp, {...name, x, y: y / 2}),
  ];
}
