import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { iso, SAMPLE_START, sampleWindow } from '../../../../dev/standIns/records.js';
import { createPocket, createRidingPocket } from '../../../test/pocket.js';
import { refusal, TRACKING } from '../../../test/rides.js';

jest.useFakeTimers();

const OPENS_AT = SAMPLE_START - 30 * MINUTE_MS;
const ENDS_AT = SAMPLE_START + 8 * HOUR_MS;
const BEFORE_OPENING = { now: OPENS_AT - MINUTE_MS, isInSight: false };
const BEFORE_END = { now: ENDS_AT - 35 * SECOND_MS, isInSight: false };
const DELAYED = { window: sampleWindow(SAMPLE_START + HOUR_MS) };
const EXTENDED = { window: sampleWindow(SAMPLE_START, ENDS_AT + HOUR_MS) };

describe('the opening', () => {
  test('GPS stays off until 30 minutes before the start', async () => {
    const { phone, stand } = await createPocket(BEFORE_OPENING);
    await stand(59 * SECOND_MS);
    expect(phone.gps.isOn()).toBe(false);
  });

  test.each([0, 2 * HOUR_MS, -2 * HOUR_MS])(
    'the first fix is taken at the opening by a phone whose clock is %i ms ahead',
    async phoneAheadMs => {
      const { backend, stand } = await createPocket({ ...BEFORE_OPENING, phoneAheadMs });
      await stand(MINUTE_MS);
      expect(backend.records.fixes.map(({ t }) => t)).toEqual([iso(OPENS_AT)]);
    },
  );

  test('it opens from the saved schedule after a restart with no connection', async () => {
    const { setNetwork, restart, stand, status } = await createPocket(BEFORE_OPENING);
    await setNetwork('offline');
    await restart();
    await stand(80 * SECOND_MS);
    expect(status()).toMatchObject({ phase: 'open', signal: { waitingFixes: 3 } });
  });

  test('signing in inside the window starts GPS at once', async () => {
    const { phone } = await createPocket();
    expect(phone.gps.isOn()).toBe(true);
  });

  test('a phone that cannot start by itself asks for a tap', async () => {
    const { phone, stand } = await createPocket({ ...BEFORE_OPENING, canStartUnseen: false });
    await stand(MINUTE_MS);
    expect(phone.notices.history.at(-1).title).toBe('Tap to start tracking');
  });

  test('that tap starts tracking', async () => {
    const pocket = await createPocket({ ...BEFORE_OPENING, canStartUnseen: false });
    await pocket.stand(MINUTE_MS);
    await pocket.after(pocket.phone.resume);
    expect(pocket.phone.gps.isOn()).toBe(true);
  });

  test('a phone that started by itself asks for no tap', async () => {
    const { phone, stand } = await createPocket(BEFORE_OPENING);
    await stand(4 * MINUTE_MS);
    expect(phone.notices.history.map(({ title }) => title)).not.toContain('Tap to start tracking');
  });

  test('a delay that the phone slept through sends no position', async () => {
    const { backend, setRide, stand } = await createPocket(BEFORE_OPENING);
    await setRide(DELAYED);
    await stand(2 * MINUTE_MS);
    expect(backend.bodiesOf('uploadFixes')).toEqual([]);
  });

  test('a delay while tracking switches GPS off until the new opening', async () => {
    const { phone, setRide } = await createRidingPocket();
    await setRide(DELAYED);
    expect(phone.gps.isOn()).toBe(false);
    expect(phone.gps.scheduled().from).toBe(OPENS_AT + HOUR_MS);
  });

  test("the opening is spoken by the event's clock, across midnight and a clock change", async () => {
    const { setRide, heard } = await createPocket({ now: Date.parse('2031-03-29T23:00+01:00') });
    const utcOffsets = [
      { from: iso(0), minutes: 60 },
      { from: '2031-03-30T01:00:00Z', minutes: 120 },
    ];
    const startAt = Date.parse('2031-03-30T03:10+02:00');
    await setRide({ window: { ...sampleWindow(startAt), utcOffsets } });
    expect(heard().at(-1)).toBe('Tracking starts at 01:40 on 30 Mar.');
  });
});

describe('the end', () => {
  test('it closes from the saved schedule with no connection', async () => {
    const { setNetwork, travel, heard } = await createRidingPocket(BEFORE_END);
    await setNetwork('offline');
    await travel(5 * SECOND_MS);
    expect(heard()).toEqual(['The event has ended. Tracking is off.']);
  });

  test('a last-second extension is learned before anything closes', async () => {
    const { phone, setNetwork, setRide, travel, heard } = await createRidingPocket(BEFORE_END);
    await setNetwork('no_socket');
    await setRide(EXTENDED);
    await travel(MINUTE_MS);
    expect(heard()).toEqual([]);
    expect(phone.gps.isOn()).toBe(true);
  });

  test('fixes outlast an end that turns out to have been put later', async () => {
    const { backend, setNetwork, setRide, travel } = await createRidingPocket(BEFORE_END);
    await setNetwork('offline');
    await setRide(EXTENDED);
    await travel(MINUTE_MS);
    await setNetwork('online');
    expect(backend.records.fixes[3].t).toBe(iso(ENDS_AT - 2 * SECOND_MS));
  });

  test('an upload refused as too late stops GPS and empties the buffer', async () => {
    const { backend, phone, setNetwork, travel, status } = await createRidingPocket();
    await setNetwork('no_socket');
    const ride = backend.setRide({ state: 'finished' });
    backend.answer('uploadFixes', refusal(409, 'TRACKING_CLOSED', { ride }));
    await travel(10 * SECOND_MS);
    expect(phone.gps.isOn()).toBe(false);
    expect(status().signal.waitingFixes).toBe(0);
  });

  test.each(['finished', 'ended'])('opening the app resumes a ride no longer %s', async state => {
    const { phone, setRide, after } = await createRidingPocket({ isInSight: false });
    await setRide({ state });
    await setRide(TRACKING);
    expect(phone.gps.isOn()).toBe(false);
    await after(phone.resume);
    expect(phone.gps.isOn()).toBe(true);
  });
});

test('GPS that the system switched off is switched on again at the next wake', async () => {
  const { phone, after } = await createRidingPocket();
  await phone.gps.device.stop();
  await after(phone.gps.wake);
  expect(phone.gps.isOn()).toBe(true);
});

test.each([-3, 24])('setting the clock %i hours on in mid-ride stops nothing', async hours => {
  const { clock, backend, phoneClock, travel, heard } = await createRidingPocket();
  phoneClock.advance(hours * HOUR_MS);
  await travel(MINUTE_MS, { everyMs: 10 * SECOND_MS });
  expect(heard()).toEqual([]);
  expect(backend.records.fixes.at(-1).t).toBe(iso(clock.now()));
});
