import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { openSetup } from '../../../../test/openSetup.js';
import { press } from '../../../../test/organizer.js';
import { type } from '../../../../test/touches.js';

test("Android's back button goes from a step to the checklist", async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  await openSetup({ step: 'SMS' });
  const [[, goBack]] = listening.mock.calls;

  await act(async () => goBack());

  expect(await screen.findByText('Ready to arm')).toBeVisible();
});

test('what was typed in a step is still there after a look at another', async () => {
  await openSetup({ step: 'Details' });
  await type('Laps', '3');

  await press('Back');
  await screen.findByText('Not saved');
  await press('Details');

  expect(screen.getByLabelText('Laps')).toHaveDisplayValue('3');
});

test('leaving the event with unsaved changes asks first', async () => {
  await openSetup({ step: 'Details' });
  await type('Laps', '3');

  await press('Events');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
