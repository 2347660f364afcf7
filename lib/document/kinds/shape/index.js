import {INK} from '../../../typeset';
import {bottomOf, inflate, rightOf} from '../../boxes';
import {OUTLINES} from './outlines';
import {boxAround, shifted, stretched} from './points';
import {touchesInk} from './touch';

// Without it, a thin line that lies over a text could never be touched.
const LEAST_REACH = 5;

export function inkBox(payload) {
  const extra = OUTLINES[payload.type].extraPoints?.(payload) ?? [];
  return inflate(
    boxAround([...payload.points, ...extra]),
    payload.strokeWidth / 2,
  );
}

/** The same shape, moved so that its ink begins at the origin. */
export function atOrigin(payload) {
  const {x, y} = inkBox(payload);
  return {...payload, points: shifted(payload.points, {x: -x, y: -y})};
}

function markOf(payload) {
  const {type, stroke, fill, strokeWidth} = payload;
  const {path, isClosed} = OUTLINES[type];
  return {
    type: 'path',
    d: path(payload),
    x: 0,
    y: 0,
    scale: 1,
    fill: isClosed?.(payload) ? fill : null,
    stroke,
    strokeWidth,
  };
}

/** A drawn line or figure. Its box is that of its ink. */
export const shape = {
  defaults: {stroke: INK, fill: null, strokeWidth: 2},
  sizing: 'free',
  liesOver: true,

  draw(payload) {
    const ink = inkBox(payload);
    const height = bottomOf(ink);
    return {
      width: rightOf(ink),
      height,
      baseline: height,
      marks: [markOf(payload)],
      errors: [],
    };
  },

  resize({payload, width, height}, size) {
    const spanned = boxAround(payload.points);
    // The points take up all of the change, since the line keeps its width.
    const factor = (span, growth) =>
      span > 0 ? Math.max(span + growth, 1) / span : 1;
    const points = stretched(payload.points, {
      x: factor(spanned.width, size.width - width),
      y: factor(spanned.height, size.height - height),
    });
    return atOrigin({...payload, points});
  },

  hit: ({payload, x, y}, point, slop) =>
    touchesInk(
      markOf(payload),
      {x: point.x - x, y: point.y - y},
      Math.max(slop, LEAST_REACH),
    ),
};
