import { launchNotices } from './test/notices.js';

const STOP_CHECK = {
  id: 'check',
  title: 'Stopped – are you OK?',
  body: 'Answer within a minute.',
  level: 'urgent',
  action: 'ok',
  data: { checkId: '12' },
};
const OK_PRESS = {
  type: 2,
  detail: { pressAction: { id: 'ok' }, notification: { data: { checkId: '12' } } },
};
const ALARM_TYPE = { inexact: 1, exact: 3 };

test.each(['android', 'ios'])(
  "every %s option passes Notifee's validator, which drops unknown ones",
  async os => {
    const { notices, tray } = launchNotices(os);
    const prepared = await require('./notifications.js').prepareNotification(STOP_CHECK);

    await notices.show(STOP_CHECK);

    expect(tray.get('check')).toMatchObject({ title: STOP_CHECK.title, [os]: prepared[os] });
  },
);

test.each(['info', 'urgent'])('an %s notice sounds and vibrates on Android', async level => {
  const { notices, native, tray } = launchNotices('android');

  await notices.show({ id: 'news', title: 'Tracking on', level });

  expect(native.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({
      id: tray.get('news').android.channelId,
      sound: 'default',
      vibration: true,
      importance: 4,
    }),
  );
});

test('"I\'m OK" works on a locked iPhone', async () => {
  const { notices, native, tray } = launchNotices('ios');

  await notices.show(STOP_CHECK);

  expect(native.setNotificationCategories.mock.calls[0][0]).toMatchObject([
    {
      id: tray.get('check').ios.categoryId,
      actions: [{ title: "I'm OK", foreground: false, authenticationRequired: false }],
    },
  ]);
});

test('a name stays text on Android, where Notifee reads HTML', async () => {
  const { notices, tray } = launchNotices('android');

  await notices.show({ ...STOP_CHECK, body: 'Ana <b> & Co' });

  expect(tray.get('check').body).toBe('Ana &lt;b> &amp; Co');
});

test('a press on "I\'m OK" comes back with the data of its notice', async () => {
  const { notices, emit } = launchNotices('android');
  const listener = jest.fn();
  notices.onAction(listener);

  await emit('app.notifee.notification-event', OK_PRESS);

  expect(listener.mock.calls).toEqual([[{ actionId: 'ok', data: { checkId: '12' } }]]);
});

test('opening a notice is not an answer', async () => {
  const { notices } = launchNotices('android');
  const answers = [];
  notices.onAction(answer => answers.push(answer));

  await notices.handleEvent({ ...OK_PRESS, type: 1 });

  expect(answers).toEqual([]);
});

test.each(['android', 'ios'])('a cancel never overtakes its notice on %s', async os => {
  const { notices, tray } = launchNotices(os);

  await Promise.all([notices.show(STOP_CHECK), notices.cancel('check')]);

  expect(tray.size).toBe(0);
});

test.each([
  [true, ALARM_TYPE.exact],
  [false, ALARM_TYPE.inexact],
])('a timed notice is set when exact alarms are allowed: %s', async (hasExactAlarms, type) => {
  const { notices, native } = launchNotices('android', { hasExactAlarms });
  const timestamp = Date.now() + 600_000;

  await notices.showAt(STOP_CHECK, timestamp);

  expect(native.createTriggerNotification.mock.calls[0][1]).toMatchObject({
    timestamp,
    alarmManager: { type },
  });
});

test('a timed notice whose time has passed shows at once', async () => {
  const { notices, tray } = launchNotices('ios');

  await notices.showAt(STOP_CHECK, Date.now() - 1);

  expect([...tray.keys()]).toEqual(['check']);
});

test('notices count as refused when the urgent channel alone is blocked', async () => {
  const { notices, native } = launchNotices('android');
  native.isChannelBlocked.mockImplementation(async id => id === 'urgent');

  expect(await notices.isAllowed()).toBe(false);
});
