import {
  bottomOf,
  boundsOf,
  encloses,
  overlaps,
  overlapsAcross,
  rightOf,
} from './boxes';
import {liesOver, wholesOf} from './drawings';
import {addItems, findItem, findItems, moveItems} from './edits';
import {newId} from './ids';
import {withPayload} from './items';
import {INDENT, ITEM_GAP, SHEET, isOnSheet} from './sheet';

const ROUNDING = 1e-6;

const columnLeft = (item) =>
  SHEET.columnX + (item.kind === 'formula' ? INDENT : 0);

/** Where the next item goes, below all that is on the sheet. */
export function endOfSheet({items}) {
  const used = boundsOf(items.filter(isOnSheet));
  return Math.max(used ? bottomOf(used) + ITEM_GAP : 0, SHEET.top);
}

/**
 * Pushes down what `box` would cover, with all that stands under it, so that
 * the gaps between them are kept. What already touched `source` stays with it.
 */
function makeRoom(document, box, source) {
  const pushFor = (item) => {
    if (bottomOf(item) <= box.y || !overlapsAcross(item, box)) return 0;
    const gapBefore = item.y - bottomOf(source);
    const gap = gapBefore < 0 ? ITEM_GAP : Math.min(gapBefore, ITEM_GAP);
    return bottomOf(box) + gap - item.y;
  };

  const pushed = [];
  let lane = null;
  let distance = 0;
  const top = Math.min(box.y, bottomOf(source));
  const mayMove = (item) => bottomOf(item) > top && !overlaps(item, source);
  for (const whole of wholesOf(document.items.filter(mayMove))) {
    const push = pushFor(whole);
    if (push > ROUNDING || (lane && overlapsAcross(whole, lane))) {
      whole.items.forEach(({id}) => pushed.push(id));
      lane = boundsOf([lane ?? whole, whole]);
      distance = Math.max(distance, push);
    }
  }
  return moveItems(document, pushed, {x: 0, y: distance});
}

/** The first y, from `top` downwards, at which this height clears a sorted lane. */
function firstFreeTop(lane, top, height) {
  let y = top;
  for (const item of lane) {
    if (item.y >= y + height + ITEM_GAP) break;
    y = Math.max(y, bottomOf(item) + ITEM_GAP);
  }
  return y;
}

export const addAtEnd = (document, item) =>
  addItems(document, [{...item, x: columnLeft(item), y: endOfSheet(document)}]);

/** Where across the view a new item goes, and the items that it must clear there. */
function laneInView(items, item, view) {
  const inColumn = columnLeft(item);
  const showsColumn = inColumn >= view.x && inColumn < rightOf(view) - INDENT;
  const x = showsColumn ? inColumn : view.x + ITEM_GAP;
  const column = {x: SHEET.columnX, width: SHEET.columnWidth};
  const isInLane = (other) =>
    overlapsAcross(other, {x, width: item.width}) ||
    (showsColumn && overlapsAcross(other, column));
  return {x, lane: wholesOf(items.filter(isInLane))};
}

/**
 * Adds an item on free space in `view`: after what is there or else in a gap,
 * and in the column if that shows. A full view has room made under the newest
 * item, so that several keep their order, or else in its middle.
 */
export function addInView(document, item, view) {
  const {x, lane} = laneInView(document.items, item, view);
  const addAt = (y) => addItems(document, [{...item, x, y}]);
  const top = Math.max(view.y + ITEM_GAP, SHEET.top);
  const inFirstGap = firstFreeTop(lane, top, item.height);
  const seen = lane.filter((other) => overlaps(other, view));
  if (seen.length === 0) return addAt(inFirstGap);

  const afterSeen = firstFreeTop(lane, bottomOf(boundsOf(seen)), item.height);
  const fits = (y) => y + item.height <= bottomOf(view);
  if (fits(afterSeen) || seen.at(-1) === lane.at(-1)) return addAt(afterSeen);
  if (fits(inFirstGap)) return addAt(inFirstGap);

  const middle = view.y + view.height / 2;
  const newest = document.items.at(-1);
  const source =
    seen.find(({items}) => items.includes(newest)) ??
    seen.findLast((other) => other.y <= middle) ??
    seen[0];
  return insertUnder(document, source, [{...item, x}]);
}

/** Adds items, as a group, right under `source`. */
function insertUnder(document, source, items) {
  const drop = bottomOf(source) + ITEM_GAP - boundsOf(items).y;
  const placed = items.map((item) => ({...item, y: item.y + drop}));
  return addItems(makeRoom(document, boundsOf(placed), source), placed);
}

/** Adds an item, such as an answer, below its source. */
export function addBelow(document, sourceId, item) {
  const source = findItem(document, sourceId);
  if (!source) return addAtEnd(document, item);
  const indent =
    source.kind === 'text' || source.x === columnLeft(source)
      ? columnLeft(item) - columnLeft(source)
      : 0;
  return insertUnder(document, source, [{...item, x: source.x + indent}]);
}

/** The copies are the document's last items: below the originals, or just aside of shapes. */
export function duplicateItems(document, ids) {
  const originals = findItems(document, ids);
  if (originals.length === 0) return document;
  const copies = originals.map((item) => ({...item, id: newId()}));
  if (!originals.every(liesOver))
    return insertUnder(document, boundsOf(originals), copies);
  const aside = (copy) => ({
    ...copy,
    x: copy.x + SHEET.grid,
    y: copy.y + SHEET.grid,
  });
  return addItems(document, copies.map(aside));
}

/** Whether an item can take another's place with no room being made. */
function fitsInPlace({items}, original, replacement) {
  if (liesOver(replacement) || encloses(original, replacement)) return true;
  const isCovered = (item) =>
    overlaps(item, replacement) && !overlaps(item, original);
  return bottomOf(replacement) <= bottomOf(original) && !items.some(isCovered);
}

/** Puts an item in place of the one with its id, making room if it has grown. */
export function replaceItem(document, replacement) {
  const original = findItem(document, replacement.id);
  // What stood under the original stays under it, even if it is now narrower.
  const {x, width} =
    replacement.height > original.height
      ? boundsOf([original, replacement])
      : replacement;
  const {items} = fitsInPlace(document, original, replacement)
    ? document
    : makeRoom(document, {...replacement, x, width}, original);
  return {
    ...document,
    items: items.map((item) => (item === original ? replacement : item)),
  };
}

/** Changes fields of an item's payload. */
export function reviseItem(document, id, changes) {
  const item = findItem(document, id);
  const isSame = ([field, value]) => item.payload[field] === value;
  if (!item || Object.entries(changes).every(isSame)) return document;
  return replaceItem(document, withPayload(item, changes));
}
