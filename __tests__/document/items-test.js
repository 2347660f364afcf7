import {
  bottomOf,
  createItem,
  itemAt,
  itemPicture,
  resizeItem,
  reviseItem,
  rightOf,
} from '../../lib/document';
import {block, documentOf} from './fixtures';

const glyphsOf = (item) =>
  itemPicture(item).marks.filter(({type}) => type === 'glyph');
const spelling = (item) =>
  glyphsOf(item)
    .sort((a, b) => a.x - b.x)
    .map(({char}) => char)
    .join('');

describe('a formula', () => {
  const lastResult = {latex: '=4', value: [4, 0], angleUnit: null};
  const formula = createItem(
    'formula',
    {latex: '2+2', lastResult},
    {x: 50, y: 60},
  );

  test('has its label before it, and its result and number after it', () => {
    const item = createItem('formula', {
      ...formula.payload,
      label: '(a)',
      number: '(7)',
    });
    expect(spelling(item)).toBe('(a)2+2=4(7)');
    expect(new Set(glyphsOf(item).map(({y}) => y.toFixed(1))).size).toBe(1);
  });

  test.each([
    [{latex: '2+3'}, null],
    [{scale: 2}, lastResult],
  ])('after %j has the result %j', (changes, expected) => {
    const {items} = reviseItem(documentOf(formula), formula.id, changes);
    expect(items[0].payload.lastResult).toEqual(expected);
  });

  test('scales in proportion, away from the opposite corner', () => {
    const resized = resizeItem(
      formula,
      {width: 2 * formula.width, height: 1},
      {x: 0, y: 0},
    );
    expect(resized.height).toBeCloseTo(2 * formula.height);
    expect(rightOf(resized)).toBeCloseTo(rightOf(formula));
    expect(bottomOf(resized)).toBeCloseTo(bottomOf(formula));
  });

  test('keeps its picture when moved', () => {
    expect(itemPicture({...formula, x: 0})).toBe(itemPicture(formula));
  });
});

test('a text rewraps when resized, and its earlier self is untouched', () => {
  const text = createItem('text', {markdown: 'Some words to wrap. '.repeat(8)});
  const narrow = resizeItem(text, {width: 200, height: 1}, {x: 1, y: 0});
  expect(narrow).toMatchObject({width: 200, y: text.y});
  expect(narrow.height).toBeGreaterThan(1.5 * text.height);
  expect(itemPicture(text).width).toBe(480);
});

test.each([
  [
    'formula',
    {latex: '\\frac{a}{b}', scale: 1.5, number: '(1)', wrapWidth: 300},
  ],
  ['text', {markdown: '# Title\n\nLet $x$ be small.', fontSize: 20}],
  ['figure', {caption: 'A long caption. '.repeat(9)}],
])('a stored %s draws as it did, at its stored size', (kind, payload) => {
  const item = createItem(kind, payload);
  const picture = itemPicture(JSON.parse(JSON.stringify(item)));
  expect(picture.marks).toEqual(itemPicture(item).marks);
  expect(picture).toMatchObject({width: item.width, height: item.height});
});

test.each([
  [{x: 10, y: 10}, 'under'],
  [{x: 60, y: 60}, 'over'],
  [{x: 45, y: 60}, 'under'],
  [{x: 155, y: 60}, 'over'],
  [{x: 170, y: 60}, undefined],
])('the item at %j is %s', (point, expected) => {
  const items = [block('under', 0, 0), block('over', 50, 50)];
  expect(itemAt(items, point, 10)?.id).toBe(expected);
});
