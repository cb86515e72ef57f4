export function createMemoryStorage() {
  const items = new Map();
  const read = key => items.get(key) ?? null;
  return {
    get: async key => read(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, read(key)])),
    set: async (key, text) => void items.set(key, text),
    setMany: async entries => Object.entries(entries).forEach(entry => items.set(...entry)),
    removeMany: async keys => keys.forEach(key => items.delete(key)),
    keys: async () => [...items.keys()],
  };
}
