import {
  Color,
  Group,
  MathUtils,
  PerspectiveCamera,
  Scene,
  WebGLRenderer,
} from 'three';
import {colors} from '../../../ui';
import {capturePixels} from './capture';
import {createLights} from './lights';
import {createModel} from './model';

// In radii of the scene. Android's depth buffer has 16 bits, so near and far are tight.
const DISTANCE = 5;
const DEPTH = 3;
const MARGIN = 1.08;

/** expo-gl has a context but no canvas, and three wants one. */
const standInCanvas = () => ({
  width: 1,
  height: 1,
  style: {},
  addEventListener() {},
  removeEventListener() {},
});

function aim(eye, {azimuth, elevation, zoom}, aspect, radius) {
  const [round, up] = [azimuth, elevation].map(MathUtils.degToRad);
  eye.position
    .set(Math.cos(round), Math.sin(round), Math.tan(up))
    .setLength(DISTANCE);
  eye.up.set(0, 0, 1);
  eye.lookAt(0, 0, 0);
  Object.assign(eye, {
    aspect,
    fov: 2 * MathUtils.radToDeg(Math.asin((MARGIN * radius) / DISTANCE)),
    // The scene fits the shorter side.
    zoom: zoom * Math.min(1, aspect),
    near: DISTANCE - DEPTH,
    far: DISTANCE + DEPTH,
  });
  eye.updateProjectionMatrix();
}

/** Draws scenes with one GL context, to its view or to pixels. */
export function createStage(gl) {
  const renderer = new WebGLRenderer({context: gl, canvas: standInCanvas()});
  renderer.shadowMap.enabled = true;
  const eye = new PerspectiveCamera();
  const lights = new Group().add(...createLights());
  const scene = new Scene().add(lights);
  scene.background = new Color(colors.paper);
  let model = createModel([]);
  // Freed after the next frame, so that three keeps the shaders that both use.
  let replaced = [];

  function render(camera, {width, height}) {
    aim(eye, camera, width / height, model.radius);
    for (const follower of [lights, ...model.labels])
      follower.quaternion.copy(eye.quaternion);
    renderer.render(scene, eye);
    replaced.forEach(({dispose}) => dispose());
    replaced = [];
  }

  return {
    show(parts, showAxes) {
      replaced.push(model);
      scene.remove(model.group);
      model = createModel(parts, showAxes);
      scene.add(model.group);
    },

    draw(camera) {
      const {drawingBufferWidth: width, drawingBufferHeight: height} = gl;
      renderer.setSize(width, height, false);
      render(camera, {width, height});
      gl.endFrameEXP();
    },

    capture: (camera, size) =>
      capturePixels(renderer, size, () => render(camera, size)),

    dispose() {
      [...replaced, model, ...lights.children, renderer].forEach((held) =>
        held.dispose(),
      );
    },
  };
}
