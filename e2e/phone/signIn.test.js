import { HOUR_MS } from '@lanterne/shared/constants';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../app/test/renderApp.jsx';
import { press } from '../../app/test/touches.js';
import { createTestEvent } from '../../dev/testEvent.js';
import { withRealServer } from './realServer.js';
import { signIn } from './riderSteps.js';

const server = withRealServer();
const MIN_LEE = { bib: '101', name: 'Min Lee' };

async function openSignIn(options) {
  const event = await createTestEvent(server, options);
  const participant = await event.register(MIN_LEE);
  await renderApp(server.createPhone());
  return { event, participant };
}

test('acceptance 3: signing in leads to Consent, then to Ride Status with a countdown', async () => {
  const { event } = await openSignIn({ startsInMs: HOUR_MS });
  await signIn(event, MIN_LEE);
  expect(await screen.findByText('We only see you during the event')).toBeOnTheScreen();

  await press('Agree and allow location');
  expect(await screen.findByText('Tracking starts at 06:30')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(/^30\D.*to go/);
});

test('acceptance 4: a wrong name gives "Bib/name not found"', async () => {
  const { event } = await openSignIn();
  await signIn(event, { bib: '101', name: 'Max Lee' });
  expect(await screen.findByText('Bib/name not found')).toBeOnTheScreen();
});

test('after the end, Sign-in says that it is closed', async () => {
  const { event } = await openSignIn({ startsInMs: -2 * HOUR_MS, lastsMs: HOUR_MS });
  await signIn(event, MIN_LEE);
  expect(await screen.findByText('Event finished – sign-in closed')).toBeOnTheScreen();
});

test('a second phone is sent to the organizer once the first has reported', async () => {
  const { event, participant } = await openSignIn();
  const first = await event.signIn(participant);
  await first.consent();
  await first.upload();
  await signIn(event, MIN_LEE);
  expect(await screen.findByText(/another phone – ask the organizer/)).toBeOnTheScreen();
});
