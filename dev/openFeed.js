import { SOCKET_PATH } from '@lanterne/shared/api';
import { WebSocket } from 'ws';

/**
 * Opens the live feed, and resolves once it is admitted or closed. `messages` fills as they come,
 * and `closed` gives the close code.
 */
export async function openFeed(serverUrl, hello) {
  const socket = new WebSocket(serverUrl + SOCKET_PATH);
  const messages = [];
  const closed = new Promise(resolve => socket.on('close', resolve));
  const admitted = new Promise((resolve, reject) =>
    socket.once('message', resolve).on('error', reject),
  );
  socket.on('open', () => socket.send(JSON.stringify(hello)));
  socket.on('message', text => messages.push(JSON.parse(text)));
  await Promise.race([admitted, closed]);

  const dataOf = wanted => messages.filter(({ type }) => type === wanted).map(({ data }) => data);
  return { socket, messages, dataOf, closed };
}
