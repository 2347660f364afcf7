import {Vector2, Vector3} from 'three';

// An implicit surface has no u and v. Its texture is projected along each axis,
// and a point takes the projections that it faces.

const DECLARATIONS = `
  uniform vec3 tileCentre;
  uniform vec2 tileSize;
  varying vec3 vPlace;
  varying vec3 vFacing;
`;

const PLACING = `
  #include <begin_vertex>
  vPlace = position - tileCentre;
  vFacing = normal;
`;

const LEVEL = 'vec2(vPlace.y * side.z, -vPlace.x)';
const SLANT = 'vec2(dot(vPlace, vec3(0.21, 0.47, 0.86)), 0.0)';

const triplanar = ({sharpness, top = LEVEL, topShare = 1}) => `
  vec3 facing = abs(vFacing) + 0.0001;
  vec3 share = pow(facing / max(facing.x, max(facing.y, facing.z)), vec3(${sharpness}));
  share.z *= float(${topShare});
  vec3 side = (step(0.0, vFacing) * 2.0 - 1.0) * (gl_FrontFacing ? 1.0 : -1.0);
  vec4 projected =
    share.x * texture2D(map, vec2(vPlace.y * side.x, vPlace.z) / tileSize + 0.5) +
    share.y * texture2D(map, vec2(-vPlace.x * side.y, vPlace.z) / tileSize + 0.5) +
    share.z * texture2D(map, ${top} / tileSize + 0.5);
  diffuseColor *= projected / (share.x + share.y + share.z);
`;

const PROJECTIONS = {
  blended: triplanar({sharpness: 32}),
  crisp: triplanar({sharpness: 200}),
  layers: triplanar({
    sharpness: 8,
    top: 'vec2(vPlace.y, length(vPlace.xy))',
    topShare: 0.002,
  }),
  slices: `diffuseColor *= texture2D(map, ${SLANT} / tileSize);`,
};

/** Lays a material's map on a surface in tiles of `width` × `height`. */
export function project(
  material,
  {centre, width, height, projection = 'blended'},
) {
  material.customProgramCacheKey = () => projection;
  material.onBeforeCompile = (shader) => {
    shader.uniforms.tileCentre = {value: new Vector3(...centre)};
    shader.uniforms.tileSize = {value: new Vector2(width, height)};
    shader.vertexShader =
      DECLARATIONS +
      shader.vertexShader.replace('#include <begin_vertex>', PLACING);
    shader.fragmentShader =
      DECLARATIONS +
      shader.fragmentShader.replace(
        '#include <map_fragment>',
        PROJECTIONS[projection],
      );
  };
}
