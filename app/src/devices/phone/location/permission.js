import { Linking, PermissionsAndroid } from 'react-native';
import BackgroundGeolocation, {
  AccuracyAuthorization,
  AuthorizationStatus,
  LocationRequest,
  Permission,
} from 'react-native-background-geolocation';
import { isAndroid } from '../platform.js';
import { storage } from '../storage.js';

const ASKED_KEY = 'device.hasAskedForLocation';
const GRANTED = [AuthorizationStatus.Always, AuthorizationStatus.WhenInUse];
const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

// Android answers "denied" both before it has asked and after a refusal.
const isUnasked = async ({ status }) =>
  isAndroid() ? !(await storage.get(ASKED_KEY)) : status === AuthorizationStatus.NotDetermined;

// On Android the library always reports full accuracy.
const isPrecise = async ({ accuracyAuthorization }) =>
  isAndroid()
    ? PermissionsAndroid.check(ACCESS_FINE_LOCATION)
    : accuracyAuthorization === AccuracyAuthorization.Full;

export async function readPermission() {
  const provider = await BackgroundGeolocation.getProviderState();
  const isGranted = GRANTED.includes(provider.status);
  if (!isGranted && (await isUnasked(provider))) return 'unasked';
  if (!provider.enabled) return 'off';
  if (!isGranted) return 'denied';
  if (!(await isPrecise(provider))) return 'approximate';
  return provider.status === AuthorizationStatus.Always ? 'always' : 'while_in_use';
}

const setRequest = level =>
  BackgroundGeolocation.setConfig({ geolocation: { locationAuthorizationRequest: level } });

/** Whether any access was granted. A refusal rejects with a bare status number. */
const request = () =>
  BackgroundGeolocation.requestPermission(Permission.Location).then(
    () => true,
    reason => (typeof reason === 'number' ? false : Promise.reject(reason)),
  );

async function askWhileInUse() {
  await setRequest(LocationRequest.WhenInUse);
  return request().finally(() => setRequest(LocationRequest.Always));
}

/**
 * "While in use" comes first on both platforms. Android refuses any other order, and iOS would
 * report "always" at once but put its question later, to a phone in a pocket.
 */
export async function askPermission() {
  const { status } = await BackgroundGeolocation.getProviderState();
  const isGranted = GRANTED.includes(status) || (await askWhileInUse());
  await storage.set(ASKED_KEY, 'true');
  if (isGranted && status !== AuthorizationStatus.Always) await request();
  // iOS would grant precision only until the app is put away. There it must come from Settings.
  if (isAndroid() && (await readPermission()) === 'approximate')
    await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  return readPermission();
}

/** The app's own page has no switch for the whole phone's location. iOS opens no other page. */
export async function openSettings() {
  if (isAndroid() && (await readPermission()) === 'off')
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  else await Linking.openSettings();
}
