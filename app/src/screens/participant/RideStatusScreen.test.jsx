import { MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createGestureController,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { SAMPLE_START } from '../../../../dev/standIns/records.js';
import { holdHelp, press } from '../../../test/touches.js';
import { createPocket, createRidingPocket } from '../../../test/pocket.js';
import { renderApp } from '../../../test/renderApp.jsx';
import { alerting, refusal, stopCheck } from '../../../test/rides.js';

const ON_SCREEN = { launch: renderApp, act };
const showRiding = () => createRidingPocket(ON_SCREEN);
const showWaiting = settings =>
  createPocket({ ...ON_SCREEN, now: SAMPLE_START - 42 * MINUTE_MS, ...settings });

const expectShown = (...texts) =>
  texts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());

describe('waiting', () => {
  test("counts down to the opening by the server's clock", async () => {
    await showWaiting({ phoneAheadMs: 5 * MINUTE_MS });
    expectShown('Tracking starts at 06:30', '12 min');
  });

  test('says that a phone which cannot start by itself will need a tap', async () => {
    await showWaiting({ canStartUnseen: false });
    expectShown(/Tap our notice at 06:30/);
  });

  test.each([
    [{ location: 'while_in_use' }, 'Location', 'location'],
    [{ areNoticesAllowed: false }, 'Notifications', 'notices'],
    [{ isRestricted: true }, 'Running in a pocket', 'restrictions'],
    [{ isSaving: true }, 'Battery saver', 'saver'],
    [{ areNoticesPunctual: false }, 'Reminders', 'alarms'],
    [{ hasSpeechEngine: false }, 'Voice', 'speech'],
  ])('the phone check leads from %j to its remedy', async (settings, check, page) => {
    const { phone } = await showWaiting(settings);
    await press('1 thing to fix');
    await press(`Fix: ${check}`);
    expect(phone.settings.opened).toEqual([page]);
  });

  test('the phone check sees that the phone has been charged', async () => {
    const { phone } = await showWaiting({ battery: 0.3 });
    await press('1 thing to fix');
    phone.settings.battery = 0.9;
    await press('Recheck: Charge');
    expect(await screen.findByText('Enough to start')).toBeOnTheScreen();
  });

  test('the voice can be tried', async () => {
    const { heard } = await showWaiting();
    await press('Phone ready');
    await press('Test: Voice');
    expect(heard().at(-1)).toMatch(/^This is Lanterne/);
  });
});

describe('tracking', () => {
  test('shows the bib, group, distance and last upload', async () => {
    const { setRide, travel } = await showRiding();
    await travel(4 * SECOND_MS);
    await setRide({ distanceM: 42_700 });
    expectShown('Tracking on', '101', 'M 30–39', '42.7', '4 s ago');
  });

  test('says that HQ cannot hear the phone, and how many fixes wait', async () => {
    const { setNetwork, stand } = await showRiding();
    await setNetwork('offline');
    await stand(30 * SECOND_MS, { everyMs: 10 * SECOND_MS });
    expectShown(/No connection.*3 positions/);
  });

  test('says that there is no usable GPS', async () => {
    const { stand } = await showRiding();
    await stand(MINUTE_MS, { everyMs: 10 * SECOND_MS, accuracyM: 300 });
    expectShown(/Looking for GPS/);
  });

  test('says that the system has refused to start GPS', async () => {
    const { phone } = await createPocket({ ...ON_SCREEN, refusesGps: true });
    phone.log.crashes.length = 0;
    expectShown(/GPS did not start/);
  });

  test(`"I'm OK" does nothing when nothing is asked`, async () => {
    await showRiding();
    expect(screen.getByTestId('ok-button')).toBeDisabled();
  });

  test('leaving takes a confirmation', async () => {
    const { phone } = await showRiding();
    await press('More');
    await press(/^Leave the event/);
    await press('Stay in the event');
    expect(phone.gps.isOn()).toBe(true);
  });
});

