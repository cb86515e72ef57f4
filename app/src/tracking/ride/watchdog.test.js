import { MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { createRidingPocket } from '../../../test/pocket.js';

jest.useFakeTimers();

const titlesShown = ({ phone }) => [...phone.notices.shown.values()].map(({ title }) => title);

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

describe('the warning, when it has launched the app out of sight,', () => {
  async function launchByWarning() {
    const pocket = await createRidingPocket({ isInSight: false });
    pocket.phone.kill();
    await isWarnedWithinSixMinutes(pocket);
    await pocket.restart();
    return pocket;
  }

  test('stays up while no position comes', async () => {
    expect(titlesShown(await launchByWarning())).toContain('Tracking may have stopped');
  });

  test('goes once positions come again', async () => {
    const pocket = await launchByWarning();
    await pocket.stand(MINUTE_MS);
    expect(titlesShown(pocket)).not.toContain('Tracking may have stopped');
  });
});

describe('an unsent call for help', () => {
  const REMINDER = 'Help request may not have been sent';

  async function askOffline(state) {
    const pocket = await createRidingPocket({ isInSight: false });
    await pocket.setRide({ state });
    await pocket.setNetwork('captive_portal');
    await pocket.after(pocket.ride.askForHelp);
    return pocket;
  }

  test('is not promised more tries once GPS is off', async () => {
    const { heard } = await askOffline('finished');
    expect(heard().at(-1)).toBe(
      'Your help request is not sent yet. Keep the app open, and make a call if you can.',
    );
  });

  test('brings a notice when the app has stopped running', async () => {
    const pocket = await askOffline('finished');
    await pocket.stand(MINUTE_MS);
    expect(titlesShown(pocket)).toContain(REMINDER);
  });

  test('is tried again when that notice wakes the app', async () => {
    const { backend, setNetwork, stand } = await askOffline('finished');
    await setNetwork('no_socket');
    await stand(MINUTE_MS);
    expect(backend.bodiesOf('requestHelp')).toHaveLength(1);
  });

  test('brings no such notice while GPS keeps the app trying', async () => {
    const pocket = await askOffline('tracking');
    await pocket.stand(2 * MINUTE_MS);
    expect(titlesShown(pocket)).not.toContain(REMINDER);
  });

  test('leaves no notice set once it has gone', async () => {
    const { phone, setNetwork, after, ride, stand } = await askOffline('finished');
    await setNetwork('online');
    await stand(10 * SECOND_MS);
    await after(ride.nudge);
    expect(phone.notices.timed.size).toBe(0);
  });
});
