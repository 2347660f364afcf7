import {Platform} from 'react-native';
import {
  DoubleSide,
  Mesh,
  MeshBasicMaterial,
  OrthographicCamera,
  PlaneGeometry,
  SRGBColorSpace,
  WebGLRenderTarget,
} from 'three';

// expo-gl has no multisampled targets, so edges are smoothed by drawing at twice
// the size and shrinking.
const OVERSIZE = 2;

// The wait for the GPU needn't block, but expo-gl has no fences.
const READ = Platform.select({
  web: 'readRenderTargetPixelsAsync',
  default: 'readRenderTargetPixels',
});

/** Promises what `render` draws, as RGBA `pixels` with the top row first. */
export async function capturePixels(renderer, {width, height}, render) {
  const [large, small] = [OVERSIZE, 1].map(
    (scale) =>
      new WebGLRenderTarget(scale * width, scale * height, {
        colorSpace: SRGBColorSpace,
      }),
  );
  const sheet = new Mesh(
    new PlaneGeometry(2, 2),
    new MeshBasicMaterial({map: large.texture, side: DoubleSide}),
  );
  // GL reads from the bottom up.
  const upsideDown = new OrthographicCamera(-1, 1, -1, 1, -1, 1);
  const pixels = new Uint8Array(4 * width * height);

  renderer.setRenderTarget(large);
  render();
  renderer.setRenderTarget(small);
  renderer.render(sheet, upsideDown);
  await renderer[READ](small, 0, 0, width, height, pixels);
  renderer.setRenderTarget(null);

  [large, small, sheet.geometry, sheet.material].forEach((held) =>
    held.dispose(),
  );
  return {width, height, pixels};
}
