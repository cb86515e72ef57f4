import {
  ActivityType,
  DesiredAccuracy,
  LocationFilterPolicy,
  LocationRequest,
  LogLevel,
  PersistMode,
} from 'react-native-background-geolocation';
import { t } from '../../../i18n/index.js';
import { colors } from '../../../theme/index.js';

/**
 * The library is made to save power by switching GPS off for a phone that lies still. That phone is
 * the one we must hear from, so nearly every setting here turns a saving off.
 */
export const LIBRARY_CONFIG = {
  geolocation: {
    desiredAccuracy: DesiredAccuracy.High,
    // With a road type, iOS would move a position in a ditch back onto the road.
    activityType: ActivityType.OtherNavigation,
    distanceFilter: 0,
    disableElasticity: true,
    locationUpdateInterval: 1000,
    fastestLocationUpdateInterval: 1000,
    allowIdenticalLocations: true,
    pausesLocationUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    locationAuthorizationRequest: LocationRequest.Always,
    // The app's own screens explain a missing permission.
    disableLocationAuthorizationAlert: true,
    // A poor reading is no fix, but it lets the app run and tell HQ "online, no GPS".
    filter: { policy: LocationFilterPolicy.PassThrough, trackingAccuracyThreshold: 0 },
  },
  activity: { disableStopDetection: true, disableMotionActivityUpdates: true },
  // The library's database and log would each keep positions where the app cannot delete them.
  persistence: { persistMode: PersistMode.None, disableProviderChangeRecord: true },
  logger: { debug: false, logLevel: LogLevel.Off },
  app: {
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
    heartbeatInterval: 60,
    scheduleUseAlarmManager: true,
    notification: {
      channelName: t('device.channels.tracking'),
      smallIcon: 'drawable/ic_notification',
      color: colors.action,
    },
    backgroundPermissionRationale: {
      title: t('device.backgroundLocation.title'),
      message: t('device.backgroundLocation.message'),
      positiveAction: t('device.backgroundLocation.confirm'),
      negativeAction: t('device.backgroundLocation.refuse'),
    },
  },
};
