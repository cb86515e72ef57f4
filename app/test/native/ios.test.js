import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import app from '../../app.json';
import { inApp, readPlist, readText } from './projectFiles.js';

const info = readPlist('ios/Lanterne/Info.plist');
const delegate = readText('ios/Lanterne/AppDelegate.swift');
const project = readText('ios/Lanterne.xcodeproj/project.pbxproj');

test('the app may track, speak and check its schedule in the background', () => {
  expect(info.UIBackgroundModes).toEqual(['audio', 'fetch', 'location']);
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.transistorsoft.fetch']);
  expect(delegate).toContain('TSBackgroundFetch.sharedInstance()?.didFinishLaunching()');
});

test('every location question says who sees the position', () => {
  const explained = expect.stringContaining('safety team');

  expect(info).toMatchObject({
    NSLocationWhenInUseUsageDescription: explained,
    NSLocationAlwaysAndWhenInUseUsageDescription: explained,
  });
});

test('notices may pass a Focus, in debug and release', () => {
  const files = [...project.matchAll(/CODE_SIGN_ENTITLEMENTS = (.+);/g)].map(([, file]) => file);
  const timeSensitive = { 'com.apple.developer.usernotifications.time-sensitive': true };

  expect(files.map(file => readPlist('ios', file))).toEqual([timeSensitive, timeSensitive]);
});

test('a lanterne:// link opens the app and reaches JavaScript', () => {
  expect(info.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['lanterne'] }]);
  expect(delegate).toContain('RCTLinkingManager.application(app, open: url, options: options)');
});

test('plain HTTP is allowed only on the local network', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('the licence comes from the settings', () => {
  expect(info.TSLocationManagerLicense).toBe('$(LOCATION_LICENSE_IOS)');
  expect(readText('.env.example')).toContain('\nLOCATION_LICENSE_IOS=\n');
});

test('storage is excluded from backup before JavaScript starts', () => {
  expect(delegate).toMatch(
    /excludeStorageFromBackup\(\).*startReactNative.*isExcludedFromBackup = true/s,
  );
});

test('the privacy manifest ships, and declares a precise location linked to the person', () => {
  const { NSPrivacyCollectedDataTypes } = readPlist('ios/Lanterne/PrivacyInfo.xcprivacy');

  expect(project).toContain('/* PrivacyInfo.xcprivacy in Resources */,');
  expect(NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
      NSPrivacyCollectedDataTypeLinked: true,
    }),
  );
});

test('the icon is 1024 pixels square and opaque, as the App Store demands', () => {
  const png = readFileSync(inApp('ios/Lanterne/Images.xcassets/AppIcon.appiconset/AppIcon.png'));
  const RGB_WITHOUT_ALPHA = 2;

  expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([
    1024,
    1024,
    RGB_WITHOUT_ALPHA,
  ]);
});

test('the delegate opens the component that the entry registers', () => {
  expect(delegate).toContain(`withModuleName: "${app.name}"`);
});

describe('the check before a build', () => {
  const RELEASE = {
    CONFIGURATION: 'Release',
    SERVER_URL: 'https://hq.example.org',
    LOCATION_LICENSE_IOS: 'key',
  };
  const check = env =>
    spawnSync(inApp('ios/scripts/check-release-settings.sh'), { env, encoding: 'utf8' });

  test.each([
    ['a release with its settings', RELEASE],
    ['a debug build with none', { CONFIGURATION: 'Debug' }],
  ])('passes %s', (_build, env) => {
    expect(check(env).status).toBe(0);
  });

  test.each([
    ['SERVER_URL', ''],
    ['SERVER_URL', 'http://localhost:4000'],
    ['LOCATION_LICENSE_IOS', ''],
  ])('stops a release whose %s is "%s"', (setting, value) => {
    expect(check({ ...RELEASE, [setting]: value })).toMatchObject({
      status: 1,
      stdout: expect.stringContaining(setting),
    });
  });
});
