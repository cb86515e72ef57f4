// The real server for Jest, which cannot load it in its own process. Its parent moves the clock.
import { startStandInServer } from '../../dev/standInServer.js';
import { createStillClock } from '../../dev/standIns/clock.js';

const server = await startStandInServer({
  purpose: 'phone',
  clock: createStillClock(Number(process.argv[2])),
});

process.on('message', async ({ passMs }) => {
  await server.pass(passMs);
  process.send({ pushes: server.push.sent });
});
process.on('disconnect', server.close);
process.send({ url: server.url, token: server.admin.token });
