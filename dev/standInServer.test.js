import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { startStandInServer } from './standInServer.js';
import { createRunningClock } from './standIns/clock.js';

test('a busy port is reported as a busy port', async () => {
  const occupant = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => occupant.close());
  await once(occupant, 'listening');

  const starting = startStandInServer({
    purpose: 'test',
    clock: createRunningClock(),
    settings: { PORT: String(occupant.address().port) },
  });

  await expect(starting).rejects.toMatchObject({ code: 'EADDRINUSE' });
});
