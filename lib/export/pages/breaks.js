import {bottomOf, itemPicture, markedWholesOf} from '../../document';

const ROUNDING = 1e-6;

// A piece is what a page takes whole: an item, or one line of a text.
const wholeItem = (item) => ({
  item,
  top: item.y,
  bottom: item.y + item.height,
  whole: true,
});

// These outlast the pictures, of which a long document has too many to keep.
const keptLines = new WeakMap();

function linesOf(item) {
  if (!keptLines.has(item.payload))
    keptLines.set(item.payload, itemPicture(item).lines);
  const tops = keptLines
    .get(item.payload)
    .slice(1)
    .map(({top}) => item.y + top);
  return [item.y, ...tops].map((top, index) => ({
    item,
    top,
    bottom: tops[index] ?? item.y + item.height,
    whole: false,
  }));
}

const isHeading = ({item}) =>
  item.kind === 'text' && /^#+ [^\n]*$/.test(item.payload.markdown);

const byTop = (a, b) => a.top - b.top;

/** The gaps from `from` to `limit` that run clear across the page, from the top down. */
function gapsIn(pieces, from, limit) {
  const gaps = [];
  let reach = -Infinity;
  pieces.forEach((piece, index) => {
    reach = Math.max(reach, piece.bottom);
    const isClear = reach <= (pieces[index + 1]?.top ?? Infinity);
    if (isClear && reach >= from && reach <= limit && !isHeading(piece))
      gaps.push(reach);
  });
  return gaps;
}

const drawingsIn = (items) =>
  items.some(({kind}) => kind === 'shape')
    ? markedWholesOf(items).filter(({ink}) => ink)
    : [];

/** The lowest gap, and if possible one that cuts no drawing from its labels. */
function bestGap(gaps, drawings) {
  const cutsNone = (gap) =>
    drawings.every(
      (drawing) => gap <= drawing.y || gap >= bottomOf(drawing) - ROUNDING,
    );
  return gaps.findLast(cutsNone) ?? gaps.at(-1);
}

/**
 * Yields the items as pages `height` units tall, each a list of pieces. A page
 * starts at its first piece, so an empty stretch makes no page. Only a text
 * that crosses the end of a page is typeset.
 */
export function* breakIntoPages(items, height) {
  const waiting = items.map(wholeItem).sort(byTop).reverse();
  const drawings = drawingsIn(items);
  let pieces = [];
  while (pieces.length + waiting.length > 0) {
    const top = Math.min(
      pieces[0]?.top ?? Infinity,
      waiting.at(-1)?.top ?? Infinity,
    );
    const takeUpTo = (taken, limit) => {
      while (waiting.at(-1)?.top < limit) taken.push(waiting.pop());
      const mustSplit = ({item, whole, bottom}) =>
        whole && bottom > limit && item.kind === 'text';
      return taken
        .flatMap((piece) => (mustSplit(piece) ? linesOf(piece.item) : piece))
        .sort(byTop);
    };
    pieces = takeUpTo(pieces, top + height);

    // A piece taller than a page gets a longer one, which is then shrunk.
    const limit = Math.max(top + height, pieces[0].bottom);
    pieces = takeUpTo(pieces, limit);

    // Where columns leave no common gap, each breaks on its own.
    const isLast =
      waiting.length === 0 && pieces.every(({bottom}) => bottom <= limit);
    const end = isLast
      ? limit
      : (bestGap(gapsIn(pieces, top + height / 4, limit), drawings) ?? limit);
    yield pieces.filter(({bottom}) => bottom <= end);
    pieces = pieces.filter(({bottom}) => bottom > end);
  }
}
