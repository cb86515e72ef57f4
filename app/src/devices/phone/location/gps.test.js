import { launchLocation } from '../test/location.js';

const notice = { title: 'Tracking on', body: 'The safety team can see you.' };
const at = (hour, minute = 0, second = 0) => new Date(2027, 4, 2, hour, minute, second).getTime();
const WINDOW = { from: at(6, 30), until: at(15), notice };

beforeEach(() => jest.useFakeTimers({ now: at(6) }));

describe.each(['android', 'ios'])('on %s, with timers frozen', os => {
  test('a launch takes no position', async () => {
    const { native, fused, state } = await launchLocation(os);

    expect(state.enabled).toBe(false);
    expect(native.changePace).not.toHaveBeenCalled();
    expect(native.getCurrentPosition).not.toHaveBeenCalled();
    expect(fused.getCurrentPosition).not.toHaveBeenCalled();
  });

  test('a schedule is handed to the system and leaves GPS off', async () => {
    const { location, state } = await launchLocation(os);

    await location.schedule(WINDOW);

    expect(state).toMatchObject({
      enabled: false,
      schedulerEnabled: true,
      schedule: ['2027-05-02-06:30 2027-05-02-15:00'],
      notification: { title: notice.title, text: notice.body },
    });
  });

  test('a launch keeps the schedule of an earlier one', async () => {
    const saved = { schedulerEnabled: true, schedule: ['2027-05-02-06:30 2027-05-02-15:00'] };

    const { state } = await launchLocation(os, { saved });

    expect(state).toMatchObject(saved);
  });

  test('starting keeps GPS on for a still phone', async () => {
    const { location, isGpsOn } = await launchLocation(os);

    await location.start(WINDOW);

    expect(isGpsOn()).toBe(true);
  });

  test('a start by the schedule keeps GPS on', async () => {
    const { emit, state, isGpsOn } = await launchLocation(os);

    await emit('schedule', Object.assign(state, { enabled: true }));

    expect(isGpsOn()).toBe(true);
  });

  test('a relaunch in mid-ride switches GPS on, whatever the library remembers', async () => {
    const { native } = await launchLocation(os, { saved: { enabled: true, isMoving: true } });

    expect(native.changePace).toHaveBeenCalledWith(true);
  });

  test('GPS comes back on if the library decides to rest', async () => {
    const { location, emit, state, isGpsOn } = await launchLocation(os);
    await location.start(WINDOW);

    await emit('motionchange', Object.assign(state, { isMoving: false }));

    expect(isGpsOn()).toBe(true);
  });
});

test('a start leaves the system a schedule that has begun and ends with the window', async () => {
  const { location, state } = await launchLocation('android');
  await location.schedule({ ...WINDOW, from: at(6, 30, 20) });
  jest.setSystemTime(at(6, 30, 20));

  await location.start(WINDOW);

  expect(state).toMatchObject({
    schedulerEnabled: true,
    schedule: ['2027-05-02-00:00 2027-05-02-15:00'],
  });
});

test('a later end moves the schedule without a break in tracking', async () => {
  const { location, native, state } = await launchLocation('android');
  await location.start(WINDOW);

  await location.start({ until: at(16), notice });

  expect(state.schedule).toEqual(['2027-05-02-00:00 2027-05-02-16:00']);
  expect(native.stop).not.toHaveBeenCalled();
});

test('a delayed start switches GPS off until the new window', async () => {
  const { location, state } = await launchLocation('android');
  await location.start(WINDOW);

  await location.schedule({ ...WINDOW, from: at(8) });

  expect(state).toMatchObject({ enabled: false, schedulerEnabled: true });
});

test('a start with no end drops an earlier schedule that would stop it', async () => {
  const { location, state } = await launchLocation('android');
  await location.schedule(WINDOW);

  await location.start({ notice });

  expect(state).toMatchObject({ enabled: true, schedulerEnabled: false, schedule: [] });
});

test('GPS starts even if the system refuses the schedule', async () => {
  const { location, native, isGpsOn } = await launchLocation('android');
  native.startSchedule.mockRejectedValue(new Error('Failed to start schedule'));

  await expect(location.start(WINDOW)).rejects.toThrow('Failed to start schedule');

  expect(isGpsOn()).toBe(true);
});

test('a stop asked during a start leaves GPS off and no schedule', async () => {
  const { location, state } = await launchLocation('android');

  await Promise.all([location.start(WINDOW), location.stop()]);

  expect(state).toMatchObject({
    enabled: false,
    isMoving: false,
    schedulerEnabled: false,
    schedule: [],
  });
});

test.each(['schedule', 'start', 'stop'])('a repeated %s switches nothing', async call => {
  const { location, native } = await launchLocation('android');
  await location[call](WINDOW);
  jest.clearAllMocks();

  await location[call](WINDOW);

  const called = Object.keys(native).filter(name => native[name].mock?.calls.length > 0);
  expect(called).toEqual(['getState']);
});

test('the schedule is set afresh on return from Settings, where alarms may have been allowed', async () => {
  const { location, native, moveApp } = await launchLocation('android');
  await location.schedule(WINDOW);
  location.onWake(() => location.schedule(WINDOW));

  await moveApp('active');

  expect(native.startSchedule).toHaveBeenCalledTimes(2);
});

test('starting does not wait for a first fix', async () => {
  const { location, native, state } = await launchLocation('android');
  native.changePace.mockReturnValue(new Promise(() => {}));

  await location.start(WINDOW);

  expect(state.enabled).toBe(true);
});

test('the library is told never to rest, to outlive the app and to store nothing', async () => {
  const { native } = await launchLocation('android');

  expect(native.setConfig.mock.calls[0][0]).toMatchObject({
    activity: { disableStopDetection: true },
    geolocation: {
      distanceFilter: 0,
      allowIdenticalLocations: true,
      pausesLocationUpdatesAutomatically: false,
    },
    app: { stopOnTerminate: false, startOnBoot: true, enableHeadless: true },
    persistence: { persistMode: 0 },
  });
});
