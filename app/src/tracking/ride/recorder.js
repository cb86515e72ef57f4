import {
  FIX_EVERY_M,
  FIX_EVERY_MS,
  LOW_BATTERY_FIX_EVERY_MS,
  WORST_ACCURACY_M,
} from '@lanterne/shared/constants';
import { distanceM } from '@lanterne/shared/geo';
import { isBatteryLow } from '@lanterne/shared/rules';
import { createGapFiller, GPS_LOST_AFTER_MS, isUsable } from '../readings.js';
import { isInside } from './window.js';

function isDue(last, reading) {
  if (!last) return true;
  const sinceMs = Math.abs(reading.at - last.at);
  if (isBatteryLow(reading.battery)) return sinceMs >= LOW_BATTERY_FIX_EVERY_MS;
  return sinceMs >= FIX_EVERY_MS || distanceM(last, reading) >= FIX_EVERY_M;
}

const NOTHING_HEARD = { battery: null, newest: null, recorded: null };

/** Thins the GPS's readings into fixes, and takes none from outside the window. */
export function createRecorder({ devices, clock }, { memory, buffer, mayRecord }) {
  let last = NOTHING_HEARD;

  const since = moment => Math.abs(devices.clock.now() - moment);
  const timeOf = ({ at }) => new Date(clock.fromDevice(at)).toISOString();

  async function hear(reading) {
    if (!mayRecord()) return;
    gaps.heard();
    last = { ...last, battery: reading.battery ?? last.battery };
    const isInWindow = isInside(memory.get().ride.window, clock.fromDevice(reading.at));
    if (!isInWindow || !isUsable(reading, WORST_ACCURACY_M)) return;

    last.newest = reading;
    if (!isDue(last.recorded, reading)) return;
    last.recorded = reading;
    const { lat, lon, accuracyM, speedMps, battery } = reading;
    await buffer.add({ t: timeOf(reading), lat, lon, accuracyM, speedMps, battery });
  }

  const gaps = createGapFiller(devices, hear);

  return {
    hear,
    fillGap: gaps.fill,
    hasGps: () => last.newest !== null && since(last.newest.at) < GPS_LOST_AFTER_MS,
    battery: () => last.battery,
    /** The newest position from inside the window as `{ lat, lon, t }`, if there is one. */
    position() {
      const newest = last.newest ? { ...last.newest, t: timeOf(last.newest) } : buffer.newest();
      return newest && { lat: newest.lat, lon: newest.lon, t: newest.t };
    },
    clear() {
      last = NOTHING_HEARD;
      gaps.clear();
    },
  };
}
