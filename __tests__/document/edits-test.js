import {
  bringToFront,
  copyDocument,
  moveItems,
  removeItems,
  renameDocument,
  sendToBack,
} from '../../lib/document';
import {record, redo, startHistory, undo} from '../../lib/work';
import {block, documentOf, idsOf} from './fixtures';

const start = documentOf(
  block('a', 0, 0),
  block('b', 0, 100),
  block('c', 0, 200),
);

describe('edits', () => {
  test.each([
    [bringToFront, ['a'], 'b c a'],
    [bringToFront, ['b', 'a'], 'c a b'],
    [sendToBack, ['c'], 'c a b'],
    [sendToBack, ['c', 'b'], 'b c a'],
    [removeItems, ['a', 'c'], 'b'],
  ])('%p of %j paints %s', (edit, ids, expected) => {
    const {items} = edit(start, ids);
    const depths = items.map(({z}) => z);
    expect(idsOf(items)).toBe(expected);
    expect(depths).toEqual([...new Set(depths)].sort((a, b) => a - b));
    expect(idsOf(start.items)).toBe('a b c');
  });

  test('a move touches only the moved items', () => {
    const {items} = moveItems(start, ['a', 'c'], {x: 5, y: -7});
    expect(items.map(({x, y}) => [x, y])).toEqual([
      [5, -7],
      [0, 100],
      [5, 193],
    ]);
    expect(items[1]).toBe(start.items[1]);
  });

  test.each([
    ['  Week\n3 ', 'Week 3'],
    ['   ', 'Test'],
    ['😀'.repeat(130), '😀'.repeat(120)],
  ])('the title %j is tidied', (title, expected) => {
    expect(renameDocument(start, title).title).toBe(expected);
  });

  test('a copy has the same items under a new id', () => {
    const copy = copyDocument(start, 'Copy');
    expect(copy).toMatchObject({title: 'Copy', items: start.items});
    expect(copy.id).not.toBe(start.id);
  });
});

describe('history', () => {
  const nudge = (history) =>
    record(history, moveItems(history.present, ['a'], {x: 1, y: 0}));
  const repeat = (step, times, history) =>
    Array.from({length: times}).reduce((last) => step(last), history);
  const place = (history) => history.present.items[0].x;

  test('keeps the last 50 steps, both ways', () => {
    const undone = repeat(undo, 99, repeat(nudge, 60, startHistory(start)));
    expect(place(undone)).toBe(10);
    expect(place(repeat(redo, 99, undone))).toBe(60);
  });

  test('a new step drops what was undone', () => {
    expect(nudge(undo(nudge(startHistory(start)))).future).toEqual([]);
  });

  test.each([
    moveItems(start, ['a'], {x: 0, y: 0}),
    removeItems(start, ['missing']),
    renameDocument(start, 'Test'),
  ])('an edit that changes nothing is no step (%#)', (document) => {
    expect(record(startHistory(start), document).past).toEqual([]);
  });
});
