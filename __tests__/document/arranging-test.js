import {readingOrder, snapBox} from '../../lib/document';
import {block, idsOf} from './fixtures';

test.each([
  ['down a column', [block('b', 0, 100), block('a', 50, 0)], 'a b'],
  [
    'along a row that is not level',
    [block('b', 200, 0), block('a', 0, 10), block('c', 0, 100)],
    'a b c',
  ],
  [
    'down beside a tall picture',
    [block('c', 200, 0, 100, 200), block('b', 0, 110), block('a', 0, 10)],
    'a b c',
  ],
  ['from the top of a pile', [block('b', 0, 20), block('a', 20, 0)], 'a b'],
])('reading goes %s', (_, items, expected) => {
  expect(idsOf(readingOrder(items))).toBe(expected);
});

test.each([
  ['the left of the column', {x: 160, y: 0}, {x: {shift: -3, line: 157}}],
  ['the middle of the sheet', {x: 370, y: 0}, {x: {shift: 2, line: 397}}],
  ['the right of a neighbour', {x: 948, y: 0}, {x: {shift: 2, line: 1000}}],
  ['the top of a neighbour', {x: 0, y: 504}, {y: {shift: -4, line: 500}}],
  [
    'nothing out of reach',
    {x: 910, y: 490},
    {x: {shift: 0, line: null}, y: {shift: 0, line: null}},
  ],
])('a box snaps to %s', (_, place, expected) => {
  const box = {...place, width: 50, height: 20};
  expect(snapBox(box, [block('a', 900, 500)], 6)).toMatchObject(expected);
});
