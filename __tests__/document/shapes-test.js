import {
  addBelow,
  addItems,
  createDocument,
  createItem,
  createShape,
  duplicateItems,
  encloses,
  endsOf,
  findItem,
  inflate,
  itemAt,
  itemPicture,
  replaceItem,
  resizeItem,
  reviseShape,
} from '../../lib/document';
import {markBounds} from '../../lib/typeset';

const TYPES = ['line', 'rect', 'ellipse', 'arrow', 'path'];
const BOX = [100, 100, 300, 200];
const LOOP = [0, 0, 50, 0, 100, 0, 100, 100, 0, 100, 0, 50, 0, 5];

const shapeOf = (type, points, style) =>
  createShape({
    type,
    points,
    stroke: '#ff1654',
    fill: null,
    strokeWidth: 4,
    ...style,
  });
const documentOf = (...items) => addItems(createDocument({}), items);
const formulaAt = (x, y) => createItem('formula', {latex: 'x=2'}, {x, y});

test.each([
  ...TYPES.map((type) => [type, [300, 100, 100, 200]]),
  ['arrow', [0, 0, 200, 0]],
  ['ellipse', [0, 0, 0, 90]],
  ['path', [7, 7]],
  ['path', LOOP],
])('a %s through %j is a plain path inside its box', (type, points) => {
  const shape = shapeOf(type, points, {strokeWidth: 20});
  const [mark] = itemPicture(shape).marks;
  expect(mark.d).toMatch(/^M[MLCZ\d ,.-]+$/);
  expect(
    encloses(inflate({...shape, x: 0, y: 0}, 0.05), markBounds(mark)),
  ).toBe(true);
});

test.each([
  ['ellipse', null, [200, 150], false],
  ['ellipse', null, [200, 101], true],
  ['ellipse', '#ff1654', [200, 150], true],
  ['ellipse', '#ff1654', [102, 102], false],
  ['rect', null, [200, 150], false],
  ['rect', null, [100, 150], true],
  ['line', null, [200, 150], true],
  ['line', '#ff1654', [280, 120], false],
])('a %s filled with %s is hit at %j: %s', (type, fill, [x, y], isHit) => {
  expect(itemAt([shapeOf(type, BOX, {fill})], {x, y}) !== null).toBe(isHit);
});

test('only a stroke that closes is filled', () => {
  const fillOf = (points) =>
    itemPicture(shapeOf('path', points, {fill: '#ff1654'})).marks[0].fill;
  expect([fillOf(LOOP), fillOf(LOOP.slice(0, 10))]).toEqual(['#ff1654', null]);
});

test.each(['rect', 'ellipse', 'path'])(
  'a resized %s keeps its line and its far corner',
  (type) => {
    const resized = resizeItem(
      shapeOf(type, BOX),
      {width: 54, height: 304},
      {x: 0, y: 0},
    );
    expect(resized).toMatchObject({
      x: 248,
      y: -102,
      width: 54,
      height: 304,
      payload: {strokeWidth: 4},
    });
  },
);

test('a wider arrow keeps its ends', () => {
  const wider = reviseShape(shapeOf('arrow', BOX), {strokeWidth: 20});
  expect(endsOf(wider)).toEqual([
    {x: 100, y: 100},
    {x: 300, y: 200},
  ]);
});

test('a shape that grows or is duplicated pushes nothing', () => {
  const ring = shapeOf('ellipse', BOX);
  const below = formulaAt(150, 220);
  const document = documentOf(ring, below);
  const grown = replaceItem(
    document,
    resizeItem(ring, {width: 200, height: 300}),
  );
  for (const edited of [grown, duplicateItems(document, [ring.id])])
    expect(findItem(edited, below.id).y).toBe(220);
});

test('an answer that is pushed down takes its ring and arrow along', () => {
  const staying = [
    formulaAt(185, 100),
    shapeOf('ellipse', [170, 90, 250, 125]),
  ];
  const going = [
    formulaAt(185, 140),
    shapeOf('ellipse', [170, 132, 250, 165]),
    shapeOf('arrow', [400, 125, 262, 148]),
  ];
  const before = documentOf(...staying, ...going);
  const after = addBelow(before, staying[0].id, formulaAt(0, 0));
  const drops = before.items.map(({id, y}) =>
    Math.round(findItem(after, id).y - y),
  );
  expect(drops).toEqual([0, 0, drops[2], drops[2], drops[2]]);
  expect(drops[2]).toBeGreaterThan(0);
});
