import { bootPhone, nativeModule, nothing, settle } from './phone.js';

export const STATUS = { notDetermined: 0, denied: 2, always: 3, whenInUse: 4 };

export const libraryLocation = ({ at = Date.now(), coords, ...rest } = {}) => ({
  timestamp: new Date(at).toISOString(),
  recorded_at: new Date(at + 250).toISOString(),
  age: 0.25,
  coords: { latitude: 37.5214, longitude: 127.6408, accuracy: 6, speed: 7.5, ...coords },
  battery: { level: 0.8, is_charging: false },
  ...rest,
});

/** The closed native half, as its documentation describes it: it always starts at rest. */
function createNativeLocation(state, provider) {
  const change = changes => ({ ...Object.assign(state, changes) });

  return nativeModule({
    ready: ({ reset = true }) => change(reset ? { schedule: [], schedulerEnabled: false } : {}),
    setConfig: ({ app, geolocation }) => change({ ...app, ...geolocation }),
    getState: () => change({}),
    start: () => change({ enabled: true, isMoving: false }),
    stop: () => change({ enabled: false, isMoving: false }),
    changePace: isMoving => change({ isMoving }),
    startSchedule: () => change({ schedulerEnabled: true }),
    stopSchedule: () => change({ schedulerEnabled: false }),
    getProviderState: () => ({ ...provider }),
    requestPermission: () => provider.status,
    requestTemporaryFullAccuracy: nothing,
    getCurrentPosition: () => libraryLocation(),
    beginBackgroundTask: () => 7,
    finish: nothing,
  });
}

/** The location device just after a launch. `saved` is what the library kept from an earlier one. */
export async function launchLocation(
  os,
  { saved, provider: given, appState, isPrecise = true } = {},
) {
  const state = {
    enabled: false,
    isMoving: false,
    schedulerEnabled: false,
    schedule: [],
    ...saved,
  };
  const provider = { enabled: true, status: STATUS.always, accuracyAuthorization: 0, ...given };
  const native = createNativeLocation(state, provider);
  const fused = nativeModule({ getCurrentPosition: nothing });
  const phone = bootPhone(
    os,
    {
      RNBackgroundGeolocation: native,
      RNFusedLocation: fused,
      RNDeviceInfo: nativeModule({ getBatteryLevel: () => 0.6 }),
    },
    appState,
  );
  jest.doMock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest'),
  );
  jest.spyOn(phone.reactNative.PermissionsAndroid, 'check').mockResolvedValue(isPrecise);

  const location = require('../location/index.js').createLocation();
  const heard = { readings: [], permissions: [], wakes: 0 };
  await settle();
  location.onReading(reading => heard.readings.push(reading));
  location.onPermissionChange(permission => heard.permissions.push(permission));
  location.onWake(() => heard.wakes++);

  const isGpsOn = () => state.enabled && state.isMoving;
  return { ...phone, location, native, fused, state, provider, heard, isGpsOn };
}
