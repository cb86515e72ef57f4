import { act, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { ListMap } from '../../dev/standIns/ListMap.jsx';
import { api } from '../src/data/api.js';
import { PhoneApp } from '../src/PhoneApp.jsx';
import { createPhoneRuntime } from '../src/phoneRuntime.js';

function TypedDateTime({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

let open = null;

/** The store's cache timers would outlive the screens by a minute, and keep Jest from exiting. */
const emptyCache = ({ store }) => store.dispatch(api.util.resetApiState());

afterEach(() => {
  if (!open) return;
  const { phone, runtime } = open;
  open = null;
  phone.kill();
  emptyCache(runtime);
  expect(phone.log.crashes).toEqual([]);
});

/**
 * Opens the whole app, as native components, on a stand-in phone. Opening it again is a restart.
 * A crash report fails the test.
 */
export async function renderApp(phone, devices) {
  if (open) {
    screen.unmount();
    emptyCache(open.runtime);
  }
  const runtime = createPhoneRuntime({
    ...phone.launch(),
    Map: ListMap,
    DateTimePicker: TypedDateTime,
    ...devices,
  });
  open = { phone, runtime };
  render(<PhoneApp runtime={runtime} />);
  await act(() => runtime.ready);
  return runtime;
}
