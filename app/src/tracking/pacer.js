import { SECOND_MS } from '@lanterne/shared/constants';

// Longer than the client's own timeout, so only a request that never comes back reaches it.
const HUNG_AFTER_MS = 20 * SECOND_MS;
const FIRST_RETRIES_MS = [SECOND_MS, 3 * SECOND_MS];
const LATER_RETRIES_MS = 10 * SECOND_MS;

/**
 * Decides when one kind of request is made, one at a time. It owns no timer, because Android
 * freezes timers in the background: call `run()` on every event.
 *
 * `restMs()` is the time from one answered request to the next, or null with nothing to send.
 * `send()` makes the request and gives whether it was answered.
 */
export function createPacer(clock, { restMs, send }) {
  let underWay = null;
  let sentAt = -Infinity;
  let failures = 0;
  let isHurried = false;

  function isDue() {
    if (restMs() === null) return false;
    // The device's clock can be set back, which must not postpone a request.
    const waitedMs = Math.abs(clock.now() - sentAt);
    if (underWay) return waitedMs >= HUNG_AFTER_MS;
    if (isHurried) return true;
    if (failures === 0) return waitedMs >= restMs();
    return waitedMs >= (FIRST_RETRIES_MS[failures - 1] ?? LATER_RETRIES_MS);
  }

  async function sendOnce() {
    if (underWay) failures += 1;
    sentAt = clock.now();
    isHurried = false;
    const request = Symbol();
    underWay = request;
    const isAnswered = await send();
    if (underWay !== request) return;
    underWay = null;
    failures = isAnswered ? 0 : failures + 1;
  }

  return {
    /** Sends what is due, and gives whether there was anything. */
    async run() {
      if (!isDue()) return false;
      do await sendOnce();
      while ((failures === 0 || isHurried) && isDue());
      return true;
    },
    /** The next request skips its wait. */
    hurry() {
      isHurried = true;
    },
    /** The next request waits for nothing, not even the one under way. */
    startOver() {
      underWay = null;
      failures = 0;
      isHurried = true;
    },
    isFailing: () => failures > 0,
  };
}
