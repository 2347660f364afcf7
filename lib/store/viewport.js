import {createAlarm} from './alarm';
import {ifPossible} from './failure';
import {fromJson, toJson} from './json';
import {viewportPath} from './paths';

const SAVE_MS = 300;

const encode = ({x, y, zoom, boardWidth}) =>
  toJson({canvasZoom: zoom, canvasOffsetX: x, canvasOffsetY: y, boardWidth});

function decode(text) {
  const {
    canvasZoom: zoom,
    canvasOffsetX: x,
    canvasOffsetY: y,
    boardWidth,
  } = fromJson(text) ?? {};
  return [x, y, zoom, boardWidth ?? 0].every(Number.isFinite) && zoom > 0
    ? {x, y, zoom, boardWidth}
    : null;
}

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
        files.write(viewportPath(id), encode(viewport)),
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
      viewport = decode(await ifPossible(files.read(viewportPath(id))));
    },
  };
}
