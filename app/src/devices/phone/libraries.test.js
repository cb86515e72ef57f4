// The native libraries ignore an option that they don't know, so a misspelt or renamed one would
// first show on a phone in a race. These tests look every name up in the installed packages.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSync, traverse } from '@babel/core';
import { crashReportOptions } from '../crashScrubbing.js';
import { bootPhone, nativeModule } from './test/phone.js';

const NOT_DEVICE_LIBRARIES = /^(\.|luxon$|react$|react-native(-config)?$)/;
const SOURCE_FILE = /(?<!\.test)\.(jsx?|tsx?)$/;

const read = (...parts) => readFileSync(path.join(...parts), 'utf8');
const folderOf = library =>
  require.resolve
    .paths(library)
    .map(folder => path.join(folder, library))
    .find(folder => existsSync(folder));
const dependenciesOf = library =>
  Object.keys(JSON.parse(read(folderOf(library), 'package.json')).dependencies ?? {});

function wordsOf(library) {
  const ownPackages = dependenciesOf(library).filter(name =>
    /^@(transistorsoft\/|sentry\/core)/.test(name),
  );
  const texts = [library, ...ownPackages].map(folderOf).flatMap(folder =>
    readdirSync(folder, { recursive: true })
      .filter(file => SOURCE_FILE.test(file))
      .map(file => read(folder, file)),
  );
  return new Set(texts.flatMap(text => text.match(/\w+/g)));
}

/** From one use of an import: the members read from it, and the options written in a call to it. */
function namesAt(reference) {
  const names = [];
  let use = reference;
  while (use.key === 'object') {
    use = use.parentPath;
    names.push(use.node.property.name);
  }
  if (use.key === 'callee') {
    const options = use.parentPath
      .get('arguments')
      .filter(argument => argument.isObjectExpression());
    options.forEach(object =>
      object.traverse({ ObjectProperty: ({ node }) => void names.push(node.key.name) }),
    );
  }
  return names;
}

function namesUsedByLibrary() {
  const used = {};
  const adapters = readdirSync(__dirname, { recursive: true }).filter(
    file => SOURCE_FILE.test(file) && !/^(map|test)\b/.test(file),
  );
  for (const filename of adapters) {
    const tree = parseSync(read(__dirname, filename), {
      configFile: false,
      parserOpts: { plugins: ['jsx'] },
    });
    traverse(tree, {
      ImportDeclaration({ node, scope }) {
        if (NOT_DEVICE_LIBRARIES.test(node.source.value)) return;
        const names = (used[node.source.value] ??= []);
        for (const { imported, local } of node.specifiers) {
          if (imported) names.push(imported.name);
          names.push(...scope.getBinding(local.name).referencePaths.flatMap(namesAt));
        }
      },
    });
  }
  return used;
}

const used = namesUsedByLibrary();
used['@sentry/react-native'].push(...Object.keys(crashReportOptions('')));

test.each(Object.keys(used))(
  'every method, constant and option taken from %s is in its files',
  library => {
    const words = wordsOf(library);

    expect(used[library]).not.toEqual([]);
    expect(used[library].filter(name => !words.has(name))).toEqual([]);
  },
);

describe('each location setting is in the group that the library reads it from', () => {
  bootPhone('android', { RNBackgroundGeolocation: nativeModule({}) });
  const config = require('./location/config.js').LIBRARY_CONFIG;
  const types = dependenciesOf('react-native-background-geolocation').find(name =>
    name.endsWith('-types'),
  );

  test.each([
    ['Config', config],
    ['GeoConfig', config.geolocation],
    ['LocationFilter', config.geolocation.filter],
    ['ActivityConfig', config.activity],
    ['PersistenceConfig', config.persistence],
    ['LoggerConfig', config.logger],
    ['AppConfig', { ...config.app, ...config.app.backgroundPermissionRationale }],
    ['NotificationConfig', config.app.notification],
  ])('%s', (type, group) => {
    const declared = read(folderOf(types), 'dist/core/config', `${type}.d.ts`).match(/\w+(?=\?:)/g);

    expect(declared).toEqual(expect.arrayContaining(Object.keys(group)));
    expect(Object.values(group)).not.toContain(undefined);
  });
});
