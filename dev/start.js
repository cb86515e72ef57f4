// npm run dev: a demo event on a database of its own, with HQ and the phone preview.
//   --riders N  the size of the simulated field
//   --port N    the API's port; HQ and the preview take the next free ones
//   --built     serves production builds of the pages, which are faster and do not follow edits
import { parseArgs } from 'node:util';
import { MAX_PARTICIPANTS } from '@lanterne/shared/constants';
import { loadEnvironment } from '../server/config/index.js';
import { demoControl } from './demo/control.js';
import { startDemo } from './demo/index.js';
import { ADMIN_LOGIN } from './logins.js';
import { servePage } from './servePage.js';
import { startStandInServer } from './standInServer.js';
import { createRunningClock } from './standIns/clock.js';

const SMALLEST_FIELD = 20;

const describeEvent = ({ name, code, spareBibs, spareStaff }) =>
  [
    `${name}: event code ${code}`,
    ...spareBibs.map(
      each => `  bib ${each.bib}, ${each.name}${each.remark ? ` (${each.remark})` : ''}`,
    ),
    ...spareStaff.map(each => `  staff code ${each.staffCode} (${each.name})`),
  ].join('\n');

async function start(closers) {
  const { values } = parseArgs({
    options: {
      riders: { type: 'string', default: '300' },
      port: { type: 'string', default: '4000' },
      built: { type: 'boolean' },
    },
  });
  const [riders, port] = [Number(values.riders), Number(values.port)];
  if (!(riders >= SMALLEST_FIELD && riders <= MAX_PARTICIPANTS)) {
    throw new Error(`--riders takes a number from ${SMALLEST_FIELD} to ${MAX_PARTICIPANTS}.`);
  }

  console.log('Preparing the demo…');
  const settings = { ...loadEnvironment(), PORT: values.port };
  const server = await startStandInServer({
    purpose: 'demo',
    clock: createRunningClock(),
    settings,
  });
  closers.push(server.close);
  const demo = await startDemo(server, riders);
  closers.push(demo.stop);

  const shared = { apiUrl: server.url, isBuilt: values.built };
  const hq = await servePage({ ...shared, name: 'hq', folder: 'app/web', port: port && port + 1 });
  closers.push(hq.close);
  const phone = await servePage({
    ...shared,
    name: 'phone',
    folder: 'dev/preview',
    port: port && port + 2,
    middleware: demoControl(server, demo),
  });
  closers.push(phone.close);

  console.log(`
HQ             ${hq.url}
               ${ADMIN_LOGIN.email} / ${ADMIN_LOGIN.password}
Phone preview  ${phone.url}   (each browser tab is one phone)
API            ${server.url}

${demo.events.map(describeEvent).join('\n\n')}

Ctrl-C stops everything and deletes the demo's database.`);
}

const closers = [];
const stopAsked = new Promise(resolve =>
  process.on('SIGINT', resolve).on('SIGTERM', resolve).on('SIGHUP', resolve),
);
let exitCode = 0;
try {
  await start(closers);
  // Vite would end the process on SIGTERM before the database is dropped.
  process
    .listeners('SIGTERM')
    .slice(1)
    .forEach(listener => process.off('SIGTERM', listener));
  await stopAsked;
} catch (error) {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Try: npm run dev -- --port 5000`
      : error.message,
  );
  exitCode = 1;
}
for (const close of closers.reverse()) await close();
process.exit(exitCode);
