import { createGapFiller, GPS_LOST_AFTER_MS, isUsable } from '../readings.js';

// Looser than a participant's: a rough fix from a medical tent still tells HQ who is nearest.
const WORST_ACCURACY_M = 200;

/** The responder's newest position from this duty. It is never saved. */
export function createPosition({ devices, clock }, { memory, onFound }) {
  let newest = null;

  const isFresh = () => newest !== null && clock.now() - newest.at < GPS_LOST_AFTER_MS;

  function hear(reading) {
    const onDutySince = memory.get()?.onDutySince;
    const at = clock.fromDevice(reading.at);
    if (!onDutySince || at < onDutySince || !isUsable(reading, WORST_ACCURACY_M)) return;
    // The system may repeat its last fix, which is no sign that GPS is working.
    if (at !== newest?.at) gaps.heard();
    const wasFresh = isFresh();
    newest = { lat: reading.lat, lon: reading.lon, at };
    if (!wasFresh && isFresh()) onFound();
  }

  const gaps = createGapFiller(devices, hear);

  return {
    hear,
    fillGap: gaps.fill,
    isFresh,
    /** `{ lat, lon, at }` by the server's clock, or null. */
    get: () => newest,
    clear() {
      newest = null;
      gaps.clear();
    },
  };
}
