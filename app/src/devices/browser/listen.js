/** Adds a DOM listener, and returns the function that removes it. */
export function listen(target, types, listener) {
  types.forEach(type => target.addEventListener(type, listener));
  return () => types.forEach(type => target.removeEventListener(type, listener));
}
