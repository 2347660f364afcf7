import {createItem} from './items';
import {atOrigin, inkBox} from './kinds/shape';
import {OUTLINES} from './kinds/shape/outlines';
import {paired, shifted} from './kinds/shape/points';

const canvasPoints = (item) => shifted(item.payload.points, item);

/** A shape item, from a payload whose points are those of the canvas. */
export function createShape(payload) {
  const {x, y} = inkBox(payload);
  return createItem('shape', atOrigin(payload), {x, y});
}

/** The shape with another style or other points. Its box follows its ink. */
export const reviseShape = (item, changes) => ({
  ...createShape({...item.payload, points: canvasPoints(item), ...changes}),
  id: item.id,
  z: item.z,
});

/** Where on the canvas a line or an arrow starts and ends. Other items have no ends. */
export const endsOf = (item) =>
  item.kind === 'shape' && OUTLINES[item.payload.type].hasEnds
    ? paired(canvasPoints(item))
    : null;
