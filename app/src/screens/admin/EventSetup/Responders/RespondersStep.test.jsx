import { screen } from '@testing-library/react-native';
import { openSetup } from '../../../../../test/openSetup.js';
import { press } from '../../../../../test/organizer.js';
import { refusal } from '../../../../../test/rides.js';
import { sampleResponder } from '../../../../../test/setupSamples.js';
import { type } from '../../../../../test/touches.js';

const responder = sampleResponder();
const openResponders = () =>
  openSetup({ step: 'Responders', listResponders: [responder], addResponder: responder });

test('a responder is added with a name, role and phone', async () => {
  const { backend } = await openResponders();

  await press('Add responder');
  await type('Name', '박준');
  await press('Medic', 'radio');
  await type('Phone', '010-5550-0142');
  await press('Save');

  expect(backend.bodiesOf('addResponder')).toEqual([
    { name: '박준', role: 'medic', phone: '010-5550-0142' },
  ]);
});

test('sharing hands on both codes that a responder needs', async () => {
  const { phone } = await openResponders();

  await press(/^Moto 1/);
  await press('Share');

  expect(phone.log.shared).toEqual([
    expect.stringContaining('event code K7M4QX and staff code RNWU6CHH'),
  ]);
});

test('a replaced staff code shows at once', async () => {
  const { backend } = await openResponders();
  const renewed = { ...responder, version: 2, staffCode: 'HNXY7P3U' };
  backend.answer('replaceStaffCode', () => {
    backend.answer('listResponders', () => [renewed]);
    return renewed;
  });

  await press(/^Moto 1/);
  await press('Replace');
  await press('Replace code');

  expect(await screen.findByText('HNXY7P3U')).toBeVisible();
});

test('a refused removal says why', async () => {
  const { backend } = await openResponders();
  backend.answer(
    'removeResponder',
    refusal(409, 'ALERT_UNCLOSED', { message: 'Moto 1 is assigned to an alert.' }),
  );

  await press(/^Moto 1/);
  await press('Remove responder');
  await press('Remove');

  expect(await screen.findByText('Moto 1 is assigned to an alert.')).toBeVisible();
});
