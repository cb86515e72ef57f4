import { SOCKET_REFUSED } from '@lanterne/shared/api';
import { beforeAll, expect, test } from 'vitest';
import { openFeed } from '../../dev/openFeed.js';
import { createTestEvent } from '../../dev/testEvent.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();
let deputy;

beforeAll(async () => {
  deputy = await server.addAdmin({ email: 'deputy@example.org', password: 'second-in-command' });
});

async function createSharedEvent() {
  const event = await createTestEvent(server);
  await event.call('addEventAdmin', { email: ' Deputy@Example.org' });
  return event;
}

test('an administrator lists only the events that they were added to', async () => {
  const [own, shared] = [await createTestEvent(server), await createSharedEvent()];
  const listed = (await deputy.call('listEvents')).map(({ id }) => id);
  expect([own, shared].map(({ id }) => listed.includes(id))).toEqual([false, true]);
});

test('only an existing account can be added', async () => {
  const event = await createTestEvent(server);
  await expect(event.call('addEventAdmin', { email: 'nobody@example.org' })).rejects.toThrow(
    'No account has this email',
  );
});

test("removal closes the administrator's feed of that event", async () => {
  const event = await createSharedEvent();
  const feed = await openFeed(server.url, { token: deputy.token, eventId: event.id });
  await event.call('removeEventAdmin', { adminId: deputy.id });
  expect(await feed.closed).toBe(SOCKET_REFUSED);
});

test('of two administrators who leave at once, one has to stay', async () => {
  const { id } = await createSharedEvent();
  const replies = await Promise.all(
    [server.admin, deputy].map(admin => admin.send('removeEventAdmin', { id, adminId: admin.id })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});
