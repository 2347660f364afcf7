import {Refusal} from '../../work';
import {extentOf, outlineOf} from './extent';
import {surfaceFunctions} from './formulas';
import {meshImplicit} from './implicit';
import {meshParametric} from './parametric';

const MESHERS = {
  implicit: {build: meshImplicit, whenEmpty: 'graph3d.nothingInBox'},
  parametric: {build: meshParametric, whenEmpty: 'graph3d.nothingInRanges'},
};

/**
 * Work that gives a surface's `positions`, `normals` and `indices`, the
 * `resolution` that was used, and an `outline` of points with their `extent`.
 */
export function* meshSurface(surface, variables) {
  const {build, whenEmpty} = MESHERS[surface.kind];
  const mesh = yield* build(surfaceFunctions(surface, variables), surface);
  // A point or a curve has triangles, but they face no way.
  if (mesh.indices.length === 0 || !mesh.normals.some(Boolean))
    throw new Refusal(whenEmpty);
  const outline = outlineOf(mesh);
  return {...mesh, outline, extent: extentOf(outline)};
}
