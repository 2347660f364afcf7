import {median, pairs} from 'd3-array';

import {clamp, partOf} from '../../work';
import {evenSteps, sampleGrid} from '../grid';
import {fillMissingNormals, setNormal} from './normals';
import {joinPatch} from './patch';

const TRIAL_POINTS = 33;
const TRIAL_LINES = [0.13, 0.37, 0.61, 0.89];
const MOST_SKEW = 4;
const NUDGE = 1e-3;

/** The usual length of the surface along u, and along v. */
function lengthsOf(pointAt, {uMin, uMax, vMin, vMax}) {
  const at = (u, v) =>
    pointAt(uMin + u * (uMax - uMin), vMin + v * (vMax - vMin));
  const steps = [...evenSteps(0, 1, TRIAL_POINTS)];
  const distance = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
  return [at, (v, u) => at(u, v)].map((along) => {
    const strides = TRIAL_LINES.flatMap((line) =>
      pairs(
        steps.map((step) => along(step, line)),
        distance,
      ),
    );
    return median(strides.filter(Number.isFinite)) * (TRIAL_POINTS - 1) || 1;
  });
}

function* samplePoints(functions, u, v) {
  const coordinates = [];
  for (const fn of functions)
    coordinates.push(yield* partOf(sampleGrid(fn, {u, v}), 0, 0));
  return coordinates;
}

const nudged = (values) =>
  values.map((value) => value + NUDGE * (values[1] - values[0]));

/** Just inside the ends, since a sphere has no direction along its poles. */
function inset(values) {
  const nudge = 2 * NUDGE * (values[1] - values[0]);
  const [least, most] = [values[0] + nudge, values.at(-1) - nudge];
  return values.map((value) => clamp(value, least, most));
}

function* sampleNormals(functions, us, vs) {
  const [u, v] = [inset(us), inset(vs)];
  const [x, y, z] = yield* samplePoints(functions, u, v);
  const alongU = yield* samplePoints(functions, nudged(u), v);
  const alongV = yield* samplePoints(functions, u, nudged(v));
  const normals = new Float32Array(3 * x.length);
  for (let at = 0; at < x.length; at++) {
    const ux = alongU[0][at] - x[at];
    const uy = alongU[1][at] - y[at];
    const uz = alongU[2][at] - z[at];
    const vx = alongV[0][at] - x[at];
    const vy = alongV[1][at] - y[at];
    const vz = alongV[2][at] - z[at];
    setNormal(
      normals,
      3 * at,
      uy * vz - uz * vy,
      uz * vx - ux * vz,
      ux * vy - uy * vx,
    );
  }
  return normals;
}

/**
 * Work that meshes (x, y, z) of u and v. Its resolution² cells are shared out
 * to be near square. `uvs` run from 0 to 1, over `lengths` on the surface.
 */
export function* meshParametric(functions, surface) {
  const {uMin, uMax, vMin, vMax, resolution} = surface;
  const pointAt = (u, v) => functions.map(({realAt}) => realAt(u, v));
  const lengths = lengthsOf(pointAt, surface);
  const skew = Math.min(
    Math.max(Math.cbrt(lengths[0] / lengths[1]), 1 / MOST_SKEW),
    MOST_SKEW,
  );
  const us = evenSteps(uMin, uMax, Math.round(resolution * skew) + 1);
  const vs = evenSteps(vMin, vMax, Math.round(resolution / skew) + 1);
  const coordinates = yield* samplePoints(functions, us, vs);
  const normals = yield* sampleNormals(functions, us, vs);
  const patch = yield* joinPatch({functions, coordinates, us, vs});
  const mesh = {...patch, normals, lengths, resolution};
  fillMissingNormals(mesh);
  return mesh;
}
