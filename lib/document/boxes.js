// A box is {x, y, width, height}, so every item is one.

export const rightOf = (box) => box.x + box.width;

export const bottomOf = (box) => box.y + box.height;

export const overlapsAcross = (a, b) => a.x < rightOf(b) && b.x < rightOf(a);

export const overlaps = (a, b) =>
  a.y < bottomOf(b) && b.y < bottomOf(a) && overlapsAcross(a, b);

export const contains = (box, {x, y}) =>
  y >= box.y && y <= bottomOf(box) && x >= box.x && x <= rightOf(box);

export const encloses = (outer, inner) =>
  contains(outer, inner) &&
  contains(outer, {x: rightOf(inner), y: bottomOf(inner)});

export const inflate = ({x, y, width, height}, by) => ({
  x: x - by,
  y: y - by,
  width: width + 2 * by,
  height: height + 2 * by,
});

/** The smallest box around all of these, or null for none. */
export function boundsOf(boxes) {
  if (boxes.length === 0) return null;
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const box of boxes) {
    left = Math.min(left, box.x);
    top = Math.min(top, box.y);
    right = Math.max(right, rightOf(box));
    bottom = Math.max(bottom, bottomOf(box));
  }
  return {x: left, y: top, width: right - left, height: bottom - top};
}
