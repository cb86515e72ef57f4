import { createListeners } from './listeners.js';
import { createStandInLocation } from './location.js';
import { createBreakableNetwork } from './network.js';
import { createStandInNotices } from './notices.js';
import { createMemoryStorage } from './storage.js';

const HEALTHY_PHONE = {
  location: 'unasked',
  locationAnswer: 'always',
  timesAskedForLocation: 0,
  canStartUnseen: true,
  refusesGps: false,
  areNoticesAllowed: true,
  areNoticesPunctual: true,
  hasSpeechEngine: true,
  battery: 0.82,
  isRestricted: false,
  isSaving: false,
  isInSight: true,
  fileToPick: null,
};

const never = () => new Promise(() => {});

/** A killed app's calls never come back, so that nothing it had begun can finish. */
function untilKilled(device, life) {
  const guard = member =>
    typeof member === 'function' ? (...args) => (life.isOver ? never() : member(...args)) : member;
  return Object.fromEntries(Object.entries(device).map(([name, member]) => [name, guard(member)]));
}

function recordingDevices(settings, log) {
  const record = list => async item => void list.push(item);
  return {
    power: {
      batteryLevel: async () => settings.battery,
      isRestricted: async () => settings.isRestricted,
      isSaving: async () => settings.isSaving,
      openRestrictionSettings: () => record(settings.opened)('restrictions'),
      openSaverSettings: () => record(settings.opened)('saver'),
    },
    speech: {
      isReady: async () => settings.hasSpeechEngine,
      async say(text, { isUrgent = false } = {}) {
        if (settings.hasSpeechEngine) log.spoken.push({ text, isUrgent });
        return settings.hasSpeechEngine;
      },
      installEngine: () => record(settings.opened)('speech'),
    },
    haptics: { tick: () => log.haptics.push('tick'), confirm: () => log.haptics.push('confirm') },
    files: {
      pick: async () => settings.fileToPick,
      save: record(log.saved),
      print: record(log.printed),
    },
    sharing: {
      copy: record(log.copied),
      canShare: true,
      share: record(log.shared),
      call: record(log.called),
    },
    alarm: {
      sound: async alarm => void (log.alarm = alarm),
      silence: async () => void (log.alarm = null),
      isBlocked: () => false,
      async unblock() {},
      onBlockedChange: createListeners().on,
    },
    screen: { keepAwake: isOn => void (log.isKeptAwake = isOn) },
    crashReports: { report: error => void log.crashes.push(error) },
  };
}

/**
 * A phone with no hardware. `launch()` kills any running app and gives the devices for a new one;
 * storage, permissions and GPS outlive the app, as on a real phone. Change `settings` to change the
 * phone, and read in `log` what the app did with it. `server` is `{ serverUrl, adapter, openSocket }`.
 */
export function createStandInPhone({ clock, server, storage = createMemoryStorage(), ...given }) {
  const settings = { ...HEALTHY_PHONE, opened: [], ...given };
  const log = {
    spoken: [],
    haptics: [],
    saved: [],
    printed: [],
    copied: [],
    shared: [],
    called: [],
    crashes: [],
    alarm: null,
    isKeptAwake: false,
  };
  const gps = createStandInLocation(clock, settings);
  const notices = createStandInNotices(clock, settings);
  const network = createBreakableNetwork(server);
  const resumes = createListeners();
  let life = {};

  function kill() {
    life.isOver = true;
    resumes.clear();
    [gps, notices, network].forEach(part => part.forgetApp());
  }

  function launch() {
    kill();
    life = { isOver: false };
    const devices = {
      ...recordingDevices(settings, log),
      storage,
      location: gps.device,
      notices: notices.device,
      network: network.device,
    };
    return {
      ...Object.fromEntries(
        Object.entries(devices).map(([name, device]) => [name, untilKilled(device, life)]),
      ),
      clock,
      lifecycle: { isInSight: () => settings.isInSight, onResume: resumes.on },
    };
  }

  return {
    settings,
    log,
    gps,
    notices,
    network,
    storage,
    launch,
    kill,
    /** Brings the app back into sight. */
    resume() {
      settings.isInSight = true;
      return resumes.emit();
    },
    /** Does what the system would have done by now: timed notices, and a scheduled start or stop. */
    async catchUp() {
      notices.showDue();
      await gps.followSchedule();
    },
  };
}
