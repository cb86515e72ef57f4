import { screen } from '@testing-library/react-native';
import { openSetup } from '../../../../../test/openSetup.js';
import { press } from '../../../../../test/organizer.js';
import { type } from '../../../../../test/touches.js';

const MESSAGE = 'Your code is K7M4QX';
const openSms = () => openSetup({ step: 'SMS', event: { smsTemplate: 'Your code is {code}' } });

test.each([
  ['Copy', 'copied', MESSAGE],
  ['Share', 'shared', MESSAGE],
  ['Download', 'saved', { name: 'sms-K7M4QX.txt', mimeType: 'text/plain', text: MESSAGE }],
])('%s hands on the finished message', async (button, list, expected) => {
  const { phone } = await openSms();

  await press(button);

  expect(phone.log[list]).toEqual([expected]);
});

test('an edited template is saved with its tags', async () => {
  const { backend } = await openSms();

  await type('Message template', '{code} from ');
  await press('Tracking start');
  await press('Save changes');

  expect(backend.bodiesOf('updateEvent')).toEqual([{ smsTemplate: '{code} from {tracking}' }]);
});

test('a message with no event code can be neither saved nor copied', async () => {
  const { backend } = await openSms();

  await type('Message template', 'See you there');
  await press('Save changes');

  expect(backend.bodiesOf('updateEvent')).toEqual([]);
  expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
});
