import { fork } from 'node:child_process';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { createApiCaller } from '../../dev/apiCaller.js';
import { createStillClock } from '../../dev/standIns/clock.js';
import { createStandInPhone } from '../../dev/standIns/phone.js';

/**
 * The real server and PostgreSQL for one test file, as dev/testEvent.js takes it. Its clock stands
 * still until `server.pass(ms)`, and `server.createPhone()` gives a stand-in phone that talks to it.
 */
export function withRealServer() {
  const clock = createStillClock(Date.parse('2031-05-04T04:00:00Z'));
  let child;

  async function pass(passMs) {
    clock.advance(passMs);
    child.send({ passMs });
    return (await once(child, 'message'))[0];
  }

  const server = {
    now: clock.now,
    pass,
    pushes: async () => (await pass(0)).pushes,
    createPhone: settings =>
      createStandInPhone({
        clock,
        server: { serverUrl: server.url, adapter: 'fetch', openSocket: url => new WebSocket(url) },
        ...settings,
      }),
  };

  beforeAll(async () => {
    child = fork('e2e/phone/serverProcess.js', [clock.now()]);
    const [ready] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
    if (!ready?.url) throw new Error('The server did not start. Its reason is printed above.');
    Object.assign(server, { url: ready.url, admin: createApiCaller(ready.url, ready.token) });
  });

  beforeEach(() => {
    // A real server speaks when it likes, so React must not expect every update inside `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  });

  afterAll(async () => {
    if (!child.connected) return;
    child.disconnect();
    await once(child, 'exit');
  });

  return server;
}
