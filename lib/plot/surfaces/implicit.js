import {partOf} from '../../work';
import {MOST_TRIANGLES} from './limits';
import {marchCubes} from './marching-cubes';
import {fillMissingNormals, setNormal} from './normals';

const TRIAL_RESOLUTION = 24;
const TRIED_ABOVE = 64;
const MARGIN = 0.98;
const NUDGE = 1e-5;
const VERTICES_AT_ONCE = 64;

/** Normals from the gradient, which is smoother than any mean of triangles. */
function* gradientsAt(positions, {realAt}, box) {
  const [dx, dy, dz] = [0, 2, 4].map((at) => NUDGE * (box[at + 1] - box[at]));
  const normals = new Float32Array(positions.length);
  for (let at = 0; at < positions.length; at += 3) {
    const x = positions[at];
    const y = positions[at + 1];
    const z = positions[at + 2];
    const here = realAt(x, y, z);
    setNormal(
      normals,
      at,
      (realAt(x + dx, y, z) - here) / dx,
      (realAt(x, y + dy, z) - here) / dy,
      (realAt(x, y, z + dz) - here) / dz,
    );
    if (at % VERTICES_AT_ONCE === 0) yield at / positions.length;
  }
  return normals;
}

/** Triangles grow with the square of the resolution. */
const resolutionThatFits = ({triangleCount}, resolution) =>
  resolution * Math.sqrt(MOST_TRIANGLES / triangleCount);

function* meshWithinLimit(fn, {box, resolution: wanted}) {
  const march = (resolution) =>
    marchCubes(fn, {box, resolution}, MOST_TRIANGLES);
  let resolution = wanted;
  if (wanted > TRIED_ABOVE) {
    const trial = yield* partOf(march(TRIAL_RESOLUTION), 0, 0);
    const fitting = resolutionThatFits(trial, TRIAL_RESOLUTION);
    // A near miss is left for the full mesh to decide.
    if (fitting < MARGIN * wanted) resolution = Math.floor(MARGIN * fitting);
  }
  let mesh = yield* march(resolution);
  while (mesh.triangleCount > MOST_TRIANGLES) {
    resolution = Math.floor(MARGIN * resolutionThatFits(mesh, resolution));
    mesh = yield* march(resolution);
  }
  return {positions: mesh.positions, indices: mesh.indices, resolution};
}

/** Work that meshes fn = 0. The mesh's `resolution` is lower if it had to be. */
export function* meshImplicit([fn], surface) {
  const bare = yield* partOf(meshWithinLimit(fn, surface), 0, 0.6);
  const gradients = gradientsAt(bare.positions, fn, surface.box);
  const mesh = {...bare, normals: yield* partOf(gradients, 0.6, 1)};
  fillMissingNormals(mesh);
  return mesh;
}
