import { MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { responderOnDuty, responderOnTheWay } from '../../../test/responderPhone.js';
import { refusal } from '../../../test/rides.js';
import { isStep } from './assignment.js';

jest.useFakeTimers();

const TREATED = { outcome: 'treated', note: 'Grazed knee' };

const stepsAt = backend => backend.calls.filter(({ name }) => isStep({ route: name }));

async function resolveOffline() {
  const responder = await responderOnDuty();
  await responder.dispatch();
  await responder.setNetwork('offline');
  await responder.take('acceptAlert');
  await responder.take('markArrived');
  await responder.take('resolveAlert', TREATED);
  return responder;
}

describe('steps taken offline', () => {
  test('show at once, as not yet sent', async () => {
    const { setNetwork, status, take } = await responderOnTheWay();
    await setNetwork('offline');
    await take('markArrived');
    expect(status()).toMatchObject({
      assignment: { stage: 'on_scene' },
      unsentSteps: [{ route: 'markArrived' }],
    });
  });

  test('are said aloud to be unsent', async () => {
    const { heard, setNetwork, take, wait } = await responderOnTheWay();
    await setNetwork('offline');
    await take('declineAlert');
    await wait(MINUTE_MS);
    expect(heard()).toEqual([expect.stringContaining('HQ has not heard about bib 101 yet')]);
  });

  test('survive a restart and are sent in order, with the dispatch that they belong to', async () => {
    const { backend, restart, setNetwork } = await resolveOffline();
    const { dispatchedAt } = backend.records.assignment;
    await restart();
    await setNetwork('online');
    expect(stepsAt(backend)).toEqual([
      { name: 'acceptAlert', body: { dispatchedAt } },
      { name: 'markArrived', body: { dispatchedAt } },
      { name: 'resolveAlert', body: { dispatchedAt, ...TREATED } },
    ]);
  });

  test('do not answer a later dispatch to the same alert', async () => {
    const { backend, clock, dispatch, setNetwork, status } = await resolveOffline();
    backend.answer('acceptAlert', refusal(503, 'UNAVAILABLE'));
    clock.advance(MINUTE_MS);
    await dispatch();
    await setNetwork('online');
    expect(status().assignment.stage).toBe('new');
  });
});

test('a step is tried again on later readings when the server fails', async () => {
  const { backend, take, wait } = await responderOnTheWay();
  backend.answer('markArrived', refusal(503, 'UNAVAILABLE'));
  await take('markArrived');
  await wait(SECOND_MS);
  expect(backend.bodiesOf('markArrived')).toHaveLength(2);
});

test.each(['online', 'no_socket'])('their own last step is no stand-down: %s', async condition => {
  const { heard, setNetwork, status, take } = await responderOnTheWay();
  await setNetwork(condition);
  await take('markNotFound');
  expect([status().ending.route, heard()]).toEqual(['markNotFound', []]);
});

describe('refused steps', () => {
  async function refuseAll() {
    const responder = await resolveOffline();
    await responder.standDown();
    for (const route of ['acceptAlert', 'markArrived', 'resolveAlert']) {
      responder.backend.answer(route, refusal(404, 'NOT_FOUND'));
    }
    responder.heard();
    await responder.setNetwork('online');
    return responder;
  }

  test('are explained once, and block nothing', async () => {
    const { heard, status } = await refuseAll();
    expect(heard()).toEqual([expect.stringContaining('HQ did not confirm your step')]);
    expect(status()).toMatchObject({ unsentSteps: [], refusals: [{ route: 'resolveAlert' }] });
  });

  test('keep their note through a restart and the next assignment', async () => {
    const { dispatch, restart, status } = await refuseAll();
    await restart();
    await dispatch();
    expect(status().refusals).toMatchObject([TREATED]);
  });

  test('the repeat of a slow step that HQ did take is not one', async () => {
    const { backend, after, setNetwork, status, take } = await responderOnTheWay();
    const handedBack = { ...backend.records.assignment, version: 9, responderId: null };
    let reply;
    backend.answer('markNotFound', () => new Promise(resolve => (reply = resolve)));
    await take('markNotFound');
    backend.answer('markNotFound', refusal(404, 'NOT_FOUND'));
    await setNetwork('offline');
    await setNetwork('online');
    await after(() => reply(handedBack));
    expect(status()).toMatchObject({ refusals: [], ending: { route: 'markNotFound' } });
  });

  test("a Can't go whose reply was lost is not one", async () => {
    const { backend, setNetwork, status, take, wait } = await responderOnTheWay();
    await setNetwork('losing_replies');
    await take('declineAlert');
    backend.answer('declineAlert', refusal(404, 'NOT_FOUND'));
    await setNetwork('online');
    await wait(10 * SECOND_MS);
    expect(status()).toMatchObject({ refusals: [], ending: { route: 'declineAlert' } });
  });
});
