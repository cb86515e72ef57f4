import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import {
  responderOnDuty,
  responderOnTheWay,
  signedInResponder,
} from '../../../test/responderPhone.js';

jest.useFakeTimers();

describe('going on duty', () => {
  test('signing in neither asks for location nor switches GPS on', async () => {
    const { phone } = await signedInResponder();
    expect([phone.settings.timesAskedForLocation, phone.gps.isOn()]).toEqual([0, false]);
  });

  test('switches GPS on and tells HQ', async () => {
    const { phone, backend } = await responderOnDuty();
    expect([phone.gps.isOn(), backend.records.responder.available]).toEqual([true, true]);
  });

  test.each(['denied', 'while_in_use', 'approximate'])('fails with location %s', async answer => {
    const { duty, phone, backend } = await signedInResponder({ locationAnswer: answer });
    expect(await duty.goOnDuty()).toBe(false);
    expect([phone.gps.isOn(), backend.bodiesOf('setDuty')]).toEqual([false, []]);
  });

  test("on another phone with the same code leaves this phone's GPS off", async () => {
    const { phone, backend, after } = await signedInResponder({ location: 'always' });
    await after(() => backend.setDuty({ responder: { available: true } }));
    expect(phone.gps.isOn()).toBe(false);
  });

  test('with no connection reaches HQ once it is back', async () => {
    const { duty, backend, after, setNetwork, status } = await signedInResponder();
    await setNetwork('offline');
    await after(duty.goOnDuty);
    await setNetwork('online');
    expect([status().isOnDuty, backend.records.responder.available]).toEqual([true, true]);
  });
});

describe('on duty', () => {
  test('GPS comes back after the system has stopped it', async () => {
    const { phone, after } = await responderOnDuty();
    await phone.gps.device.stop();
    await after(phone.gps.wake);
    expect(phone.gps.isOn()).toBe(true);
  });

  test('a start that the system refuses asks for the app to be opened', async () => {
    const { phone, restart } = await responderOnDuty();
    phone.gps.device.start = () => Promise.reject(new Error('Not allowed from the background'));
    await restart();
    expect(phone.notices.history.at(-1)).toMatchObject({
      title: 'Location is off',
      level: 'urgent',
    });
    expect(phone.log.crashes.splice(0)).toHaveLength(1);
  });

  test('the loss of location is said aloud', async () => {
    const { phone, after, heard } = await responderOnDuty();
    await after(() => phone.gps.setPermission('denied'));
    expect(heard()).toEqual([expect.stringContaining('HQ cannot see you')]);
  });

  test('a restart says nothing again', async () => {
    const { restart, heard, status } = await responderOnDuty();
    await restart();
    expect([status().isOnDuty, heard()]).toEqual([true, []]);
  });
});

describe('going off duty', () => {
  async function goOffDutyOffline() {
    const responder = await responderOnDuty();
    await responder.setNetwork('offline');
    await responder.after(responder.duty.goOffDuty);
    return responder;
  }

  test('stops GPS and forgets the position at once, with no connection', async () => {
    const { phone, status } = await goOffDutyOffline();
    expect([phone.gps.isOn(), status().position]).toEqual([false, null]);
  });

  test('reaches HQ later, across a restart', async () => {
    const { phone, backend, restart, setNetwork } = await goOffDutyOffline();
    await restart();
    await setNetwork('online');
    expect([phone.gps.isOn(), backend.records.responder.available]).toEqual([false, false]);
  });

  test('elsewhere stops GPS here, and says so', async () => {
    const { phone, backend, after, heard } = await responderOnDuty();
    await after(() => backend.setDuty({ responder: { available: false } }));
    expect([phone.gps.isOn(), heard()]).toEqual([false, [expect.stringContaining('off duty')]]);
  });
});

describe('the end of the event', () => {
  test('ends the duty on the phone and at HQ, by a position reply alone', async () => {
    const { phone, backend, setNetwork, wait, heard } = await responderOnDuty();
    await setNetwork('no_socket');
    backend.records.isOver = true;
    await wait(10 * SECOND_MS);
    expect([phone.gps.isOn(), backend.records.responder.available]).toEqual([false, false]);
    expect(heard()).toEqual(['The event has ended. You are off duty. Thank you.']);
  });

  test('leaves the duty running while HQ still has alerts', async () => {
    const { phone, clock, wait } = await responderOnDuty();
    clock.advance(9 * HOUR_MS);
    await wait(MINUTE_MS);
    expect(phone.gps.isOn()).toBe(true);
  });

  test.each([
    ['stops GPS in time on a phone that never hears of it', responderOnDuty, false],
    ['never stops GPS under an assignment', responderOnTheWay, true],
  ])('%s', async (_name, createResponder, isOn) => {
    const { phone, clock, setNetwork, wait } = await createResponder();
    await setNetwork('offline');
    clock.advance(DAY_MS);
    await wait(SECOND_MS);
    expect(phone.gps.isOn()).toBe(isOn);
  });
});
