import {range, sum} from 'd3-array';

import {createSurface} from '../../lib/plot/scenes/scene';
import {
  MOST_TRIANGLES,
  meshSurface,
  variablesUsedBy,
} from '../../lib/plot/surfaces';
import {finish} from '../../lib/work';

const {PI} = Math;

const cube = (half) => [-half, half, -half, half, -half, half];
const implicit = (latex, half, resolution = 48) =>
  createSurface('implicit', {exprs: [latex], box: cube(half), resolution});
const parametric = (exprs, [uMin, uMax, vMin, vMax]) =>
  createSurface('parametric', {exprs, uMin, uMax, vMin, vMax});
const meshOf = (surface, variables = {}) =>
  finish(meshSurface(surface, variables));

const minus = (a, b) => a.map((value, axis) => value - b[axis]);
const dot = (a, b) => sum(a, (value, axis) => value * b[axis]);
const cross = ([a, b, c], [x, y, z]) => [
  b * z - c * y,
  c * x - a * z,
  a * y - b * x,
];
const vectorAt = (values, vertex) => [
  ...values.subarray(3 * vertex, 3 * vertex + 3),
];
const trianglesOf = ({positions, indices}) =>
  range(0, indices.length, 3).map((at) =>
    [0, 1, 2].map((corner) => vectorAt(positions, indices[at + corner])),
  );
const facing = ([a, b, c]) => cross(minus(b, a), minus(c, a));
const areaOf = (mesh) =>
  sum(trianglesOf(mesh), (triangle) => Math.hypot(...facing(triangle)) / 2);
const volumeOf = (mesh) =>
  sum(trianglesOf(mesh), ([a, b, c]) => dot(a, cross(b, c)) / 6);

/** Closed and consistently turned: each edge is walked once each way. */
function isWatertight({indices}) {
  const next = (at) => indices[at % 3 === 2 ? at - 2 : at + 1];
  const edges = new Set([...indices].map((from, at) => from * 1e6 + next(at)));
  return (
    edges.size === indices.length &&
    indices.every((from, at) => edges.has(next(at) * 1e6 + from))
  );
}

const SPHERE = parametric(
  ['\\cos u\\cos v', 'y=\\sin u\\cos v', '\\sin v'],
  [0, 2 * PI, -PI / 2, PI / 2],
);

test.each([
  ['sphere', implicit('x^2+y^2+z^2=1', 1.2), 4 * PI, (4 * PI) / 3],
  [
    'sphere that touches its box',
    implicit('x^2+y^2+z^2-4', 2),
    16 * PI,
    (32 * PI) / 3,
  ],
  [
    'torus',
    implicit('(x^2+y^2+z^2+3)^2=16(x^2+y^2)', 3.2),
    8 * PI ** 2,
    4 * PI ** 2,
  ],
  ['octahedron', implicit('|x|+|y|+|z|=1', 1.3), 4 * Math.sqrt(3), 4 / 3],
  ['parametric sphere', SPHERE, 4 * PI, (4 * PI) / 3],
  [
    'parametric torus',
    createSurface('parametric'),
    4.8 * PI ** 2,
    1.44 * PI ** 2,
  ],
])('the %s has its area and volume', (name, surface, area, volume) => {
  const mesh = meshOf(surface);
  expect(Math.abs(areaOf(mesh) / area - 1)).toBeLessThan(0.01);
  expect(Math.abs(volumeOf(mesh) / volume - 1)).toBeLessThan(0.01);
});

test.each([
  ['x^2+y^2+z^2=1', 16],
  ['x^2+y^2+z^2=1', 37],
  ['(\\sqrt{x^2+y^2}-1)^2+z^2=0.2', 30],
  ['\\max(|x|,|y|,|z|)=1.9', 64],
  // Noise inside a shell meets every case of the cube.
  ['\\sin(997xy+1013yz+1201x+773z)+(\\frac{x^2+y^2+z^2}{3.5})^{20}', 28],
])('%s at resolution %i has no holes', (latex, resolution) => {
  expect(isWatertight(meshOf(implicit(latex, 2, resolution)))).toBe(true);
});

test.each([implicit('x^2+y^2+z^2=1', 1.2, 16), SPHERE])(
  'the normals of the $kind sphere point straight out, at its poles too',
  (surface) => {
    const {positions, normals} = meshOf(surface);
    const errors = normals.map((value, at) => Math.abs(value - positions[at]));
    expect(Math.max(...errors)).toBeLessThan(0.01);
  },
);

