import { MINUTE_MS } from '@lanterne/shared/constants';
import { t } from '../../i18n/index.js';

const REMINDER_ID = 'ride-opening';
// Where the system starts tracking itself, the reminder comes only if it has failed to.
const SYSTEM_GRACE_MS = 2 * MINUTE_MS;

/** Has the system's GPS follow the window: scheduled before it, on inside it, otherwise off. */
export function createGps({ devices, clock }) {
  const { location, notices, crashReports } = devices;
  let lastOrder = null;
  let hasStarted = null;

  const reminder = () => ({
    id: REMINDER_ID,
    title: t('voice.reminder.title'),
    body: t('voice.reminder.text'),
    level: 'urgent',
  });

  async function start(options) {
    try {
      await location.start(options);
      hasStarted = true;
    } catch (error) {
      // Android can refuse a start to an app out of sight. Opening the app tries again.
      hasStarted = false;
      throw error;
    }
  }

  function give({ verb, from, until, notice }) {
    if (verb === 'start') return [start({ until, notice }), notices.cancel(REMINDER_ID)];
    hasStarted = null;
    if (verb === 'stop') return [location.stop(), notices.cancel(REMINDER_ID)];
    const remindAt = from + (location.canStartUnseen ? SYSTEM_GRACE_MS : 0);
    return [location.schedule({ from, until, notice }), notices.showAt(reminder(), remindAt)];
  }

  async function order(next) {
    if (JSON.stringify(next) === lastOrder) return;
    lastOrder = JSON.stringify(next);
    await Promise.all(give(next).map(call => call.catch(crashReports.report)));
  }

  return {
    async follow({ phase, ride: { window }, event, signal }) {
      const until = clock.toDevice(Date.parse(window.endAt));
      const notice = { title: t('voice.ongoing.title'), body: t('voice.ongoing.text', { event }) };
      if (phase === 'waiting') {
        const from = clock.toDevice(Date.parse(window.opensAt));
        await order({ verb: 'schedule', from, until, notice });
      } else if (phase !== 'open') {
        await order({ verb: 'stop' });
      } else if (signal.isLocationAllowed) {
        // Without permission GPS is left as it is, so that it resumes when location is back on.
        await order({ verb: 'start', until, notice });
      }
    },
    stop: () => order({ verb: 'stop' }),
    /** Whether the system took the order to start, or null while it has answered none. */
    hasStarted: () => hasStarted,
    /** The system can undo an order by itself, so the next one is given even if it is a repeat. */
    distrust() {
      lastOrder = null;
    },
  };
}
