import {clamp} from '../../work';
import {rangeProblem} from './bounds';

// Curves fill their picture. A field leaves room for its numbers and its key.
const FIELD_MARGINS = {left: 42, top: 24, right: 70, bottom: 26};
const NO_MARGINS = {left: 0, top: 0, right: 0, bottom: 0};
const SMALLEST_SIDE = 16;
const FLATTEST = 1 / 1.6;
const TALLEST = 1.3;
const DIGITS_OF_SPAN = 4;

export const marginsOf = (mode) => (mode === 'xy' ? NO_MARGINS : FIELD_MARGINS);

/** Where in a picture of this size the plot itself is. */
export function plotBox(mode, {width, height}) {
  const {left, top, right, bottom} = marginsOf(mode);
  return {
    x: left,
    y: top,
    width: Math.max(width - left - right, SMALLEST_SIDE),
    height: Math.max(height - top - bottom, SMALLEST_SIDE),
  };
}

export const rangesOf = ({xMin, xMax, yMin, yMax}) => ({
  xMin,
  xMax,
  yMin,
  yMax,
});

/** Ranges laid over a box of a picture, with the ways between the two. */
export function frameOf({xMin, xMax, yMin, yMax}, box) {
  const [unitX, unitY] = [
    box.width / (xMax - xMin),
    box.height / (yMax - yMin),
  ];
  return {
    ...{xMin, xMax, yMin, yMax},
    ...box,
    right: box.x + box.width,
    bottom: box.y + box.height,
    across: (x) => box.x + (x - xMin) * unitX,
    down: (y) => box.y + (yMax - y) * unitY,
    pointAt: ({x, y}) => ({
      x: xMin + (x - box.x) / unitX,
      y: yMax - (y - box.y) / unitY,
    }),
  };
}

/** A value without the digits that are too fine to see in a range this long. */
export function roundedWithin(value, span, digits = DIGITS_OF_SPAN) {
  const unit = 10 ** (Math.ceil(Math.log10(span)) - digits);
  return Number((Math.round(value / unit) * unit).toPrecision(15));
}

/**
 * The ranges once the picture's point `from` has been pulled `to` another, and
 * all enlarged by `zoom`. Null if they could no longer be drawn.
 */
export function movedRanges(frame, {from, to = from, zoom = 1}) {
  const [held, under] = [frame.pointAt(from), frame.pointAt(to)];
  const moved = (axis, min, max) =>
    [min, max].map((end) =>
      roundedWithin(
        held[axis] + (end - under[axis]) / zoom,
        (max - min) / zoom,
      ),
    );
  const [xMin, xMax] = moved('x', frame.xMin, frame.xMax);
  const [yMin, yMax] = moved('y', frame.yMin, frame.yMax);
  return rangeProblem(xMin, xMax) || rangeProblem(yMin, yMax)
    ? null
    : {xMin, xMax, yMin, yMax};
}

/** A box's sides, to a tenth of the shorter one, which is 1. */
const proportionsOf = ({width, height}) =>
  [width, height].map(
    (side) => Math.round((10 * side) / Math.min(width, height)) / 10,
  );

/** Round ranges about the origin, with units as long across as down, so that circles are round. */
export function evenRanges(reach, box) {
  const [x, y] = proportionsOf(box).map((side) =>
    roundedWithin(reach * side, reach),
  );
  return {xMin: -x, xMax: x, yMin: -y, yMax: y};
}

/** The height over width with which a plot that was seen in this box is placed. */
export function aspectOf(box) {
  const [width, height] = proportionsOf(box);
  return clamp(height / width, FLATTEST, TALLEST);
}
