import { Linking } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import { getBatteryLevel } from 'react-native-device-info';
import { knownOrNull } from './known.js';
import { isAndroid } from './platform.js';

async function openBatteryPage() {
  const request = await BackgroundGeolocation.deviceSettings.showIgnoreBatteryOptimizations();
  await BackgroundGeolocation.deviceSettings.show(request);
}

// iOS lets an app open only its own page, and some Android makers leave out the others.
const openAndroidPage = open =>
  isAndroid() ? open().catch(() => Linking.openSettings()) : Linking.openSettings();

export const power = {
  batteryLevel: async () => knownOrNull(await getBatteryLevel()),
  isRestricted: async () =>
    isAndroid() && !(await BackgroundGeolocation.deviceSettings.isIgnoringBatteryOptimizations()),
  isSaving: () => BackgroundGeolocation.isPowerSaveMode(),
  openRestrictionSettings: () => openAndroidPage(openBatteryPage),
  openSaverSettings: () =>
    openAndroidPage(() => Linking.sendIntent('android.settings.BATTERY_SAVER_SETTINGS')),
};
