import { createRuntime } from './runtime.js';
import { createDuty } from './tracking/duty/duty.js';
import { createRide } from './tracking/ride/ride.js';

/** Adds a participant's and a responder's tracking. Each follows the session, with no screen. */
export function createPhoneRuntime(devices) {
  const runtime = createRuntime(devices);
  const ride = createRide(runtime);
  const duty = createDuty(runtime);
  return { ...runtime, ride, duty, ready: Promise.all([runtime.ready, ride.ready, duty.ready]) };
}
