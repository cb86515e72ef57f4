import { MINUTE_MS } from '@lanterne/shared/constants';
import { expect, test } from 'vitest';
import { pointAt } from '../../dev/testEvent.js';
import { alertScene, riderScene } from '../test/scenes.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();

const statusesOf = replies => replies.map(({ status }) => status).sort();

test("the reply to a responder's position carries their assignment", async () => {
  const { responder, id, dispatch } = await alertScene(server);
  await dispatch();
  const { assignment } = await responder.call('reportPosition', pointAt(50));
  expect(assignment).toMatchObject({ id, participant: { bib: '101', name: 'Min Lee' } });
});

test('a position from a responder who is off duty is not kept', async () => {
  const { event, responder } = await alertScene(server);
  await responder.call('setDuty', { available: false });
  await responder.call('reportPosition', pointAt(50));
  expect(await event.call('listResponders')).toMatchObject([{ lat: null, lastFixAt: null }]);
});

test('the timeline tells who did what, from the stop to the outcome', async () => {
  const { event, rider } = await riderScene(server);
  await rider.fallAt(1000);
  const responder = await event.addResponder();
  const [{ id }] = await event.alerts();
  await event.call('dispatchAlert', { id, responderId: responder.id });
  await responder.call('markArrived', { id });
  await responder.call('resolveAlert', { id, outcome: 'treated' });

  const { timeline } = await event.call('getAlert', { id });
  expect(timeline.map(({ type, actor }) => [type, actor])).toEqual([
    ['stopped_moving', null],
    ['prompted', null],
    ['opened', null],
    ['dispatched', server.admin.email],
    ['arrived', 'Moto 1'],
    ['resolved', 'Moto 1'],
  ]);
});

test('of two dispatches at once, one wins and the other is told', async () => {
  const { event, dispatch } = await alertScene(server);
  const other = await event.addResponder({ name: 'Moto 2' });
  expect(statusesOf(await Promise.all([dispatch(), dispatch({ responderId: other.id })]))).toEqual([
    200, 409,
  ]);
});

test('a responder sent to two alerts at once gets one', async () => {
  const { event, dispatch } = await alertScene(server);
  const second = await (await event.addRider()).call('requestHelp');
  expect(statusesOf(await Promise.all([dispatch(), dispatch({ id: second.id })]))).toEqual([
    200, 409,
  ]);
});

test("another event's responder cannot be sent", async () => {
  const [here, elsewhere] = [await alertScene(server), await alertScene(server)];
  expect((await here.dispatch({ responderId: elsewhere.responder.id })).status).toBe(404);
});

test('reassigning takes the alert from the first responder', async () => {
  const { event, responder, dispatch } = await alertScene(server);
  const other = await event.addResponder({ name: 'Moto 2' });
  const { dispatchedAt } = (await dispatch()).body;
  expect((await dispatch({ responderId: other.id, dispatchedAt })).body.assigneeName).toBe(
    'Moto 2',
  );
  expect((await responder.call('getDuty')).assignment).toBeNull();
});

test.each(['declineAlert', 'markNotFound'])(
  '%s opens the alert again, and it sounds',
  async step => {
    const { responder, id, dispatch, alert } = await alertScene(server);
    await dispatch();
    await responder.call(step, { id });
    expect(await alert()).toMatchObject({ status: 'open', responderId: null, isSounding: true });
  },
);

test('no Accept within 60 s sounds at HQ again', async () => {
  const { dispatch, alert } = await alertScene(server);
  expect((await dispatch()).body.isSounding).toBe(false);
  await server.pass(MINUTE_MS);
  expect(await alert()).toMatchObject({ status: 'dispatched', isSounding: true });
});

test('an Accept in time keeps HQ quiet', async () => {
  const { responder, id, dispatch, alert } = await alertScene(server);
  await dispatch();
  await responder.call('acceptAlert', { id });
  await server.pass(MINUTE_MS);
  expect((await alert()).isSounding).toBe(false);
});

test('a step whose reply was lost can be sent again', async () => {
  const { responder, id, dispatch } = await alertScene(server);
  await dispatch();
  await responder.call('markArrived', { id });
  const resolve = () => responder.call('resolveAlert', { id, outcome: 'ok', note: 'Puncture' });
  expect(await resolve()).toEqual(await resolve());
});

test.each(['acceptAlert', 'markArrived', 'resolveAlert', 'standDownAlert'])(
  '%s is refused while nobody is sent',
  async step => {
    const { id } = await alertScene(server);
    expect((await server.admin.send(step, { id, outcome: 'ok' })).status).toBe(409);
  },
);

test('an alert with a responder on the way cannot be called a false alarm', async () => {
  const { id, dispatch } = await alertScene(server);
  await dispatch();
  expect((await server.admin.send('markFalseAlarm', { id })).status).toBe(409);
});

test('HQ records every step for a staff post on the radio', async () => {
  const { event, id } = await alertScene(server);
  const post = await event.call('addStaffPost', { label: 'Post 1', ...pointAt(900) });
  await event.call('dispatchAlert', { id, staffPostId: post.id });
  await event.call('markArrived', { id });
  expect(await event.call('resolveAlert', { id, outcome: 'ok' })).toMatchObject({
    status: 'resolved',
    assigneeName: 'Post 1',
  });
});

test('opening an alert does not silence a later call on it', async () => {
  const { event, rider, alert } = await alertScene(server);
  const asOpened = await alert();
  await server.pass(1000);
  await rider.call('requestHelp');
  expect(await event.call('markAlertsSeen', { alerts: [asOpened] })).toMatchObject([
    { isSounding: true },
  ]);
});

test('an alert that has become worse since HQ looked is not closed as a false alarm', async () => {
  const { event, rider } = await riderScene(server);
  await rider.fallAt(1000);
  const [{ id, soundedAt }] = await event.alerts();
  await server.pass(1000);
  await rider.call('requestHelp');
  expect((await server.admin.send('markFalseAlarm', { id, soundedAt })).status).toBe(409);
});

test("a step raises the alert's version, so that a late message can be told from it", async () => {
  const { dispatch, alert } = await alertScene(server);
  const { version } = await alert();
  expect((await dispatch()).body.version).toBeGreaterThan(version);
});
