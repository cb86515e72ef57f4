import { MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { createRecordingPushGateway } from '../../../../dev/standIns/pushGateway.js';
import {
  POST,
  responderOnDuty,
  responderOnTheWay,
  signedInResponder,
} from '../../../test/responderPhone.js';
import { refusal } from '../../../test/rides.js';
import { createStandIns } from '../../../test/standIns.js';
import { createRuntime } from '../../runtime.js';
import { createDuty } from './duty.js';

jest.useFakeTimers();

test.each(['participant', 'admin'])(
  "GPS and notices are left alone for a %s's session",
  async role => {
    const { phone } = createStandIns({ location: 'always' });
    const devices = phone.launch();
    const calls = [
      ...['start', 'stop', 'current'].map(name => jest.spyOn(devices.location, name)),
      ...['show', 'cancel'].map(name => jest.spyOn(devices.notices, name)),
    ];
    const runtime = createRuntime(devices);
    await createDuty(runtime).ready;
    await runtime.session.set({ role, token: 'stand-in' });
    await phone.gps.wake();
    await runtime.session.set(null);
    expect(calls.flatMap(({ mock }) => mock.calls)).toEqual([]);
  },
);

test('the reading that launches the app with no screen is sent before its task ends', async () => {
  const { backend, clock, phone } = await responderOnDuty();
  clock.advance(MINUTE_MS);
  createDuty(createRuntime(phone.launch()));
  await phone.gps.moveTo({ ...POST, lat: 37.5 });
  expect(backend.bodiesOf('reportPosition').at(-1).lat).toBe(37.5);
});

test('signing in registers the phone for push', async () => {
  const push = createRecordingPushGateway();
  await signedInResponder({ devices: { push } });
  expect(push.registered).toEqual([expect.any(String)]);
});

test('signing out stops GPS, and leaves no notice and nothing of the participant', async () => {
  const { duty, phone, after, setNetwork, take } = await responderOnTheWay();
  await setNetwork('offline');
  await take('markArrived');
  await after(duty.signOut);
  const stored = await phone.storage.getMany(await phone.storage.keys());
  expect([phone.gps.isOn(), phone.notices.shown.size]).toEqual([false, 0]);
  expect(JSON.stringify(stored)).not.toContain('Min Lee');
});

describe('a replaced code', () => {
  test('stops GPS and every call, and says why', async () => {
    const { backend, phone, heard, wait } = await responderOnDuty();
    backend.answer('reportPosition', refusal(401, 'CODE_REPLACED'));
    await wait(10 * SECOND_MS);
    backend.calls.length = 0;
    await phone.resume();
    expect([phone.gps.isOn(), backend.calls]).toEqual([false, []]);
    expect(heard()).toEqual([expect.stringContaining('Your staff code was replaced')]);
  });

  test.each([
    ['keeps an unsent step for the same responder', {}, 1],
    ['never hands an unsent step to another', { id: '00000000-0000-4000-8000-000000000099' }, 0],
  ])('%s', async (_name, next, timesSent) => {
    const { backend, runtime, after, signIn, take } = await responderOnTheWay();
    backend.answer('markArrived', refusal(401, 'CODE_REPLACED'));
    await take('markArrived');
    await after(runtime.signOut);

    backend.calls.length = 0;
    backend.answer('markArrived', () => backend.records.assignment);
    Object.assign(backend.records.responder, next);
    await signIn();
    expect(backend.bodiesOf('markArrived')).toHaveLength(timesSent);
  });
});
