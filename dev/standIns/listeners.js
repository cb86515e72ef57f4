/** `on` is what a device offers the app. `emit` waits for every listener, as a headless task does. */
export function createListeners() {
  const listeners = new Set();
  return {
    on(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => Promise.all([...listeners].map(listener => listener(value))),
    clear: () => listeners.clear(),
  };
}
