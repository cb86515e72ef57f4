import { SOCKET_PATH, SOCKET_REFUSED, socketMessages } from '@lanterne/shared/api';
import { HEARTBEAT_EVERY_MS } from '@lanterne/shared/constants';

const DEAD_AFTER_MS = 3 * HEARTBEAT_EVERY_MS;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 15_000;

/**
 * The live feed of the signed-in user. It owns no timer, because Android freezes timers in the
 * background: call `keepOpen()` often, from a timer or from location events, and it connects,
 * finds a dead socket and reconnects with backoff.
 *
 * `onStatus` gets `live` after each connection, `lost`, or `refused` when the session has ended.
 */
export function createLiveSocket({ devices, clock, session }, { eventId, onMessage, onStatus }) {
  const url = devices.network.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH;
  let socket = null;
  let isLive = false;
  let heardAt = 0;
  let droppedAt = 0;
  let waitMs = 0;

  // The device's clock can be set back, which must not postpone a retry.
  const since = moment => Math.abs(devices.clock.now() - moment);

  function close() {
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
    isLive = false;
  }

  function drop(status) {
    close();
    droppedAt = devices.clock.now();
    // The random share keeps a whole field from reconnecting in the same second.
    waitMs = Math.min(waitMs * 2 + FIRST_RETRY_MS * (1 + Math.random()), LONGEST_RETRY_MS);
    onStatus(status);
  }

  function receive(role, text) {
    const { type, data } = JSON.parse(text);
    const message = socketMessages[role][type]?.safeParse(data);
    if (!message?.success) return;
    heardAt = devices.clock.now();
    if (type === 'heartbeat') clock.correct(message.data.serverTime);
    if (!isLive) {
      isLive = true;
      waitMs = 0;
      onStatus('live');
    }
    onMessage({ type, data: message.data });
  }

  function connect({ role, token }) {
    heardAt = devices.clock.now();
    socket = devices.network.openSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ token, eventId }));
    socket.onmessage = ({ data }) => receive(role, data);
    socket.onclose = ({ code }) => drop(code === SOCKET_REFUSED ? 'refused' : 'lost');
    // A close follows every error.
    socket.onerror = () => {};
  }

  return {
    keepOpen() {
      if (socket && since(heardAt) > DEAD_AFTER_MS) drop('lost');
      if (!socket && session.get() && since(droppedAt) >= waitMs) connect(session.get());
    },
    close,
  };
}
