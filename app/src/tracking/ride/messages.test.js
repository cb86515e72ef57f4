import { MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { SAMPLE_START } from '../../../../dev/standIns/records.js';
import { createPocket, createRidingPocket } from '../../../test/pocket.js';
import { alerting, stopCheck, TRACKING } from '../../../test/rides.js';

jest.useFakeTimers();

const LOST = 'No connection. The safety team cannot see you for now.';

test('a whole ride needs no touch after Consent, and is spoken in order', async () => {
  const { clock, setNetwork, setRide, stand, travel, heard } = await createPocket({
    now: SAMPLE_START - 31 * MINUTE_MS,
    isInSight: false,
  });
  await stand(2 * MINUTE_MS);
  await setRide(TRACKING);
  await setNetwork('offline');
  await travel(3 * MINUTE_MS);
  await setNetwork('online');
  await travel(MINUTE_MS);
  await setRide(stopCheck(clock));
  await travel(20 * SECOND_MS);
  await setRide(TRACKING);
  await travel(2 * MINUTE_MS, { battery: 0.14 });
  await setRide({ state: 'finished' });

  expect(heard()).toEqual([
    'Tracking starts at 06:30.',
    'Tracking is on. You can put your phone away.',
    LOST,
    'The connection is back.',
    "You have stopped. Are you OK? Tap I'm OK, or move on.",
    'No need to answer. Tracking goes on.',
    'Your battery is low. Tracking goes on, less often.',
    'You have finished. Well done. Tracking is off.',
  ]);
});

async function flap({ setNetwork, travel }) {
  for (let round = 0; round < 6; round += 1) {
    await setNetwork('online');
    await travel(10 * SECOND_MS);
    await setNetwork('offline');
    await travel(40 * SECOND_MS);
  }
}

test('short gaps in the connection are not spoken', async () => {
  const pocket = await createRidingPocket();
  await flap(pocket);
  expect(pocket.heard()).toEqual([]);
});

test('a connection that only flickers back is not called back', async () => {
  const pocket = await createRidingPocket();
  await pocket.setNetwork('offline');
  await pocket.travel(2 * MINUTE_MS);
  await flap(pocket);
  expect(pocket.heard()).toEqual([LOST]);
});

test('a charge that hovers around 15% is spoken once', async () => {
  const { travel, heard } = await createRidingPocket();
  for (const battery of [0.14, 0.16, 0.14]) await travel(SECOND_MS, { battery });
  expect(heard()).toHaveLength(1);
});

test('a lost-signal alert that closes by itself is not spoken', async () => {
  const { setRide, heard } = await createRidingPocket();
  await setRide(alerting({ kind: 'signal_lost' }));
  await setRide(TRACKING);
  expect(heard()).toEqual([]);
});

test('reopening the app repeats nothing', async () => {
  const { phone, after, setNetwork, setRide, travel, restart, heard } = await createRidingPocket();
  await setRide(alerting({ stage: 'seen' }));
  await setNetwork('offline');
  await travel(3 * MINUTE_MS, { battery: 0.1 });
  heard();
  await restart();
  await after(phone.resume);
  await travel(3 * MINUTE_MS, { battery: 0.1 });
  expect(heard()).toEqual([]);
});
