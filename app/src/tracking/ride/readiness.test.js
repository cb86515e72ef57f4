import { HOUR_MS, SECOND_MS } from '@lanterne/shared/constants';
import { SAMPLE_START } from '../../../../dev/standIns/records.js';
import { createPocket, createRidingPocket } from '../../../test/pocket.js';

jest.useFakeTimers();

const lastReport = backend => backend.bodiesOf('reportPhone').at(-1);

test.each([
  [{}, []],
  [{ location: 'approximate' }, ['location']],
  [{ areNoticesAllowed: false }, ['notifications']],
  [{ isRestricted: true, isSaving: true }, ['battery_restricted']],
  [{ hasSpeechEngine: false }, ['voice']],
])('before the window, a phone with %j tells HQ of %j', async (settings, problems) => {
  const { backend } = await createPocket({ now: SAMPLE_START - HOUR_MS, ...settings });
  expect(lastReport(backend)).toEqual({ problems, battery: 0.82 });
});

test('a problem mended in the settings is taken back on return', async () => {
  const { backend, phone, after } = await createPocket({ isRestricted: true });
  phone.settings.isRestricted = false;
  await after(phone.resume);
  expect(lastReport(backend).problems).toEqual([]);
});

test('nothing is reported before consent', async () => {
  const { backend } = await createPocket({ hasConsent: false });
  expect(backend.bodiesOf('reportPhone')).toEqual([]);
});

test('a speech engine that never answers does not hold tracking up', async () => {
  const never = () => new Promise(() => {});
  const speech = { isReady: never, say: never };
  const { backend } = await createRidingPocket({ devices: { speech } });
  expect(backend.records.fixes).toHaveLength(3);
});

describe.each(['online', 'no_socket'])('permissions granted on Consent, %s', link => {
  async function agreeInsideTheWindow() {
    const unasked = { location: 'unasked', areNoticesAllowed: false };
    const pocket = await createPocket({ hasConsent: false, ...unasked });
    await pocket.setNetwork(link);
    Object.assign(pocket.phone.settings, { location: 'always', areNoticesAllowed: true });
    await pocket.after(() => pocket.ride.giveConsent({}));
    return pocket;
  }

  test('are not called missing', async () => {
    const { heard } = await agreeInsideTheWindow();
    expect(heard()).toEqual(['Tracking is on. You can put your phone away.']);
  });

  test('are not reported to HQ as a problem', async () => {
    const { backend } = await agreeInsideTheWindow();
    expect(backend.bodiesOf('reportPhone')).toMatchObject([{ problems: [] }]);
  });
});

describe('permission revoked in mid-ride', () => {
  async function revoke() {
    const pocket = await createRidingPocket();
    await pocket.after(() => pocket.phone.gps.setPermission('denied'));
    return pocket;
  }

  test('is told to HQ at once', async () => {
    const { backend } = await revoke();
    expect(lastReport(backend).problems).toEqual(['location']);
  });

  test('shows an urgent notice, which vibrates', async () => {
    const { phone } = await revoke();
    expect(phone.notices.history.at(-1)).toMatchObject({
      title: 'Location is off',
      level: 'urgent',
    });
  });

  test('is found at the next launch when the system killed the app over it', async () => {
    const { backend, phone, restart } = await createRidingPocket();
    phone.settings.location = 'while_in_use';
    await restart();
    expect(lastReport(backend).problems).toEqual(['location']);
  });

  test('and given back, resumes tracking', async () => {
    const { backend, phone, after, travel } = await revoke();
    await after(() => phone.gps.setPermission('always'));
    await travel(10 * SECOND_MS, { everyMs: 10 * SECOND_MS });
    expect(backend.records.fixes).toHaveLength(4);
  });
});
