import { t } from '../../i18n/index.js';
import { createPacer } from '../pacer.js';

const ENOUGH_CHARGE = 0.5;

/** In the order shown. `problem` is HQ's word for a check that fails, and `mend` its remedy. */
const checksOf = ({ location, notices, power, speech }) => ({
  location: {
    problem: 'location',
    passes: async () => (await location.permission()) === 'always',
    mend: async () =>
      (await location.permission()) === 'unasked'
        ? location.askPermission()
        : location.openSettings(),
  },
  notices: {
    problem: 'notifications',
    passes: notices.isAllowed,
    mend: async () => (await notices.ask()) || notices.openSettings(),
  },
  restriction: {
    problem: 'battery_restricted',
    passes: async () => !(await power.isRestricted()),
    mend: power.openRestrictionSettings,
  },
  saver: {
    problem: 'battery_restricted',
    passes: async () => !(await power.isSaving()),
    mend: power.openSaverSettings,
  },
  alarms: { passes: notices.isPunctual, mend: notices.openAlarmSettings },
  charge: { passes: async () => ((await power.batteryLevel()) ?? 1) >= ENOUGH_CHARGE },
  voice: { problem: 'voice', passes: speech.isReady, mend: speech.installEngine },
});

/** Whether this phone will work from a pocket, told to HQ's start board. It takes no position. */
export function createReadiness({ devices }, { memory, caller, mayReport }) {
  const checks = checksOf(devices);
  const names = Object.keys(checks);
  const results = {};
  let reported = null;

  const failing = () => names.filter(name => results[name] === false);

  async function check(name) {
    try {
      results[name] = await checks[name].passes();
    } catch (error) {
      devices.crashReports.report(error);
    }
  }

  async function report() {
    const found = failing();
    const problems = [...new Set(found.map(name => checks[name].problem))].filter(Boolean);
    const { id } = memory.get().participant;
    const battery = await devices.power.batteryLevel().catch(() => null);
    if (!(await caller.attempt('reportPhone', { id, problems, battery }))) return false;
    reported = found.join();
    return true;
  }

  const pacer = createPacer(devices.clock, {
    restMs: () => (mayReport() && failing().join() !== reported ? 0 : null),
    send: report,
  });

  return {
    /** Each check that has answered, as `{ name, isPassed }`. */
    list: () =>
      names.filter(name => name in results).map(name => ({ name, isPassed: results[name] })),
    /** Undefined until the system has answered. */
    isLocationAllowed: () => results.location,
    checkLocation: () => check('location'),
    checkAll: () => Promise.all(names.map(check)),
    mend: async name => checks[name].mend?.(),
    async testVoice() {
      results.voice = await devices.speech.say(t('voice.test'), { isUrgent: true });
    },
    report: pacer.run,
    reportAgain() {
      reported = null;
      pacer.startOver();
    },
  };
}
