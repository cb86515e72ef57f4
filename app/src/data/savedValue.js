/** Every key names the storage format, so that a later release can find and migrate this one. */
export const storageKey = name => `v1/${name}`;

/**
 * A value that survives a restart and tells subscribers when it changes. Await `ready` before
 * `get` or `set`. `set` takes effect at once, and resolves when the value is on disk.
 */
export function createSavedValue(storage, name, initial = null) {
  const key = storageKey(name);
  const listeners = new Set();
  let value = initial;
  let lastWrite = Promise.resolve();

  return {
    ready: storage.get(key).then(text => {
      if (text !== null) value = JSON.parse(text);
    }),
    get: () => value,
    set(next) {
      value = next;
      const write = () => storage.set(key, JSON.stringify(next));
      const written = lastWrite.then(write, write);
      lastWrite = written;
      listeners.forEach(listener => listener());
      return written;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
