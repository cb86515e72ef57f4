import { ApiError, SOCKET_REFUSED } from '@lanterne/shared/api';
import { FEED_POLL_EVERY_MS, HOUR_MS, SECOND_MS } from '@lanterne/shared/constants';
import { SAMPLE_START, sampleAlert } from '../../../../dev/standIns/records.js';
import { answerAsHq, sampleEntrant } from '../../../test/organizer.js';
import { createStandIns } from '../../../test/standIns.js';
import { createRuntime } from '../../runtime.js';
import { eventQueries } from '../eventQueries.js';
import { followEvent } from './followEvent.js';

const rider = sampleEntrant();
const alert = sampleAlert(SAMPLE_START);
const refusal = status => () => Promise.reject(new ApiError(status, 'REFUSED', 'Refused'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function follow() {
  const standIns = createStandIns();
  const { backend, clock, phone } = standIns;
  answerAsHq(standIns, { participants: [rider] });
  const runtime = createRuntime(phone.launch());
  const openSocket = jest.spyOn(runtime.devices.network, 'openSocket');
  await runtime.session.set({ role: 'admin', token: 'stand-in' });

  const feed = {
    backend,
    network: phone.network,
    session: runtime.session,
    socket: () => openSocket.mock.results.at(-1).value,
    held: name => eventQueries.endpoints[name].select(rider.eventId)(runtime.store.getState()).data,
    async pass(ms) {
      await jest.advanceTimersByTimeAsync(0);
      for (let left = ms; left > 0; left -= SECOND_MS) {
        clock.advance(SECOND_MS);
        await jest.advanceTimersByTimeAsync(SECOND_MS);
      }
    },
  };
  followEvent(runtime, rider.eventId, health => Object.assign(feed, { health }));
  await feed.pass(SECOND_MS);
  return feed;
}

describe('while live', () => {
  it('stores an alert at once', async () => {
    const { backend, held } = await follow();

    backend.tell('alert.opened', alert);

    expect(held('alerts')).toEqual([alert]);
  });

  it('stores fixes once a second', async () => {
    const { backend, held, pass } = await follow();

    backend.tell('fix', { ...rider, version: 2, distanceM: 100 });
    const before = held('participants')[0].distanceM;
    await pass(SECOND_MS);

    expect([before, held('participants')[0].distanceM]).toEqual([0, 100]);
  });

  it('keeps an alert that opened while the list was being fetched', async () => {
    const { backend, held, pass } = await follow();
    backend.answer(
      'listAlerts',
      () => new Promise(resolve => setTimeout(resolve, 2 * SECOND_MS, [])),
    );
    backend.tell('changed', { what: ['alerts'] });
    await pass(SECOND_MS);

    backend.tell('alert.opened', alert);
    await pass(2 * SECOND_MS);

    expect(held('alerts')).toEqual([alert]);
  });

  it('does not bring back someone who changed just before they were removed', async () => {
    const { backend, held, pass } = await follow();
    backend.answer('listParticipants', () => []);

    backend.tell('state', { ...rider, version: 2 });
    backend.tell('changed', { what: ['participants'] });
    await pass(2 * SECOND_MS);

    expect(held('participants')).toEqual([]);
  });

  it('fetches again at the next heartbeat what it failed to fetch', async () => {
    const { backend, held, pass } = await follow();
    backend.answer('listAlerts', refusal(503));
    backend.tell('changed', { what: ['alerts'] });
    await pass(5 * SECOND_MS);

    backend.answer('listAlerts', () => [alert]);
    backend.beat();
    await pass(0);

    expect(held('alerts')).toEqual([alert]);
  });

  it('ends the event by the clock', async () => {
    const { backend, held, pass } = await follow();

    backend.tell('heartbeat', {
      serverTime: new Date(SAMPLE_START + 8 * HOUR_MS),
      isDetecting: true,
    });
    await pass(SECOND_MS);

    expect(held('event').status).toBe('ended');
  });

  it('reports that detection has stalled', async () => {
    const feed = await follow();

    feed.backend.tell('heartbeat', { serverTime: new Date(SAMPLE_START), isDetecting: false });

    expect(feed.health).toBe('stalled');
  });
});

describe('a lost feed', () => {
  async function loseFeed() {
    const feed = await follow();
    await feed.network.set('no_socket');
    feed.backend.answer('listAlerts', () => [alert]);
    return feed;
  }

  it('is found by its missing heartbeats', async () => {
    const feed = await follow();

    await feed.pass(15 * SECOND_MS);

    expect(feed.health).toBe('lost');
  });

  it('is replaced by polling', async () => {
    const { held, pass } = await loseFeed();

    await pass(FEED_POLL_EVERY_MS + SECOND_MS);

    expect(held('alerts')).toEqual([alert]);
  });

  it('catches up as soon as it is back', async () => {
    const feed = await loseFeed();

    await feed.network.set('online');
    await feed.pass(3 * SECOND_MS);

    expect([feed.health, feed.held('alerts')]).toEqual(['live', [alert]]);
  });
});

it.each([
  ['ends a session that the server has ended', 401, undefined],
  ['keeps the session when only the event is gone', 404, 'admin'],
])('a refused socket %s', async (_name, status, role) => {
  const { backend, session, socket, pass } = await follow();
  backend.answer('getEvent', refusal(status));

  socket().onclose({ code: SOCKET_REFUSED });
  await pass(0);

  expect(session.get()?.role).toBe(role);
});
