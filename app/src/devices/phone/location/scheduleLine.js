const MINUTE_MS = 60_000;
const LARGEST_CLOCK_CHANGE_MS = 120 * MINUTE_MS;

const zoneOffsetMs = at => -new Date(at).getTimezoneOffset() * MINUTE_MS;

/** Whether the clocks have just gone back, so that the phone has shown this time once already. */
function isRepeated(at) {
  const setBackMs = zoneOffsetMs(at - LARGEST_CLOCK_CHANGE_MS) - zoneOffsetMs(at);
  return setBackMs > 0 && zoneOffsetMs(at - setBackMs) !== zoneOffsetMs(at);
}

/** The first minute on the phone's wall clock that cannot be taken for a moment before `at`. */
function wallMinuteFrom(at) {
  let minute = Math.ceil(at / MINUTE_MS) * MINUTE_MS;
  while (isRepeated(minute)) minute += MINUTE_MS;
  return new Date(minute + zoneOffsetMs(minute)).toISOString().slice(0, 16).replace('T', '-');
}

/**
 * A line of the library's schedule: "2027-05-02-06:30 2027-05-02-15:00", in the phone's zone.
 * Both ends round up, so GPS never starts early and nobody goes unwatched before the end.
 */
export const scheduleLine = (from, until) => `${wallMinuteFrom(from)} ${wallMinuteFrom(until)}`;
