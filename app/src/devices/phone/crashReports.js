import * as Sentry from '@sentry/react-native';
import { getBuildNumber, getBundleId, getVersion } from 'react-native-device-info';
import { crashReportOptions } from '../crashScrubbing.js';

export function startCrashReports(dsn) {
  if (!dsn) return;
  Sentry.init({
    ...crashReportOptions(dsn),
    // Sentry's native half keeps unsent reports on disk, and sends its own without scrubbing them.
    enableNative: false,
    enableNativeNagger: false,
    release: `${getBundleId()}@${getVersion()}+${getBuildNumber()}`,
    dist: getBuildNumber(),
  });
}

export const crashReports = {
  report(error) {
    Sentry.captureException(error);
  },
};
