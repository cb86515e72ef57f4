import { SECOND_MS } from '@lanterne/shared/constants';
import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp.jsx';
import {
  responderOnDuty,
  responderOnTheWay,
  signedInResponder,
} from '../../../test/responderPhone.js';
import { pressOnTop } from '../../../test/responderTouches.js';
import { refusal } from '../../../test/rides.js';
import { press } from '../../../test/touches.js';

const ON_SCREEN = { launch: renderApp, act };

describe('off duty', () => {
  test('location is explained before the phone asks for it', async () => {
    const { phone } = await signedInResponder(ON_SCREEN);
    expect(screen.getByText(/Only while you are on duty/)).toBeOnTheScreen();
    expect(phone.settings.timesAskedForLocation).toBe(0);
  });

  test('Go on duty leads to waiting, and Go off duty back', async () => {
    await signedInResponder(ON_SCREEN);
    await press('Go on duty');
    expect(await screen.findByRole('heading', { name: 'No assignment' })).toBeOnTheScreen();
    await press('Go off duty');
    expect(screen.getByRole('heading', { name: 'Off duty' })).toBeOnTheScreen();
  });

  test('refused location leads to the settings', async () => {
    const { phone } = await signedInResponder({ ...ON_SCREEN, locationAnswer: 'while_in_use' });
    await press('Go on duty');
    await press('Open settings');
    expect(phone.settings.opened).toEqual(['location']);
  });
});

describe('waiting', () => {
  test.each([
    ['Notifications are off', { areNoticesAllowed: false }, 'notices'],
    ['Battery use is restricted', { isRestricted: true }, 'restrictions'],
    ['Battery saver is on', { isSaving: true }, 'saver'],
    ['No voice is installed', { hasSpeechEngine: false }, 'speech'],
  ])('"%s" has a one-tap remedy', async (problem, settings, page) => {
    const { phone } = await responderOnDuty({ ...ON_SCREEN, ...settings });
    await press(`Fix: ${problem}`);
    expect(phone.settings.opened).toEqual([page]);
  });

  test('a mended problem is gone on return from the settings', async () => {
    const { phone, after } = await responderOnDuty({ ...ON_SCREEN, isRestricted: true });
    phone.settings.isRestricted = false;
    await after(phone.resume);
    expect(screen.queryByText('Battery use is restricted')).toBeNull();
  });

  test('with no connection it says so, and promises nothing', async () => {
    const { setNetwork } = await responderOnDuty(ON_SCREEN);
    expect(screen.getByText(/Put your phone away/)).toBeOnTheScreen();
    await setNetwork('offline');
    expect(screen.getByText(/HQ cannot hear this phone/)).toBeOnTheScreen();
    expect(screen.queryByText(/Put your phone away/)).toBeNull();
  });
});

test('the end of the event leads to signing out', async () => {
  const { backend, after } = await responderOnDuty(ON_SCREEN);
  await after(() => backend.setDuty({ isOver: true }));
  expect(screen.getByRole('heading', { name: 'Event ended' })).toBeOnTheScreen();
  await press('Sign out');
  await pressOnTop('Sign out');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('signing out warns of steps that HQ does not have', async () => {
  const { setNetwork, take } = await responderOnTheWay(ON_SCREEN);
  await setNetwork('offline');
  await take('markArrived');
  await press('More');
  await press('Sign out');
  expect(screen.getByText(/Signing out throws them away/)).toBeOnTheScreen();
});

test('a replaced code hides the assignment, says why and leads to Sign-in', async () => {
  const { backend, wait } = await responderOnTheWay(ON_SCREEN);
  backend.answer('reportPosition', refusal(401, 'CODE_REPLACED'));
  await wait(10 * SECOND_MS);
  expect(screen.getByText(/Your staff code was replaced/)).toBeOnTheScreen();
  expect(screen.queryByText(/Min Lee/)).toBeNull();
  await press('Sign in again');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the menu gives way to a new assignment', async () => {
  const { dispatch } = await responderOnDuty(ON_SCREEN);
  await press('More');
  await dispatch();
  expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
});
