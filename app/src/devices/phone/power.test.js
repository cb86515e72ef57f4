import { bootPhone, nativeModule, nothing } from './test/phone.js';

function launchPower(os) {
  const native = nativeModule({
    isIgnoringBatteryOptimizations: () => false,
    requestSettings: request => request,
    showSettings: nothing,
  });
  const { reactNative } = bootPhone(os, {
    RNBackgroundGeolocation: native,
    RNDeviceInfo: nativeModule({ getBatteryLevel: () => -1 }),
  });
  return { power: require('./power.js').power, native, Linking: reactNative.Linking };
}

test('an unknown charge is not a flat battery', async () => {
  expect(await launchPower('ios').power.batteryLevel()).toBeNull();
});

test('only Android restricts an app for its battery use', async () => {
  expect(await launchPower('android').power.isRestricted()).toBe(true);
  expect(await launchPower('ios').power.isRestricted()).toBe(false);
});

test("the remedy opens Android's battery page", async () => {
  const { power, native } = launchPower('android');

  await power.openRestrictionSettings();

  expect(native.showSettings).toHaveBeenCalledWith({ action: 'IGNORE_BATTERY_OPTIMIZATIONS' });
});

test("a phone without that page opens the app's own", async () => {
  const { power, native, Linking } = launchPower('android');
  native.requestSettings.mockRejectedValue(new Error('Failed to find screen'));

  await power.openRestrictionSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
