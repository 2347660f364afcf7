import {Refusal} from '../../work';
import {extentOf, outlineOf} from './extent';
import {surfaceFunctions} from './formulas';
import {meshImplicit} from './implicit';
import {meshParametric} from './parametric';

const MESHERS = {implicit: meshImplicit, parametric: meshParametric};

/**
 * Work that gives a surface's `positions`, `normals` and `indices`, the
 * `resolution` that was used, and an `outline` of points with their `extent`.
 */
export function* meshSurface(surface, variables) {
  const functions = surfaceFunctions(surface, variables);
  const mesh = yield* MESHERS[surface.kind](functions, surface);
  // A point or a curve has triangles, but they face no way.
  if (mesh.indices.length === 0 || !mesh.normals.some(Boolean))
    throw new Refusal('graph3d.nothingToDraw', {context: surface.kind});
  const outline = outlineOf(mesh);
  return {...mesh, outline, extent: extentOf(outline)};
}
