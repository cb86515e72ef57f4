import { createSavedValue } from './savedValue.js';

/** The server's time, kept as an offset from the device's clock so that it also runs offline. */
export function createServerClock({ clock, storage, crashReports }) {
  const offsetMs = createSavedValue(storage, 'clockOffset', 0);

  return {
    ready: offsetMs.ready,
    subscribe: offsetMs.subscribe,
    now: () => clock.now() + offsetMs.get(),
    fromDevice: deviceMs => deviceMs + offsetMs.get(),
    toDevice: serverMs => serverMs - offsetMs.get(),
    /**
     * The server read its clock between `askedAt` and now, by the device's. The offset moves only
     * as far as that proves it wrong, so a slow reply cannot spoil a good one.
     */
    correct(serverTime, askedAt = -Infinity) {
      const serverMs = Date.parse(serverTime);
      const atLeast = serverMs - clock.now();
      const atMost = serverMs - askedAt;
      const corrected = Math.min(Math.max(offsetMs.get(), atLeast), atMost);
      if (corrected !== offsetMs.get()) offsetMs.set(corrected).catch(crashReports.report);
    },
  };
}
