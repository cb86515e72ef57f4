import * as Sentry from '@sentry/react';
import { crashReportOptions } from '../crashScrubbing.js';
import { createAlarm } from './alarm.js';
import { DateTimePicker } from './DateTimePicker.jsx';
import { files } from './files.js';
import { listen } from './listen.js';
import { createBrowserMap } from './map/BrowserMap.jsx';
import { createScreen } from './screen.js';
import { sharing } from './sharing.js';
import { createBrowserStorage } from './storage.js';

/** `settings` is the reply of the server's GET /settings. */
export function createBrowserDevices(settings) {
  if (settings.sentryDsn) Sentry.init(crashReportOptions(settings.sentryDsn));
  const isInSight = () => !document.hidden;

  return {
    clock: { now: Date.now },
    storage: createBrowserStorage(localStorage),
    network: {
      serverUrl: location.origin,
      adapter: 'xhr',
      openSocket: url => new WebSocket(url),
      onChange: listener => listen(window, ['online', 'offline'], () => listener(navigator.onLine)),
    },
    lifecycle: {
      isInSight,
      onResume: listener => listen(document, ['visibilitychange'], () => isInSight() && listener()),
    },
    files,
    sharing,
    alarm: createAlarm(),
    screen: createScreen(),
    crashReports: { report: error => Sentry.captureException(error) },
    DateTimePicker,
    Map: createBrowserMap(settings),
  };
}
