/** Runs tasks one after another, so that the native calls of two tasks never interleave. */
export function createTurns() {
  let last = Promise.resolve();
  return task => {
    last = last.then(task, task);
    return last;
  };
}
