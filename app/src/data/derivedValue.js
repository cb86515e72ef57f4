/** What `derive` gives, for screens. `get` gives the same object until `update` finds a change. */
export function createDerivedValue(derive, initial = null) {
  const listeners = new Set();
  let current = initial;

  return {
    get: () => current,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    update() {
      const next = derive();
      if (JSON.stringify(next) !== JSON.stringify(current)) {
        current = next;
        listeners.forEach(listener => listener());
      }
      return current;
    },
  };
}
