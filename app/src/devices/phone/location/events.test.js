import { launchLocation, libraryLocation, STATUS } from '../test/location.js';
import { settle } from '../test/phone.js';

const NOW = Date.parse('2027-05-02T07:00:00Z');
const UNSEEN = { appState: 'background' };

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('readings', () => {
  async function readingsOf(event) {
    const { emit, heard } = await launchLocation('android');
    await emit('location', event);
    return heard.readings;
  }

  test('a location becomes a reading', async () => {
    expect(await readingsOf(libraryLocation())).toEqual([
      { at: NOW, lat: 37.5214, lon: 127.6408, accuracyM: 6, speedMps: 7.5, battery: 0.8 },
    ]);
  });

  test.each([
    ['speedMps', { coords: { speed: -1 } }],
    ['speedMps', { coords: { speed: undefined } }],
    ['accuracyM', { coords: { accuracy: -1 } }],
    ['accuracyM', { coords: { accuracy: 0 } }],
    ['battery', { battery: { level: -1 } }],
  ])('%s is unknown in %j', async (field, given) => {
    expect(await readingsOf(libraryLocation(given))).toMatchObject([{ [field]: null }]);
  });

  test('a speed of 0 is known', async () => {
    expect(await readingsOf(libraryLocation({ coords: { speed: 0 } }))).toMatchObject([
      { speedMps: 0 },
    ]);
  });

  test("the time is by the phone's clock, even when the satellites disagree", async () => {
    expect(
      await readingsOf(libraryLocation({ timestamp: '2027-05-02T07:10:00.000Z' })),
    ).toMatchObject([{ at: NOW }]);
  });

  test('an old position keeps its old time', async () => {
    expect(await readingsOf(libraryLocation({ age: 600.25 }))).toMatchObject([
      { at: NOW - 600_000 },
    ]);
  });

  test.each([
    ['a rough sample', libraryLocation({ sample: true })],
    ['a failed reading', { error: 408 }],
  ])('%s only wakes the app', async (_name, event) => {
    const { emit, heard } = await launchLocation('android');

    await emit('location', event);

    expect(heard).toMatchObject({ readings: [], wakes: 1 });
  });
});

describe('with no screen', () => {
  test('Android leaves ready() until the app is opened', async () => {
    const { native, moveApp } = await launchLocation('android', UNSEEN);
    expect(native.ready).not.toHaveBeenCalled();

    await moveApp('active');

    expect(native.ready).toHaveBeenCalledTimes(1);
  });

  test('iOS calls ready() at once', async () => {
    const { native } = await launchLocation('ios', UNSEEN);

    expect(native.ready).toHaveBeenCalledTimes(1);
  });

  test.each(['boot', 'schedule', 'terminate'])(
    'a headless %s keeps GPS on and wakes the app',
    async name => {
      const { location, heard, isGpsOn } = await launchLocation('android', {
        ...UNSEEN,
        saved: { enabled: true },
      });

      await location.handleEvent({ name, params: {} });

      expect(isGpsOn()).toBe(true);
      expect(heard.wakes).toBe(1);
    },
  );

  test('the headless task lasts until its listeners are done', async () => {
    const { location } = await launchLocation('android', UNSEEN);
    const steps = [];
    location.onReading(() => settle().then(() => steps.push('uploaded')));

    await location.handleEvent({ name: 'location', params: libraryLocation() });

    expect(steps).toEqual(['uploaded']);
  });

  test('a listener that fails is reported and stops no other', async () => {
    const { location, report } = await launchLocation('android', UNSEEN);
    const fault = new Error('Storage is full');
    const later = jest.fn();
    location.onReading(() => {
      throw fault;
    });
    location.onReading(later);

    await location.handleEvent({ name: 'location', params: libraryLocation() });

    expect(report).toHaveBeenCalledWith(fault);
    expect(later).toHaveBeenCalledTimes(1);
  });

  test('iOS stays awake while a lost permission is being reported', async () => {
    const { location, native, provider, emit } = await launchLocation('ios', UNSEEN);
    location.onPermissionChange(() => new Promise(() => {}));
    jest.clearAllMocks();

    await emit('providerchange', Object.assign(provider, { status: STATUS.denied }));

    expect(native.beginBackgroundTask).toHaveBeenCalledTimes(1);
    expect(native.finish).not.toHaveBeenCalled();
  });
});

describe('a single reading', () => {
  test('in sight, it comes from the foreground library', async () => {
    const { location, fused } = await launchLocation('android');
    fused.getCurrentPosition.mockImplementation((_options, answer) =>
      answer({ timestamp: NOW, coords: libraryLocation().coords }),
    );

    expect(await location.current()).toMatchObject({ at: NOW, lat: 37.5214, battery: 0.6 });
  });

  test("out of sight, it stays out of the library's database", async () => {
    const { location, native } = await launchLocation('ios', UNSEEN);

    expect(await location.current()).toMatchObject({ at: NOW, lat: 37.5214 });
    expect(native.getCurrentPosition).toHaveBeenCalledWith(
      expect.objectContaining({ persist: false }),
    );
  });

  test('an old position is no answer', async () => {
    const { location, native } = await launchLocation('ios', UNSEEN);
    native.getCurrentPosition.mockResolvedValue(libraryLocation({ at: NOW - 60_000 }));

    expect(await location.current()).toBeNull();
  });

  test('a timeout is no answer', async () => {
    const { location, fused } = await launchLocation('ios');
    fused.getCurrentPosition.mockImplementation((_options, _answer, fail) => fail({ code: 3 }));

    expect(await location.current()).toBeNull();
  });
});
