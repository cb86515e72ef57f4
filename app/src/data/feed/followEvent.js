import { FEED_POLL_EVERY_MS, SECOND_MS } from '@lanterne/shared/constants';
import { api } from '../api.js';
import { createLiveSocket } from '../liveSocket.js';
import { holdRecords } from './holdRecords.js';
import { createUpdateBatches } from './updateBatches.js';

/**
 * Keeps an event's five shared queries current, until the function that it returns is called.
 * `onHealth` gets `live`, `lost`, or `stalled` when the server answers but is not detecting.
 */
export function followEvent(runtime, eventId, onHealth) {
  const { store, devices, clock } = runtime;
  const records = holdRecords(store, eventId);
  const updates = createUpdateBatches(store, eventId);

  function onMessage({ type, data }) {
    if (type === 'changed') {
      // An update that waited past the fetch would bring back a record that was removed.
      updates.drawAll();
      store.dispatch(api.util.invalidateTags(data.what));
    } else if (type === 'heartbeat') {
      onHealth(data.isDetecting ? 'live' : 'stalled');
      records.refetchFailed();
      // A hidden tab's timers can be a minute apart, but its messages are not held back.
      if (!devices.lifecycle.isInSight()) updates.drawAll();
    } else {
      updates.add(type, data);
    }
  }

  function onStatus(status) {
    records.pollEvery(status === 'live' ? 0 : FEED_POLL_EVERY_MS);
    if (status === 'live') records.refetchAll();
    else onHealth('lost');
    // The answer tells an ended session, which signs HQ out, from an event that is no longer theirs.
    if (status === 'refused') records.refetch('event');
  }

  const socket = createLiveSocket(runtime, { eventId, onMessage, onStatus });
  socket.keepOpen();
  const timer = setInterval(() => {
    socket.keepOpen();
    updates.drawAll();
    records.followClock(clock.now());
  }, SECOND_MS);

  return () => {
    clearInterval(timer);
    socket.close();
    updates.stop();
    records.release();
  };
}
