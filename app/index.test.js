import { libraryLocation } from './src/devices/phone/test/location.js';
import { bootPhone, nativeModule, nothing } from './src/devices/phone/test/phone.js';

jest.mock('./src/devices/phone/DateTimePicker.jsx', () => ({}));
jest.mock('./src/devices/phone/map/PhoneMap.jsx', () => ({}));
jest.mock('./src/PhoneApp.jsx', () => ({}));

const IDLE_MODULES = [
  'ReactNativeKCKeepAwake',
  'RNCClipboard',
  'RNCNetInfo',
  'RNDeviceInfo',
  'RNDocumentPicker',
  'RNShare',
];

/** Runs the entry as Android does for a background event, with a runtime that notes what it hears. */
function launchUnseen() {
  const nativeModules = {
    ...Object.fromEntries(IDLE_MODULES.map(name => [name, nativeModule({})])),
    NotifeeApiModule: nativeModule({ getNotificationSettings: () => ({}) }),
    RNBackgroundGeolocation: nativeModule({ finishHeadlessTask: nothing }),
    RNCConfigModule: { getConfig: () => ({ config: { SERVER_URL: 'https://hq.example.org' } }) },
  };
  const { AppRegistry } = bootPhone('android', nativeModules, 'background').reactNative;
  const tasks = {};
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, provide) => {
    tasks[name] = event => provide()(event);
  });
  const heard = [];
  jest.doMock('./src/phoneRuntime.js', () => ({
    createPhoneRuntime({ location, notices }) {
      location.onReading(reading => heard.push(reading));
      notices.onAction(action => heard.push(action));
      notices.onShown(() => heard.push('shown'));
    },
  }));

  require('./index.js');
  return { tasks, heard };
}

test("a position from Android's headless task reaches the runtime", async () => {
  const { tasks, heard } = launchUnseen();

  await tasks.BackgroundGeolocation({ name: 'location', params: libraryLocation() });

  expect(heard).toMatchObject([{ lat: 37.5214, lon: 127.6408 }]);
});

test('"I\'m OK" on a notice reaches the runtime with the app closed', async () => {
  const { tasks, heard } = launchUnseen();
  const detail = { pressAction: { id: 'ok' }, notification: {} };

  await tasks['app.notifee.notification-event']({ type: 2, detail });

  expect(heard).toEqual([{ actionId: 'ok', data: {} }]);
});

test('a timed notice wakes the runtime with the app closed', async () => {
  const { tasks, heard } = launchUnseen();

  await tasks['app.notifee.notification-event']({ type: 3, detail: { notification: {} } });

  expect(heard).toEqual(['shown']);
});
