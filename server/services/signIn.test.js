import { HOUR_MS } from '@lanterne/shared/constants';
import { describe, expect, test } from 'vitest';
import { ADMIN_LOGIN } from '../../dev/logins.js';
import { alertScene, riderScene } from '../test/scenes.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();

const signIn = (event, fields) =>
  event.anyone.send('signInParticipant', {
    eventCode: event.code,
    bib: '101',
    name: 'Min Lee',
    deviceId: 'first phone',
    ...fields,
  });

describe('a participant', () => {
  test('gets in however they type their code, bib and name', async () => {
    const { event } = await riderScene(server);
    const { body } = await signIn(event, {
      eventCode: event.code.toLowerCase(),
      bib: '0101',
      name: 'LEE  min',
    });
    expect(body.participant).toMatchObject({ bib: '101', name: 'Min Lee' });
  });

  test.each([{ name: 'Max Lee' }, { bib: '999' }, { eventCode: 'XXXXXX' }])(
    'is told the same for %j',
    async fields => {
      const { event } = await riderScene(server);
      expect(await signIn(event, fields)).toEqual({
        status: 404,
        body: { code: 'BIB_NOT_FOUND', message: 'Bib/name not found' },
      });
    },
  );

  test('is refused once withdrawn', async () => {
    const { event, rider } = await riderScene(server);
    await rider.call('leaveEvent', { id: rider.id });
    expect(await signIn(event)).toMatchObject({
      status: 403,
      body: { message: 'Event finished – sign-in closed' },
    });
  });

  test('is refused after the end, though they never signed in before', async () => {
    const { event } = await riderScene(server);
    await event.register({ bib: '7' });
    await server.pass(4 * HOUR_MS);
    expect((await signIn(event, { bib: '7' })).status).toBe(403);
  });

  test('is told which seq comes next', async () => {
    const { event, rider } = await riderScene(server);
    await rider.upload([rider.fix({ seq: 41 })]);
    expect((await signIn(event)).body.nextSeq).toBe(42);
  });
});

describe('a second phone', () => {
  const second = { deviceId: 'second phone' };

  test('takes over before any fix, and must consent afresh', async () => {
    const { event } = await riderScene(server);
    expect((await signIn(event, second)).body.ride).toMatchObject({
      state: 'registered',
      consent: 'needed',
    });
  });

  test('signs the first one out, with the reason', async () => {
    const { event, rider } = await riderScene(server);
    await signIn(event, second);
    expect(await rider.send('getRide')).toMatchObject({
      status: 401,
      body: { code: 'PHONE_REPLACED' },
    });
  });

  test('shows at HQ', async () => {
    const { event, rider } = await riderScene(server);
    await signIn(event, second);
    expect(Date.parse((await event.find(rider)).phoneChangedAt)).toBe(server.now());
  });

  test('is refused once the first has sent a fix', async () => {
    const { event, rider } = await riderScene(server);
    await rider.upload();
    expect(await signIn(event, second)).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('ask the organizer') },
    });
  });

  test('gets in after HQ releases the bib', async () => {
    const { event, rider } = await riderScene(server);
    await rider.upload();
    await event.call('releaseBib', { id: rider.id });
    expect((await signIn(event, second)).status).toBe(200);
  });
});

describe('staff', () => {
  const signInStaff = (event, { staffCode }) =>
    event.anyone.send('signInStaff', { eventCode: event.code, staffCode });

  test('can sign in after the end while an alert is open', async () => {
    const { event, responder } = await alertScene(server);
    await server.pass(5 * HOUR_MS);
    expect((await signInStaff(event, responder)).status).toBe(200);
  });

  test('cannot once the end has passed and every alert is closed', async () => {
    const { event, responder, id } = await alertScene(server);
    await server.pass(5 * HOUR_MS);
    await event.call('markFalseAlarm', { id });
    expect((await signInStaff(event, responder)).status).toBe(403);
  });
});

test('a wrong password and an unknown email get the same answer', async () => {
  const wrongPassword = await server.admin.send('signInAdmin', {
    ...ADMIN_LOGIN,
    password: 'not the one',
  });
  expect(wrongPassword.status).toBe(401);
  expect(
    await server.admin.send('signInAdmin', { ...ADMIN_LOGIN, email: 'nobody@example.org' }),
  ).toEqual(wrongPassword);
});
