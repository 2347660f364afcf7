const keyOf = (name) => `quadrille/${name}`;

export const preferences = {
  get: async (name) => localStorage.getItem(keyOf(name)),
  set: async (name, text) => localStorage.setItem(keyOf(name), text),
  remove: async (name) => localStorage.removeItem(keyOf(name)),
};

const keysAt = (path) =>
  Object.keys(localStorage).filter((key) =>
    `${key}/`.startsWith(keyOf(`${path}/`)),
  );

/** Unlike IndexedDB, localStorage finishes a write while the page is closing. */
export const journal = {
  read: preferences.get,
  write: preferences.set,
  list: async (folder) => keysAt(folder).map((key) => key.split('/').at(-1)),
  remove: async (path) =>
    keysAt(path).forEach((key) => localStorage.removeItem(key)),
};
