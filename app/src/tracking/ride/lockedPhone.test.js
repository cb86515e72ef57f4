// Tracking through the real location adapter and library, driven by Android's headless task alone.
import { MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { SAMPLE_START } from '../../../../dev/standIns/records.js';
import { createPocket } from '../../../test/pocket.js';
import { launchLocation, libraryLocation } from '../../devices/phone/test/location.js';

const NOW = SAMPLE_START - 31 * MINUTE_MS;

async function openWindowUnseen() {
  jest.useFakeTimers({ now: NOW });
  const { location, state, isGpsOn } = await launchLocation('android', { appState: 'background' });
  const pocket = await createPocket({ now: NOW, isInSight: false, devices: { location } });
  await pocket.setNetwork('no_socket');

  function wait(ms) {
    pocket.clock.advance(ms);
    jest.setSystemTime(pocket.clock.now());
  }

  function readAfter(ms) {
    wait(ms);
    return location.handleEvent({ name: 'location', params: libraryLocation() });
  }

  wait(MINUTE_MS);
  state.enabled = state.schedulerEnabled;
  await location.handleEvent({ name: 'schedule', params: state });
  return { ...pocket, state, isGpsOn, readAfter };
}

test("the library's schedule leaves GPS running", async () => {
  const { isGpsOn } = await openWindowUnseen();
  expect(isGpsOn()).toBe(true);
});

test('a headless task ends only once its fix is uploaded', async () => {
  const { backend, readAfter } = await openWindowUnseen();
  await readAfter(SECOND_MS);
  expect(backend.records.fixes).toMatchObject([{ seq: 1, lat: 37.5214, battery: 0.8 }]);
});

test('the finish ends both GPS and the schedule that would start it again', async () => {
  const { backend, state, readAfter } = await openWindowUnseen();
  backend.setRide({ state: 'finished' });
  await readAfter(SECOND_MS);
  expect(state).toMatchObject({ enabled: false, schedulerEnabled: false });
});
