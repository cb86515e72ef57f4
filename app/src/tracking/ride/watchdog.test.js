import { MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { createRidingPocket } from '../../../test/pocket.js';

jest.useFakeTimers();

async function isWarnedWithinSixMinutes({ phone, stand }) {
  await stand(6 * MINUTE_MS, { everyMs: 10 * SECOND_MS });
  return phone.notices.history.some(({ title }) => title === 'Tracking may have stopped');
}

test('a rider whose app was killed in mid-ride is warned', async () => {
  const pocket = await createRidingPocket();
  pocket.phone.kill();
  expect(await isWarnedWithinSixMinutes(pocket)).toBe(true);
});

test('a rider whose app runs is not', async () => {
  expect(await isWarnedWithinSixMinutes(await createRidingPocket())).toBe(false);
});

test('a rider who has finished is not', async () => {
  const pocket = await createRidingPocket();
  await pocket.setRide({ state: 'finished' });
  pocket.phone.kill();
  expect(await isWarnedWithinSixMinutes(pocket)).toBe(false);
});
