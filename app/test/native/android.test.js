import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import app from '../../app.json';
import { findAll, inApp, readText, readXml } from './projectFiles.js';

const MAIN = 'android/app/src/main';
const manifest = readXml(MAIN, 'AndroidManifest.xml');
const [application] = findAll(manifest, 'application');
const buildFile = readText('android/app/build.gradle');
const namesOf = (element, tag) => findAll(element, tag).map(found => found['android:name']);

test.each([
  'ACCESS_FINE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'FOREGROUND_SERVICE_LOCATION',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'POST_NOTIFICATIONS',
  'VIBRATE',
])('the manifest asks for %s', permission => {
  expect(namesOf(manifest, 'uses-permission')).toContain(`android.permission.${permission}`);
});

test('the app can see speech engines and diallers', () => {
  const queries = manifest.children.find(({ name }) => name === 'queries');

  expect(namesOf(queries, 'action')).toContain('android.intent.action.TTS_SERVICE');
  expect(findAll(queries, 'data')).toEqual([{ 'android:scheme': 'tel' }]);
});

test('a lanterne://join link opens the app', () => {
  expect(findAll(manifest, 'data')).toContainEqual({
    'android:scheme': 'lanterne',
    'android:host': 'join',
  });
  expect(namesOf(manifest, 'category')).toContain('android.intent.category.BROWSABLE');
});

test('storage is neither backed up nor copied to a new phone', () => {
  const rules = readXml(MAIN, 'res', `${application['android:dataExtractionRules'].slice(1)}.xml`);
  const transfer = rules.children.find(({ name }) => name === 'device-transfer');

  expect(application['android:allowBackup']).toBe('false');
  expect(findAll(transfer, 'exclude').map(({ domain }) => domain)).toEqual(
    expect.arrayContaining(['file', 'database', 'sharedpref']),
  );
});

test.each([
  ['com.transistorsoft.locationmanager.license', 'LOCATION_LICENSE_ANDROID'],
  ['com.google.android.geo.API_KEY', 'GOOGLE_MAPS_API_KEY'],
])('%s comes from the setting %s', (name, setting) => {
  const entry = findAll(manifest, 'meta-data').find(found => found['android:name'] === name);
  const [, placeholder] = entry['android:value'].match(/^\$\{(\w+)\}$/);

  expect(buildFile).toContain(`manifestPlaceholders["${placeholder}"] = appSettings.${setting}`);
  expect(readText('.env.example')).toContain(`\n${setting}=\n`);
});

test('a release is never signed with the debug key', () => {
  expect(buildFile.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
});

test('every package that Gradle names is where it looks', () => {
  const included = [...readText('android/settings.gradle').matchAll(/includeBuild\("(.+?)"\)/g)];
  const [, nodeModules] = buildFile.match(/nodeModules = new File\(rootDir, "(.+?)"\)/);
  const paths = [
    ...included.map(([, folder]) => inApp('android', folder)),
    ...[...buildFile.matchAll(/\$nodeModules\/([^"%]+)/g)].map(([, file]) =>
      inApp('android', nodeModules, file),
    ),
  ];

  expect(paths).toHaveLength(6);
  expect(paths.filter(file => !existsSync(file))).toEqual([]);
});

test('every resource that is named exists', () => {
  const files = readdirSync(inApp(MAIN, 'res'), { recursive: true }).filter(file =>
    file.endsWith('.xml'),
  );
  const defined = files.flatMap(file => {
    const [kind] = path.dirname(file).split('-');
    const root = readXml(MAIN, 'res', file);
    if (kind !== 'values') return `@${kind}/${path.basename(file, '.xml')}`;
    return ['color', 'string', 'style'].flatMap(tag =>
      findAll(root, tag).map(({ name }) => `@${tag}/${name}`),
    );
  });
  const texts = [
    readText(MAIN, 'AndroidManifest.xml'),
    ...files.map(file => readText(MAIN, 'res', file)),
  ];

  // Names that begin with abc_ are AppCompat's. The notification icon is named from JavaScript.
  const named = [...texts.join().match(/@\w+\/(?!abc_)\w+/g), '@drawable/ic_notification'];

  expect(defined).toEqual(expect.arrayContaining(named));
});

test('the activity opens the component that the entry registers', () => {
  expect(readText(MAIN, 'java/app/lanterne/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${app.name}"`,
  );
});
