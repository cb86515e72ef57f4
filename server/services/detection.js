const STALLED_AFTER_MS = 10_000;

/**
 * Whether the server is really looking at deadlines, and since when it has been able to hear
 * phones without a break. Stalls are timed in real time, whatever the handed-in clock does.
 */
export function createDetection(clock) {
  let workedAt = performance.now();
  let hasFailed = false;
  let resumedAt = clock.now();
  const unjudged = new Map();

  const isRunning = () => !hasFailed && performance.now() - workedAt < STALLED_AFTER_MS;
  // One failure may be no more than a lock that was held for a moment.
  const unwatched = () => [...unjudged.values()].filter(({ failures }) => failures > 1);

  return {
    listeningSince: () => (isRunning() ? resumedAt : clock.now()),
    isWatching: eventId => isRunning() && unwatched().every(each => each.eventId !== eventId),
    isWatchingEveryone: () => isRunning() && unwatched().length === 0,
    worked() {
      if (!isRunning()) resumedAt = clock.now();
      workedAt = performance.now();
      hasFailed = false;
    },
    failed() {
      hasFailed = true;
    },

    listUnjudged: () => [...unjudged.values()],
    isUnjudged: ({ id }) => unjudged.has(id),
    judged: ({ id }) => unjudged.delete(id),
    couldNotJudge({ id, eventId }) {
      unjudged.set(id, { id, eventId, failures: (unjudged.get(id)?.failures ?? 0) + 1 });
    },
  };
}
