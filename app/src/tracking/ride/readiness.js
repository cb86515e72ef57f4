import { createPacer } from '../pacer.js';
import { createPhoneChecks } from '../phoneChecks.js';

/** HQ's word for each failed check that it is told of. */
const PROBLEMS = {
  location: 'location',
  notices: 'notifications',
  restriction: 'battery_restricted',
  saver: 'battery_restricted',
  voice: 'voice',
};

/** The phone checks, with each change told to HQ's start board. */
export function createReadiness({ devices }, { memory, caller, mayReport }) {
  const checks = createPhoneChecks(devices);
  let reported = null;
  let checkedPhase = null;

  async function report() {
    const failing = checks.failing();
    const problems = [...new Set(failing.flatMap(name => PROBLEMS[name] ?? []))];
    const { id } = memory.get().participant;
    const battery = await devices.power.batteryLevel().catch(() => null);
    if (!(await caller.attempt('reportPhone', { id, problems, battery }))) return false;
    reported = failing.join();
    return true;
  }

  const pacer = createPacer(devices.clock, {
    restMs: () => (mayReport() && checks.failing().join() !== reported ? 0 : null),
    send: report,
  });

  return {
    ...checks,
    /**
     * No event tells of a permission granted on Consent, so a failure found in one phase is not
     * believed in the next. Gives the checks that it has started again.
     */
    enter(phase) {
      if (phase === checkedPhase) return [];
      checkedPhase = phase;
      return checks.failing().map(checks.redo);
    },
    report: pacer.run,
    reportAgain() {
      reported = null;
      pacer.startOver();
    },
  };
}
