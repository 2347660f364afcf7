import {bottomOf, boundsOf, inflate, overlaps} from './boxes';
import {KINDS} from './kinds';
import {ITEM_GAP} from './sheet';

// A whole is a box with the `items` in it, and the box of its shapes' `ink`.

// An arrow that stops this short of an item still points at it.
const MARKING_REACH = 4;
// A small item this near a drawing is one of its labels.
const LABEL = {width: 120, height: 48, reach: 20};

export const liesOver = (item) => Boolean(KINDS[item.kind].liesOver);

function wholeOf(item) {
  const {x, y, width, height} = item;
  return {
    x,
    y,
    width,
    height,
    items: [item],
    ink: liesOver(item) ? item : null,
  };
}

function joined(wholes) {
  // The longest list takes in the others, so a large drawing is not copied at each stroke.
  const [{items}, ...others] = wholes.sort(
    (a, b) => b.items.length - a.items.length,
  );
  others.forEach((other) => other.items.forEach((item) => items.push(item)));
  const {x, y, width, height} = boundsOf(wholes);
  const ink = boundsOf(wholes.flatMap((whole) => whole.ink ?? []));
  return {x, y, width, height, items, ink};
}

const byTop = (a, b) => a.y - b.y;

/**
 * Joins each whole with those that its ink reaches, or whose ink reaches it.
 * `reachOf(whole)` is never more than the gap between items.
 */
function gather(wholes, reachOf) {
  const touches = ({ink}, other) =>
    ink && overlaps(inflate(ink, reachOf(other)), other);
  const finished = [];
  let open = [];
  for (const whole of wholes.sort(byTop)) {
    const [near, apart] = [[], []];
    for (const other of open) {
      if (touches(whole, other) || touches(other, whole)) near.push(other);
      else
        (bottomOf(other) + ITEM_GAP > whole.y ? apart : finished).push(other);
    }
    open = [...apart, near.length > 0 ? joined([whole, ...near]) : whole];
  }
  return [...finished, ...open];
}

/**
 * What placing never pulls apart, from the top down: each item, and each
 * drawing, which is shapes that stand close together.
 */
export const wholesOf = (items) =>
  items
    .filter((item) => !liesOver(item))
    .map(wholeOf)
    .concat(gather(items.filter(liesOver).map(wholeOf), () => ITEM_GAP))
    .sort(byTop);

const reachTo = ({width, height}) =>
  width <= LABEL.width && height <= LABEL.height ? LABEL.reach : MARKING_REACH;

/** Like `wholesOf`, but a drawing also holds its labels and the items that it marks. */
export const markedWholesOf = (items) => gather(wholesOf(items), reachTo);
