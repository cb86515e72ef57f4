import { act, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { ListMap } from '../../dev/standIns/ListMap.jsx';
import { PhoneApp } from '../src/PhoneApp.jsx';
import { createPhoneRuntime } from '../src/phoneRuntime.js';

function TypedDateTime({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

let open = null;

afterEach(() => {
  const phone = open;
  open = null;
  phone?.kill();
  expect(phone?.log.crashes ?? []).toEqual([]);
});

/**
 * Opens the whole app, as native components, on a stand-in phone. Opening it again is a restart.
 * A crash report fails the test.
 */
export async function renderApp(phone, devices) {
  if (open) screen.unmount();
  open = phone;
  const runtime = createPhoneRuntime({
    ...phone.launch(),
    Map: ListMap,
    DateTimePicker: TypedDateTime,
    ...devices,
  });
  render(<PhoneApp runtime={runtime} />);
  await act(() => runtime.ready);
  return runtime;
}
