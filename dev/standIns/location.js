import { createListeners } from './listeners.js';

/** A GPS that gives readings only while it is on and allowed, and follows a schedule as Android does. */
export function createStandInLocation(clock, settings) {
  const [readings, wakes, permissions] = [createListeners(), createListeners(), createListeners()];
  let run = null;
  let schedule = null;
  let position = null;

  const isOn = () => run !== null && !(clock.now() >= run.until);
  const isAllowed = () => settings.location === 'always';
  const read = () => ({
    at: clock.now(),
    accuracyM: 6,
    speedMps: null,
    battery: settings.battery,
    ...position,
  });

  return {
    device: {
      canStartUnseen: settings.canStartUnseen,
      permission: async () => settings.location,
      async askPermission() {
        settings.timesAskedForLocation += 1;
        if (settings.location === 'unasked') settings.location = settings.locationAnswer;
        return settings.location;
      },
      openSettings: async () => void settings.opened.push('location'),
      onPermissionChange: permissions.on,
      async schedule(next) {
        [run, schedule] = [null, next];
      },
      async start(next) {
        if (settings.refusesGps) throw new Error('The system refused to start GPS');
        [run, schedule] = [next, null];
      },
      async stop() {
        [run, schedule] = [null, null];
      },
      current: async () => (position && isAllowed() ? read() : null),
      onReading: readings.on,
      onWake: wakes.on,
    },
    isOn,
    scheduled: () => schedule,
    /** The phone is now at `{ lat, lon }`, with any other fields of a reading. */
    async moveTo(next) {
      position = next;
      if (isOn() && isAllowed()) await readings.emit(read());
    },
    async setPermission(permission) {
      settings.location = permission;
      await permissions.emit(permission);
    },
    wake: wakes.emit,
    async followSchedule() {
      const isStartDue = settings.canStartUnseen && clock.now() >= schedule?.from;
      const isStopDue = clock.now() >= run?.until;
      if (!isStartDue && !isStopDue) return;
      [run, schedule] = [schedule, null];
      await wakes.emit();
    },
    forgetApp: () => [readings, wakes, permissions].forEach(listeners => listeners.clear()),
  };
}
