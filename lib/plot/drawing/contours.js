import {heatColor, mixed} from '../fields/colors';
import {INKS, boxOfLabel, framed, label, numberLatex, paths} from './marks';

const LABEL_SIZE = 10;
const LABEL_SPACING = {x: 40, y: 30};
const MOST_LABELS = 40;
const EDGE = 16;
const SHORTEST_LABELLED = 70;

const colorAt = (value, {low, high}) => heatColor((value - low) / (high - low));

/** The pale colours between a scale's levels, from the lowest band up. */
export function bandColors(scale) {
  const edges = [scale.low, ...scale.levels, scale.high];
  return edges
    .slice(1)
    .map((top, at) =>
      mixed(colorAt((edges[at] + top) / 2, scale), INKS.paper, 50),
    );
}

/** The most level point of a long line that is clear of the edges and of other labels. */
function labelSpot(line, frame, taken) {
  let length = 0;
  let spot = null;
  for (let at = 2; at < line.length; at += 2) {
    const [x, y] = [line[at], line[at + 1]];
    const [run, rise] = [x - line[at - 2], y - line[at - 1]];
    const slope = Math.abs(rise / run);
    length += Math.hypot(run, rise);
    const isNear = (other) =>
      Math.abs(other.x - x) < LABEL_SPACING.x &&
      Math.abs(other.y - y) < LABEL_SPACING.y;
    if (
      (!spot || slope < spot.slope) &&
      Math.min(x - frame.x, frame.right - x, y - frame.y, frame.bottom - y) >
        EDGE &&
      !taken.some(isNear)
    )
      spot = {x, y, slope};
  }
  return length > SHORTEST_LABELLED ? spot : null;
}

/** A line without its stretches inside the boxes. */
function around(line, boxes) {
  const parts = [[]];
  for (let at = 0; at < line.length; at += 2) {
    const [x, y] = [line[at], line[at + 1]];
    const covers = (box) =>
      x > box.x && x < box.x + box.width && y > box.y && y < box.y + box.height;
    if (boxes.some(covers)) parts.push([]);
    else parts.at(-1).push(x, y);
  }
  return parts.filter(({length}) => length > 2);
}

/** The levels take turns, so that each has a label before any has two. */
function levelLabels(levels, frame) {
  const spots = [];
  const turns = levels
    .flatMap(({level, lines}) =>
      lines.map((line, turn) => ({level, line, turn})),
    )
    .sort((a, b) => a.turn - b.turn);
  for (const {level, line} of turns) {
    const spot = spots.length < MOST_LABELS && labelSpot(line, frame, spots);
    if (spot) spots.push({...spot, level});
  }
  return spots.map(({x, y, level}) =>
    label(numberLatex(level), {
      x,
      y,
      anchor: 0.5,
      size: LABEL_SIZE,
      color: INKS.text,
      room: 2 * EDGE,
    }),
  );
}

/** Tinted bands, and between them lines that break for their values. The first contour is the domain's edge. */
export function contourMarks({contours, scale}, frame) {
  const inFrame = (lines) => lines.map((line) => framed(line, frame));
  const fills = bandColors(scale);
  const levels = contours
    .slice(1)
    .map(({level, lines}) => ({level, lines: inFrame(lines)}));
  const labels = levelLabels(levels, frame);
  const boxes = labels.map((each) => boxOfLabel(each, 1.5));
  return [
    ...contours.flatMap(({outlines}, at) =>
      paths(inFrame(outlines), {fill: fills[at]}),
    ),
    ...levels.flatMap(({level, lines}) =>
      paths(
        lines.flatMap((line) => around(line, boxes)),
        {stroke: mixed(colorAt(level, scale), INKS.text, 25)},
      ),
    ),
    ...labels,
  ];
}
