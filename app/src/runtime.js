import { createClient } from './data/client.js';
import { createSavedValue } from './data/savedValue.js';
import { createServerClock } from './data/serverClock.js';
import { createStore } from './data/store.js';

/**
 * What every build needs behind its screens. `session` is null, or `{ role, token }` with the
 * rest of the sign-in reply; the role is `admin`, `participant` or `responder`.
 */
export function createRuntime(devices) {
  const session = createSavedValue(devices.storage, 'session');
  const clock = createServerClock(devices);
  const client = createClient({ devices, clock, session });
  const store = createStore({ client, session });

  async function signOut() {
    // With no connection the token is still forgotten here, and expires on the server.
    client.call('signOut').catch(() => {});
    await session.set(null);
  }

  return {
    devices,
    session,
    clock,
    client,
    store,
    signOut,
    ready: Promise.all([session.ready, clock.ready]),
  };
}