test.each([
  ['steps', implicit('z=\\lfloor x\\rfloor+0.01', 2.03, 64)],
  [
    'parametric steps',
    parametric(['u', 'v', '\\lfloor u\\rfloor'], [-2, 2, -2, 2]),
  ],
])('%s have no risers', (name, surface) => {
  const isLevel = ([a, b, c]) => Math.hypot(a[2] - b[2], a[2] - c[2]) < 1e-6;
  expect(trianglesOf(meshOf(surface)).every(isLevel)).toBe(true);
});

test.each([
  [implicit('z=\\frac{1}{x-0.01}', 2), 0.01],
  [implicit('z=\\frac{1}{x}', 2), 0],
  [implicit('z=(x-0.3)^{-3}', 2), 0.3],
  [implicit('z=\\tan x', 3), PI / 2],
  [parametric(['u', 'v', '\\tan u'], [0, 3, 0, 1]), PI / 2],
])('there is no wall at a pole (%#)', (surface, pole) => {
  const reaches = (triangle) =>
    triangle.some(([x]) => x <= pole) && triangle.some(([x]) => x >= pole);
  const isWall = (triangle) =>
    triangle.every(([x, , z]) => Math.abs(x - pole) < 0.15 && Math.abs(z) < 3);
  const triangles = trianglesOf(meshOf(surface));
  expect(triangles.filter((one) => reaches(one) || isWall(one))).toEqual([]);
});

test('there is no wall where F stops being defined', () => {
  const corners = trianglesOf(
    meshOf(implicit('z=\\sqrt{1-x^2-y^2}', 1.5)),
  ).flat();
  expect(
    corners.filter((point) => Math.abs(Math.hypot(...point) - 1) > 0.02),
  ).toEqual([]);
});

test.each([
  'z=\\sqrt{1-x^2-y^2}',
  'z=-\\sqrt{1-x^2-y^2}',
  '\\sqrt{1-y^2-z^2}=x',
])('the dome %s reaches to within a cell of its rim', (latex) => {
  const area = areaOf(meshOf(implicit(latex, 1.27, 63)));
  expect(area / (2 * PI)).toBeGreaterThan(0.96);
  expect(area / (2 * PI)).toBeLessThan(1);
});

test('a parametric surface reaches the edge of its domain', () => {
  const disc = parametric(['u', 'v', '0\\sqrt{1-u^2-v^2}'], [-2, 2, -2, 2]);
  expect(areaOf(meshOf(disc))).toBeCloseTo(PI, 1);
});

test('a pole does not stretch the extent', () => {
  const funnel = parametric(['u', 'v', '\\frac{1}{u^2+v^2}'], [-2, 2, -2, 2]);
  expect(meshOf(funnel).extent.radius).toBeLessThan(8);
});

test('too many triangles lower the resolution, and no further than needed', () => {
  const mesh = meshOf(implicit('\\cos x+\\cos y+\\cos z', 12, 128));
  expect(mesh.resolution).toBeLessThan(128);
  expect(mesh.indices.length / 3).toBeLessThanOrEqual(MOST_TRIANGLES);
  expect(mesh.indices.length / 3).toBeGreaterThan(0.8 * MOST_TRIANGLES);
});

test('surfaces use the variables, and tell which', () => {
  const surface = implicit('x^2+y^2+z^2=r^2', 3);
  const variables = {r: '2a', a: '1', b: '5', x: '9'};
  expect(meshOf(surface, variables).extent.radius).toBeCloseTo(2, 1);
  expect(variablesUsedBy([surface], variables)).toEqual({r: '2a', a: '1'});
});

test.each([
  [implicit('x^2+y^2+z^2=-1', 2), 'graph3d.nothingInBox'],
  [implicit('0', 2), 'graph3d.nothingInBox'],
  [parametric(['1', '2', '3'], [0, 1, 0, 1]), 'graph3d.nothingInRanges'],
  [parametric(['u', 'u^2', '3'], [0, 1, 0, 1]), 'graph3d.nothingInRanges'],
  [parametric(['u', 'v', '\\ln(-u)'], [1, 2, 0, 1]), 'graph3d.nothingInRanges'],
  [implicit('x<y', 2), 'graph3d.notEquation'],
  [parametric(['y=u', 'v', '0'], [0, 1, 0, 1]), 'graph3d.notCoordinate'],
  [implicit('x+k', 2), 'maths.needsVariable'],
  [implicit('x+', 2), 'latex.unsupported'],
  [implicit('', 2), 'latex.empty'],
])('refuses %#', (surface, code) => {
  expect(() => meshOf(surface)).toThrow(code);
});
