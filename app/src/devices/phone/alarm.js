import notifee from '@notifee/react-native';
import { crashReports } from './crashReports.js';
import { lifecycle } from './lifecycle.js';
import { createListeners } from './listeners.js';
import { prepareNotification } from './notifications.js';
import { isAndroid } from './platform.js';
import { createTurns } from './turns.js';

const ALARM_ID = 'alarm';
const REPEAT_MS = 5000;

async function ring({ title, body }) {
  const notification = await prepareNotification({ id: ALARM_ID, title, body, level: 'urgent' });
  await notifee.displayNotification({
    ...notification,
    android: { ...notification.android, loopSound: true },
  });
}

/** HQ's alarm on a phone is an urgent notice that keeps sounding, so it needs notices allowed. */
export function createAlarm(notices) {
  const changes = createListeners();
  const inTurn = createTurns();
  let isBlocked = false;
  let repeater;

  async function checkBlocked() {
    const isAllowed = await notices.isAllowed();
    if (isBlocked === !isAllowed) return;
    isBlocked = !isAllowed;
    await changes.tell();
  }
  const recheck = () => checkBlocked().catch(crashReports.report);
  recheck();
  lifecycle.onResume(recheck);

  return {
    sound(words) {
      const ringInTurn = () => inTurn(() => ring(words));
      clearInterval(repeater);
      // iOS cannot loop a notice's sound, but its timers run for as long as the app does.
      if (!isAndroid())
        repeater = setInterval(() => ringInTurn().catch(crashReports.report), REPEAT_MS);
      return ringInTurn();
    },
    silence() {
      clearInterval(repeater);
      return inTurn(() => notices.cancel(ALARM_ID));
    },
    isBlocked: () => isBlocked,
    async unblock() {
      if (!(await notices.ask())) await notices.openSettings();
      await checkBlocked();
    },
    onBlockedChange: changes.add,
  };
}
