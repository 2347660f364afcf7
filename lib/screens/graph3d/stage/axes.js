import {ticks} from 'd3-array';
import {
  BufferGeometry,
  ConeGeometry,
  CylinderGeometry,
  Group,
  LineBasicMaterial,
  LineSegments,
  Mesh,
  MeshBasicMaterial,
  SphereGeometry,
  Vector3,
} from 'three';
import {valueLatex} from '../../../numbers';
import {COORDINATES} from '../../../plot';
import {colors} from '../../../ui';
import {clamp} from '../../../work';
import {letteringOf} from './lettering';

// Lengths are in radii of the scene, from its centre.
const REACH = 1.25;
const THICKNESS = 0.0035;
const TICKS = 6;
const RULINGS = 14;
const NUMBER_SIZE = 0.11;
const NAME_SIZE = 0.15;

/** How much room the axes and their names need. */
export const AXES_RADIUS = 1.42;

const along = (axis, length) => new Vector3().setComponent(axis, length);

/** Round values on an axis, each with its distance from the centre. */
function marksOn(axis, {centre, radius}, count) {
  const reach = 0.94 * REACH * radius;
  return ticks(centre[axis] - reach, centre[axis] + reach, count).map(
    (value) => ({value, offset: (value - centre[axis]) / radius}),
  );
}

/** A disc of squared paper in the plane of x and y. */
function floorOf(extent, height) {
  const ends = [0, 1].flatMap((axis) =>
    marksOn(axis, extent, RULINGS).flatMap(({offset}) =>
      [-1, 1].map((way) =>
        along(1 - axis, way * Math.sqrt(REACH ** 2 - offset ** 2))
          .setComponent(axis, offset)
          .setZ(height),
      ),
    ),
  );
  return new LineSegments(
    new BufferGeometry().setFromPoints(ends),
    new LineBasicMaterial({
      color: colors.blue,
      transparent: true,
      opacity: 0.22,
    }),
  );
}

/** The axes as a `group`, and its `labels`, which must be turned to the camera. */
export function createAxes(extent) {
  const ink = new MeshBasicMaterial({color: colors.ink});
  // They cross at the origin, or as near to it as the scene comes.
  const crossing = new Vector3(
    ...extent.centre.map((middle, axis) => {
      const nearest = clamp(0, extent.min[axis], extent.max[axis]);
      const isInView = Math.abs(middle) <= extent.radius;
      return ((isInView ? 0 : nearest) - middle) / extent.radius;
    }),
  );
  const group = new Group().add(floorOf(extent, crossing.z - THICKNESS));
  const labels = [];

  COORDINATES.forEach((name, axis) => {
    function put(geometry, offset) {
      const mesh = new Mesh(geometry, ink);
      mesh.position.copy(crossing).setComponent(axis, offset);
      mesh.quaternion.setFromUnitVectors(along(1, 1), along(axis, 1));
      group.add(mesh);
      return mesh;
    }
    function write(latex, size, offset) {
      labels.push(put(letteringOf(latex).scale(size, size, 1), offset));
      return labels.at(-1).geometry;
    }
    put(new CylinderGeometry(THICKNESS, THICKNESS, 2 * REACH, 8), 0);
    put(new ConeGeometry(5 * THICKNESS, 18 * THICKNESS, 12), REACH);
    write(name, NAME_SIZE, REACH + 0.12);
    for (const {value, offset} of marksOn(axis, extent, TICKS)) {
      if (value === 0) continue;
      put(new SphereGeometry(3 * THICKNESS, 8, 6), offset);
      const number = write(
        `\\mathsf{${valueLatex([value, 0], {decimals: 6})}}`,
        NUMBER_SIZE,
        offset,
      );
      // Beside the upright axis, and under the level ones.
      if (name === 'z') number.translate(number.boundingBox.min.x - 0.04, 0, 0);
      else number.translate(0, -0.08, 0);
    }
  });
  return {group, labels};
}
