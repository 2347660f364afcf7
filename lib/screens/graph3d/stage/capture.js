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

/** What `render` draws, as RGBA `pixels` with the top row first. */
export function capturePixels(renderer, {width, height}, render) {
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
  renderer.readRenderTargetPixels(small, 0, 0, width, height, pixels);
  renderer.setRenderTarget(null);

  [large, small, sheet.geometry, sheet.material].forEach((held) =>
    held.dispose(),
  );
  return {width, height, pixels};
}
