import {clamp} from '../../work';
import {INKS, label, paths} from './marks';

const CURVE_WIDTH = 2.25;
const SWATCH = 18;
const PADDING = 10;
const ENTRY_GAP = 18;
const LEGEND_SIZE = 14;

/** The parts of a line that lie between the frame's top and bottom, in the picture's units. */
function clipped(line, {yMin, yMax, across, down}) {
  const parts = [];
  let isJoined = false;
  for (let at = 2; at < line.length; at += 2) {
    const x0 = line[at - 2];
    const y0 = line[at - 1];
    const x1 = line[at];
    const y1 = line[at + 1];
    if ((y0 > yMax && y1 > yMax) || (y0 < yMin && y1 < yMin)) continue;
    const from = clamp(y0, yMin, yMax);
    const to = clamp(y1, yMin, yMax);
    const lean = y0 === y1 ? 0 : (x1 - x0) / (y1 - y0);
    if (!isJoined) parts.push([across(x0 + (from - y0) * lean), down(from)]);
    parts[parts.length - 1].push(across(x1 + (to - y1) * lean), down(to));
    isJoined = to === y1;
  }
  return parts;
}

export const curveMarks = (lines, stroke, frame) =>
  paths(
    lines.flatMap((line) => clipped(line, frame)),
    {stroke, strokeWidth: CURVE_WIDTH},
  );

function legendRows(entries, width) {
  const rows = [];
  let x = Infinity;
  for (const {latex, color} of entries) {
    const indent = color ? SWATCH + 6 : 0;
    const room = width - 2 * PADDING - indent;
    const name = label(latex, {size: LEGEND_SIZE, color: INKS.text, room});
    if (x + indent + name.picture.width > width - PADDING) {
      rows.push([]);
      x = PADDING;
    }
    rows.at(-1).push({x, color, name: {...name, x: x + indent}});
    x += indent + name.picture.width + ENTRY_GAP;
  }
  return rows;
}

/** Each formula after a stroke of its `color`, in rows from `top` down to the `bottom` given back. */
export function legend(entries, top, width) {
  let bottom = top + PADDING / 2;
  const marks = legendRows(entries, width).flatMap((row) => {
    const pictures = row.map(({name}) => name.picture);
    const y =
      bottom +
      Math.max(LEGEND_SIZE, ...pictures.map(({baseline}) => baseline + 2));
    bottom =
      y +
      Math.max(4, ...pictures.map(({height, baseline}) => height - baseline)) +
      2;
    const middle = y - LEGEND_SIZE / 4;
    return row.flatMap(({x, color, name}) => [
      ...paths(color ? [[x, middle, x + SWATCH, middle]] : [], {
        stroke: color,
        strokeWidth: CURVE_WIDTH,
      }),
      {...name, y},
    ]);
  });
  return {marks, bottom: bottom + PADDING / 2};
}
