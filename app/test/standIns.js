import { createMemoryBackend } from '../../dev/standIns/backend.js';
import { createStillClock } from '../../dev/standIns/clock.js';
import { createStandInPhone } from '../../dev/standIns/phone.js';
import { SAMPLE_START } from '../../dev/standIns/records.js';

/**
 * A stand-in phone that talks to the in-memory backend. `clock` is the server's, and the phone's is
 * `phoneAheadMs` ahead of it, which `phoneClock.advance` adds to. The other options are the phone's
 * settings.
 */
export function createStandIns({ now = SAMPLE_START, phoneAheadMs = 0, ...settings } = {}) {
  const clock = createStillClock(now);
  const phoneClock = createStillClock(phoneAheadMs);
  const backend = createMemoryBackend(clock);
  const phone = createStandInPhone({
    clock: { now: () => clock.now() + phoneClock.now() },
    server: backend.server,
    ...settings,
  });
  return { clock, phoneClock, backend, phone };
}
