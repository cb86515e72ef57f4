import BackgroundGeolocation from 'react-native-background-geolocation';
import Geolocation from 'react-native-geolocation-service';
import { knownOrNull } from '../known.js';
import { lifecycle } from '../lifecycle.js';
import { power } from '../power.js';

const FIX_TIMEOUT_S = 15;
const OLDEST_FRESH_MS = 5000;

const toReading = (at, coords, battery) => ({
  at,
  lat: coords.latitude,
  lon: coords.longitude,
  // An unknown accuracy is negative on iOS and 0 on Android.
  accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
  speedMps: knownOrNull(coords.speed),
  battery: knownOrNull(battery),
});

export function fromLibrary({ timestamp, recorded_at: receivedAt, age: ageS, coords, battery }) {
  // Android may stamp a fix by the satellites' clock. `recorded_at` is by the phone's own.
  const byPhoneClock = Date.parse(receivedAt) - Math.round(Math.max(0, ageS) * 1000);
  return toReading(byPhoneClock || Date.parse(timestamp), coords, battery?.level);
}

async function readInSight() {
  const { timestamp, coords } = await new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy: true,
      maximumAge: 0,
      timeout: FIX_TIMEOUT_S * 1000,
      showLocationDialog: false,
    });
  });
  // This library cannot tell an unknown speed from 0 on Android.
  const speed = coords.speed || null;
  return toReading(
    Math.min(timestamp, Date.now()),
    { ...coords, speed },
    await power.batteryLevel(),
  );
}

const readUnseen = async () =>
  fromLibrary(
    await BackgroundGeolocation.getCurrentPosition({
      samples: 1,
      maximumAge: 0,
      timeout: FIX_TIMEOUT_S,
      persist: false,
    }),
  );

export async function readCurrent() {
  const askedAt = Date.now();
  // Both libraries reject for want of sky or permission, which to the caller is no reading.
  const reading = await (lifecycle.isInSight() ? readInSight() : readUnseen()).catch(() => null);
  // With no new fix, they may answer with the last one, whatever its age.
  return reading && reading.at >= askedAt - OLDEST_FRESH_MS ? reading : null;
}
