// Finds the parts of a formula among the boxes of its picture.
import {least} from 'd3-array';
import {boundsOf, inflate} from '../../document';

const MARGIN = 3;
// A fraction's box holds its digits, so a finger near a small box means that one.
const COST_OF_SIZE = 0.12;

const gap = (at, from, length) => Math.max(0, from - at, at - from - length);

export const boxNear = (picture, point) =>
  least(
    picture.boxes,
    ({x, y, width, height}) =>
      Math.hypot(gap(point.x, x, width), gap(point.y, y, height)) +
      COST_OF_SIZE * Math.sqrt(width * height),
  );

const isLevelWith = (box, line) =>
  box.y < line.y + line.height && line.y < box.y + box.height;

/** One box for each line that a range of the source lies on. */
export function highlightsOf(picture, {start, end}) {
  const lines = [];
  const tallestFirst = picture.boxes
    .filter((box) => box.start >= start && box.end <= end)
    .sort((a, b) => b.height - a.height);
  for (const box of tallestFirst) {
    const at = lines.findIndex((line) => isLevelWith(box, line));
    if (at < 0) lines.push(box);
    else lines[at] = boundsOf([lines[at], box]);
  }
  return lines.map((line) => inflate(line, MARGIN));
}
