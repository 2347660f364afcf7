import {range} from 'd3-array';
import {createShape, markedWholesOf} from '../../lib/document';

const dash = (x, y) =>
  createShape({type: 'line', points: [x, y, x + 10, y], strokeWidth: 2});

test('5,000 strokes make a drawing for each block of them', () => {
  const strokes = range(5000).map((at) =>
    dash(
      20 * (at % 25),
      20 * Math.floor(at / 25) + 100 * Math.floor(at / 1000),
    ),
  );
  expect(markedWholesOf(strokes).map(({items}) => items.length)).toEqual(
    Array(5).fill(1000),
  );
});
