import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import { createListeners } from './listeners.js';
import { prepareNotification } from './notifications.js';
import { isAndroid } from './platform.js';
import { createTurns } from './turns.js';

// Notifee refuses a time that has passed when it looks, and iOS drops the milliseconds.
const SHORTEST_WAIT_MS = 2000;

async function isAllowed() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked('urgent'))
  );
}

async function isPunctual() {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function show(notice) {
  await notifee.displayNotification(await prepareNotification(notice));
}

async function showAt(notice, at) {
  if (at < Date.now() + SHORTEST_WAIT_MS) return show(notice);
  // Android sets no exact alarm without permission, and a late notice is better than none.
  const type = (await isPunctual())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(await prepareNotification(notice), {
    type: TriggerType.TIMESTAMP,
    timestamp: at,
    alarmManager: { type },
  });
}

export function createNotices() {
  const actions = createListeners();
  const arrivals = createListeners();
  // Showing takes more native calls than cancelling, so a cancel would otherwise overtake it.
  const inTurn = createTurns();

  async function handleEvent({ type, detail }) {
    if (type === EventType.DELIVERED) await arrivals.tell();
    if (type !== EventType.ACTION_PRESS) return;
    await actions.tell({ actionId: detail.pressAction.id, data: detail.notification.data ?? {} });
  }
  notifee.onForegroundEvent(handleEvent);

  return {
    isAllowed,
    async ask() {
      await notifee.requestPermission();
      return isAllowed();
    },
    openSettings: () => (isAndroid() ? notifee.openNotificationSettings() : Linking.openSettings()),
    isPunctual,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    show: notice => inTurn(() => show(notice)),
    showAt: (notice, at) => inTurn(() => showAt(notice, at)),
    cancel: id => inTurn(() => notifee.cancelNotification(id)),
    onAction: actions.add,
    onShown: arrivals.add,
    handleEvent,
  };
}
