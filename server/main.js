import { runServer } from './runServer.js';

try {
  await runServer({ clock: { now: Date.now } });
} catch (error) {
  console.error(`Lanterne could not run.\n${error.message || error.code}`);
  process.exit(1);
}
