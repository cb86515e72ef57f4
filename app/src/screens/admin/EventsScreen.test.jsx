import { screen } from '@testing-library/react-native';
import { openEvents, repliesFor } from '../../../test/openSetup.js';
import { press, sampleEvent } from '../../../test/organizer.js';
import { refusal } from '../../../test/rides.js';
import { type } from '../../../test/touches.js';

async function startNewEvent() {
  const event = sampleEvent();
  const standIns = await openEvents({ ...repliesFor(event), listEvents: [], createEvent: event });
  await press('New event');
  await type('Event name', 'Larch Valley Gran Fondo');
  await press(/^Sport/);
  await press('Marathon', 'radio');
  return standIns;
}

test('an administrator with no events is welcomed', async () => {
  await openEvents({ listEvents: [] });

  expect(await screen.findByText('Your first event')).toBeVisible();
});

test("a row shows the event's hours in its own zone, its size and its open alerts", async () => {
  await openEvents({
    listEvents: [sampleEvent({ status: 'live', participantCount: 1764, unclosedAlertCount: 2 })],
  });

  expect(await screen.findByRole('button', { name: /Larch Valley/ })).toHaveTextContent(
    /Sun 4 May 2031, 07:00–15:00.*1,764 participants.*2 open alerts.*Live/,
  );
});

test.each([
  ['draft', 'Setup'],
  ['armed', 'Setup'],
  ['live', 'Monitor'],
  ['ended', 'Monitor'],
])('an event that is %s opens at %s', async (status, section) => {
  await openEvents(repliesFor(sampleEvent({ status })));

  await press(/Larch Valley/);

  expect(await screen.findByRole('button', { name: section })).toBeSelected();
});

test('a new event is sent with wall-clock times, on the day chosen for its start', async () => {
  const { backend } = await startNewEvent();

  await type('Start date', '2031-06-01');
  await type('Start time', '07:00');
  await press(/^Time zone/);
  await press('Europe/Paris', 'radio');
  await press('Create event');

  expect(backend.bodiesOf('createEvent')).toEqual([
    {
      name: 'Larch Valley Gran Fondo',
      sport: 'marathon',
      startAt: '2031-06-01T07:00',
      endAt: '2031-06-01T18:00',
      timeZone: 'Europe/Paris',
      stopThresholdSec: 300,
    },
  ]);
});

test('a refused event shows why, and keeps what was typed', async () => {
  const { backend } = await startNewEvent();
  const reason = 'The end must be after the start';
  backend.answer(
    'createEvent',
    refusal(400, 'INVALID', { message: reason, fields: { endAt: reason } }),
  );

  await press('Create event');

  expect(await screen.findByText(reason)).toBeVisible();
  expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Larch Valley Gran Fondo');
});

test('signing out returns to Sign-in', async () => {
  await openEvents({ listEvents: [] });

  await press('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});
