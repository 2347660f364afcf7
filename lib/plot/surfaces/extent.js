import {quantileSorted} from 'd3-array';

const MOST_SAMPLES = 1500;
const BULK = 0.05;
const REACH = 1.5;

/** Points spread over the mesh's triangles, as [x, y, z]. */
function samplesOf({positions, indices}) {
  const count = Math.min(indices.length, MOST_SAMPLES);
  return Array.from({length: count}, (_, sample) => {
    const at = 3 * indices[Math.floor((sample * indices.length) / count)];
    return [positions[at], positions[at + 1], positions[at + 2]];
  });
}

/** Points that outline a mesh, without those that run off towards a pole. */
export function outlineOf(mesh) {
  const samples = samplesOf(mesh);
  const bulk = [0, 1, 2].map((axis) => {
    const sorted = Float64Array.from(samples, (point) => point[axis]).sort();
    return [quantileSorted(sorted, BULK), quantileSorted(sorted, 1 - BULK)];
  });
  const reach = REACH * Math.max(...bulk.map(([low, high]) => high - low));
  return samples.filter((point) =>
    bulk.every(
      (ends, axis) =>
        point[axis] >= ends[0] - reach && point[axis] <= ends[1] + reach,
    ),
  );
}

/** The box round some points, with its `centre` and their `radius` from there. */
export function extentOf(points) {
  const [min, max] = [Math.min, Math.max].map((extreme) =>
    [0, 1, 2].map((axis) => extreme(...points.map((point) => point[axis]))),
  );
  const centre = min.map((low, axis) => (low + max[axis]) / 2);
  const [x, y, z] = centre;
  const radius = points.reduce(
    (most, point) =>
      Math.max(most, Math.hypot(point[0] - x, point[1] - y, point[2] - z)),
    0,
  );
  return {min, max, centre, radius};
}
