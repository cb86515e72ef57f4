import { HOUR_MS } from '@lanterne/shared/constants';
import { expect, test } from 'vitest';
import { createTestEvent, pointAt } from '../../dev/testEvent.js';
import { alertScene, riderScene } from '../test/scenes.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();

const stageOf = async rider => (await rider.call('getRide')).ride.alert.stage;

test('help opens an alert at once, at the position it carries', async () => {
  const { rider } = await riderScene(server);
  expect(await rider.call('requestHelp', pointAt(700))).toMatchObject({
    kind: 'help',
    status: 'open',
    ...pointAt(700),
  });
});

test('help works without consent, and then takes no position', async () => {
  const event = await createTestEvent(server);
  const rider = await event.signIn(await event.register());
  expect(await rider.call('requestHelp', pointAt(700))).toMatchObject({
    status: 'open',
    lat: null,
  });
});

test('help works before the window, and then takes no position', async () => {
  const { rider } = await riderScene(server, { startsInMs: HOUR_MS });
  expect(await rider.call('requestHelp', pointAt(700))).toMatchObject({
    status: 'open',
    lat: null,
  });
});

test('help gets through with a position that makes no sense', async () => {
  const { rider } = await riderScene(server);
  expect(await rider.call('requestHelp', { lat: 999, lon: null })).toMatchObject({
    status: 'open',
    lat: null,
  });
});

test('calls for help that arrive together make one alert', async () => {
  const { event, rider } = await riderScene(server);
  await Promise.all([1, 2, 3].map(() => rider.call('requestHelp')));
  expect(await event.alerts()).toHaveLength(1);
});

test('a repeat of a call that was dealt with opens nothing', async () => {
  const { event, rider } = await riderScene(server);
  const { id } = await rider.call('requestHelp', { requestId: 'first' });
  await event.call('markFalseAlarm', { id });
  await rider.call('requestHelp', { requestId: 'first' });
  expect(await event.alerts()).toMatchObject([{ status: 'false_alarm' }]);
});

test.each([
  [6, 200],
  [6.01, 409],
])('%d hours after the end, help is answered with %i', async (hours, status) => {
  const { rider } = await riderScene(server);
  await server.pass(Math.round((4 + hours) * HOUR_MS));
  expect((await rider.send('requestHelp')).status).toBe(status);
});

test('a mistake shows on the alert, which stays open', async () => {
  const { rider, alert } = await alertScene(server);
  await rider.call('retractHelp');
  expect(await alert()).toMatchObject({ status: 'open', reassurance: { by: 'mistake' } });
});

test('the rider is told each stage only once it is true', async () => {
  const { event, rider, responder, id, dispatch, alert } = await alertScene(server);
  const steps = [
    alert,
    async () => event.call('markAlertsSeen', { alerts: [await alert()] }),
    dispatch,
    () => responder.call('acceptAlert', { id }),
    () => responder.call('markArrived', { id }),
  ];
  const stages = [];
  for (const step of steps) stages.push(await step().then(() => stageOf(rider)));
  expect(stages).toEqual(['sent', 'seen', 'seen', 'coming', 'arrived']);
});

test('help on an alert that HQ has already seen sounds again, and is not yet seen', async () => {
  const { event, rider } = await riderScene(server);
  await rider.fallAt(1000);
  await event.call('markAlertsSeen', { alerts: await event.alerts() });
  await rider.call('requestHelp');
  expect(await event.alerts()).toMatchObject([{ kind: 'help', isSounding: true, seenAt: null }]);
});

test("the alert follows the rider's newest fix", async () => {
  const { rider, alert } = await alertScene(server);
  await rider.rideTo(1500);
  expect(await alert()).toMatchObject({ ...pointAt(1500), courseM: 1500 });
});

test('an alert reported by radio says who raised it and why', async () => {
  const { event, rider } = await riderScene(server);
  const { id } = await event.call('raiseAlert', { id: rider.id, kind: 'help', note: 'Marshal 4' });
  expect((await event.call('getAlert', { id })).timeline).toMatchObject([
    { type: 'opened', actor: server.admin.email, note: 'Marshal 4' },
  ]);
});
