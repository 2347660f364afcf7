import {createQueues} from '../../lib/platform/queues';
import {createStore} from '../../lib/store';

const never = () => new Promise(() => {});

/** `files` on a Map. `allow(content, keep)` decides the fate of each write. */
function filesOn(contents, {isAlive, allow}) {
  const read = async (path) => contents.get(path) ?? null;
  const write = async (path, content) =>
    allow(content, (kept) => contents.set(path, kept));
  const pathsAt = (path) =>
    [...contents.keys()].filter((key) => `${key}/`.startsWith(`${path}/`));
  return {
    read,
    readBytes: read,
    readStart: async (path, length) =>
      contents.get(path)?.slice(0, length) ?? null,
    write,
    writeBytes: write,
    copy: (from, to) => write(to, contents.get(from)),
    list: async (folder) => [
      ...new Set(
        pathsAt(folder).map(
          (path) => path.slice(folder.length + 1).split('/')[0],
        ),
      ),
    ],
    async remove(path) {
      if (!isAlive()) await never();
      pathsAt(path).forEach((key) => contents.delete(key));
    },
  };
}

/** Storage in memory, shared by every store that is launched on it. */
export function createDevice() {
  const device = {
    files: new Map(),
    journal: new Map(),
    preferences: new Map(),
    isFull: false,
  };
  const listeners = new Map();
  const claims = new Set();
  let inTurn = createQueues();
  let life = {bytesLeft: Infinity};

  /** Ends every running store at once, as a crash or a closed browser does. */
  device.kill = () => {
    device.killedAt = Date.now();
    life = {bytesLeft: Infinity};
    inTurn = createQueues();
    listeners.clear();
    claims.clear();
  };

  /** Kills in the middle of a write, once this many more bytes are stored. */
  device.killAfter = (bytes) => {
    life.bytesLeft = bytes;
  };

  /** A tab that `isAsleep` hears nothing from the others. */
  device.launch = async ({isAsleep = false} = {}) => {
    const ownLife = life;
    const isAlive = () => life === ownLife;

    function allow(content, keep) {
      if (!isAlive()) return never();
      if (device.isFull) {
        keep(content.slice(0, 0));
        throw new Error('No space left on device');
      }
      keep(content.slice(0, life.bytesLeft));
      life.bytesLeft -= content.length;
      if (life.bytesLeft > 0) return undefined;
      device.kill();
      return never();
    }

    const tabs = {
      exclusively: inTurn,
      claim(name) {
        const claim = {name, tabs};
        claims.add(claim);
        return async () => claims.delete(claim);
      },
      isClaimedElsewhere: async (name) =>
        [...claims].some((claim) => claim.name === name && claim.tabs !== tabs),
      announce: (news) =>
        listeners.forEach(
          (hear, tab) => isAlive() && tab !== tabs && hear(news),
        ),
      subscribe: (listener) =>
        listeners.set(tabs, isAsleep ? () => {} : listener),
    };
    const store = createStore({
      files: filesOn(device.files, {isAlive, allow}),
      journal: filesOn(device.journal, {isAlive, allow}),
      tabs,
      preferences: {
        get: async (name) => device.preferences.get(name) ?? null,
        set: async (name, text) => device.preferences.set(name, text),
        remove: async (name) => device.preferences.delete(name),
      },
    });
    store.followTabs();
    await store.load();
    return store;
  };

  device.restart = () => {
    device.kill();
    return device.launch();
  };

  return device;
}
