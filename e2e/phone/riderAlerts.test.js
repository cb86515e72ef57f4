import { HOUR_MS, MINUTE_MS, PROMPT_MS, SECOND_MS } from '@lanterne/shared/constants';
import { act, screen, waitFor } from '@testing-library/react-native';
import { holdHelp, press } from '../../app/test/touches.js';
import { createRecordingPushGateway } from '../../dev/standIns/pushGateway.js';
import { withRealServer } from './realServer.js';
import { joinNewEvent } from './riderSteps.js';

const server = withRealServer();

async function stopOnTheCourse(network = 'online') {
  const rider = await joinNewEvent(server, { stopThresholdSec: 300 });
  await rider.setNetwork(network);
  await rider.rideTo(1000);
  await rider.stand(5 * MINUTE_MS);
  await screen.findByText('Stopped – are you OK?');
  return rider;
}

const expectAlerts = (event, alerts) =>
  waitFor(async () => expect(await event.alerts()).toMatchObject(alerts));

test('acceptance 6: an ignored stop check opens an alert with the 3 nearest responders', async () => {
  const { event, stand } = await stopOnTheCourse();
  const posted = { Far: 9000, Second: 2000, Third: 3000, Nearest: 800 };
  for (const [name, atM] of Object.entries(posted)) await event.addResponder({ name, atM });

  await stand(PROMPT_MS);

  const [{ id }] = await event.alerts();
  expect(await event.call('getAlert', { id })).toMatchObject({
    kind: 'stopped',
    nearest: [{ name: 'Nearest' }, { name: 'Second' }, { name: 'Third' }],
  });
  expect(await screen.findByText('HQ alerted')).toBeOnTheScreen();
});

test(`acceptance 7: "I'm OK" in time opens no alert and returns to tracking`, async () => {
  const { event, stand, seenByHq } = await stopOnTheCourse();
  await stand(30 * SECOND_MS);

  await press("I'm OK");

  await waitFor(async () => expect(await seenByHq()).toMatchObject({ state: 'tracking' }));
  await stand(PROMPT_MS);
  expect(await event.alerts()).toEqual([]);
  expect(screen.getByText('Tracking on')).toBeOnTheScreen();
});

test('with the socket down, the stop check arrives and is answered from its notice', async () => {
  const { phone, seenByHq } = await stopOnTheCourse('no_socket');

  await act(() => phone.notices.press(phone.notices.history.at(-1)));

  await waitFor(() => expect(phone.log.spoken.at(-1).text).toBe('OK received.'));
  expect(await seenByHq()).toMatchObject({ state: 'tracking' });
});

test("the server's push brings the stop check to a phone that hears nothing else", async () => {
  const push = createRecordingPushGateway();
  const { participant, rideTo, stand, setNetwork, restart } = await joinNewEvent(server);
  await restart({ push });
  await rideTo(1000);
  await stand(4 * MINUTE_MS);
  await setNetwork('offline');
  await stand(MINUTE_MS);

  const { payload } = (await server.pushes()).findLast(({ userId }) => userId === participant.id);
  await act(() => push.deliver(payload));

  expect(screen.getByText('Stopped – are you OK?')).toBeOnTheScreen();
});

test('moving on answers the stop check with no touch', async () => {
  const { event, rideTo } = await stopOnTheCourse();

  await rideTo(1800);

  expect(screen.getByText('Tracking on')).toBeOnTheScreen();
  expect(await event.alerts()).toEqual([]);
});

test('help held offline before any fix survives a restart, and opens exactly one alert', async () => {
  const { event, phone, setNetwork, restart } = await joinNewEvent(server);
  await setNetwork('offline');
  await holdHelp();
  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  await restart();
  await setNetwork('losing_replies');
  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  expect(phone.log.spoken.at(-1).text).toMatch(/not sent yet/);

  await setNetwork('offline');
  await setNetwork('online');

  expect(await screen.findByText('Help request sent')).toBeOnTheScreen();
  expect(await event.alerts()).toMatchObject([{ kind: 'help', lat: null }]);
});

test('HQ sees that a help request was a mistake', async () => {
  const { event } = await joinNewEvent(server);
  await holdHelp();
  await screen.findByText('Help request sent');

  await press("I'm OK");
  await press('Tell HQ it was a mistake');

  await expectAlerts(event, [{ status: 'open', reassurance: { by: 'mistake' } }]);
});

test('help long after the end says that HQ has closed', async () => {
  await joinNewEvent(server, { lastsMs: HOUR_MS });
  await act(() => server.pass(8 * HOUR_MS));

  await holdHelp();

  expect(await screen.findByText('Nobody got your help request. Call 112.')).toBeOnTheScreen();
});

test('revoking the permission shows at HQ as a lost signal', async () => {
  const { event, phone, rideTo } = await joinNewEvent(server);
  await rideTo(200);

  await act(() => phone.gps.setPermission('denied'));

  await expectAlerts(event, [{ kind: 'signal_lost' }]);
});
