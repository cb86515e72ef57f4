import { t } from '../../i18n/index.js';
import { CALL_EVERY_MS } from './messages.js';

const REMINDER_ID = 'duty-reminder';
const NO_GPS_ID = 'duty-no-gps';

/** What the system goes on doing without the app: GPS, and a reminder of an unanswered call. */
export function createOrders({ location, notices, clock, crashReports }) {
  let given = {};

  async function give(name, value, order) {
    if (given[name] === value) return;
    given[name] = value;
    await order().catch(crashReports.report);
  }

  async function startGps({ name }) {
    const notice = { title: t('inbox.on.title'), body: t('inbox.voice.ongoing', { name }) };
    try {
      await location.start({ notice });
    } catch (error) {
      // Android can refuse a start to an app out of sight. Opening the app tries again.
      const [title, body] = [t('inbox.voice.noLocation.title'), t('inbox.voice.noLocation.text')];
      await notices.show({ id: NO_GPS_ID, title, body, level: 'urgent' });
      throw error;
    }
    await notices.cancel(NO_GPS_ID);
  }

  const stopGps = () =>
    give('gps', 'off', () => Promise.all([location.stop(), notices.cancel(NO_GPS_ID)]));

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
