import svgpath from 'svgpath';
import {
  glyphOutline,
  markBounds,
  placeMarks,
  svgShapes,
  typesetFormula,
} from '../../lib/typeset';

function extentOf(d) {
  const points = [];
  svgpath(d)
    .abs()
    .iterate((segment) => {
      if ('LQC'.includes(segment[0])) points.push(segment.slice(-2));
    });
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => point[axis]));
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

test.each([
  ['Math-Italic', 'x'],
  ['Size2-Regular', '∑'],
  ['Serif-Regular', 'ffi'],
  ['Serif-Bold', 'Ж'],
])('the outline of %s %s fills its box', (font, char) => {
  const {d, box} = glyphOutline(font, char);
  expect(d).toMatch(/^M[MLCZ\d .-]+Z$/);
  extentOf(d).forEach((edge, at) =>
    expect(Math.abs(edge - box[at])).toBeLessThan(10),
  );
});

test('a glyph is drawn where its bounds say', () => {
  const mark = {
    type: 'glyph',
    font: 'Main-Regular',
    char: 'B',
    x: 30,
    y: 50,
    size: 20,
    color: '#222222',
  };
  const {x, y, width, height} = markBounds(mark);
  expect(extentOf(svgShapes([mark])[0].attributes.d)).toEqual(
    [x, y, x + width, y + height].map((edge) => expect.closeTo(edge, 0)),
  );
});

test('glyphs of one colour are one path, painted after their background', () => {
  const {marks} = typesetFormula('\\colorbox{yellow}{ab}+\\frac{c}{d}');
  expect(svgShapes(marks).map(({attributes}) => attributes.fill)).toEqual([
    '#ffff00',
    '#222222',
    '#222222',
  ]);
});

test.each([
  [{type: 'glyph', size: 10}, {size: 20}],
  [
    {type: 'text', size: 10, width: 5},
    {size: 20, width: 10},
  ],
  [
    {type: 'rule', width: 3, height: 4},
    {width: 6, height: 8},
  ],
  [
    {type: 'image', width: 3, height: 4},
    {width: 6, height: 8},
  ],
  [{type: 'path', scale: 1, strokeWidth: 3}, {scale: 2}],
])('placing %j scales and then moves a copy', (fields, scaled) => {
  const mark = Object.freeze({...fields, x: 1, y: 2});
  expect(placeMarks([mark], {x: 10, y: 20, scale: 2})).toEqual([
    {...mark, ...scaled, x: 12, y: 24},
  ]);
});
