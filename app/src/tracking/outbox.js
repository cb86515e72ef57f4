import { nanoid } from '@reduxjs/toolkit';
import { createSavedValue } from '../data/savedValue.js';
import { createPacer } from './pacer.js';

// The server understood and said no. Anything else may go better next time.
const FINAL_STATUSES = [400, 403, 404, 409, 422];

/**
 * Calls that must arrive: each is saved first, sent in order, and repeated until the server
 * answers. An entry is `{ id, route, args }`. Call `flush()` on every event, and `clear()` when the
 * phone passes to someone else.
 *
 * `onReply(entry, reply)` and `onRefusal(entry, error)` run just before the entry leaves. A 401
 * reaches `onRefusal` too, but its entry stays, as does one that `mustKeep(entry, error)` holds
 * back. `argsOf(entry)` can add what is only known at the moment of sending.
 */
export function createOutbox(
  { devices, client, session },
  { name, onReply, onRefusal, argsOf = entry => entry.args, mustKeep = () => false },
) {
  const entries = createSavedValue(devices.storage, name, []);
  // A full disk must not keep a call for help from being sent.
  const save = next => entries.set(next).catch(devices.crashReports.report);
  const remove = isUnwanted => save(entries.get().filter(entry => !isUnwanted(entry)));

  async function sendOldest() {
    const [entry] = entries.get();
    const { token } = session.get();
    const { reply, error } = await client.call(entry.route, argsOf(entry)).then(
      answer => ({ reply: answer }),
      failure => ({ error: failure }),
    );
    if (session.get()?.token !== token) return false;

    const isFinal = !error || (FINAL_STATUSES.includes(error.status) && !mustKeep(entry, error));
    if (!error) onReply(entry, reply);
    else if (isFinal || error.status === 401) onRefusal(entry, error);
    if (isFinal) await remove(({ id }) => id === entry.id);
    return isFinal;
  }

  const pacer = createPacer(devices.clock, {
    restMs: () => (session.get() && entries.get().length > 0 ? 0 : null),
    send: sendOldest,
  });

  return {
    ready: entries.ready,
    get: entries.get,
    subscribe: entries.subscribe,
    /** Resolves once it is saved. An urgent entry goes first, and waits for no other's reply. */
    add(route, args, { isUrgent = false } = {}) {
      const entry = { id: nanoid(), route, args };
      if (isUrgent) pacer.startOver();
      else pacer.hurry();
      return save(isUrgent ? [entry, ...entries.get()] : [...entries.get(), entry]);
    },
    remove,
    clear() {
      pacer.startOver();
      return save([]);
    },
    flush: pacer.run,
    startOver: pacer.startOver,
    isFailing: pacer.isFailing,
  };
}
