import {
  Color,
  DataTexture,
  DoubleSide,
  LinearFilter,
  LinearMipmapLinearFilter,
  MeshPhongMaterial,
  MirroredRepeatWrapping,
  RepeatWrapping,
  SRGBColorSpace,
  Texture,
} from 'three';
import {TEXTURES} from '../../../plot';
import {project} from './projection';

const PLAIN_GLOSS = 0.5;
const ANISOTROPY = 8;

const smoothed = (texture, wrap) =>
  Object.assign(texture, {
    wrapS: wrap,
    wrapT: wrap,
    colorSpace: SRGBColorSpace,
    generateMipmaps: true,
    magFilter: LinearFilter,
    minFilter: LinearMipmapLinearFilter,
    anisotropy: ANISOTROPY,
    needsUpdate: true,
  });

const glazed = (gloss, look) =>
  new MeshPhongMaterial({
    ...look,
    side: DoubleSide,
    shininess: 12 + 70 * gloss,
    specular: new Color().setScalar(0.07 * gloss),
  });

function tiled({surface, mesh: {extent, lengths}, tile}) {
  const {size, gloss, projection} = TEXTURES[surface.textureId];
  const image = new DataTexture(tile.pixels, tile.width, tile.height);
  const material = glazed(gloss, {map: smoothed(image, RepeatWrapping)});
  const side = Math.min(size * extent.radius, ...(lengths ?? []));
  // Whole tiles, so that they meet where the surface closes.
  if (lengths)
    image.repeat.fromArray(lengths.map((length) => Math.round(length / side)));
  else project(material, {...extent, width: side, height: side, projection});
  return material;
}

/** A photo wraps a parametric surface once, and covers each side of an implicit one. */
function photographed({mesh: {extent, lengths}, photo}) {
  const map = smoothed(new Texture(photo), MirroredRepeatWrapping);
  const material = glazed(0.2, {map});
  if (lengths) return material;
  const span = Math.max(
    ...extent.max.map((high, axis) => high - extent.min[axis]),
  );
  const scale = span / Math.min(photo.width, photo.height);
  project(material, {
    ...extent,
    width: scale * photo.width,
    height: scale * photo.height,
  });
  return material;
}

export function materialOf(part) {
  if (part.photo) return photographed(part);
  if (part.tile) return tiled(part);
  return glazed(PLAIN_GLOSS, {color: part.surface.color});
}
