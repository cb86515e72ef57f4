import { HOUR_MS, SECOND_MS } from '@lanterne/shared/constants';
import { iso, SAMPLE_START } from '../../../../dev/standIns/records.js';
import { createPocket, createRidingPocket } from '../../../test/pocket.js';
import { alerting, refusal, stopCheck, TRACKING } from '../../../test/rides.js';

jest.useFakeTimers();

const WITHOUT_POSITION = [{ requestId: expect.any(String) }];

async function askForHelpOffline() {
  const pocket = await createRidingPocket();
  await pocket.setNetwork('offline');
  await pocket.after(pocket.ride.askForHelp);
  pocket.backend.calls.length = 0;
  return pocket;
}

describe('a call for help', () => {
  test('goes ahead of the fixes that waited with it', async () => {
    const { backend, setNetwork, travel } = await askForHelpOffline();
    await travel(20 * SECOND_MS);
    await setNetwork('no_socket');
    expect(backend.calls[0].name).toBe('requestHelp');
  });

  test('carries the newest position at the time it is sent', async () => {
    const { clock, backend, setNetwork, stand } = await askForHelpOffline();
    await stand(5 * SECOND_MS, { lat: 45.1, lon: 6.1 });
    await setNetwork('online');
    expect(backend.bodiesOf('requestHelp')).toMatchObject([
      { lat: 45.1, lon: 6.1, t: iso(clock.now()) },
    ]);
  });

  test('carries no position before the window', async () => {
    const { backend, ride, after, stand } = await createPocket({ now: SAMPLE_START - HOUR_MS });
    await stand(5 * SECOND_MS);
    await after(ride.askForHelp);
    expect(backend.bodiesOf('requestHelp')).toEqual(WITHOUT_POSITION);
  });

  test('carries no position once consent has ended', async () => {
    const { backend, ride, after, setRide } = await createRidingPocket();
    await setRide({ consent: 'guardian_needed' });
    await after(ride.askForHelp);
    expect(backend.bodiesOf('requestHelp')).toEqual(WITHOUT_POSITION);
  });

  test('waits behind neither a hung upload nor a hung answer', async () => {
    const { clock, ride, after, setNetwork, setRide, stand, status } = await createRidingPocket();
    await setRide(stopCheck(clock));
    await setNetwork('hanging');
    await stand(10 * SECOND_MS);
    await after(ride.answerOk);
    await setNetwork('online');
    await after(ride.askForHelp);
    expect(status().alert.stage).toBe('sent');
  });

  test('is one request, however often it is pressed or its reply is lost', async () => {
    const { backend, ride, after, setNetwork, stand } = await askForHelpOffline();
    await setNetwork('losing_replies');
    await after(ride.askForHelp);
    await stand(5 * SECOND_MS);
    const ids = backend.bodiesOf('requestHelp').map(({ requestId }) => requestId);
    expect(ids).toEqual(Array(4).fill(ids[0]));
  });

  test.each([404, 429, 500])('is kept when the server answers %i', async code => {
    const { backend, setNetwork, status } = await askForHelpOffline();
    backend.answer('requestHelp', refusal(code, 'TROUBLE'));
    await setNetwork('online');
    expect(status().alert.stage).toBe('unsent');
  });

  test('is spoken at each true stage', async () => {
    const { setNetwork, setRide, stand, heard } = await askForHelpOffline();
    await setNetwork('online');
    await stand(5 * SECOND_MS);
    await setRide(alerting({ stage: 'seen' }));
    await setRide(alerting({ stage: 'coming', responderName: 'Moto 1' }));
    await setRide(alerting({ stage: 'arrived', responderName: 'Moto 1' }));
    await setRide(TRACKING);
    expect(heard()).toEqual([
      'Your help request is not sent yet. The phone keeps trying. Make a call if you can.',
      'Your help request has been sent to HQ.',
      'HQ has seen your alert. Nobody is on the way yet.',
      'Moto 1 is on the way to you.',
      'Moto 1 has arrived.',
      'Your alert is closed. If you still need help, hold Need help.',
    ]);
  });

  test('to an HQ that has closed gives the emergency number', async () => {
    const { backend, ride, after, heard } = await createRidingPocket();
    backend.answer('requestHelp', refusal(409, 'HELP_CLOSED'));
    await after(ride.askForHelp);
    expect(heard()).toEqual(['HQ has closed, so nobody got your request. Call 119.']);
  });
});

describe('a mistake', () => {
  test('keeps an unsent request from going', async () => {
    const { backend, ride, after, setNetwork } = await askForHelpOffline();
    await after(ride.retractHelp);
    await setNetwork('online');
    expect(backend.bodiesOf('requestHelp')).toEqual([]);
  });

  test('that is still unsent does not follow a new call for help', async () => {
    const { backend, ride, after, setNetwork } = await askForHelpOffline();
    await after(ride.retractHelp);
    await after(ride.askForHelp);
    await setNetwork('online');
    expect(backend.bodiesOf('retractHelp')).toEqual([]);
  });
});

describe('leaving with no connection', () => {
  async function leaveOffline() {
    const pocket = await createRidingPocket();
    await pocket.setNetwork('offline');
    await pocket.after(pocket.ride.leave);
    await pocket.restart();
    return pocket;
  }

  test('switches GPS off without waiting for HQ', async () => {
    const { phone } = await leaveOffline();
    expect(phone.gps.isOn()).toBe(false);
  });

  test('tells HQ when the connection returns', async () => {
    const { backend, setNetwork } = await leaveOffline();
    await setNetwork('online');
    expect(backend.bodiesOf('leaveEvent')).toHaveLength(1);
  });
});
