import {INDENT, SHEET} from './sheet';

// These run on the UI thread while a finger drags.

const COLUMN = {x: SHEET.columnX, width: SHEET.columnWidth};
const INDENTED = {x: COLUMN.x + INDENT, width: COLUMN.width - 2 * INDENT};
const START_MIDDLE_END = [0, 0.5, 1];

/** The smallest shift, within `reach`, that lines an edge up with its like. */
function snapAlong(start, length, box, targets, reach) {
  'worklet';

  let best = {shift: 0, line: null};
  let nearest = reach;
  for (const part of START_MIDDLE_END) {
    for (const target of targets) {
      const line = target[start] + part * target[length];
      const shift = line - (box[start] + part * box[length]);
      if (Math.abs(shift) < nearest) {
        nearest = Math.abs(shift);
        best = {shift, line};
      }
    }
  }
  return best;
}

/** For each axis, how a box snaps to its neighbours or the column, and on what line. */
export function snapBox(box, neighbours, reach) {
  'worklet';

  return {
    x: snapAlong(
      'x',
      'width',
      box,
      [COLUMN, INDENTED].concat(neighbours),
      reach,
    ),
    y: snapAlong('y', 'height', box, neighbours, reach),
  };
}
