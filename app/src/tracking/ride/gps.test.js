import { MINUTE_MS } from '@lanterne/shared/constants';
import { SAMPLE_START } from '../../../../dev/standIns/records.js';
import { createPocket } from '../../../test/pocket.js';

jest.useFakeTimers();

describe('a start that the system refuses', () => {
  async function refuseStart() {
    const pocket = await createPocket({
      now: SAMPLE_START - 31 * MINUTE_MS,
      isInSight: false,
      canStartUnseen: false,
      refusesGps: true,
    });
    pocket.heard();
    await pocket.stand(MINUTE_MS);
    await pocket.after(pocket.phone.gps.wake);
    pocket.phone.log.crashes.length = 0;
    return pocket;
  }

  test('is spoken in place of "Tracking is on"', async () => {
    const { heard } = await refuseStart();
    expect(heard()).toEqual(['Tracking could not start. When it is safe, stop and open the app.']);
  });

  test('is made good by opening the app', async () => {
    const { phone, after, heard } = await refuseStart();
    phone.settings.refusesGps = false;
    await after(phone.resume);
    expect(heard().at(-1)).toBe('Tracking is on. You can put your phone away.');
  });
});
