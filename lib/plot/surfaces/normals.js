/** Stores a direction at unit length, unless it has none. */
export function setNormal(normals, at, x, y, z) {
  const length = Math.hypot(x, y, z);
  if (!(length > 0 && length < Infinity)) return;
  normals[at] = x / length;
  normals[at + 1] = y / length;
  normals[at + 2] = z / length;
}

/** Where calculus gave no normal, as at a cone's tip, takes a triangle's. */
export function fillMissingNormals({positions, indices, normals}) {
  function takeFromTriangle(corner) {
    const first = corner - (corner % 3);
    const [[ax, ay, az], [bx, by, bz]] = [1, 2].map((other) =>
      [0, 1, 2].map(
        (axis) =>
          positions[3 * indices[first + other] + axis] -
          positions[3 * indices[first] + axis],
      ),
    );
    const across = [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
    setNormal(normals, 3 * indices[corner], ...across);
  }
  for (let corner = 0; corner < indices.length; corner++) {
    const at = 3 * indices[corner];
    if (!(normals[at] || normals[at + 1] || normals[at + 2]))
      takeFromTriangle(corner);
  }
}
