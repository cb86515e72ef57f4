import { render, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../dev/standIns/storage.js';
import { createStandIns } from '../test/standIns.js';
import { PhoneApp } from './PhoneApp.jsx';
import { createPhoneRuntime } from './phoneRuntime.js';

test('a phone whose storage cannot be read says that nothing is tracked, and offers no sign-in', async () => {
  const storage = { ...createMemoryStorage(), get: () => Promise.reject(new Error('Disk fault')) };
  const { phone } = createStandIns({ storage });
  render(<PhoneApp runtime={createPhoneRuntime(phone.launch())} />);
  expect(await screen.findByText(/nothing is tracked/)).toBeOnTheScreen();
  expect(screen.queryByText('Sign in')).toBeNull();
});
