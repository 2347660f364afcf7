import {Refusal, message, partOf} from '../../work';
import {meshSurface, variablesUsedBy} from '../surfaces';
import {TEXTURES, paintTexture} from '../textures';
import {shapeOf} from './scene';

const TILE_SIDE = 256;

const tiles = new Map();

function* tileOf(id) {
  if (!TEXTURES[id]) return null;
  if (!tiles.has(id)) tiles.set(id, yield* paintTexture(id, TILE_SIDE));
  return tiles.get(id);
}

function* meshOrProblem(surface, variables) {
  try {
    return {mesh: yield* meshSurface(surface, variables)};
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return {problem: message(error.code, error.values)};
  }
}

function* buildPart(surface, variables, earlier) {
  const key = JSON.stringify([
    shapeOf(surface),
    variablesUsedBy([surface], variables),
  ]);
  const {mesh, problem} =
    earlier.find((part) => part.key === key) ??
    (yield* partOf(meshOrProblem(surface, variables), 0, 0.8));
  const tile = yield* partOf(tileOf(surface.textureId), 0.8, 1);
  return {key, surface, mesh, problem, tile};
}

/**
 * Work that gives a part for each surface: its `mesh` or its `problem`, and its
 * texture's `tile`. Meshes are taken from `earlier` parts where they still hold.
 */
export function* buildParts(surfaces, variables, earlier = []) {
  const parts = [];
  for (const surface of surfaces) {
    const [from, to] = [0, 1].map(
      (end) => (parts.length + end) / surfaces.length,
    );
    parts.push(yield* partOf(buildPart(surface, variables, earlier), from, to));
  }
  return parts;
}
