import { t } from '../../i18n/index.js';
import { CALL_EVERY_MS } from './messages.js';

const REMINDER_ID = 'duty-reminder';

/** What the system goes on doing without the app: GPS, and a reminder of an unanswered call. */
export function createOrders({ location, notices, clock, crashReports }) {
  let given = {};

  async function give(name, value, order) {
    if (given[name] === value) return;
    given[name] = value;
    await order().catch(crashReports.report);
  }

  const startGps = ({ name }) =>
    location.start({
      notice: { title: t('inbox.on.title'), body: t('inbox.voice.ongoing', { name }) },
    });
  const stopGps = () => give('gps', 'off', location.stop);

  /** Each call puts the reminder off, so it comes only if the app has been kept from calling. */
  const remindOf = ({ key, title, text }) =>
    give('reminder', key, () =>
      notices.showAt(
        { id: REMINDER_ID, title, body: text, level: 'urgent' },
        clock.now() + 2 * CALL_EVERY_MS,
      ),
    );
  const cancelReminder = () => give('reminder', null, () => notices.cancel(REMINDER_ID));

  return {
    async followDuty({ isOnDuty, isLocationAllowed, event }) {
      if (!isOnDuty) await stopGps();
      // Without permission GPS is left as it is, so that it resumes when location is back on.
      else if (isLocationAllowed) await give('gps', 'on', () => startGps(event));
    },
    followCall: call => (call.text ? remindOf(call) : cancelReminder()),
    stopGps,
    cancelReminder,
    /** The system can switch GPS by itself, so the next order is given even if it is a repeat. */
    distrust() {
      given = { reminder: given.reminder };
    },
  };
}
