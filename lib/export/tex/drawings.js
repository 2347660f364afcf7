import {boundsOf, inflate, overlaps} from '../../document';

// An arrow that stops this short of an item still points at it.
const REACH = 4;

// A finger leaves this much between the strokes of one drawing.
const REACH_TO_SHAPES = 24;

/**
 * Replaces shapes that touch, and the items that they mark, with one
 * `{kind: 'drawing', items}` each, which has their box.
 */
export function withDrawings(items) {
  const loose = new Set(items);
  const drawings = [];
  for (const first of items) {
    if (first.kind !== 'shape' || !loose.delete(first)) continue;
    const members = [first];
    for (const member of members) {
      const reach = inflate(member, REACH);
      const reachToShapes =
        member.kind === 'shape' ? inflate(member, REACH_TO_SHAPES) : reach;
      for (const other of loose) {
        const isMarked =
          other.kind === 'shape'
            ? overlaps(reachToShapes, other)
            : member.kind === 'shape' && overlaps(reach, other);
        if (isMarked && loose.delete(other)) members.push(other);
      }
    }
    drawings.push({kind: 'drawing', items: members, ...boundsOf(members)});
  }
  return [...loose, ...drawings];
}
