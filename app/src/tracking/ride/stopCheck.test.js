import { MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { createRecordingPushGateway } from '../../../../dev/standIns/pushGateway.js';
import { createRidingPocket } from '../../../test/pocket.js';
import { alerting, stopCheck, TRACKING } from '../../../test/rides.js';

jest.useFakeTimers();

const ARE_YOU_OK = "You have stopped. Are you OK? Tap I'm OK, or move on.";

async function createAskedPocket(options) {
  const pocket = await createRidingPocket(options);
  await pocket.setRide(stopCheck(pocket.clock));
  pocket.backend.answer('answerOk', () => pocket.backend.setRide(TRACKING));
  pocket.heard();
  return pocket;
}

async function createPushedPocket() {
  const push = createRecordingPushGateway();
  const pocket = await createRidingPocket({ devices: { push } });
  const { records, ride } = pocket.backend;
  const deliver = (userId = records.participant.id) =>
    pocket.after(() => push.deliver({ type: 'state', data: ride(), userId }));
  return { ...pocket, deliver };
}

describe('how it arrives', () => {
  test("by an upload's reply when the socket is down", async () => {
    const { clock, setNetwork, setRide, stand, heard } = await createRidingPocket();
    await setNetwork('no_socket');
    await setRide(stopCheck(clock));
    await stand(10 * SECOND_MS);
    expect(heard()).toEqual([ARE_YOU_OK]);
  });

  test('by push when nothing else gets through', async () => {
    const { clock, setNetwork, setRide, deliver, heard } = await createPushedPocket();
    await setNetwork('offline');
    await setRide(stopCheck(clock));
    await deliver();
    expect(heard()).toEqual([ARE_YOU_OK]);
  });

  test("not by a push for the phone's last owner", async () => {
    const { clock, setNetwork, setRide, deliver, heard } = await createPushedPocket();
    await setNetwork('offline');
    await setRide(stopCheck(clock));
    await deliver('someone else');
    expect(heard()).toEqual([]);
  });

  test('once, although socket, push and reply all bring it', async () => {
    const { clock, setRide, deliver, stand, heard } = await createPushedPocket();
    await setRide(stopCheck(clock));
    await deliver();
    await stand(20 * SECOND_MS);
    expect(heard()).toEqual([ARE_YOU_OK]);
  });
});

test('unanswered, it grows more insistent and then says that HQ is alerted', async () => {
  const { setRide, stand, heard } = await createAskedPocket();
  await stand(MINUTE_MS);
  await setRide(alerting({ kind: 'stopped' }));
  expect(heard()).toEqual([
    "Are you OK? Tap I'm OK or move on, or the safety team will be alerted.",
    "Last call. Are you OK? Tap I'm OK now. The safety team is about to be alerted.",
    'You seem to have stopped, so the safety team has been alerted.',
  ]);
});

test('past its deadline with no connection, it says that HQ may have been alerted', async () => {
  const { setNetwork, stand, heard } = await createAskedPocket();
  await setNetwork('offline');
  await stand(80 * SECOND_MS);
  expect(heard().at(-1)).toMatch(/^The safety team may have been alerted/);
});

test('the button on its notice answers it', async () => {
  const { backend, phone, after, heard } = await createAskedPocket();
  await after(() => phone.notices.press(phone.notices.history.at(-1)));
  expect(backend.bodiesOf('answerOk')).toEqual([{ promptId: 1 }]);
  expect(heard()).toEqual(['OK received.']);
});

test('its notice goes when it is over', async () => {
  const { phone, setRide } = await createAskedPocket();
  await setRide(TRACKING);
  expect([...phone.notices.shown.values()].filter(({ action }) => action)).toEqual([]);
});

test('a rider who moves on is told that there is no need to answer', async () => {
  const { setRide, heard } = await createAskedPocket();
  await setRide(TRACKING);
  expect(heard()).toEqual(['No need to answer. Tracking goes on.']);
});

test('an answer made offline stops the asking, and is sent after a restart', async () => {
  const { ride, after, setNetwork, stand, restart, heard } = await createAskedPocket();
  await setNetwork('offline');
  await after(ride.answerOk);
  await stand(50 * SECOND_MS);
  await restart();
  await setNetwork('online');
  expect(heard()).toEqual([
    'Your answer is saved, but there is no connection. The safety team may check on you.',
    'OK received.',
  ]);
});

test('an answer made offline does not clear a later check', async () => {
  const { clock, backend, ride, after, setNetwork, setRide, heard } = await createAskedPocket();
  await setNetwork('offline');
  await after(ride.answerOk);
  heard();
  await setRide(stopCheck(clock, 2));
  backend.answer('answerOk', backend.ride);
  await setNetwork('online');
  expect(backend.bodiesOf('answerOk')).toEqual([{ promptId: 1 }]);
  expect(heard()).toEqual([ARE_YOU_OK]);
});

test('a late answer is told that HQ may still check', async () => {
  const { backend, ride, after, heard } = await createAskedPocket();
  const reassured = alerting({ kind: 'stopped', isReassured: true });
  backend.answer('answerOk', () => backend.setRide(reassured));
  await after(ride.answerOk);
  expect(heard()).toEqual([
    'OK received. The safety team was already alerted, and may still check on you.',
  ]);
});

test('with no speech engine an urgent notice carries it', async () => {
  const { phone } = await createAskedPocket({ hasSpeechEngine: false });
  expect(phone.notices.history.at(-1)).toMatchObject({ body: ARE_YOU_OK, level: 'urgent' });
});
