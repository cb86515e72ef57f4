import { ApiError, SOCKET_PATH, SOCKET_REFUSED, socketHello } from '@lanterne/shared/api';
import { HEARTBEAT_EVERY_MS, MAX_SOCKET_MESSAGE_BYTES } from '@lanterne/shared/constants';
import { WebSocket, WebSocketServer } from 'ws';
import { currentDate } from '../lib/dates.js';
import { notFound } from '../lib/refusals.js';
import { findEventIdFor } from '../services/access.js';
import { authenticate } from '../services/sessions.js';

const HELLO_WITHIN_MS = 10_000;
const GOODBYE_WITHIN_MS = 2000;
const CHECK_EVERY_MS = 60_000;
// A screen that has fallen this far behind is cut off. It reconnects and fetches afresh.
const MOST_UNSENT_BYTES = 4 * 1024 * 1024;
const GOING_AWAY = 1001;
const TRY_AGAIN_LATER = 1013;
const EVERYTHING = { what: ['event', 'layout', 'participants', 'responders', 'alerts'] };

async function authorize(ctx, hello) {
  const session = await authenticate(ctx, hello.token);
  const eventId = await findEventIdFor(ctx, session, 'events', hello.eventId ?? session.eventId);
  if (!eventId) throw notFound();
  return { session, eventId };
}

function send(socket, text) {
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
  else socket.send(text);
}

/** Each socket keeps its own time, which spreads a full field's heartbeats over the interval. */
function repeatWhileOpen(socket, everyMs, task) {
  const timer = setInterval(task, everyMs);
  socket.on('close', () => clearInterval(timer));
}

/** A phone that loses its signal never says goodbye. */
function dropWhenDead(socket) {
  let hasAnswered = true;
  socket.on('pong', () => (hasAnswered = true));
  repeatWhileOpen(socket, CHECK_EVERY_MS, () => {
    if (hasAnswered) socket.ping();
    else socket.terminate();
    hasAnswered = false;
  });
}

async function admit(ctx, socket, helloText) {
  const hello = socketHello.parse(JSON.parse(helloText));
  const { session, eventId } = await authorize(ctx, hello);
  if (socket.readyState !== WebSocket.OPEN) return;

  let isAdmitted = false;
  const member = {
    send: text => isAdmitted && send(socket, text),
    dismiss: () => socket.close(SOCKET_REFUSED),
    catchUp: () => checkAccess().then(() => tell('changed', EVERYTHING)),
  };
  const tell = (type, data) => member.send(JSON.stringify({ type, data }));
  const checkAccess = () =>
    authorize(ctx, hello).catch(error => error instanceof ApiError && member.dismiss());
  const beat = () =>
    tell('heartbeat', {
      serverTime: currentDate(ctx),
      isDetecting: ctx.detection.isWatching(eventId) && ctx.relay.isListening(),
    });

  // Access that ended just before joining dismissed nobody, so it is checked once more.
  socket.on('close', ctx.hub.join(member, session, eventId));
  await authorize(ctx, hello);
  if (socket.readyState !== WebSocket.OPEN) return;

  isAdmitted = true;
  beat();
  repeatWhileOpen(socket, HEARTBEAT_EVERY_MS, beat);
  repeatWhileOpen(socket, CHECK_EVERY_MS, checkAccess);
  dropWhenDead(socket);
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

  return {
    close() {
      sockets.close();
      sockets.clients.forEach(socket => socket.close(GOING_AWAY));
    },
  };
}
