import BackgroundGeolocation from 'react-native-background-geolocation';
import { createTurns } from '../turns.js';
import { LIBRARY_CONFIG } from './config.js';
import { scheduleLine } from './scheduleLine.js';

/** However the library starts, it takes one fix and rests until it is told that the phone moves. */
async function keepOn() {
  const { enabled } = await BackgroundGeolocation.getState();
  // Not awaited: it may wait for a first fix, or fail for want of one, and that is no failure here.
  if (enabled) BackgroundGeolocation.changePace(true).catch(() => {});
}

async function switchOn() {
  const { enabled, isMoving } = await BackgroundGeolocation.getState();
  if (!enabled) await BackgroundGeolocation.start();
  if (!enabled || !isMoving) await keepOn();
}

async function switchOff() {
  const { enabled } = await BackgroundGeolocation.getState();
  if (enabled) await BackgroundGeolocation.stop();
}

/**
 * Switches the library's tracking on and off, now or by its schedule. Every switch wakes the app,
 * which may ask for the same again, so a repeated call must do nothing.
 */
export function createGps() {
  const inTurn = createTurns();
  let currentPlan = null;

  async function prepare() {
    // A reset would forget the schedule. Without one, only a first launch reads the settings.
    await BackgroundGeolocation.ready({ ...LIBRARY_CONFIG, reset: false });
    await BackgroundGeolocation.setConfig(LIBRARY_CONFIG);
    // The owner may just have allowed exact alarms, which only a schedule set afresh would use.
    currentPlan = null;
    await keepOn();
  }

  async function plan(schedule, notice) {
    const nextPlan = JSON.stringify([schedule, notice]);
    if (nextPlan === currentPlan) return;
    currentPlan = null;

    const words = notice && { title: notice.title, text: notice.body };
    const notification = { ...LIBRARY_CONFIG.app.notification, ...words };
    await BackgroundGeolocation.stopSchedule();
    await BackgroundGeolocation.setConfig({ app: { schedule, notification } });
    if (schedule.length > 0) await BackgroundGeolocation.startSchedule();
    currentPlan = nextPlan;
  }

  async function schedule({ from, until, notice }) {
    await plan([scheduleLine(from, until)], notice);
    if (from > Date.now()) await switchOff();
  }

  async function start({ until, notice }) {
    // The schedule is what stops GPS at `until`. It must have begun, or it would stop GPS now.
    const lastMidnight = new Date().setHours(0, 0, 0, 0);
    await plan(until == null ? [] : [scheduleLine(lastMidnight, until)], notice).finally(switchOn);
  }

  return {
    prepare: () => inTurn(prepare),
    keepOn: () => inTurn(keepOn),
    schedule: options => inTurn(() => schedule(options)),
    start: options => inTurn(() => start(options)),
    stop: () => inTurn(() => plan([]).finally(switchOff)),
  };
}
