import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { screen, waitFor } from '@testing-library/react-native';
import { press } from '../../app/test/touches.js';
import { openFeed } from '../../dev/openFeed.js';
import { iso } from '../../dev/standIns/records.js';
import { withRealServer } from './realServer.js';
import { joinNewEvent, signIn } from './riderSteps.js';

const server = withRealServer();

test('acceptance 5: the window opens by itself, and fixes reach the Live Monitor', async () => {
  const { event, stand } = await joinNewEvent(server, { startsInMs: 31 * MINUTE_MS });
  const monitor = await openFeed(server.url, { token: server.admin.token, eventId: event.id });
  expect(screen.getByText(/^Tracking starts at \d\d:\d\d$/)).toBeOnTheScreen();

  await stand(2 * MINUTE_MS);

  expect(screen.getByText('Tracking on')).toBeOnTheScreen();
  const times = () => monitor.dataOf('fix').flatMap(({ lastFixAt }) => lastFixAt ?? []);
  await waitFor(() => expect(times().at(-1)).toBe(iso(server.now())));
  expect(times()[0]).toBe(event.opensAt);
});

test('acceptance 9: three minutes offline upload in order, with no gap or repeat', async () => {
  const { event, rideTo, setNetwork, storedFixes } = await joinNewEvent(server);
  await rideTo(600);
  await setNetwork('offline');
  await rideTo(2400);
  expect(screen.getByText(/No connection.*18 positions/)).toBeOnTheScreen();

  await setNetwork('online');

  const everyTenSeconds = Array.from({ length: 24 }, (_, index) => ({
    seq: index + 1,
    t: iso(Date.parse(event.startAt) + (index + 1) * 10 * SECOND_MS),
  }));
  await waitFor(async () => expect(await storedFixes()).toMatchObject(everyTenSeconds));
});

test('acceptance 10: the finish stops tracking, and a later sign-in is refused', async () => {
  const { event, participant, phone, rideTo, seenByHq } = await joinNewEvent(server);
  await rideTo(9500);
  expect(screen.getByText('9.5')).toBeOnTheScreen();

  await rideTo(10_000);

  expect(await screen.findByText('Finished')).toBeOnTheScreen();
  expect(await seenByHq()).toMatchObject({ state: 'finished' });
  expect(phone.gps.isOn()).toBe(false);

  await press('Sign out');
  await press('Sign out of this phone');
  await signIn(event, participant);
  expect(await screen.findByText('Event finished – sign-in closed')).toBeOnTheScreen();
});

test('acceptance 11: at the end the state is ended, and no further fix is accepted', async () => {
  const { phone, rideTo, seenByHq, storedFixes, send } = await joinNewEvent(server, {
    lastsMs: 2 * MINUTE_MS,
  });

  await rideTo(1500);

  expect(await screen.findByText('Event ended')).toBeOnTheScreen();
  expect(await seenByHq()).toMatchObject({ state: 'ended' });
  expect(phone.gps.isOn()).toBe(false);
  const late = { ...(await storedFixes()).at(-1), seq: 99, t: iso(server.now()) };
  expect(await send('uploadFixes', { fixes: [late] })).toMatchObject({ status: 409 });
  expect(await storedFixes()).toHaveLength(11);
});

test('signing in inside the window says only that tracking is on', async () => {
  const { phone, rideTo } = await joinNewEvent(server);
  await rideTo(100);
  expect(phone.log.spoken).toMatchObject([{ text: expect.stringMatching(/^Tracking is on/) }]);
});

test('a start that HQ puts back stops tracking until the new opening', async () => {
  const { event, phone, stand } = await joinNewEvent(server, { startsInMs: 10 * MINUTE_MS });
  await stand(20 * SECOND_MS);

  await event.call('updateEvent', { startAt: iso(server.now() + HOUR_MS) });

  expect(await screen.findByText(/^Tracking starts at/)).toBeOnTheScreen();
  expect(phone.gps.isOn()).toBe(false);
});

test('leaving the event withdraws the rider', async () => {
  const { rideTo, seenByHq } = await joinNewEvent(server);
  await rideTo(200);

  await press('More');
  await press(/^Leave the event/);
  await press('Leave and stop tracking');

  await waitFor(async () => expect(await seenByHq()).toMatchObject({ state: 'withdrawn' }));
});

test('a waiting phone learns that another has taken its bib', async () => {
  const { event, participant, phone } = await joinNewEvent(server, { startsInMs: HOUR_MS });

  await event.signIn(participant, 'second phone');

  expect(await screen.findByText(/^Another phone signed in with your bib/)).toBeOnTheScreen();
  expect(phone.gps.scheduled()).toBeNull();
});
