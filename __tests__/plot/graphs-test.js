import {
  createItem,
  encloses,
  inflate,
  itemPicture,
  staleGraphIn,
} from '../../lib/document';
import {
  createGraph,
  fittedRanges,
  frameOf,
  graphFor,
  movedRanges,
  rangeProblem,
  readBound,
  traceAt,
  variablesOfGraph,
  writeBound,
} from '../../lib/plot';
import {markBounds} from '../../lib/typeset';

test.each([
  ['x^2', 'xy', ['x^2']],
  ['y=ax', 'xy', ['y=ax']],
  ['x^2=2x+3', 'xy', ['x^2', '2x+3']],
  ['s=at^2', 'xy', ['ax^2']],
  ['x^2+y^2=1', 'xy', ['x^2+y^2=1']],
  ['x+y=3,\\ x-y=1', 'xy', ['x+y=3', 'x-y=1']],
  ['2y+1=5', 'xy', ['2y+1=5']],
  ['x=2', 'xy', ['x=2']],
  ['x=t^2', 'xy', ['x^2']],
  ['f(y)=y^2', 'xy', ['f(x)=x^2']],
  ['b=3,y=bx', 'xy', ['y=3x']],
  ['y=x^2,x>1', 'xy', ['y=\\begin{cases}x^2 & x>1\\end{cases}']],
  ['y=ax,a>0', 'xy', ['y=ax']],
  ['x=\\cos t,y=\\sin t', 'xy', ['x=\\cos t,y=\\sin t']],
  ['xy', 'xyHeat', ['xy']],
  ['z=xy', 'xyHeat', ['z=xy']],
  ['f(u,v)=uv', 'xyHeat', ['f(u,v)=uv']],
  ['w=z^2', 'complex', ['w=z^2']],
  ['z^3=1', 'complex', ['z^3-1']],
  ['\\frac{', 'xy', ['\\frac{']],
])('%s is graphed in mode %s as %j', (latex, mode, functions) => {
  expect(graphFor(latex, {a: '2'})).toMatchObject({
    kind: 'graph2d',
    payload: {mode, functions},
  });
});

test.each([
  ['x^2+y^2+z^2=4', 'implicit'],
  ['(u,v,uv)', 'parametric'],
])('%s is graphed as a surface', (latex, kind) => {
  expect(graphFor(latex, {})).toMatchObject({
    kind: 'graph3d',
    payload: {surfaces: [{kind}]},
  });
});

test.each([
  ['−2.5', -2.5],
  ['2,5', 2.5],
  ['0,125', 0.125],
  [' 1E3 ', 1000],
  ['1/4', 0.25],
  ['2π', 2 * Math.PI],
  ['-pi/2', -Math.PI / 2],
  ['1,000', NaN],
  ['', NaN],
  ['-', NaN],
  ['2x', NaN],
])('the bound "%s" is %d', (text, value) => {
  expect(readBound(text)).toBe(value);
});

test.each(['0', '−4.5', '2π', '−3π/4', '3.14'])(
  '%s is written as it is typed',
  (text) => {
    expect(writeBound(readBound(text))).toBe(text);
  },
);

test.each([
  [0, 1, null],
  [1, 1, 'graph.notIncreasing'],
  [NaN, 1, 'graph.notNumber'],
  [0, Infinity, 'graph.tooFar'],
  [1, 1 + 1e-12, 'graph.tooNarrow'],
])('the range from %d to %d has the problem %s', (min, max, code) => {
  expect(rangeProblem(min, max)).toBe(code);
});

test('a zoom keeps the point under the pointer, and has an end', () => {
  const frame = frameOf(createGraph(), {x: 0, y: 0, width: 100, height: 100});
  const from = {x: 100, y: 0};
  expect(movedRanges(frame, {from, zoom: 2})).toEqual({
    xMin: 0,
    xMax: 5,
    yMin: 0,
    yMax: 5,
  });
  expect(movedRanges(frame, {from, zoom: 1e12})).toBeNull();
});

test('the first view is changed only for a curve that it would miss', () => {
  const fitted = (latex) => fittedRanges(createGraph({functions: [latex]}), {});
  expect(fitted('x^2')).toBeNull();
  expect(fitted('x^2+100').yMax).toBeGreaterThan(125);
  expect(fitted('\\sqrt{x-10}').xMax).toBe(50);
});

test.each([
  ['xy', ['x^2', '-x'], {x: [2, 0], y: [4, 0]}],
  ['xy', ['\\frac{', '\\sqrt{-x}'], {x: [2, 0], y: [NaN, 0]}],
  ['xy', ['x^2+y^2=20'], {x: [2, 0], y: [4, 0]}],
  ['xyHeat', ['xy'], {x: [2, 0], y: [3, 0], z: [6, 0]}],
  ['complex', ['z^2'], {z: [2, 3], w: [-5, 12]}],
])('a trace in mode %s reads %j', (mode, functions, values) => {
  expect(
    traceAt(createGraph({mode, functions}), {}, {x: 2.001, y: 3}).values,
  ).toEqual(values);
});

describe('a placed graph', () => {
  function placed(fields, variables = {}) {
    const graph = createGraph(fields);
    return createItem('graph2d', {
      ...graph,
      snapshotVariables: variablesOfGraph(graph, variables),
    });
  }

  test.each([
    {functions: ['\\tan x', 'e^{x^4}', 'x+'.repeat(60).concat('1')]},
    {functions: ['x'], xMin: 1e9, xMax: 2e9, yMin: 1e-7, yMax: 2e-7},
    {mode: 'xyHeat', style: 'contours', functions: ['10^9y/x']},
    {mode: 'complex', functions: ['z']},
  ])('stays inside its box: %j', (fields) => {
    const item = placed(fields);
    const {marks} = itemPicture(item);
    expect(marks.length).toBeGreaterThan(20);
    expect(
      marks.filter((mark) => !encloses(inflate(item, 1.5), markBounds(mark))),
    ).toEqual([]);
  });

  test.each([
    [{a: '2b', b: '1', unused: '7'}, false],
    [{a: '2b', b: '3'}, true],
    [{a: '2b'}, true],
    [{a: '2b', b: '1', c: '1'}, true],
  ])('with the variables %j, is stale: %s', (variables, isStale) => {
    const items = [placed({functions: ['ax', 'cx']}, {a: '2b', b: '1'})];
    expect(Boolean(staleGraphIn({items, variables}, 'graph2d'))).toBe(isStale);
  });

  test('draws with constants that the table leaves alone', () => {
    const {marks} = itemPicture(placed({functions: ['ae^x']}, {a: '2'}));
    const strokes = marks.filter(({stroke}) => stroke === '#247ba0');
    expect(strokes).toHaveLength(2);
  });
});
