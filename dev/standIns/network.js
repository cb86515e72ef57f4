import axios, { AxiosError } from 'axios';
import { createListeners } from './listeners.js';

const PORTAL_PAGE = '<!doctype html><title>Welcome to the hotel Wi-Fi</title>';
const CLOSED_ABNORMALLY = { code: 1006 };

function refusedSocket() {
  const socket = { close() {} };
  Promise.resolve().then(() => socket.onclose?.(CLOSED_ABNORMALLY));
  return socket;
}

/**
 * Wraps a way to reach a server in a connection that can go wrong. Its condition is `online`,
 * `offline`, `no_socket`, `losing_replies` (requests arrive, answers do not), `hanging` (requests
 * never come back) or `captive_portal`.
 */
export function createBreakableNetwork({ serverUrl, adapter, openSocket }) {
  const send = axios.getAdapter(adapter, {});
  const changes = createListeners();
  const sockets = [];
  let condition = 'online';

  async function carry(config) {
    if (condition === 'captive_portal')
      return { config, status: 200, headers: {}, data: PORTAL_PAGE };
    if (condition === 'online' || condition === 'no_socket') return send(config);
    if (condition === 'hanging') return new Promise(() => {});
    if (condition === 'losing_replies') await send(config).catch(() => {});
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }

  function cutSockets() {
    for (const socket of sockets.splice(0)) {
      socket.onclose?.(CLOSED_ABNORMALLY);
      socket.close();
    }
  }

  return {
    device: {
      serverUrl,
      adapter: carry,
      onChange: changes.on,
      openSocket(url) {
        if (condition !== 'online') return refusedSocket();
        sockets.push(openSocket(url));
        return sockets.at(-1);
      },
    },
    async set(next) {
      const wasOffline = condition === 'offline';
      condition = next;
      if (next !== 'online') cutSockets();
      if (wasOffline !== (next === 'offline')) await changes.emit(wasOffline);
    },
    forgetApp() {
      changes.clear();
      cutSockets();
    },
  };
}
