import { ApiError, SOCKET_PATH, SOCKET_REFUSED, socketHello } from '@lanterne/shared/api';
import { HEARTBEAT_EVERY_MS, MAX_SOCKET_MESSAGE_BYTES } from '@lanterne/shared/constants';
import { WebSocket, WebSocketServer } from 'ws';
import { currentDate } from '../lib/dates.js';
import { notFound } from '../lib/refusals.js';
import { findEventIdFor } from '../services/access.js';
import { authenticate } from '../services/sessions.js';
import { audience } from './hub.js';

const HELLO_WITHIN_MS = 10_000;
const GOODBYE_WITHIN_MS = 2000;
const GOING_AWAY = 1001;
const TRY_AGAIN_LATER = 1013;

const heartbeat = ctx => ({ serverTime: currentDate(ctx), isDetecting: ctx.detection.isRunning() });

async function admit(ctx, socket, text) {
  const hello = socketHello.parse(JSON.parse(text));
  const session = await authenticate(ctx, hello.token);
  const eventId = await findEventIdFor(ctx, session, 'events', hello.eventId ?? session.eventId);
  if (!eventId) throw notFound();
  if (socket.readyState !== WebSocket.OPEN) return;
  ctx.hub.join(socket, session, eventId);
  socket.send(JSON.stringify({ type: 'heartbeat', data: heartbeat(ctx) }));
}

function greet(ctx, socket) {
  const impatience = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS).unref();
  // ws closes the socket itself after an error, such as an oversized message.
  socket.on('error', () => {});
  socket.once('message', text => {
    clearTimeout(impatience);
    // Only a refusal may sign a phone out. A database that is away must not.
    admit(ctx, socket, text).catch(error =>
      socket.close(error instanceof ApiError ? SOCKET_REFUSED : TRY_AGAIN_LATER),
    );
  });
}

export function serveSockets(ctx, server) {
  const sockets = new WebSocketServer({
    server,
    path: SOCKET_PATH,
    maxPayload: MAX_SOCKET_MESSAGE_BYTES,
    closeTimeout: GOODBYE_WITHIN_MS,
  });
  sockets.on('connection', socket => greet(ctx, socket));
  const pulse = setInterval(
    () => ctx.hub.send(audience.all, 'heartbeat', heartbeat(ctx)),
    HEARTBEAT_EVERY_MS,
  );

  return {
    close() {
      clearInterval(pulse);
      sockets.close();
      sockets.clients.forEach(socket => socket.close(GOING_AWAY));
    },
  };
}
