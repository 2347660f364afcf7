import {holdsUntil, jumpsBetween, mayJump} from './jumps';

// Beyond this a coordinate is a pole that rounding has made finite.
const FARTHEST = 1e15;

const isNear = (coordinate) => Math.abs(coordinate) < FARTHEST;

/** Moves undefined points to the domain's edge, which would otherwise be ragged. */
function* reachDomainEdge({functions, coordinates, us, vs}, places) {
  const width = us.length;
  const [x, y, z] = coordinates;
  const defined = x.map((value, at) => isNear(Math.hypot(value, y[at], z[at])));
  const reached = defined.slice();
  function pullIn(at) {
    const sideways = [0, -1, 1].filter(
      (by) => us[(at % width) + by] !== undefined,
    );
    const neighbour = [0, -width, width]
      .flatMap((down) => sideways.map((by) => at + down + by))
      .find((other) => defined[other]);
    if (neighbour === undefined) return;
    const pointAt = (share) =>
      functions.map(({realAt}) =>
        realAt(...places.between(neighbour, at, share)),
      );
    const share = holdsUntil((tried) => pointAt(tried).every(isNear));
    pointAt(share).forEach((value, axis) => {
      coordinates[axis][at] = value;
    });
    places.move(at, places.between(neighbour, at, share));
    reached[at] = 1;
  }
  for (let row = 0; row < vs.length; row++) {
    for (let at = row * width; at < (row + 1) * width; at++)
      if (!defined[at]) pullIn(at);
    yield 0;
  }
  return reached;
}

/** The u and v of each point of the grid. */
function createPlaces({us, vs}) {
  const u = new Float64Array(us.length * vs.length);
  const v = u.slice();
  vs.forEach((value, row) => {
    u.set(us, row * us.length);
    v.fill(value, row * us.length, (row + 1) * us.length);
  });
  return {
    between: (from, to, share) => [
      u[from] + share * (u[to] - u[from]),
      v[from] + share * (v[to] - v[from]),
    ],
    move(at, place) {
      [u[at], v[at]] = place;
    },
  };
}

function verticesOf({coordinates: [x, y, z], us, vs}, defined) {
  const positions = new Float32Array(3 * x.length);
  const uvs = new Float32Array(2 * x.length);
  for (let at = 0; at < x.length; at++) {
    if (!defined[at]) continue;
    positions[3 * at] = x[at];
    positions[3 * at + 1] = y[at];
    positions[3 * at + 2] = z[at];
    uvs[2 * at] = (at % us.length) / (us.length - 1);
    uvs[2 * at + 1] = Math.floor(at / us.length) / (vs.length - 1);
  }
  return {positions, uvs};
}

/** Work that joins a grid's points into triangles, except across a jump or a pole. */
export function* joinPatch(grid) {
  const {functions, coordinates, us, vs} = grid;
  const places = createPlaces(grid);
  const defined = yield* reachDomainEdge(grid, places);
  const checked = [0, 1, 2].filter((axis) => mayJump(functions[axis]));
  const isTorn = (from, to) =>
    checked.some((axis) =>
      jumpsBetween(
        (share) => functions[axis].realAt(...places.between(from, to, share)),
        coordinates[axis][from],
        coordinates[axis][to],
      ),
    );
  const indices = [];
  function join(a, b, c) {
    if (!(defined[a] && defined[b] && defined[c])) return;
    if (checked.length > 0 && (isTorn(a, b) || isTorn(b, c))) return;
    indices.push(a, b, c);
  }
  const width = us.length;
  for (let row = 1; row < vs.length; row++) {
    for (let at = row * width + 1; at < (row + 1) * width; at++) {
      join(at - width - 1, at - width, at);
      join(at, at - 1, at - width - 1);
    }
    yield row / vs.length;
  }
  return {...verticesOf(grid, defined), indices: new Uint32Array(indices)};
}
