import {cubeCases} from './cube-cases';
import {mayJump, zeroBetween} from './jumps';

const EDGE_SLOTS = 24;
const NO_VERTEX = -1;

/**
 * Gathers the triangles of a grid's cells, which share their vertices. Past
 * `capacity` triangles it only counts them.
 */
export function createCells(fn, {x: xs, y: ys, z: zs}, capacity) {
  const points = xs.length;
  const cases = cubeCases();
  const isChecked = mayJump(fn);
  const {realAt} = fn;
  const positions = [];
  const indices = new Uint32Array(3 * capacity);
  // One more than the vertex on each edge of the grid, so that 0 is "not yet".
  const known = new Int32Array(3 * points ** 3);
  const inCell = new Int32Array(EDGE_SLOTS);
  const offsets = inCell.map((zero, edge) => {
    const corner = Math.floor(edge / 3);
    const row = ((corner >> 1) & 1) + (corner >> 2) * points;
    return 3 * ((corner & 1) + row * points) + (edge % 3);
  });
  let vertexCount = 0;
  let indexCount = 0;

  const along = (x, y, z, dx, dy, dz) => (share) =>
    realAt(x + share * dx, y + share * dy, z + share * dz);

  function addVertex(edge, cellI, cellJ, cellK, rows) {
    const axis = edge % 3;
    const corner = (edge - axis) / 3;
    const i = cellI + (corner & 1);
    const j = cellJ + ((corner >> 1) & 1);
    const k = cellK + (corner >> 2);
    const start = rows[corner >> 1][i];
    const end = rows[(corner >> 1) + axis][axis === 0 ? i + 1 : i];
    const x = xs[i];
    const y = ys[j];
    const z = zs[k];
    const dx = axis === 0 ? xs[i + 1] - x : 0;
    const dy = axis === 1 ? ys[j + 1] - y : 0;
    const dz = axis === 2 ? zs[k + 1] - z : 0;
    let share = start / (start - end);
    if (isChecked || !(share >= 0)) {
      share = zeroBetween(along(x, y, z, dx, dy, dz), start, end);
      if (share === null) return NO_VERTEX;
    }
    positions.push(x + share * dx, y + share * dy, z + share * dz);
    return ++vertexCount;
  }

  return {
    /** `rows` are the four rows of values along the cell, and `inside` its case. */
    add(inside, i, j, k, rows) {
      const {edges, triangles} = cases[inside];
      const first = 3 * (i + points * (j + points * k));
      for (let at = edges.length - 1; at >= 0; at--) {
        const edge = edges[at];
        const slot = first + offsets[edge];
        let vertex = known[slot];
        if (vertex === 0) {
          vertex = addVertex(edge, i, j, k, rows);
          known[slot] = vertex;
        }
        // A change of sign at a pole or at the domain's edge is no surface.
        if (vertex === NO_VERTEX) return;
        inCell[edge] = vertex - 1;
      }
      const written = indexCount;
      const {length} = triangles;
      for (let at = 0; at < length; at++)
        indices[written + at] = inCell[triangles[at]];
      indexCount = written + length;
    },

    toMesh: () => ({
      positions: new Float32Array(positions),
      indices: indices.slice(0, indexCount),
      triangleCount: indexCount / 3,
    }),
  };
}
