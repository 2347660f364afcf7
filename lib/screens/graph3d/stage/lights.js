import {AmbientLight, DirectionalLight, HemisphereLight} from 'three';

const SHADOW_PIXELS = 1024;
const SHADOW_REACH = 1.1;
const KEY_DISTANCE = 3;

function lamp(color, intensity, direction) {
  const light = new DirectionalLight(color, intensity);
  light.position.set(...direction).setLength(KEY_DISTANCE);
  return light;
}

function keyLight() {
  const light = lamp('#fff8ee', 1.85, [-0.62, 0.8, 0.7]);
  light.castShadow = true;
  light.shadow.mapSize.set(SHADOW_PIXELS, SHADOW_PIXELS);
  Object.assign(light.shadow, {
    radius: 3,
    bias: -0.004,
    normalBias: 0.012,
    intensity: 0.85,
  });
  Object.assign(light.shadow.camera, {
    left: -SHADOW_REACH,
    right: SHADOW_REACH,
    top: SHADOW_REACH,
    bottom: -SHADOW_REACH,
    near: KEY_DISTANCE - SHADOW_REACH,
    far: KEY_DISTANCE + SHADOW_REACH,
  });
  return light;
}

/** A studio's lights round a scene of radius 1, as the camera sees them. */
export const createLights = () => [
  keyLight(),
  lamp('#dcecff', 0.55, [1, -0.1, 0.35]),
  lamp('#ffffff', 0.5, [0.6, 0.5, -1]),
  new HemisphereLight('#ffffff', '#8d8a96', 1.15),
  new AmbientLight('#ffffff', 0.45),
];
