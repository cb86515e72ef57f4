import BackgroundGeolocation, { Event } from 'react-native-background-geolocation';
import { runAwake } from '../backgroundTime.js';
import { lifecycle } from '../lifecycle.js';
import { createListeners } from '../listeners.js';
import { isAndroid } from '../platform.js';
import { createGps } from './gps.js';
import { askPermission, openSettings, readPermission } from './permission.js';
import { fromLibrary, readCurrent } from './readings.js';

const STARTING_EVENTS = [Event.Schedule, Event.EnabledChange, Event.Boot, Event.Terminate];

export function createLocation() {
  const gps = createGps();
  const readings = createListeners();
  const wakes = createListeners();
  const permissions = createListeners();
  let lastPermission = null;

  async function checkPermission() {
    const permission = await readPermission();
    if (permission === lastPermission) return;
    lastPermission = permission;
    await permissions.tell(permission);
  }

  /** Takes every event of the library, from its listeners or from Android's headless task. */
  async function handleEvent({ name, params }) {
    // A failed reading and a rough first sample have only woken the app.
    if (name === Event.Location && params.coords && !params.sample)
      return readings.tell(fromLibrary(params));

    const isResting = name === Event.MotionChange && !params.isMoving;
    if (isResting || STARTING_EVENTS.includes(name)) await gps.keepOn();
    if (name === Event.ProviderChange) await checkPermission();
    await wakes.tell();
  }

  async function prepare() {
    await gps.prepare();
    await checkPermission();
    await wakes.tell();
  }

  const forward = name => params => runAwake(() => handleEvent({ name, params }));
  BackgroundGeolocation.onLocation(params => handleEvent({ name: Event.Location, params }));
  BackgroundGeolocation.onSchedule(forward(Event.Schedule));
  BackgroundGeolocation.onEnabledChange(forward(Event.EnabledChange));
  BackgroundGeolocation.onMotionChange(forward(Event.MotionChange));
  BackgroundGeolocation.onProviderChange(forward(Event.ProviderChange));
  BackgroundGeolocation.onHeartbeat(forward(Event.Heartbeat));
  BackgroundGeolocation.onConnectivityChange(forward(Event.ConnectivityChange));
  BackgroundGeolocation.onPowerSaveChange(forward(Event.PowerSaveChange));

  // iOS needs ready() at every launch, seen or not. Android needs it for each new screen, and a
  // call made with no screen leaves the listeners silent once the app is opened again.
  if (!isAndroid() || lifecycle.isInSight()) runAwake(prepare);
  lifecycle.onResume(() => runAwake(isAndroid() ? prepare : checkPermission));

  return {
    permission: readPermission,
    askPermission,
    openSettings,
    onPermissionChange: permissions.add,
    canStartUnseen: isAndroid(),
    schedule: gps.schedule,
    start: gps.start,
    stop: gps.stop,
    current: readCurrent,
    onReading: readings.add,
    onWake: wakes.add,
    handleEvent,
  };
}
