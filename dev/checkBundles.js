// Makes each platform's release bundle as its native build would, and checks what is in it.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkModules } from './bundleModules.js';

const ROOT = path.resolve(import.meta.dirname, '..');
const APP = path.join(ROOT, 'app');
const PLATFORMS = ['android', 'ios'];
const HERMES_FOLDERS = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };

const resolveFromApp = createRequire(path.join(APP, 'package.json')).resolve;
const packageFile = (name, ...parts) =>
  path.join(path.dirname(resolveFromApp(`${name}/package.json`)), ...parts);

const run = (command, args) =>
  execFileSync(command, args, { cwd: APP, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
const runCli = (...args) => run(process.execPath, [packageFile('react-native', 'cli.js'), ...args]);

function checkAutolinking() {
  const libraries = Object.values(JSON.parse(runCli('config')).dependencies);
  const halfLinked = libraries.filter(({ platforms }) => PLATFORMS.some(name => !platforms[name]));
  if (halfLinked.length > 0) {
    throw new Error(
      `Not linked on both platforms: ${halfLinked.map(({ name }) => name).join(', ')}`,
    );
  }
  console.log(`${libraries.length} native libraries autolink on both platforms`);
}

const modulesOf = sourceMap =>
  JSON.parse(readFileSync(sourceMap, 'utf8')).sources.map(source =>
    path.relative(ROOT, source).replaceAll(path.sep, '/'),
  );

function checkBundle(platform, folder) {
  const [bundle, sourceMap, bytecode] = ['bundle', 'map', 'hbc'].map(ending =>
    path.join(folder, `${platform}.${ending}`),
  );
  runCli(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  );
  const modules = modulesOf(sourceMap);
  checkModules(platform, modules);

  const hermes = packageFile(
    'hermes-compiler',
    'hermesc',
    HERMES_FOLDERS[process.platform],
    'hermesc',
  );
  run(hermes, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
  const sizeMb = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${platform}: ${modules.length} modules, ${sizeMb} MB of Hermes bytecode`);
}

const folder = mkdtempSync(path.join(tmpdir(), 'lanterne-bundles-'));
try {
  checkAutolinking();
  for (const platform of PLATFORMS) checkBundle(platform, folder);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  rmSync(folder, { recursive: true });
}
