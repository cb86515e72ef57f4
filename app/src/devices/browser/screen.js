import { listen } from './listen.js';

export function createScreen() {
  let isWanted = false;
  let lock = null;

  // Wake locks need HTTPS and may be refused on a low battery. The monitor works without one.
  async function update() {
    const held = lock;
    lock = isWanted && !document.hidden ? navigator.wakeLock?.request().catch(() => null) : null;
    (await held)?.release();
  }

  // The browser lets go of the lock whenever the tab is hidden.
  listen(document, ['visibilitychange'], update);

  return {
    keepAwake(isOn) {
      isWanted = isOn;
      update();
    },
  };
}
