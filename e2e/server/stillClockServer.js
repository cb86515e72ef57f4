// The production server, handed a clock that stands still until the parent process moves it.
import { createStillClock } from '../../dev/standIns/clock.js';
import { runServer } from '../../server/runServer.js';

const clock = createStillClock(Number(process.argv[2]));

process.on('message', ({ passMs, throwWith, rejectWith }) => {
  if (throwWith) throw Object.assign(new Error(throwWith), { detail: throwWith });
  if (rejectWith) Promise.reject(rejectWith);
  clock.advance(passMs ?? 0);
  process.send('done');
});
process.channel.unref();

await runServer({ clock });
