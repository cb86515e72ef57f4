import notifee from '@notifee/react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import Config from 'react-native-config';
import { createAlarm } from './alarm.js';
import { crashReports, startCrashReports } from './crashReports.js';
import { DateTimePicker } from './DateTimePicker.jsx';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { lifecycle } from './lifecycle.js';
import { createLocation } from './location/index.js';
import { PhoneMap } from './map/PhoneMap.jsx';
import { createNetwork } from './network.js';
import { createNotices } from './notices.js';
import { power } from './power.js';
import { screen } from './screen.js';
import { readSettings } from './settings.js';
import { sharing } from './sharing.js';
import { speech } from './speech.js';
import { storage } from './storage.js';

export function createPhoneDevices() {
  const { serverUrl, sentryDsn } = readSettings(Config);
  startCrashReports(sentryDsn);
  const notices = createNotices();

  return {
    clock: { now: Date.now },
    storage,
    network: createNetwork(serverUrl),
    lifecycle,
    files,
    sharing,
    alarm: createAlarm(notices),
    screen,
    crashReports,
    DateTimePicker,
    Map: PhoneMap,
    location: createLocation(),
    power,
    speech,
    notices,
    haptics,
  };
}

/** Receives the events that reach the app while it has no screen. Call it from the entry file. */
export function registerBackgroundHandlers({ location, notices }) {
  BackgroundGeolocation.registerHeadlessTask(location.handleEvent);
  notifee.onBackgroundEvent(notices.handleEvent);
}
