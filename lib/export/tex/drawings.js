import {boundsOf, inflate, overlaps} from '../../document';

// An arrow that stops this short of an item still points at it.
const REACH = 4;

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
      for (const other of loose) {
        const isMarked =
          (member.kind === 'shape' || other.kind === 'shape') &&
          overlaps(reach, other);
        if (isMarked && loose.delete(other)) members.push(other);
      }
    }
    drawings.push({kind: 'drawing', items: members, ...boundsOf(members)});
  }
  return [...loose, ...drawings];
}
