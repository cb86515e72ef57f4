import { SOCKET_REFUSED } from '@lanterne/shared/api';
import { beforeEach, expect, test } from 'vitest';
import { openFeed } from '../../dev/openFeed.js';
import { alertScene } from '../test/scenes.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();
let event;
let responder;
let dispatch;

beforeEach(async () => {
  ({ event, responder, dispatch } = await alertScene(server));
});

const act = (routeName, fields) => event.call(routeName, { id: responder.id, ...fields });

test('a staff code has eight characters', () => {
  expect(responder.staffCode).toMatch(/^[A-Z\d]{8}$/);
});

test('an edit keeps the code and the duty', async () => {
  await act('updateResponder', { name: 'Moto 2' });
  expect(await event.call('listResponders')).toMatchObject([
    { name: 'Moto 2', staffCode: responder.staffCode, available: true },
  ]);
});

test('HQ is told of a change', async () => {
  const feed = await openFeed(server.url, { token: server.admin.token, eventId: event.id });
  await act('updateResponder', { role: 'staff' });
  await expect.poll(() => feed.dataOf('changed')).toEqual([{ what: ['responders'] }]);
});

test('after a code is replaced, only the new one signs in', async () => {
  const signIn = async ({ staffCode }) =>
    (await event.anyone.send('signInStaff', { eventCode: event.code, staffCode })).status;
  const replaced = await act('replaceStaffCode');
  expect([await signIn(responder), await signIn(replaced)]).toEqual([404, 200]);
});

test('replacing a code signs the old phone out, with the reason', async () => {
  await act('replaceStaffCode');
  await expect(responder.call('getDuty')).rejects.toMatchObject({ code: 'CODE_REPLACED' });
});

test('replacing a code takes the responder off duty and off the map', async () => {
  expect(await act('replaceStaffCode')).toMatchObject({ available: false, lat: null, lon: null });
});

test('someone on the way to an alert keeps it when their code is replaced', async () => {
  const { body: alert } = await dispatch();
  expect((await act('replaceStaffCode')).alertId).toBe(alert.id);
});

test("removal closes the responder's socket", async () => {
  const feed = await openFeed(server.url, { token: responder.token });
  await act('removeResponder');
  expect(await feed.closed).toBe(SOCKET_REFUSED);
});

test('a responder on the way to someone cannot be removed', async () => {
  await dispatch();
  await expect(act('removeResponder')).rejects.toMatchObject({
    status: 409,
    code: 'ALERT_UNCLOSED',
  });
});
