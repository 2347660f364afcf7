// On Android every Svg is a bitmap of its layout size, so a large picture is
// cut into tiles, and only those near the view are mounted.

const TILE = 256;
const WIDEST_UNCUT = 512;
// Smoothed edges and italics may stand a little outside a picture's box.
const BLEED = 2;

function spans(length, step, from, to) {
  const found = [];
  const first = Math.max(0, Math.floor((from + BLEED) / step)) * step;
  for (let start = first; start < Math.min(length, to + BLEED); start += step) {
    found.push({start: start - BLEED, length: Math.min(step, length - start)});
  }
  return found;
}

/** The tiles of an item that touch `area`, in pixels from the item's corner. */
export function tilesOf(item, zoom, area) {
  const width = Math.ceil(item.width * zoom) + 2 * BLEED;
  const height = Math.ceil(item.height * zoom) + 2 * BLEED;
  const left = (area.x - item.x) * zoom;
  const top = (area.y - item.y) * zoom;
  const step = width > WIDEST_UNCUT ? TILE : width;
  const columns = spans(width, step, left, left + area.width * zoom);
  return spans(height, TILE, top, top + area.height * zoom).flatMap((row) =>
    columns.map((column) => ({
      left: column.start,
      top: row.start,
      width: column.length,
      height: row.length,
    })),
  );
}
