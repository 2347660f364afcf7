// Angles are in degrees, and z is up. At zoom 1 the whole scene is in view.

const STEEPEST = 89;
const ZOOMS = [0.25, 8];

const within = (value, [least, most]) => Math.min(Math.max(value, least), most);

export const FIRST_CAMERA = {azimuth: 30, elevation: 24, zoom: 1};

/** The camera once the scene has been turned rightwards and downwards. */
export const turnCamera = (camera, right, down) => ({
  ...camera,
  azimuth: (camera.azimuth - right) % 360,
  elevation: within(camera.elevation + down, [-STEEPEST, STEEPEST]),
});

export const zoomCamera = (camera, factor) => ({
  ...camera,
  zoom: within(camera.zoom * factor, ZOOMS),
});
