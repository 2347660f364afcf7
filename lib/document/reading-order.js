// Boxes that overlap by no more than this still count as apart.
const TOLERANCE = 4;

const ROWS = {start: 'y', length: 'height'};
const COLUMNS = {start: 'x', length: 'width'};

/** Cuts items into groups wherever a clear gap runs right across them. */
function cut(items, {start, length}) {
  const groups = [];
  let end = -Infinity;
  for (const item of [...items].sort((a, b) => a[start] - b[start])) {
    if (item[start] >= end - TOLERANCE) groups.push([]);
    groups.at(-1).push(item);
    end = Math.max(end, item[start] + item[length]);
  }
  return groups;
}

/** Items as a person reads them: rows from the top, and in a row, columns from the left. */
export function readingOrder(items) {
  if (items.length < 2) return items;
  for (const direction of [ROWS, COLUMNS]) {
    const groups = cut(items, direction);
    if (groups.length > 1) return groups.flatMap(readingOrder);
  }
  return [...items].sort((a, b) => a.y - b.y || a.x - b.x);
}
