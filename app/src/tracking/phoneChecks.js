const ENOUGH_CHARGE = 0.5;

/** In the order shown. `mend` is the remedy for a check that fails. */
const checksOf = ({ location, notices, power, speech }) => ({
  location: {
    passes: async () => (await location.permission()) === 'always',
    mend: async () =>
      (await location.permission()) === 'unasked'
        ? location.askPermission()
        : location.openSettings(),
  },
  notices: {
    passes: notices.isAllowed,
    mend: async () => (await notices.ask()) || notices.openSettings(),
  },
  restriction: {
    passes: async () => !(await power.isRestricted()),
    mend: power.openRestrictionSettings,
  },
  saver: { passes: async () => !(await power.isSaving()), mend: power.openSaverSettings },
  alarms: { passes: notices.isPunctual, mend: notices.openAlarmSettings },
  charge: { passes: async () => ((await power.batteryLevel()) ?? 1) >= ENOUGH_CHARGE },
  voice: { passes: speech.isReady, mend: speech.installEngine },
});

/** Whether this phone will work from a pocket. It takes no position. */
export function createPhoneChecks(devices) {
  const checks = checksOf(devices);
  const names = Object.keys(checks);
  const results = {};

  async function check(name) {
    try {
      results[name] = await checks[name].passes();
    } catch (error) {
      devices.crashReports.report(error);
    }
  }

  return {
    /** Each check that has answered, as `{ name, isPassed }`. */
    list: () =>
      names.filter(name => name in results).map(name => ({ name, isPassed: results[name] })),
    failing: () => names.filter(name => results[name] === false),
    /** Undefined until the system has answered. */
    isLocationAllowed: () => results.location,
    checkLocation: () => check('location'),
    /** Takes back a check's answer until it has answered again. */
    redo(name) {
      delete results[name];
      return check(name);
    },
    checkAll: () => Promise.all(names.map(check)),
    mend: async name => checks[name].mend?.(),
    async testVoice(text) {
      results.voice = await devices.speech.say(text, { isUrgent: true });
    },
  };
}
