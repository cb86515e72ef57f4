import { MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { createBrowserDevices } from '../../app/src/devices/browser/index.js';
import { createBrowserStorage } from '../../app/src/devices/browser/storage.js';
import { createPhoneRuntime } from '../../app/src/phoneRuntime.js';
import { walkAlong } from '../demo/course.js';
import { createStandInPhone } from '../standIns/phone.js';

const USUAL_MPS = 8;
const DASH_MPS = 30;
const SHORTEST_STEP_MS = 10 * SECOND_MS;
const LONGEST_STEP_MS = 4 * MINUTE_MS;
const UPLOAD_TIME_MS = 100;

/** The real app on a stand-in phone, which rides along the course of whichever event it joins. */
export async function startPreviewPhone(events) {
  const { network, files, DateTimePicker, Map } = createBrowserDevices({});
  const courses = events.map(event => ({ ...event, ...walkAlong(event.points) }));
  // Kept with the tab, so that a reload is an app restart and not a new rider.
  const rider = {
    isRiding: true,
    isOnline: true,
    travelledM: 0,
    location: 'unasked',
    ...JSON.parse(sessionStorage.preview ?? '{}'),
  };
  let aheadMs = 0;
  let movedAt = null;
  let ridingMps = USUAL_MPS;

  const clock = { now: () => Date.now() + aheadMs };
  async function readClock(advanceMs) {
    const response = await fetch(`/demo/clock?advanceMs=${advanceMs}`, {
      method: advanceMs ? 'POST' : 'GET',
    });
    aheadMs = Math.max(aheadMs, (await response.json()).aheadMs);
  }
  await readClock(0);

  const phone = createStandInPhone({
    clock,
    server: network,
    storage: createBrowserStorage(sessionStorage),
    location: rider.location,
  });
  const runtime = createPhoneRuntime({
    ...phone.launch(),
    files,
    DateTimePicker,
    Map,
    crashReports: { report: console.error },
  });
  const course = () =>
    courses.find(({ code }) => code === runtime.session.get()?.event?.code) ?? courses[0];
  const times = () => runtime.ride.get().ride?.window ?? runtime.session.get()?.event ?? course();
  const msUntil = name => Date.parse(times()[name]) - clock.now();

  async function move() {
    const isMoving =
      rider.isRiding && runtime.ride.get().phase === 'open' && msUntil('startAt') < 0;
    const speedMps = isMoving ? ridingMps : 0;
    rider.travelledM += (speedMps * (clock.now() - (movedAt ?? clock.now()))) / SECOND_MS;
    movedAt = clock.now();
    sessionStorage.preview = JSON.stringify({ ...rider, location: phone.settings.location });
    await phone.catchUp();
    await phone.gps.moveTo({ ...course().at(course().previewFromM + rider.travelledM), speedMps });
  }

  /** In steps, so that this phone and the field report along the way. */
  async function advance(totalMs) {
    const stepMs = Math.min(Math.max(totalMs / 10, SHORTEST_STEP_MS), LONGEST_STEP_MS);
    for (let leftMs = totalMs; leftMs > 0; leftMs -= stepMs) {
      await readClock(Math.ceil(Math.min(leftMs, stepMs)));
      await move();
      await new Promise(resolve => setTimeout(resolve, UPLOAD_TIME_MS));
    }
  }

  const metresToGo = () => course().lengthM - course().previewFromM - rider.travelledM;

  async function rideFor(ms, speedMps) {
    rider.isRiding = true;
    ridingMps = speedMps;
    await advance(ms);
    ridingMps = USUAL_MPS;
  }

  /** The rules would not believe a jump, so the rest is ridden, at a car's speed. */
  async function rideToFinish() {
    await advance(msUntil('startAt'));
    await rideFor((metresToGo() / DASH_MPS) * SECOND_MS, DASH_MPS);
  }

  /** Slowly enough to be still out when the event ends. */
  function advanceToEnd() {
    const leftMs = msUntil('endAt');
    return rideFor(leftMs, Math.min(USUAL_MPS, (0.9 * metresToGo()) / (leftMs / SECOND_MS)));
  }

  function setOnline(isOnline) {
    rider.isOnline = isOnline;
    return phone.network.set(isOnline ? 'online' : 'offline');
  }

  await setOnline(rider.isOnline);
  setInterval(() => readClock(0).then(move, move), SECOND_MS);

  return {
    phone,
    runtime,
    rider,
    advance,
    setOnline,
    setRiding: isRiding => Object.assign(rider, { isRiding }),
    rideToFinish,
    advanceToEnd,
  };
}