describe('a stop check', () => {
  test("counts down to the server's deadline", async () => {
    const { clock, setRide } = await showRiding();
    const check = stopCheck(clock);
    clock.advance(18 * SECOND_MS);
    await setRide(check);
    expectShown('Stopped – are you OK?', '0:42');
  });

  test('closes a sheet that would cover it', async () => {
    const { clock, setRide } = await showRiding();
    await press('More');
    await setRide(stopCheck(clock));
    expect(screen.queryByText('Leave the event')).toBeNull();
  });

  test('answered offline, says that the answer is not sent', async () => {
    const { clock, setNetwork, setRide } = await showRiding();
    await setRide(stopCheck(clock));
    await setNetwork('offline');
    await press("I'm OK");
    expectShown(/Your answer is not sent yet/);
  });
});

describe('"Need help"', () => {
  test('takes a 2 s hold, which a shaking hand can keep', async () => {
    await showRiding();
    expect(getByGestureTestId('help-hold').config).toMatchObject({
      minDurationMs: 2000,
      maxDist: 100,
      shouldCancelWhenOutside: false,
    });
  });

  test('is not set off by a brush', async () => {
    const { after, status } = await showRiding();
    const finger = createGestureController('help-hold');
    await after(() => finger.begin());
    expectShown('Keep holding');
    await after(() => finger.fail());
    expect(status().alert).toBeNull();
  });

  test('is felt when it fires', async () => {
    const { phone } = await showRiding();
    await holdHelp();
    expect(phone.log.haptics).toContain('confirm');
  });

  test('has its own action for a screen reader', async () => {
    const { after } = await showRiding();
    const action = { nativeEvent: { actionName: 'send' } };
    await after(() => fireEvent(screen.getByTestId('help-button'), 'accessibilityAction', action));
    expectShown('Help request sent');
  });

  test('keeps the distance and the last upload in sight while it is pending', async () => {
    await showRiding();
    await holdHelp();
    expectShown('Distance, km');
    expectShown('Last upload');
  });

  test('offers calls to HQ and the emergency number while it is pending', async () => {
    const { phone } = await showRiding();
    await holdHelp();
    await press('Call HQ');
    await press('Call 119');
    expect(phone.log.called).toEqual(['010-5550-0100', '119']);
  });

  test.each([
    ['seen', 'Seen by HQ'],
    ['coming', 'Moto 1 is coming to you.'],
    ['arrived', 'Help has arrived'],
  ])('shows the stage %s', async (stage, words) => {
    const { setRide } = await showRiding();
    await setRide(alerting({ stage, responderName: 'Moto 1' }));
    expectShown(words);
  });
});

test.each([
  ['Finished', { state: 'finished' }],
  ['Event ended', { state: 'ended' }],
  ['Out of the event', { state: 'withdrawn' }],
  [/guardian's consent/, { consent: 'guardian_needed' }],
])('%s says that tracking is off, and keeps "Need help"', async (words, changes) => {
  const { setRide } = await showRiding();
  await setRide(changes);
  expectShown(words, /Tracking is off/, 'Need help');
});

test('a phone that was signed out says that its help request did not go', async () => {
  const { backend } = await showRiding();
  backend.answer('requestHelp', refusal(401, 'BIB_RELEASED'));
  await holdHelp();
  expect(await screen.findByText(/Your help request was not sent/)).toBeOnTheScreen();
});

describe('help with GPS off, when a locked phone would stop the app,', () => {
  async function askOffline() {
    const pocket = await showWaiting();
    await pocket.setNetwork('offline');
    await holdHelp();
    return pocket;
  }

  test('keeps the screen on while it is unsent', async () => {
    const { phone } = await askOffline();
    expect(phone.log.isKeptAwake).toBe(true);
  });

  test('lets the screen sleep once it is sent', async () => {
    const { phone, setNetwork } = await askOffline();
    await setNetwork('online');
    expect(phone.log.isKeptAwake).toBe(false);
  });

  test('says that news of it needs the app open', async () => {
    const { setNetwork } = await askOffline();
    await setNetwork('online');
    expectShown(/keep the app open for news/);
  });
});
