import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { SAMPLE_START } from '../../../../dev/standIns/records.js';
import { createPocket, createRidingPocket } from '../../../test/pocket.js';

jest.useFakeTimers();

async function fixesFrom(reading) {
  const { backend, stand } = await createPocket();
  await stand(65 * SECOND_MS, reading);
  return backend.records.fixes;
}

const gapsInSeconds = fixes =>
  new Set(
    fixes.slice(1).map(({ t }, index) => (Date.parse(t) - Date.parse(fixes[index].t)) / 1000),
  );

test.each([
  ['a still phone records every 10 s', {}, 10],
  ['a moving phone records every 20 m', { movingMps: 11 }, 2],
  ['under 15% battery it records every 30 s, however fast', { movingMps: 11, battery: 0.14 }, 30],
  ['an unknown charge is not a low one', { battery: null }, 10],
  ['a fix accurate to 50 m is kept', { accuracyM: 50 }, 10],
])('%s', async (_name, reading, seconds) => {
  expect(gapsInSeconds(await fixesFrom(reading))).toEqual(new Set([seconds]));
});

test.each([
  ['worse than 50 m', { accuracyM: 51 }],
  ['of unknown accuracy', { accuracyM: null }],
  ['at 0, 0', { lat: 0, lon: 0 }],
  ['left over from before the window', { at: SAMPLE_START - HOUR_MS }],
  ['with no time', { at: NaN }],
])('a reading %s is dropped', async (_name, reading) => {
  expect(await fixesFrom(reading)).toEqual([]);
});

test('an unknown speed and charge are sent as unknown', async () => {
  const [fix] = await fixesFrom({ speedMps: null, battery: null });
  expect(fix).toMatchObject({ speedMps: null, battery: null });
});

test('a GPS that falls quiet is asked for a position', async () => {
  const { clock, backend, after } = await createRidingPocket();
  clock.advance(20 * SECOND_MS);
  await after(backend.beat);
  expect(Date.parse(backend.records.fixes.at(-1).t)).toBe(clock.now());
});

test('GPS counts as lost once no reading has been usable for a while', async () => {
  const { stand, status } = await createRidingPocket();
  await stand(MINUTE_MS, { accuracyM: 300 });
  expect(status().signal.hasGps).toBe(false);
});
