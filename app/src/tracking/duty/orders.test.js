// The duty on the phone's own location adapter, with a stand-in for only the library's native half.
import { SECOND_MS } from '@lanterne/shared/constants';
import { SAMPLE_START } from '../../../../dev/standIns/records.js';
import { responderOnDuty } from '../../../test/responderPhone.js';
import { launchLocation, libraryLocation } from '../../devices/phone/test/location.js';

jest.useFakeTimers({ now: SAMPLE_START });

describe.each(['android', 'ios'])('on %s', os => {
  async function lockPhoneOnDuty() {
    const library = await launchLocation(os);
    const responder = await responderOnDuty({ devices: { location: library.location } });
    await library.moveApp('background');
    return { library, ...responder };
  }

  test('GPS runs from going on duty until going off', async () => {
    const { library, duty, after } = await lockPhoneOnDuty();
    expect(library.isGpsOn()).toBe(true);
    await after(duty.goOffDuty);
    expect(library.isGpsOn()).toBe(false);
  });

  test('a wake restarts GPS that the system has stopped', async () => {
    const { library } = await lockPhoneOnDuty();
    library.state.enabled = false;
    await library.location.handleEvent({ name: 'enabledchange', params: false });
    expect(library.isGpsOn()).toBe(true);
  });

  test('one location event is enough to hear of an assignment', async () => {
    const { library, clock, dispatch, heard, setNetwork } = await lockPhoneOnDuty();
    await setNetwork('no_socket');
    await dispatch();
    clock.advance(5 * SECOND_MS);
    const params = libraryLocation({ at: clock.now() });
    await library.location.handleEvent({ name: 'location', params });
    expect(heard()).toEqual([expect.stringContaining('170 metres to the south-west')]);
  });
});
