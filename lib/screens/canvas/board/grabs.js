import {minIndex} from 'd3-array';
import {
  boundsOf,
  contains,
  endsOf,
  itemAt,
  overlaps,
  sizingOf,
} from '../../../document';
import {DRAWN_MARGIN, seenBox, toCanvas} from './views';

/** Pixels between a selected item and its frame. */
export const FRAME_GAP = 8;

export const CORNERS = [
  {name: 'top-left', x: 0, y: 0},
  {name: 'top-right', x: 1, y: 0},
  {name: 'bottom-left', x: 0, y: 1},
  {name: 'bottom-right', x: 1, y: 1},
];

// How far, in pixels, a press may miss.
const REACH = {
  finger: {item: 16, handle: 24},
  mouse: {item: 4, handle: 10},
};
// A text that covers this much of the board's width leaves no board to pan by.
const WIDE_SHARE = 0.6;
const COLUMN_KINDS = ['text', 'figure'];

/** The item under a press: {point, view, pointer: 'finger' or 'mouse'}. */
export const pressedItem = (items, {point, view, pointer}) =>
  itemAt(items, toCanvas(view, point), REACH[pointer].item / view.zoom);

function pressedCorner(item, {point, view, pointer}) {
  const pressed = toCanvas(view, point);
  // A small item lies wholly within reach of its handles, and must still move.
  if (contains(item, pressed)) return null;
  const gap = FRAME_GAP / view.zoom;
  const distance = (corner) =>
    Math.hypot(
      item.x - gap + corner.x * (item.width + 2 * gap) - pressed.x,
      item.y - gap + corner.y * (item.height + 2 * gap) - pressed.y,
    );
  const [nearest] = [...CORNERS].sort((a, b) => distance(a) - distance(b));
  return distance(nearest) * view.zoom <= REACH[pointer].handle
    ? nearest
    : null;
}

function cornerGrab(item, press) {
  const corner = pressedCorner(item, press);
  return (
    corner && {
      mode: 'resize',
      box: boundsOf([item]),
      corner,
      sizing: sizingOf(item),
    }
  );
}

function endGrab(ends, {point, view, pointer}) {
  const pixelsApart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) * view.zoom;
  const distances = ends.map((end) => pixelsApart(end, toCanvas(view, point)));
  const index = minIndex(distances);
  // The middle of a short line must still move it.
  const reach = Math.min(REACH[pointer].handle, pixelsApart(...ends) / 3);
  if (distances[index] > reach) return null;
  return {
    mode: 'end',
    box: {...ends[index], width: 0, height: 0},
    index,
    zoom: view.zoom,
  };
}

function handleGrab(item, press) {
  const ends = endsOf(item);
  const grab = ends ? endGrab(ends, press) : cornerGrab(item, press);
  return grab && {...grab, ids: [item.id], reshapes: true};
}

/** What dragging from a press would take hold of; null is the board, which pans. */
export function grabAt(press, {items, selected, size, isExtending}) {
  const {view, point, pointer} = press;
  const handle = selected.length === 1 && handleGrab(selected[0], press);
  if (handle) return handle;

  // Once selected, a hollow shape is held anywhere within its frame.
  const isAround = (framed) =>
    framed.kind === 'shape' &&
    !endsOf(framed) &&
    contains(framed, toCanvas(view, point));
  const item = selected.find(isAround) ?? pressedItem(items, press);
  if (!item) {
    const box = {...toCanvas(view, point), width: 0, height: 0};
    return isExtending && pointer === 'mouse' ? {mode: 'marquee', box} : null;
  }

  const isSelected = selected.includes(item);
  const isWide =
    COLUMN_KINDS.includes(item.kind) &&
    item.width * view.zoom > WIDE_SHARE * Math.min(size.width, size.height);
  if (pointer === 'finger' && isWide && !isSelected) return null;

  const moved = new Set(isSelected ? selected : [item]);
  const seen = seenBox(view, size);
  return {
    mode: 'move',
    ids: [...moved].map(({id}) => id),
    box: boundsOf([...moved]),
    area: seenBox(view, size, DRAWN_MARGIN),
    neighbours: items
      .filter((other) => overlaps(other, seen) && !moved.has(other))
      .map((other) => boundsOf([other])),
  };
}
