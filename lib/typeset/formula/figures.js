// What KaTeX draws with borders and backgrounds. A frame is `{x, y, width, size, color}`,
// with y on the baseline.
import {ruleMark} from '../picture/marks';
import {ems, inkColor} from './stylesheet';

const STRIKE_THICKNESS = 0.08;
const DASH_LENGTH = 0.16;

/** Offsets and lengths of dashes that start and end with the line. */
function dashes(length, size) {
  const count = Math.ceil(length / (2 * DASH_LENGTH * size));
  const dash = length / (2 * count - 1);
  return Array.from({length: count}, (_, at) => [2 * at * dash, dash]);
}

function sides({x, y, width, color}, height, thickness) {
  return [
    ruleMark(x, y - height, width, thickness, color),
    ruleMark(x + width - thickness, y - height, thickness, height, color),
    ruleMark(x, y - thickness, width, thickness, color),
    ruleMark(x, y - height, thickness, height, color),
  ];
}

/** A figure with no `width` of its own stretches over the stack that holds it. */
export const FIGURES = {
  line: {
    draw({style}, {x, y, width, size, color}) {
      const thickness = ems(style.borderBottomWidth ?? STRIKE_THICKNESS) * size;
      return [ruleMark(x, y - thickness, width, thickness, color)];
    },
  },
  dashedLine: {
    draw({style}, {x, y, width, size, color}) {
      const thickness = ems(style.borderBottomWidth) * size;
      return dashes(width, size).map(([offset, length]) =>
        ruleMark(x + offset, y - thickness, length, thickness, color),
      );
    },
  },
  frame: {
    isBehind: true,
    draw({style, classes}, frame) {
      const {x, y, width, size} = frame;
      const height = ems(style.height) * size;
      const ground = inkColor(style.backgroundColor, null);
      const color = inkColor(style.borderColor, frame.color);
      return [
        ...(ground ? [ruleMark(x, y - height, width, height, ground)] : []),
        ...(color && !classes.includes('colorbox')
          ? sides({...frame, color}, height, ems(style.borderWidth) * size)
          : []),
      ];
    },
  },
  angle: {
    draw: ({style}, frame) =>
      sides(
        frame,
        ems(style.height) * frame.size,
        ems(style.borderTopWidth ?? 0.049) * frame.size,
      ).slice(0, 2),
  },
  block: {
    width: ({style}) => Math.max(0, ems(style.borderRightWidth)),
    draw({style}, {x, y, width, size, color}) {
      const height = ems(style.borderTopWidth) * size;
      const top = y - ems(style.bottom) * size - height;
      return width > 0 && height > 0
        ? [ruleMark(x, top, width, height, color)]
        : [];
    },
  },
  separator: {
    width: () => 0,
    draw({style}, {x, y, size, color}) {
      const thickness = ems(style.borderRightWidth) * size;
      const height = ems(style.height) * size;
      const top = y - ems(style.verticalAlign) * size - height;
      const strokes =
        style.borderRightStyle === 'dashed'
          ? dashes(height, size)
          : [[0, height]];
      return strokes.map(([offset, length]) =>
        ruleMark(x - thickness / 2, top + offset, thickness, length, color),
      );
    },
  },
};
