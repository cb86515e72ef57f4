import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '../../../test/renderApp.jsx';
import { createStandIns } from '../../../test/standIns.js';
import { press } from '../../../test/touches.js';

const MIN_LEE = { 'Event code': 'K7M4QX', 'Bib number': '101', Name: 'Min Lee' };
const CONSENT_TITLE = 'We only see you during the event';

async function openApp() {
  const standIns = createStandIns();
  await renderApp(standIns.phone);
  await screen.findByLabelText('Event code');
  return standIns;
}

function signIn(fields) {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(screen.getByLabelText(label), text);
  return press('Sign in');
}

async function failOffline() {
  const standIns = await openApp();
  await standIns.phone.network.set('offline');
  await signIn(MIN_LEE);
  await screen.findByText('No connection – retry');
  await standIns.phone.network.set('online');
  return standIns;
}

const switchToStaff = () => fireEvent.press(screen.getByRole('radio', { name: 'Staff' }));

test('empty fields are pointed out, and nothing is sent', async () => {
  const { backend } = await openApp();
  await signIn({ 'Event code': 'K7M4QX' });
  expect(await screen.findAllByText('Fill this in')).toHaveLength(2);
  expect(backend.calls).toEqual([]);
});

test('after "No connection – retry", one press sends what was typed', async () => {
  await failOffline();
  await press('Sign in');
  expect(await screen.findByText(CONSENT_TITLE)).toBeOnTheScreen();
});

test("a participant's error is not shown to staff", async () => {
  await failOffline();
  switchToStaff();
  expect(screen.queryByText('No connection – retry')).toBeNull();
});

test('staff send a staff code in place of bib and name', async () => {
  const { backend } = await openApp();
  switchToStaff();
  await signIn({ 'Event code': 'K7M4QX', 'Staff code': 'RTWMNTWF' });
  await waitFor(() =>
    expect(backend.bodiesOf('signInStaff')).toEqual([
      { eventCode: 'K7M4QX', staffCode: 'RTWMNTWF' },
    ]),
  );
});

test('the app link fills in the event code', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('lanterne://join/k7m4qx');
  await openApp();
  expect(await screen.findByDisplayValue('K7M4QX')).toBeOnTheScreen();
});

test('a restart with no connection stays signed in', async () => {
  const { phone } = await openApp();
  await signIn(MIN_LEE);
  await screen.findByText(CONSENT_TITLE);
  phone.kill();
  await phone.network.set('offline');
  await renderApp(phone);
  expect(await screen.findByText(CONSENT_TITLE)).toBeOnTheScreen();
});

test('organizer sign-in has a way back', async () => {
  await openApp();
  await press('Organizer sign-in');
  await screen.findByLabelText('Password');
  await press('Back');
  expect(screen.queryByLabelText('Password')).toBeNull();
});
