import { FEED_POLL_EVERY_MS, MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { createRecordingPushGateway } from '../../../../dev/standIns/pushGateway.js';
import { createPocket, createRidingPocket } from '../../../test/pocket.js';
import { refusal } from '../../../test/rides.js';

jest.useFakeTimers();

const storedFixes = async ({ storage }) =>
  (await storage.keys()).filter(key => key.startsWith('v1/fix/'));

describe('consent', () => {
  test('GPS is neither on nor scheduled before it', async () => {
    const { phone } = await createPocket({ hasConsent: false });
    expect([phone.gps.isOn(), phone.gps.scheduled()]).toEqual([false, null]);
  });

  test.each(['online', 'no_socket'])("a guardian's consent arrives by itself: %s", async link => {
    const { clock, backend, ride, after, setNetwork, setRide } = await createPocket({
      hasConsent: false,
    });
    await setRide({ consent: 'guardian_needed' });
    await setNetwork(link);
    backend.records.participant.guardianConsent = true;
    await setRide({ consent: 'needed' });
    clock.advance(FEED_POLL_EVERY_MS);
    await after(ride.nudge);
    expect(ride.get().participant.guardianConsent).toBe(true);
  });

  async function withdrawInMidRide() {
    const pocket = await createRidingPocket();
    await pocket.travel(8 * SECOND_MS);
    await pocket.setRide({ consent: 'guardian_needed', state: 'registered' });
    return pocket;
  }

  test('its withdrawal stops GPS and erases the buffer', async () => {
    const { phone } = await withdrawInMidRide();
    expect(phone.gps.isOn()).toBe(false);
    expect(await storedFixes(phone)).toEqual([]);
  });

  test('its withdrawal is said aloud', async () => {
    const { heard } = await withdrawInMidRide();
    expect(heard()).toEqual([
      "Tracking is off, because it needs a guardian's consent. You can still call for help.",
    ]);
  });

  test('after a withdrawal, Consent comes back only when it can be given', async () => {
    const { setRide, status } = await withdrawInMidRide();
    expect(status().needsConsent).toBe(false);
    await setRide({ consent: 'needed' });
    expect(status().needsConsent).toBe(true);
  });
});

test.each([
  ['PHONE_REPLACED', 'Another phone has signed in with your bib.'],
  ['BIB_RELEASED', 'The organizer has released your bib.'],
  ['SIGNED_OUT', 'This phone is signed out. Tracking is off.'],
])('a phone signed out by %s stops tracking and says so loudly', async (code, words) => {
  const { backend, phone, travel } = await createRidingPocket();
  backend.answer('uploadFixes', refusal(401, code));
  await travel(MINUTE_MS);
  expect(phone.gps.isOn()).toBe(false);
  expect(phone.log.spoken).toEqual([{ text: expect.stringContaining(words), isUrgent: true }]);
});

describe('with fixes and a help request unsent', () => {
  async function createCutOffPocket() {
    const pocket = await createRidingPocket();
    await pocket.setNetwork('offline');
    await pocket.travel(20 * SECOND_MS);
    await pocket.after(pocket.ride.askForHelp);
    pocket.backend.calls.length = 0;
    return pocket;
  }

  async function signInAfter(signOut, { after, setNetwork, signIn }) {
    await after(signOut);
    await setNetwork('online');
    await signIn();
  }

  test('the request outlives a session that the rider did not end', async () => {
    const pocket = await createCutOffPocket();
    await signInAfter(pocket.runtime.signOut, pocket);
    expect(pocket.backend.bodiesOf('requestHelp')).toHaveLength(1);
  });

  test('signing out knowingly cancels the request', async () => {
    const pocket = await createCutOffPocket();
    await signInAfter(pocket.ride.signOut, pocket);
    expect(pocket.backend.bodiesOf('requestHelp')).toEqual([]);
  });

  test('another participant on the same phone inherits neither', async () => {
    const pocket = await createCutOffPocket();
    const { records, bodiesOf } = pocket.backend;
    records.participant.id = '00000000-0000-4000-8000-000000000099';
    await signInAfter(pocket.runtime.signOut, pocket);
    expect(bodiesOf('requestHelp')).toEqual([]);
    expect(bodiesOf('uploadFixes').flatMap(({ fixes }) => fixes)).toEqual([]);
  });

  test('signing out leaves no GPS, notice or position behind', async () => {
    const { phone, ride, after } = await createCutOffPocket();
    await after(ride.signOut);
    expect(phone.gps.isOn()).toBe(false);
    expect(phone.notices.shown.size).toBe(0);
    expect(await storedFixes(phone)).toEqual([]);
  });
});

test("a sign-in goes on from the server's count of fixes", async () => {
  const { backend, ride, after, signIn, stand } = await createPocket();
  await after(ride.signOut);
  backend.records.fixes.push({ seq: 700 });
  await signIn();
  await stand(SECOND_MS);
  expect(backend.records.fixes.at(-1).seq).toBe(701);
});

test('a count that a full disk failed to save is caught up after a restart', async () => {
  const { backend, restart, stand } = await createRidingPocket();
  backend.records.fixes.push({ seq: 700 });
  await restart();
  await stand(SECOND_MS);
  expect(backend.records.fixes.at(-1).seq).toBe(701);
});

test("a responder's GPS is left alone", async () => {
  const { phone, runtime, ride, after, restart } = await createPocket();
  await after(ride.signOut);
  await after(() => runtime.session.set({ role: 'responder', token: 'staff' }));
  await phone.gps.device.start({});
  await restart();
  await after(phone.gps.wake);
  expect(phone.gps.isOn()).toBe(true);
});

test('every launch registers the same device id for push', async () => {
  const push = createRecordingPushGateway();
  const { ride, restart } = await createPocket({ devices: { push } });
  await restart();
  expect(push.registered).toEqual([ride.deviceId(), ride.deviceId()]);
});
