import {range} from 'd3-array';

import {functionOf, readVariables} from '../../lib/algebra';
import {parseFormula} from '../../lib/latex';
import {
  BLOCK,
  compileBounds,
  compileRows,
  evenSteps,
  planGrid,
  sampleGrid,
} from '../../lib/plot/grid';
import {finish} from '../../lib/work';

const {definitionOf} = readVariables({a: '3', f: 'x^2+1'});
const read = (latex, names) =>
  functionOf(parseFormula(latex).ast, names, {definitionOf});

const agree = (a, b) =>
  Number.isFinite(b)
    ? Math.abs(a - b) <= 1e-9 * (1 + Math.abs(b))
    : !Number.isFinite(a);

test.each([
  '7',
  'x',
  'ay',
  '\\sin x\\cos y',
  'x^2-y^2+a-xy',
  '-(x+y)^2',
  'e^{-x^2-y^2}',
  '\\frac{\\sin(xy)}{x-y}',
  '\\sqrt{1-x^2-y^2}',
  '(xy)^{1/3}',
  '|x|^y',
  '\\max(x,y,xy)',
  '\\log_2(x+y)',
  'f(x+y)',
  '\\sum_{n=1}^{4}\\frac{\\sin(nx+y)}{n}',
  '1+\\begin{cases}x&x<y\\\\y^2&\\text{otherwise}\\end{cases}',
  '|x+iy|',
])('a grid of %s has the values of its points', (latex) => {
  const fn = read(latex, ['x', 'y']);
  const [x, y] = [evenSteps(-2, 2, 9), evenSteps(-1.3, 1.5, 6)];
  const values = finish(sampleGrid(fn, {x, y}));
  expect(values).toHaveLength(54);
  const wrong = range(54).filter(
    (at) => !agree(values[at], fn.realAt(x[at % 9], y[Math.floor(at / 9)])),
  );
  expect(wrong).toEqual([]);
});

test.each([
  'z',
  'yz',
  'x^2+y^2+z^2-1',
  '(x^2+y^2+z^2+3)^2-16(x^2+y^2)',
  '\\sin x\\cos y+\\sin y\\cos z+\\sin z\\cos x',
  '\\sin(xyz)-\\cos(x+y+z)',
  '\\frac{x}{y+z+x+0.01}',
  '(x+y+z)^3-(x-y+z+0.01)^{-1}',
  '\\sqrt{x+y+z}-\\ln|xyz|',
  '\\max(|x|,|y|,|z|)-\\min(x,yz)',
  '\\tan(x+yz)',
  'z\\sum_{n=1}^{3}(x+y+z)^n',
])('in space, %s has its values and stays within its bounds', (latex) => {
  const points = 11;
  const fn = read(latex, ['x', 'y', 'z']);
  const [x, y, z] = [2.03, 1.71, 2.4].map((max) => evenSteps(-2, max, points));
  const plan = planGrid(fn, {x, y, z});
  const rowAt = compileRows(plan, points);
  const boundsAt = compileBounds(plan, points);
  const blockOf = (index) => Math.floor(index / BLOCK);
  const wrong = range(points ** 2).flatMap((at) => {
    const [j, k] = [at % points, Math.floor(at / points)];
    const {low, high} = boundsAt(blockOf(j), blockOf(k));
    return [...rowAt(new Float64Array(points), 0, points, j, k)].filter(
      (value, i) =>
        !agree(value, fn.realAt(x[i], y[j], z[k])) ||
        value < low[blockOf(i)] - 1e-9 ||
        value > high[blockOf(i)] + 1e-9,
    );
  });
  expect(wrong).toEqual([]);
});
