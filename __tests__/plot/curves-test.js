import {extent} from 'd3-array';
import {createGraph, frameOf, graphContent} from '../../lib/plot';
import {finish} from '../../lib/work';

const BOX = {x: 0, y: 0, width: 400, height: 400};

function contentOf(functions, fields, variables = {}) {
  const graph = createGraph({functions, ...fields});
  return finish(graphContent(graph, variables, frameOf(graph, BOX)));
}

const pointsOf = (line) =>
  line.flatMap((x, at) => (at % 2 ? [] : [{x, y: line[at + 1]}]));

/** The pieces of a curve that show between y = -5 and 5. */
const piecesOf = (latex, fields) =>
  contentOf([latex], fields)[0]
    .lines.map(pointsOf)
    .filter((points) => {
      const [low, high] = extent(points, ({y}) => y);
      return low <= 5 && high >= -5;
    });

const near = (values) => values.map((value) => expect.closeTo(value, 1));
const HALF_PI = Math.PI / 2;

test.each([
  ['\\frac{2}{3x-1}', [1 / 3]],
  ['\\frac{1}{x-1}', [1]],
  ['\\frac{-1}{x}', [0]],
  ['\\frac{1}{x^2}', [0]],
  ['\\frac{0.0001}{x-0.77}', [0.77]],
  ['\\frac{1}{x^2-2}', [-Math.SQRT2, Math.SQRT2]],
  ['\\tan x', [-3, -1, 1, 3].map((odd) => odd * HALF_PI)],
  ['\\lfloor x\\rfloor', [-4, -3, -2, -1, 0, 1, 2, 3, 4]],
  ['\\operatorname{sgn}x', [0]],
  ['\\frac{|x-1|}{x-1}', [1]],
  ['\\arctan\\frac1x', [0]],
  ['e^{1/x}', [0]],
  ['\\begin{cases}x&x<1\\\\x+0.2&x\\ge1\\end{cases}', [1]],
  ['\\sqrt[3]{x-1}', []],
  ['1000x', []],
  ['\\tanh(5000x)', []],
  ['|x|', []],
])('%s breaks at %j, and only there', (latex, breaks) => {
  const spans = piecesOf(latex).map((points) => extent(points, ({x}) => x));
  expect(spans).toHaveLength(breaks.length + 1);
  breaks.forEach((x, at) => {
    expect(spans[at][1]).toBeLessThan(x + 1e-9);
    expect(spans[at + 1][0]).toBeGreaterThan(x - 1e-9);
  });
});

test('each side of a pole keeps its sign', () => {
  const [left, right] = piecesOf('\\frac{1}{x-1}');
  expect(left.filter(({y}) => y > 0)).toEqual([]);
  expect(right.filter(({y}) => y < 0)).toEqual([]);
});

test.each([
  ['\\sqrt{1-x^2}', [-1, 1], [0, 1]],
  ['\\sqrt{2-x^2}', [-1.41, 1.41], [0, 1.41]],
  ['\\arcsin x', [-1, 1], [-HALF_PI, HALF_PI]],
  ['y=\\pm\\sqrt{4-x^2}', [-2, 2], [-2, 2]],
  ['\\sqrt[3]{x}', [-5, 5], [-1.71, 1.71]],
  ['\\sin(1/x)', [-5, 5], [-1, 1]],
  ['\\sin(16\\pi x)', [-5, 5], [-1, 1]],
  ['3e^{-100000(x-1.01)^2}', [-5, 5], [0, 3]],
  ['\\frac{x-\\sin x}{x^3}', [-5, 5], [0.05, 1 / 6]],
  ['f(t)=t/5', [-5, 5], [-1, 1]],
  ['\\frac{dy}{dx}=x/5', [-5, 5], [-1, 1]],
  ['\\int_0^x\\cos t\\,dt', [-5, 5], [-1, 1]],
  ['x^2+4y^2=4', [-2, 2], [-1, 1]],
  ['x=2', [2, 2], [-5, 5]],
  ['\\frac{1}{x-1}=1', [2, 2], [-5, 5]],
])('%s spans %j and %j', (latex, across, up) => {
  const points = piecesOf(latex).flat();
  expect(extent(points, ({x}) => x)).toEqual(near(across));
  expect(extent(points, ({y}) => y)).toEqual(near(up));
});

test('a logarithm reaches the foot of a deep frame', () => {
  expect(piecesOf('\\ln x', {yMin: -100})[0][0].y).toBe(-100);
});

test('each function has its own problem, and the others are drawn', () => {
  const functions = [
    'ax',
    'bx',
    'x<1',
    '\\frac{x}{',
    '\\sum_{n=1}^{10^6}\\sin(nx)',
  ];
  const content = contentOf(functions, {}, {a: '\\frac12'});
  expect(content.map(({problem}) => problem?.code)).toEqual([
    undefined,
    'maths.needsVariable',
    'graph.notFunction.xy',
    'latex.unsupported',
    'maths.tooLong',
  ]);
  expect(content[0].lines[0].slice(-2)).toEqual([5, 2.5]);
});

test('a curve that is too slow to compile keeps to the reals too', () => {
  const [points, ...others] = piecesOf('\\int_0^1t\\,dt+\\sqrt x\\sqrt{x-1}');
  expect(points[0].x).toBeCloseTo(1, 2);
  expect(others).toEqual([]);
});
