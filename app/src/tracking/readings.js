import { SECOND_MS } from '@lanterne/shared/constants';

const QUIET_MS = 20 * SECOND_MS;

export const GPS_LOST_AFTER_MS = 45 * SECOND_MS;

// A receiver with no position yet reports 0, 0.
export const isUsable = ({ lat, lon, accuracyM }, worstAccuracyM) =>
  accuracyM !== null && accuracyM <= worstAccuracyM && !(lat === 0 && lon === 0);

/**
 * A still iPhone may stop giving readings, and a still phone must be heard too. Call `heard()` for
 * each reading and `fill()` on every event: after a quiet spell, it fetches one for `onReading`.
 */
export function createGapFiller({ clock, location }, onReading) {
  let heardAt = null;

  return {
    heard() {
      heardAt = clock.now();
    },
    async fill() {
      heardAt ??= clock.now();
      if (Math.abs(clock.now() - heardAt) < QUIET_MS) return;
      heardAt = clock.now();
      const reading = await location.current();
      if (reading) await onReading(reading);
    },
    clear() {
      heardAt = null;
    },
  };
}
