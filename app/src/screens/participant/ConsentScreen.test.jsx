import { DAY_MS } from '@lanterne/shared/constants';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { iso, SAMPLE_START, sampleWindow } from '../../../../dev/standIns/records.js';
import { renderApp } from '../../../test/renderApp.jsx';
import { createStandIns } from '../../../test/standIns.js';
import { press } from '../../../test/touches.js';

const AGREE = 'Agree and allow location';

async function openConsent({ participant, ride = {}, ...settings } = {}) {
  const { backend, phone } = createStandIns(settings);
  Object.assign(backend.records.participant, participant);
  backend.setRide(ride);
  const { client, session } = await renderApp(phone);
  const snapshot = await client.call('getRide');
  await act(() => session.set({ role: 'participant', token: 'stand-in', ...snapshot }));
  return { backend, phone };
}

const shown = async text => expect(await screen.findByText(text)).toBeOnTheScreen();

test("it states this event's window, and when the route is deleted", async () => {
  await openConsent();
  for (const text of ['06:30', '15:00', 'Sun 4 May 2031', /deleted 30 days after the event/])
    await shown(text);
});

test('an event of several days also gives its last day', async () => {
  await openConsent({ ride: { window: sampleWindow(SAMPLE_START, SAMPLE_START + 2 * DAY_MS) } });
  await shown('Tue 6 May 2031');
});

test('an agreement that cannot be sent says so, and tracks nothing', async () => {
  const { phone } = await openConsent();
  await act(() => phone.network.set('offline'));
  await press(AGREE);
  await shown('No connection – retry');
  expect(phone.gps.isOn()).toBe(false);
});

describe('without location', () => {
  async function refuseLocation(locationAnswer = 'denied') {
    const standIns = await openConsent({ locationAnswer });
    await press(AGREE);
    await shown('You are not being tracked');
    return standIns;
  }

  test.each([
    ['denied', 'Location is not allowed'],
    ['while_in_use', 'We need location in your pocket too'],
    ['approximate', 'Turn on precise location'],
    ['off', 'Location is switched off'],
  ])('%s blocks with "%s", and HQ is given no consent', async (permission, title) => {
    const { backend } = await refuseLocation(permission);
    await shown(title);
    expect(backend.bodiesOf('giveConsent')).toEqual([]);
  });

  test('the notice leads to the settings', async () => {
    const { phone } = await refuseLocation();
    await press('Open settings');
    expect(phone.settings.opened).toEqual(['location']);
  });

  test('coming back with it allowed completes Consent', async () => {
    const { phone } = await refuseLocation();
    phone.settings.location = 'always';
    await act(phone.resume);
    expect(await screen.findByTestId('ok-button')).toBeOnTheScreen();
  });

  test('coming back with it half allowed names what is still missing', async () => {
    const { phone } = await refuseLocation();
    phone.settings.location = 'approximate';
    await act(phone.resume);
    await shown('Turn on precise location');
  });
});

test('declining is sent to the organizer', async () => {
  const { backend } = await openConsent();
  await press("I don't agree");
  await press("Don't track me");
  await shown('You chose not to be tracked');
  expect(backend.bodiesOf('declineConsent')).toHaveLength(1);
});

test('someone who declined reads the terms again before agreeing', async () => {
  await openConsent({ ride: { consent: 'declined' } });
  await press('Change my mind');
  await shown('We only see you during the event');
});

describe("a minor without a guardian's consent", () => {
  const blocked = { participant: { isMinor: true }, ride: { consent: 'guardian_needed' } };

  test('cannot agree, and is asked for no permission', async () => {
    const { phone } = await openConsent(blocked);
    await shown(/Contact the organizer/);
    expect(screen.queryByText(AGREE)).toBeNull();
    expect(phone.settings.timesAskedForLocation).toBe(0);
  });

  test('is told that unlocking needs a connection', async () => {
    const { phone } = await openConsent(blocked);
    await act(() => phone.network.set('offline'));
    await shown(/cannot unlock until you have one/);
  });

  test('can call the organizer', async () => {
    const { phone } = await openConsent(blocked);
    await press('Call the organizer');
    expect(phone.log.called).toEqual(['010-5550-0100']);
  });
});

describe("a minor with a guardian's consent", () => {
  const guardian = { decision: 'given', name: 'Hana Lee', at: iso(SAMPLE_START - 2 * DAY_MS) };
  const allowed = { participant: { isMinor: true, guardianConsent: true, guardian } };

  test('sees who gave it, and when', async () => {
    await openConsent(allowed);
    await shown('Given by Hana Lee on 2 May');
  });

  test('is asked for no permission before ticking the box', async () => {
    const { phone } = await openConsent(allowed);
    await press(AGREE);
    await shown('Tick the box if you agree too.');
    expect(phone.settings.timesAskedForLocation).toBe(0);
  });

  test('sends their confirmation, with the wording they read', async () => {
    const { backend } = await openConsent(allowed);
    fireEvent.press(await screen.findByRole('checkbox'));
    await press(AGREE);
    await screen.findByTestId('ok-button');
    expect(backend.bodiesOf('giveConsent')).toEqual([
      { guardianConfirmed: true, wordingVersion: 'v1' },
    ]);
  });
});

test.each([
  [false, 'Your route has been deleted.'],
  [true, /deleted as soon as they are done/],
])(
  'a finisher who deletes their route is told whether it is held back (%s)',
  async (isHeldBack, words) => {
    const { backend } = await openConsent({ ride: { consent: 'given', state: 'finished' } });
    backend.answer('deletePositions', () => ({ isHeldBack }));
    await press('Delete my route');
    await press('Delete for good');
    await shown(words);
  },
);
