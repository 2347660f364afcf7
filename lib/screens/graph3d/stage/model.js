import {BufferAttribute, BufferGeometry, Group, Mesh} from 'three';
import {extentOf} from '../../../plot';
import {AXES_RADIUS, createAxes} from './axes';
import {materialOf} from './materials';

function solidOf(part) {
  const {positions, normals, uvs, indices} = part.mesh;
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('normal', new BufferAttribute(normals, 3))
    .setIndex(new BufferAttribute(indices, 1));
  if (uvs) geometry.setAttribute('uv', new BufferAttribute(uvs, 2));
  return Object.assign(new Mesh(geometry, materialOf(part)), {
    castShadow: true,
    receiveShadow: true,
  });
}

/** The parts, scaled into a sphere of radius 1 at the origin, and their axes. */
export function createModel(parts, showAxes) {
  const drawn = parts.filter(({mesh}) => mesh);
  const group = new Group();
  const model = {
    group,
    radius: 1,
    labels: [],
    dispose: () =>
      group.traverse(({geometry, material}) =>
        [geometry, material, material?.map].forEach((held) => held?.dispose()),
      ),
  };
  if (drawn.length === 0) return model;

  const extent = extentOf(drawn.flatMap(({mesh}) => mesh.outline));
  const solids = new Group().add(...drawn.map(solidOf));
  solids.scale.setScalar(1 / extent.radius);
  solids.position.fromArray(extent.centre).divideScalar(-extent.radius);
  group.add(solids);
  if (!showAxes) return model;

  const axes = createAxes(extent);
  group.add(axes.group);
  return {...model, radius: AXES_RADIUS, labels: axes.labels};
}
