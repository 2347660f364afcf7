// The triangles of marching cubes, derived from the cube itself. Corner c is at
// x = c & 1, y = c >> 1 & 1, z = c >> 2. An edge is its lower corner × 3 plus
// its axis. In a case, bit c is set when corner c is inside.

const AXES = [0, 1, 2];

// The corners of each face, anticlockwise as seen from outside the cube.
const FACES = AXES.flatMap((axis) => {
  const [own, across, up] = AXES.map((turn) => 1 << ((axis + turn) % 3));
  const ring = [0, across, across | up, up];
  return [ring.toReversed(), ring.map((corner) => corner | own)];
});

const edgeBetween = (a, b) => 3 * Math.min(a, b) + Math.log2(a ^ b);

const edgeAfter = (face, at) => edgeBetween(face[at % 4], face[(at + 1) % 4]);

const EDGES_BY_FACE = FACES.map((face) =>
  face.map((corner, at) => edgeAfter(face, at)),
);

const shareFace = (a, b) =>
  EDGES_BY_FACE.some((edges) => edges.includes(a) && edges.includes(b));

/**
 * The closed outlines of the surface on the cube. Each run of inside corners on
 * a face is cut off alone, so two cubes always agree about the face they share.
 */
function outlinesOf(inside) {
  const next = new Map();
  for (const face of FACES) {
    const isInside = (at) => (inside >> face[at % 4]) & 1;
    for (let entry = 0; entry < 4; entry++) {
      if (isInside(entry) || !isInside(entry + 1)) continue;
      let exit = entry + 1;
      while (isInside(exit + 1)) exit++;
      next.set(edgeAfter(face, entry), edgeAfter(face, exit));
    }
  }
  const outlines = [];
  for (const start of next.keys()) {
    const outline = [start];
    while (next.get(outline.at(-1)) !== start)
      outline.push(next.get(outline.at(-1)));
    outline.forEach((edge) => next.delete(edge));
    outlines.push(outline);
  }
  return outlines;
}

/** A fan with no diagonal in a face, where the next cube's could meet it. */
function fanOf(outline) {
  const [apex, ...rim] = outline
    .map((edge, at) => [...outline.slice(at), ...outline.slice(0, at)])
    .find((turned) =>
      turned.slice(2, -1).every((edge) => !shareFace(turned[0], edge)),
    );
  return rim.slice(1).flatMap((edge, at) => [apex, rim[at], edge]);
}

let cases;

/** By case: the `edges` that are crossed, and `triangles` as three of them each. */
export function cubeCases() {
  cases ??= Array.from({length: 256}, (_, inside) => {
    const outlines = outlinesOf(inside);
    return {edges: outlines.flat(), triangles: outlines.flatMap(fanOf)};
  });
  return cases;
}
