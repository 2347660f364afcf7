import {createAlarm} from './alarm';
import {ifPossible} from './failure';
import {fromJson, toJson} from './json';
import {viewportPath} from './paths';

const SAVE_MS = 300;

const isViewport = (value) =>
  value?.canvasZoom > 0 &&
  [value.canvasOffsetX, value.canvasOffsetY].every(Number.isFinite);

/** Where a document was last looked at. It has its own file, so panning never saves the items. */
export function createViewport(id, {files, tabs}) {
  let viewport = null;
  let isStored = true;
  const alarm = createAlarm(save);

  function discard() {
    alarm.cancel();
    isStored = true;
  }

  async function save() {
    if (isStored) return;
    discard();
    await ifPossible(
      tabs.exclusively(id, () =>
        files.write(viewportPath(id), toJson(viewport)),
      ),
    );
  }

  return {
    save,
    discard,
    get: () => viewport,

    set(next) {
      viewport = next;
      isStored = false;
      alarm.request(SAVE_MS);
    },

    async load() {
      const stored = fromJson(await ifPossible(files.read(viewportPath(id))));
      viewport = isViewport(stored) ? stored : null;
    },
  };
}
