import {clamp} from '../../work';

// Angles are in degrees, and z is up. At zoom 1 the whole scene is in view.

const STEEPEST = 89;
const ZOOMS = [0.25, 8];

export const FIRST_CAMERA = {azimuth: 30, elevation: 24, zoom: 1};

/** The camera once the scene has been turned rightwards and downwards. */
export const turnCamera = (camera, right, down) => ({
  ...camera,
  azimuth: (camera.azimuth - right) % 360,
  elevation: clamp(camera.elevation + down, -STEEPEST, STEEPEST),
});

export const zoomCamera = (camera, factor) => ({
  ...camera,
  zoom: clamp(camera.zoom * factor, ...ZOOMS),
});
