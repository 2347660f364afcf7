import fc from 'fast-check';
import {
  SHEET,
  addBelow,
  addInView,
  appendBlocks,
  bottomOf,
  createItem,
  documentFromBlocks,
  duplicateItems,
  itemPicture,
  readingOrder,
  reviseItem,
  rightOf,
} from '../../lib/document';
import {finish} from '../../lib/work';
import {anyOverlap, block, documentOf, topsOf} from './fixtures';

const LEFT = SHEET.columnX;
const RIGHT = LEFT + SHEET.columnWidth;
const column = (...tops) =>
  documentOf(...tops.map((y, index) => block('abcdefgh'[index], LEFT, y)));
const fresh = block('new', 0, 0);

describe('a new item in view', () => {
  const view = {x: 100, y: 0, width: 600, height: 450};

  test.each([
    ['starts an empty sheet', [], {new: 48}],
    ['follows what is there', [48, 144], {new: 240}],
    [
      'follows the last item, just out of view',
      [48, 144, 240, 336],
      {new: 432},
    ],
    ['fills a gap', [48, 300, 396, 492], {new: 144, b: 300}],
    [
      'has room made in a full view',
      [48, 144, 240, 336, 432, 528],
      {b: 144, new: 240, c: 336, f: 624},
    ],
  ])('%s', (_, tops, expected) => {
    const document = addInView(column(...tops), fresh, view);
    expect(topsOf(document)).toMatchObject(expected);
    expect(document.items.at(-1).x).toBe(LEFT);
  });

  test('follows the one that was just added to a full view', () => {
    const full = column(48, 144, 240, 336, 432, 528);
    const once = addInView(full, fresh, view);
    const twice = addInView(once, block('next', 0, 0), view);
    expect(topsOf(twice)).toMatchObject({new: 240, next: 336, c: 432});
  });

  test('lands on the board when the column is out of view', () => {
    const {items} = addInView(column(48), fresh, {...view, x: 2000, y: 900});
    expect(items[1]).toMatchObject({x: 2024, y: 924});
  });

  test('never covers another', () => {
    const within = (min, max) => fc.integer({min, max});
    const step = fc.record({
      x: within(-300, 700),
      y: within(-100, 700),
      width: within(64, 480),
      height: within(64, 300),
    });
    const add = (document, {x, y, width, height}, index) =>
      addInView(document, block(index, 0, 0, width, height), {...view, x, y});
    fc.assert(
      fc.property(fc.array(step, {minLength: 12, maxLength: 20}), (steps) => {
        expect(anyOverlap(steps.reduce(add, column()))).toBe(false);
      }),
      {seed: 1},
    );
  });
});

describe('making room', () => {
  test('an answer pushes down what it would cover, keeping the gaps', () => {
    const document = documentOf(
      ...column(0, 96, 400).items,
      block('beside', 700, 96),
    );
    expect(topsOf(addBelow(document, 'a', fresh))).toEqual({
      a: 0,
      new: 96,
      b: 192,
      c: 496,
      beside: 96,
    });
  });

  test('an answer that fits moves nothing', () => {
    expect(topsOf(addBelow(column(0, 300), 'a', fresh))).toEqual({
      a: 0,
      new: 96,
      b: 300,
    });
  });

  test('copies go below their originals, as a group', () => {
    const {items} = duplicateItems(column(0, 96, 192), ['a', 'b']);
    expect(items.map(({y}) => y)).toEqual([0, 96, 384, 192, 288]);
    expect(new Set(items.map(({id}) => id)).size).toBe(5);
  });

  test('an item that grows keeps the gap below it', () => {
    const text = createItem('text', {markdown: 'One'}, {x: LEFT, y: 0});
    const document = documentOf(text, block('next', LEFT, text.height + 8));
    const {items} = reviseItem(document, text.id, {markdown: 'One\n\nTwo'});
    expect(items[0].height).toBeGreaterThan(text.height);
    expect(items[1].y - bottomOf(items[0])).toBeCloseTo(8);
  });
});

describe('imported blocks', () => {
  const blocks = [
    {kind: 'text', markdown: '# Exercise'},
    {kind: 'formula', latex: 'x^2=4', label: '(a)', depth: 1, gap: 75},
    {kind: 'formula', latex: `y=${'a_1x+'.repeat(40)}1`, number: '(1)'},
    {kind: 'formula', latex: `\\frac{${'a+'.repeat(40)}1}{2}`},
    {kind: 'figure', name: 'plot.png', caption: 'A plot'},
    {kind: 'text', markdown: 'Deep. '.repeat(50), depth: 40},
  ];
  const document = documentFromBlocks({title: 'Sheet', blocks});
  const [, question, broken, shrunk] = document.items;

  test('stand in the column, in order and apart', () => {
    const twice = finish(appendBlocks(document, blocks));
    expect(twice.items).toHaveLength(12);
    expect(readingOrder(twice.items)).toEqual(twice.items);
    expect(anyOverlap(twice)).toBe(false);
    for (const item of twice.items) {
      expect(item.x).toBeGreaterThanOrEqual(LEFT);
      expect(rightOf(item)).toBeLessThan(RIGHT + 0.01);
    }
  });

  test('keep the room left for an answer', () => {
    expect(broken.y - bottomOf(question)).toBeGreaterThan(100);
  });

  test('break a long formula where they can, and else shrink it', () => {
    const typeSize = (item) =>
      itemPicture(item).marks.find(({size}) => size).size;
    expect(typeSize(broken)).toBeGreaterThan(16);
    expect(broken.height).toBeGreaterThan(2 * question.height);
    expect(typeSize(shrunk)).toBeLessThan(10);
  });
});
