import { act, screen } from '@testing-library/react-native';
import { openSetup } from '../../../../../test/openSetup.js';
import { ORGANIZER, press, sampleEvent } from '../../../../../test/organizer.js';
import { saved } from '../../../../../test/setupSamples.js';
import { type } from '../../../../../test/touches.js';

const openDetails = options => openSetup({ step: 'Details', ...options });

test('saving one field sends no other, so the times cannot move', async () => {
  const { backend } = await openDetails();

  await type('HQ phone', '010-5550-0199');
  await press('Save changes');

  expect(backend.bodiesOf('updateEvent')).toEqual([{ hqPhone: '010-5550-0199' }]);
});

test("a colleague's change neither wipes what is being typed nor is undone by it", async () => {
  const { backend } = await openDetails();
  await type('Laps', '3');

  backend.answer('getEvent', () => sampleEvent({ hqPhone: '010-5550-0177', version: 2 }));
  await act(async () => backend.tell('changed', { what: ['event'] }));
  await screen.findByDisplayValue('010-5550-0177');
  await press('Save changes');

  expect(backend.bodiesOf('updateEvent')).toEqual([{ laps: 3 }]);
});

test('a save with no connection says so and keeps what was typed', async () => {
  const { phone } = await openDetails();
  await type('Laps', '3');

  await act(async () => phone.network.set('offline'));
  await press('Save changes');

  expect(await screen.findByText('No connection – retry')).toBeVisible();
  expect(screen.getByLabelText('Laps')).toHaveDisplayValue('3');
});

describe("changing a live event's threshold", () => {
  async function shortenThreshold() {
    const standIns = await openDetails({ event: { status: 'live' } });
    await type('Stop threshold, minutes', '2');
    await press('Save changes');
    await screen.findByText(/is asked at once if they are OK/);
    return standIns;
  }

  test('is saved once what follows is agreed to', async () => {
    const { backend } = await shortenThreshold();

    await press('Change the event');

    expect(backend.bodiesOf('updateEvent')).toEqual([{ stopThresholdSec: 120 }]);
  });

  test('is not saved when cancelled', async () => {
    const { backend } = await shortenThreshold();

    await press('Cancel');

    expect(backend.bodiesOf('updateEvent')).toEqual([]);
  });
});

test('another administrator is added by email', async () => {
  const admins = [ORGANIZER, saved({ email: 'deputy@example.org' })];
  const { backend } = await openDetails({ addEventAdmin: admins });

  await press('Add administrator');
  await type('Email', 'deputy@example.org');
  await press('Give access');

  expect(backend.bodiesOf('addEventAdmin')).toEqual([{ email: 'deputy@example.org' }]);
});

test('the only administrator cannot be removed', async () => {
  await openDetails();

  await screen.findByText(ORGANIZER.email);

  expect(screen.queryByRole('button', { name: `Remove ${ORGANIZER.email}` })).toBeNull();
});
