import {GLView} from 'expo-gl';
import {nextTurn} from '../../../work';
import {createStage} from './stage';

/** three needs WebGL 2. A phone says if it has that; a browser's context shows it. */
const isWebGl2 = (gl) => gl.supportsWebGL2 ?? 'texStorage2D' in gl;

async function withContext(perform) {
  // Starting GL can't be sliced, so what the tap changed is shown first.
  await nextTurn();
  const gl = await GLView.createContextAsync().catch(() => null);
  if (!gl) return null;
  try {
    return isWebGl2(gl) ? await perform(gl) : null;
  } finally {
    // A browser frees a context only this way, and a phone only the next.
    gl.getExtension('WEBGL_lose_context')?.loseContext();
    await GLView.destroyContextAsync(gl);
  }
}

export const hasGl = () => withContext(Boolean).then(Boolean);

/** Lends `perform` a stage that no view shows, and frees it afterwards. Null without GL. */
export const withOffscreenStage = (perform) =>
  withContext(async (gl) => {
    const stage = createStage(gl);
    try {
      return await perform(stage);
    } finally {
      stage.dispose();
    }
  });
