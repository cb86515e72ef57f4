/** The `storage` device on a Web Storage object. */
export function createBrowserStorage(store) {
  return {
    get: async key => store.getItem(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, store.getItem(key)])),
    set: async (key, text) => store.setItem(key, text),
    setMany: async entries => Object.entries(entries).forEach(entry => store.setItem(...entry)),
    removeMany: async keys => keys.forEach(key => store.removeItem(key)),
    keys: async () => Object.keys(store),
  };
}
