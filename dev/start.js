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

const stopAsked = new Promise(resolve => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
});

const describeBib = ({ bib, name, remark, guardianUrl }) =>
  [`  bib ${bib}, ${name}`, remark && `(${remark})`, guardianUrl].filter(Boolean).join(' ');

const describeEvent = ({ name, code, spareBibs, spareStaff }) =>
  [
    `${name}: event code ${code}`,
    ...spareBibs.map(describeBib),
    ...spareStaff.map(each => `  staff code ${each.staffCode} (${each.name})`),
  ].join('\n');

async function runUntilStopped(closers) {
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
  // A large field takes a while to sign in, and Ctrl-C should not wait for it.
  const demo = await Promise.race([startDemo(server, riders), stopAsked]);
  if (!demo) return;
  closers.push(demo.stop);

  const shared = { apiUrl: server.url, isBuilt: values.built };
  const hq = await servePage({ ...shared, name: 'hq', folder: 'app/web', port: port && port + 1 });
  closers.push(hq.close);
  // Vite would end the process on SIGTERM before the database is dropped.
  for (const listener of process.listeners('SIGTERM').slice(1)) process.off('SIGTERM', listener);
  const phone = await servePage({
    ...shared,
    name: 'phone',
    folder: 'dev/preview',
    port: port && port + 2,
    middleware: demoControl(server, demo, hq.url),
  });
  closers.push(phone.close);

  console.log(`
HQ             ${hq.url}
               ${ADMIN_LOGIN.email} / ${ADMIN_LOGIN.password}
Phone preview  ${phone.url}   (each browser tab is one phone)
API            ${server.url}

${demo.events.map(describeEvent).join('\n\n')}

Ctrl-C stops everything and deletes the demo's database.`);
  await stopAsked;
}

const closers = [];
let exitCode = 0;
try {
  await runUntilStopped(closers);
} catch (error) {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Try: npm run dev -- --port ${error.port + 100}`
      : error.message,
  );
  exitCode = 1;
}
for (const close of closers.reverse()) await close();
process.exit(exitCode);
