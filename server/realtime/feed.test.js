import { socketMessages } from '@lanterne/shared/api';
import { MINUTE_MS } from '@lanterne/shared/constants';
import { expect, test } from 'vitest';
import { openFeed } from '../../dev/openFeed.js';
import { pointAt } from '../../dev/testEvent.js';
import { alertScene, riderScene } from '../test/scenes.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();

const openHqFeed = event => openFeed(server.url, { token: server.admin.token, eventId: event.id });
const newest = (feed, type) => expect.poll(() => feed.dataOf(type).at(-1));

test("HQ gets each upload's position", async () => {
  const { event, rider } = await riderScene(server);
  const feed = await openHqFeed(event);
  await rider.rideTo(1500);
  await newest(feed, 'fix').toMatchObject({ id: rider.id, ...pointAt(1500), distanceM: 1500 });
});

test('everything HQ gets, from a first fix to a dispatch, fits the contract', async () => {
  const { event, rider } = await riderScene(server);
  const feed = await openHqFeed(event);
  await rider.fallAt(1000);
  const [{ id }] = await event.alerts();
  await event.call('dispatchAlert', { id, responderId: (await event.addResponder()).id });

  await expect
    .poll(() => new Set(feed.messages.map(({ type }) => type)))
    .toEqual(new Set(Object.keys(socketMessages.admin)));
  for (const { type, data } of feed.messages)
    expect(socketMessages.admin[type].parse(data)).toEqual(data);
});

test('the rider gets the prompt without uploading anything', async () => {
  const { rider } = await riderScene(server);
  await rider.rideTo(1000);
  await rider.stand(2 * MINUTE_MS);
  const feed = await openFeed(server.url, { token: rider.token });
  await server.pass(3 * MINUTE_MS);
  await newest(feed, 'state').toMatchObject({ state: 'stopped', prompt: { id: 1 } });
});

test('the responder gets their assignment', async () => {
  const { responder, id, dispatch } = await alertScene(server);
  const feed = await openFeed(server.url, { token: responder.token });
  await dispatch();
  await newest(feed, 'duty').toMatchObject({ assignment: { id } });
});
