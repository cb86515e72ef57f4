import { createStandIns } from '../../test/standIns.js';
import { createRuntime } from '../runtime.js';
import { createLiveSocket } from './liveSocket.js';

async function connect() {
  const { clock, backend, phone } = createStandIns();
  const runtime = createRuntime(phone.launch());
  await runtime.ready;
  await runtime.session.set({ role: 'participant', token: 'token' });
  const [statuses, types] = [[], []];
  const socket = createLiveSocket(runtime, {
    onStatus: status => statuses.push(status),
    onMessage: ({ type }) => types.push(type),
  });

  async function after(ms) {
    clock.advance(ms);
    socket.keepOpen();
    await new Promise(setImmediate);
  }

  await after(0);
  return { backend, phone, statuses, types, after };
}

test('a socket that misses three heartbeats is given up', async () => {
  const { statuses, after } = await connect();
  await after(16_000);
  expect(statuses).toEqual(['live', 'lost']);
});

test('a lost socket is not tried again at once', async () => {
  const { phone, statuses, after } = await connect();
  await phone.network.set('offline');
  await after(500);
  expect(statuses).toEqual(['live', 'lost']);
});

test('a lost socket comes back with no timer', async () => {
  const { statuses, after } = await connect();
  await after(16_000);
  await after(2000);
  expect(statuses.at(-1)).toBe('live');
});

test('a message that does not fit the contract is ignored', async () => {
  const { backend, types } = await connect();
  backend.tell('state', { state: 'flying' });
  expect(types).toEqual(['heartbeat']);
});
