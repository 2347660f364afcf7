import {bottomOf, contains, inflate, rightOf} from './boxes';
import {newId} from './ids';
import {KINDS} from './kinds';
import {keepPicture, keptPicture} from './picture-cache';

// Even a formula of nothing but space must be there to touch.
const SMALLEST_SIDE = 4;

/** The item's picture, with its origin at the item's top left corner. */
export const itemPicture = (item) =>
  keepPicture(
    item.payload,
    keptPicture(item.payload) ?? KINDS[item.kind].draw(item.payload, item),
  );

/** Sizes are stored, so that opening a document typesets only what is seen. */
function measured(item) {
  // A payload of its own keeps this picture apart from those at other sizes.
  const payload = {...item.payload};
  const {width, height} = itemPicture({...item, payload});
  return {
    ...item,
    width: Math.max(width, SMALLEST_SIDE),
    height: Math.max(height, SMALLEST_SIDE),
    payload,
  };
}

export const createItem = (kind, payload, box = {}) =>
  measured({
    id: newId(),
    kind,
    x: 0,
    y: 0,
    ...box,
    rotation: 0,
    z: 0,
    payload: {...KINDS[kind].defaults, ...payload},
  });

export function withPayload(item, changes) {
  const {revise} = KINDS[item.kind];
  const payload = revise?.(item.payload, changes) ?? {
    ...item.payload,
    ...changes,
  };
  return measured({...item, payload});
}

export const sizingOf = (item) => KINDS[item.kind].sizing;

/**
 * The item at the nearest size that its kind allows. `corner` is the one that
 * was pulled, as {x: 0 or 1, y: 0 or 1}; the opposite one stays where it is.
 */
export function resizeItem(item, {width, height}, corner = {x: 1, y: 1}) {
  const payload = KINDS[item.kind].resize(item, {width, height});
  const resized = measured({...item, width, height, payload});
  const keepsTop = corner.y === 1 || sizingOf(item) === 'wrap';
  return {
    ...resized,
    x: corner.x === 1 ? item.x : rightOf(item) - resized.width,
    y: keepsTop ? item.y : bottomOf(item) - resized.height,
  };
}

const isHit = (item, point, slop) =>
  contains(inflate(item, slop), point) &&
  (KINDS[item.kind].hit?.(item, point, slop) ?? true);

/** The topmost item under a point or, failing that, within `slop` of it. */
export const itemAt = (items, point, slop = 0) =>
  items.findLast((item) => isHit(item, point, 0)) ??
  items.findLast((item) => isHit(item, point, slop)) ??
  null;

/** The LaTeX of the maths in a text's sentence at a point of the canvas, if any. */
export function inlineFormulaAt(item, point) {
  const within = {x: point.x - item.x, y: point.y - item.y};
  const isUnder = (box) => contains(inflate(box, SMALLEST_SIDE), within);
  return itemPicture(item).formulas.find(isUnder)?.latex ?? null;
}
