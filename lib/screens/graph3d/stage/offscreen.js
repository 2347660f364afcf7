import {GLView} from 'expo-gl';
import {canStage, createStage} from './stage';

/** Lends `perform` a stage that no view shows, and frees it afterwards. Null without GL. */
export async function withOffscreenStage(perform) {
  const gl = await GLView.createContextAsync().catch(() => null);
  if (!gl) return null;
  let stage;
  try {
    if (!canStage(gl)) return null;
    stage = createStage(gl);
    return await perform(stage);
  } finally {
    stage?.dispose();
    // A browser frees a context only this way, and a phone only the next.
    gl.getExtension('WEBGL_lose_context')?.loseContext();
    await GLView.destroyContextAsync(gl);
  }
}
