const STALLED_AFTER_MS = 10_000;

/**
 * Whether the server is really looking at deadlines, and since when it has been able to hear
 * phones without a break. Stalls are timed in real time, whatever the handed-in clock does.
 */
export function createDetection(clock) {
  let workedAt = performance.now();
  let hasFailed = false;

  const detection = {
    listeningSince: clock.now(),
    isRunning: () => !hasFailed && performance.now() - workedAt < STALLED_AFTER_MS,
    worked() {
      if (!detection.isRunning()) detection.listeningSince = clock.now();
      workedAt = performance.now();
      hasFailed = false;
    },
    failed() {
      hasFailed = true;
    },
  };
  return detection;
}
