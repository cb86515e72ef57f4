import { bootPhone, nativeModule, nothing } from './phone.js';

export function launchNotices(os, { isAllowed = true, hasExactAlarms = true } = {}) {
  const settings = {
    authorizationStatus: Number(isAllowed),
    android: { alarm: Number(hasExactAlarms) },
  };
  const tray = new Map();
  const remove = id => tray.delete(id);
  const native = nativeModule({
    createChannel: nothing,
    setNotificationCategories: nothing,
    displayNotification: notification => tray.set(notification.id, notification),
    createTriggerNotification: nothing,
    cancelNotification: remove,
    cancelAllNotificationsWithIds: ids => ids.forEach(remove),
    getNotificationSettings: () => settings,
    requestPermission: () => settings,
    isChannelBlocked: () => false,
    openNotificationSettings: nothing,
  });
  const phone = bootPhone(os, { NotifeeApiModule: { ...native, ANDROID_API_LEVEL: 36 } });
  const notices = require('../notices.js').createNotices();
  return { ...phone, notices, native, settings, tray };
}
