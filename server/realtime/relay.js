import { randomUUID } from 'node:crypto';
import { listenForNotices, sendNotice } from '../db/notices.js';

/** Gets what a transaction publishes to the hub of every process: in an upgrade there are two. */
export function createRelay(pool, hub) {
  const processId = randomUUID();
  const undelivered = new Set();
  let listener = null;

  // Our own notice comes twice: with the commit's reply, and through the listener. The first one
  // counts, so an alert still gets out when the reply to its commit is lost.
  function receive({ from, id, messages }) {
    if (from !== processId || undelivered.delete(id)) messages.forEach(hub.deliver);
  }

  function stopListening() {
    listener?.end();
    listener = null;
  }

  return {
    async send(tx, messages) {
      const notice = { from: processId, id: randomUUID(), messages };
      await sendNotice(tx.db, notice);
      undelivered.add(notice.id);
      tx.afterCommit(() => receive(notice));
    },

    /** Call it often. It connects, finds a connection that has died, and connects again. */
    async keepListening() {
      await listener?.query('SELECT 1').catch(stopListening);
      if (listener) return;
      listener = await listenForNotices(pool, receive);
      hub.reportGap();
    },

    isListening: () => listener !== null,
    stopListening,
  };
}
