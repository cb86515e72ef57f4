import { createAnnouncer } from '../announcer.js';
import { createBuffer } from './buffer.js';
import { createCaller } from './caller.js';
import { createFeed } from './feed.js';
import { createGps } from './gps.js';
import { createInstall } from './install.js';
import { createMemory } from './memory.js';
import { createReadiness } from './readiness.js';
import { createRecorder } from './recorder.js';
import { createRequests } from './requests.js';
import { createUploader } from './uploader.js';
import { createWatchdog } from './watchdog.js';
import { phaseOf } from './window.js';

/** The parts of a participant's tracking, and when each may work. `onNews` runs them again. */
export function assembleParts(runtime, onNews) {
  const memory = createMemory(runtime.devices);
  const buffer = createBuffer(runtime.devices);
  const caller = createCaller(runtime, memory);

  /** Null when no participant is signed in. */
  function phase() {
    const isLeaving = Boolean(requests.waiting('leaveEvent'));
    return memory.get() && phaseOf({ ...memory.get(), isLeaving }, runtime.clock.now());
  }
  const isIn = (...phases) => phases.includes(phase());

  const feed = createFeed(runtime, { memory, caller, buffer, phase, onNews });
  const readiness = createReadiness(runtime, {
    memory,
    caller,
    mayReport: () => isIn('waiting', 'open'),
  });
  const recorder = createRecorder(runtime, {
    memory,
    buffer,
    mayRecord: () => isIn('open') && readiness.isLocationAllowed() !== false,
  });
  const uploader = createUploader(runtime, {
    memory,
    caller,
    buffer,
    mayUpload: () => isIn('open') && !feed.isCheckingWindow(),
  });
  const requests = createRequests(runtime, {
    memory,
    position: () => (memory.get()?.ride.consent === 'given' ? recorder.position() : undefined),
  });

  return {
    phase,
    memory,
    buffer,
    caller,
    feed,
    readiness,
    recorder,
    uploader,
    requests,
    install: createInstall(runtime.devices),
    gps: createGps(runtime),
    watchdog: createWatchdog(runtime.devices),
    announcer: createAnnouncer(runtime, 'rideSaid'),
  };
}
