import { launchNotices } from './test/notices.js';
import { settle } from './test/phone.js';

const HELP = { title: 'Help request', body: '412 · Ana Ruiz' };

async function launchAlarm(os, options) {
  const phone = launchNotices(os, options);
  const alarm = require('./alarm.js').createAlarm(phone.notices);
  await settle();
  return { ...phone, alarm };
}

beforeEach(() => jest.useFakeTimers());

test('Android loops the sound with no timer', async () => {
  const { alarm, tray } = await launchAlarm('android');

  await alarm.sound(HELP);

  expect(tray.get('alarm')).toMatchObject({
    ...HELP,
    android: { channelId: 'urgent', loopSound: true },
  });
});

test('iOS rings again every five seconds', async () => {
  const { alarm, native } = await launchAlarm('ios');

  await alarm.sound(HELP);
  await jest.advanceTimersByTimeAsync(11_000);

  expect(native.displayNotification).toHaveBeenCalledTimes(3);
});

test.each(['android', 'ios'])('silence ends it for good on %s', async os => {
  const { alarm, tray } = await launchAlarm(os);

  await Promise.all([alarm.sound(HELP), alarm.sound(HELP), alarm.silence()]);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(tray.size).toBe(0);
});

test('it is blocked until notices are allowed in Settings', async () => {
  const { alarm, settings, moveApp } = await launchAlarm('ios', { isAllowed: false });
  const seen = [alarm.isBlocked()];
  alarm.onBlockedChange(() => seen.push(alarm.isBlocked()));

  settings.authorizationStatus = 1;
  await moveApp('active');

  expect(seen).toEqual([true, false]);
});

test('unblocking leads to Settings when the system no longer asks', async () => {
  const { alarm, native } = await launchAlarm('android', { isAllowed: false });

  await alarm.unblock();

  expect(native.openNotificationSettings).toHaveBeenCalledTimes(1);
});
