import {boundsOf, createItem, encloses, overlaps} from '../../lib/document';
import {grabAt} from '../../lib/screens/canvas/board/grabs';
import {tilesOf} from '../../lib/screens/canvas/board/tiles';
import {
  clearBox,
  fittedView,
  revealingView,
  seenBox,
  toCanvas,
  zoomedView,
} from '../../lib/screens/canvas/board/views';

const size = {width: 390, height: 788};
const view = {x: 0, y: 0, zoom: 1};

describe('views', () => {
  test.each([
    [2, 2],
    [100, 4],
    [0.01, 0.25],
  ])('zooming by %d gives %d, around the pointer', (factor, zoom) => {
    const pointer = {x: 120, y: 300};
    const zoomed = zoomedView(view, pointer, factor);
    expect(zoomed.zoom).toBe(zoom);
    expect(toCanvas(zoomed, pointer)).toEqual(pointer);
  });

  test('a phone opens fitted to the column, and a desktop at 100%', () => {
    const seen = seenBox(fittedView([], size), size);
    expect(encloses(seen, {x: 157, y: 0, width: 480, height: 0})).toBe(true);
    expect(seen.width).toBeLessThan(540);
    expect(fittedView([], {width: 1280, height: 744})).toEqual({
      x: 243,
      y: 20,
      zoom: 1,
    });
  });

  test.each([
    [200, 100],
    [200, 90000],
    [-900, -500],
    [9000, 9000],
  ])('fitting and revealing both find an item at %d, %d', (x, y) => {
    const item = {x, y, width: 100, height: 20};
    const fitted = fittedView([item], size, {x: -5000, y: 40000});
    expect(overlaps(clearBox(fitted, size), item)).toBe(true);
    expect(
      encloses(clearBox(revealingView(view, size, item), size), item),
    ).toBe(true);
  });
});

test('tiles cover what is seen of a huge item, and little more', () => {
  const item = {x: 0, y: 0, width: 480, height: 9000};
  const tiles = tilesOf(item, 4, {x: 100, y: 5000, width: 100, height: 200});
  const boxes = tiles.map(({left, top, ...rest}) => ({
    x: left,
    y: top,
    ...rest,
  }));
  const covered = boundsOf(boxes);
  expect(encloses(covered, {x: 400, y: 20000, width: 400, height: 800})).toBe(
    true,
  );
  expect(tiles.length * 256 * 256).toBe(covered.width * covered.height);
  expect(tiles.length).toBeLessThanOrEqual(15);
});

describe('what a drag takes hold of', () => {
  const text = createItem(
    'text',
    {markdown: 'Words'},
    {x: 0, y: 0, width: 380},
  );
  const formula = createItem('formula', {latex: 'x'}, {x: 100, y: 200});
  const items = [text, formula];

  test.each([
    ['a finger on a wide text', 'finger', 50, 10, [], undefined],
    ['a finger on a selected wide text', 'finger', 50, 10, [text], 'move'],
    ['a mouse on a wide text', 'mouse', 50, 10, [], 'move'],
    ['a finger beside a small formula', 'finger', 90, 204, [], 'move'],
    ['a mouse beside it', 'mouse', 90, 204, [], undefined],
    [
      'a finger on it, between its handles',
      'finger',
      104,
      204,
      [formula],
      'move',
    ],
    ['a finger on its handle', 'finger', 90, 190, [formula], 'resize'],
    ['the same spot in a group', 'finger', 90, 190, items, 'move'],
  ])('%s', (_, pointer, x, y, selected, mode) => {
    expect(
      grabAt({point: {x, y}, view, pointer}, {items, selected, size})?.mode,
    ).toBe(mode);
  });
});
