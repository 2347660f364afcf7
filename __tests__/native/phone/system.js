/** The phone's preferences, clipboard and network. */
export const system = {
  reset: () =>
    Object.assign(system, {
      preferences: new Map(),
      clipboard: '',
      isConnected: true,
    }),
};

const emitter = {addListener() {}, removeListeners() {}};

export const RNCAsyncStorage = {
  multiGet: (keys, answer) =>
    answer(
      null,
      keys.map((key) => [key, system.preferences.get(key) ?? null]),
    ),
  multiSet(pairs, answer) {
    pairs.forEach(([key, value]) => system.preferences.set(key, value));
    answer(null);
  },
  multiRemove(keys, answer) {
    keys.forEach((key) => system.preferences.delete(key));
    answer(null);
  },
};

export const RNCClipboard = {
  ...emitter,
  getString: async () => system.clipboard,
  setString(text) {
    system.clipboard = text;
  },
};

export const RNCNetInfo = {
  ...emitter,
  configure() {},
  getCurrentState: async () => ({
    type: system.isConnected ? 'wifi' : 'none',
    isConnected: system.isConnected,
    details: null,
  }),
};

export const RNCWebViewModule = {shouldStartLoadWithLockIdentifier() {}};
