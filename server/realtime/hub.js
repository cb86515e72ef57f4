import { SOCKET_REFUSED } from '@lanterne/shared/api';

// A screen that has fallen this far behind is cut off. It reconnects and fetches afresh.
const MOST_UNSENT_BYTES = 4 * 1024 * 1024;

function send(sockets, type, data) {
  if (sockets.size === 0) return;
  const text = JSON.stringify({ type, data });
  for (const socket of sockets) {
    if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
    else socket.send(text);
  }
}

/** Who can be addressed on the live feed. */
export const audience = {
  all: 'all',
  event: eventId => `event ${eventId}`,
  hq: eventId => `hq ${eventId}`,
  user: userId => `user ${userId}`,
  userAtEvent: (userId, eventId) => `user ${userId} at ${eventId}`,
  session: tokenHash => `session ${tokenHash}`,
};

/** This process's signed-in sockets, by audience. */
export function createHub() {
  const audiences = new Map();
  const socketsOf = name => audiences.get(name) ?? new Set();

  function leave(socket, name) {
    socketsOf(name).delete(socket);
    if (socketsOf(name).size === 0) audiences.delete(name);
  }

  return {
    join(socket, { role, userId, tokenHash }, eventId) {
      const names = [
        audience.all,
        audience.event(eventId),
        audience.user(userId),
        audience.userAtEvent(userId, eventId),
        audience.session(tokenHash),
      ];
      if (role === 'admin') names.push(audience.hq(eventId));
      names.forEach(name => audiences.set(name, socketsOf(name).add(socket)));
      socket.on('close', () => names.forEach(name => leave(socket, name)));
    },
    send: (name, type, data) => send(socketsOf(name), type, data),
    dismiss: name => socketsOf(name).forEach(socket => socket.close(SOCKET_REFUSED)),
  };
}
