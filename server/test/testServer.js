import { afterAll, beforeAll } from 'vitest';
import { startStandInServer } from '../../dev/standInServer.js';
import { createStillClock } from '../../dev/standIns/clock.js';

/**
 * The real server on a database of its own, for one test file. Its clock stands still until
 * `server.pass(ms)`. Each test makes its own event, so tests share nothing else.
 */
export function useTestServer(options) {
  const server = {};
  beforeAll(async () => {
    const clock = createStillClock(Date.parse('2031-05-04T06:00:00Z'));
    Object.assign(server, await startStandInServer({ purpose: 'test', clock, ...options }));
  });
  afterAll(() => server.close?.());
  return server;
}
