import {curveBasis, line} from 'd3-shape';
import svgpath from 'svgpath';
import {boxAround, paired} from './points';

const HEAD = {length: 8, perWidth: 2.5, angle: Math.PI / 6.5};
// A stroke is a loop if its ends are no further apart than this share of its size.
const LOOP_GAP = 0.25;
const UNIT_CIRCLE = 'M0 0.5A0.5 0.5 0 0 1 1 0.5A0.5 0.5 0 0 1 0 0.5Z';
const UNIT_SQUARE = 'M0 0L1 0L1 1L0 1Z';

const pathWriter = () =>
  line(
    ({x}) => x,
    ({y}) => y,
  ).digits(2);
const straight = (points) => pathWriter()(paired(points));
const smooth = (points) => pathWriter().curve(curveBasis)(paired(points));

function fitted(unitOutline, points) {
  const {x, y, width, height} = boxAround(points);
  let d = '';
  // The library's own text leaves out a repeated command, which a mark may not.
  svgpath(unitOutline)
    .unarc()
    .matrix([width, 0, 0, height, x, y])
    .round(2)
    .iterate(([command, ...numbers]) => {
      d += command + numbers.join(' ');
    });
  return d;
}

/** Barb, tip and barb. */
function arrowHead({points: [tailX, tailY, x, y], strokeWidth}) {
  const back = Math.atan2(tailY - y, tailX - x);
  const length = Math.min(
    HEAD.length + HEAD.perWidth * strokeWidth,
    Math.hypot(tailX - x, tailY - y) / 2,
  );
  const barb = (angle) => [
    x + length * Math.cos(angle),
    y + length * Math.sin(angle),
  ];
  return [...barb(back - HEAD.angle), x, y, ...barb(back + HEAD.angle)];
}

function isLoop({points}) {
  const [start, end] = paired([...points.slice(0, 2), ...points.slice(-2)]);
  const {width, height} = boxAround(points);
  const gap = Math.hypot(end.x - start.x, end.y - start.y);
  return gap < LOOP_GAP * Math.hypot(width, height);
}

// Not every renderer puts caps on a line of no length.
const dot = ([x, y]) => straight([x, y, x + 0.01, y]);

/**
 * Each type of shape, as functions of its payload: its `path`, whether it
 * `isClosed` and so can be filled, and any `extraPoints` that its ink reaches.
 */
export const OUTLINES = {
  line: {hasEnds: true, path: ({points}) => straight(points)},
  arrow: {
    hasEnds: true,
    path: (arrow) => straight(arrow.points) + straight(arrowHead(arrow)),
    extraPoints: arrowHead,
  },
  rect: {path: ({points}) => fitted(UNIT_SQUARE, points), isClosed: () => true},
  ellipse: {
    path: ({points}) => fitted(UNIT_CIRCLE, points),
    isClosed: () => true,
  },
  path: {
    path: ({points}) => (points.length > 2 ? smooth : dot)(points),
    isClosed: isLoop,
  },
};
