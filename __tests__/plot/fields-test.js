import UPNG from 'upng-js';
import {readVariables} from '../../lib/algebra';
import {createGraph, frameOf, graphContent, paintGraph} from '../../lib/plot';
import {complexRows} from '../../lib/plot/fields/complex-rows';
import {graphFunctions} from '../../lib/plot/graphs/formulas';
import {finish} from '../../lib/work';

const BOX = {x: 0, y: 0, width: 200, height: 200};

function fieldOf(mode, latex, style = 'heat') {
  const graph = createGraph({mode, style, functions: [latex]});
  return {graph, ...finish(graphContent(graph, {}, frameOf(graph, BOX)))[0]};
}

function colorAt({graph, scale}, x, y) {
  const {across, down} = frameOf(graph, BOX);
  const [pixels] = UPNG.toRGBA8(
    UPNG.decode(finish(paintGraph(graph, {}, BOX, scale))),
  );
  const at = Math.floor(down(y)) * BOX.width + Math.floor(across(x));
  return [...new Uint8Array(pixels, 4 * at, 3)];
}

test.each([
  'z',
  '3+i',
  '(z^2-1)/(z^2+1)',
  'z^7-cz^{-2}',
  'e^{iz}-\\sin(1/z)',
  '\\sqrt{z}\\ln z',
  'z^z',
  '\\sqrt[3]{z}',
  '|z|+\\overline{z}',
  '\\log_2 z',
  '\\sum_{n=0}^{6}\\frac{z^n}{n!}',
  '\\prod_{k=1}^3(z-k)',
  '\\frac{d}{dz}z^3',
])('rows of %s agree with the careful evaluator', (latex) => {
  const [fn] = graphFunctions(
    latex,
    'complex',
    readVariables({c: '1+2i'}),
  ).branches;
  const xs = Float64Array.of(-1.5, 0.3, 2);
  const {rowAt} = complexRows(fn, xs);
  for (const im of [-0.7, 1.2]) {
    const row = rowAt(im);
    xs.forEach((re, at) => {
      const expected = fn.valueAt({re, im});
      expect(row.re[at]).toBeCloseTo(expected.re, 8);
      expect(row.im[at]).toBeCloseTo(expected.im, 8);
    });
  }
});

test.each([
  ['\\sin x\\cos y', {low: -1, high: 1, isOpenAbove: false}],
  ['e^{-x^2-y^2}', {low: 0, high: 1, isOpenAbove: false}],
  ['\\frac{1}{x^2+y^2}', {low: 0, isOpenAbove: true, isOpenBelow: false}],
  ['3', {low: 0, high: 6, levels: []}],
])('the scale of %s is %j', (latex, scale) => {
  expect(fieldOf('xyHeat', latex).scale).toMatchObject(scale);
});

test.each(['x\\pm y', 'x+y=1', '(x,y)'])('%s is no field', (latex) => {
  expect(fieldOf('xyHeat', latex).problem.code).toBe(
    'graph.notFunction.xyHeat',
  );
});

test('a heat map runs from violet to yellow, and is white where there is no value', () => {
  const field = fieldOf('xyHeat', '\\sqrt{5y}');
  expect(colorAt(field, 0, 4.99)).toEqual([253, 231, 37]);
  expect(colorAt(field, 0, 0.01)[1]).toBeLessThan(40);
  expect(colorAt(field, 0, -1)).toEqual([255, 255, 255]);
});

test.each([
  [1.5, 0, 0],
  [0, 1.5, 1],
  [0, -1.5, 2],
])('w = z at %d + %di is strongest in channel %d', (x, y, channel) => {
  const color = colorAt(fieldOf('complex', 'z'), x, y);
  expect(color.indexOf(Math.max(...color))).toBe(channel);
});

test.each([
  ['x^2+y^2', (x, y) => x * x + y * y],
  ['\\sqrt{16-x^2-y^2}', (x, y) => Math.sqrt(16 - x * x - y * y)],
  ['\\frac{1}{x-1}+y', (x, y) => 1 / (x - 1) + y],
])(
  'the contours of %s lie within half a unit of their levels',
  (latex, valueAt) => {
    const {graph, contours} = fieldOf('xyHeat', latex, 'contours');
    const half = (graph.xMax - graph.xMin) / BOX.width / 2;
    const points = contours.flatMap(({level, lines}) =>
      lines.flatMap((line) =>
        line.flatMap((x, at) => (at % 2 ? [] : {x, y: line[at + 1], level})),
      ),
    );
    function isAstray({x, y, level}) {
      const around = [-half, half].flatMap((by) => [
        valueAt(x + by, y),
        valueAt(x, y + by),
      ]);
      return new Set(around.map((value) => value >= level)).size === 1;
    }
    expect(points.length).toBeGreaterThan(500);
    expect(points.filter(isAstray)).toEqual([]);
  },
);
