import BackgroundGeolocation from 'react-native-background-geolocation';
import { crashReports } from './crashReports.js';
import { isAndroid } from './platform.js';

async function withBackgroundTime(work) {
  if (isAndroid()) return work();
  const taskId = await BackgroundGeolocation.startBackgroundTask();
  await work().finally(() => BackgroundGeolocation.stopBackgroundTask(taskId));
}

/** With GPS off, iOS suspends the app within seconds unless it asks for time. */
export const runAwake = work => withBackgroundTime(work).catch(crashReports.report);
