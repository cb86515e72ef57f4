import { ApiError } from '@lanterne/shared/api';
import { createStandIns } from '../../test/standIns.js';
import { createRuntime } from '../runtime.js';

async function setUp(options) {
  const standIns = createStandIns(options);
  const runtime = createRuntime(standIns.phone.launch());
  await runtime.ready;
  return { ...standIns, runtime, client: runtime.client };
}

const unavailable = () => {
  throw new ApiError(503, 'UNAVAILABLE', 'Try again shortly.');
};

test.each(['offline', 'captive_portal'])('%s reads as no connection', async condition => {
  const { phone, client } = await setUp();
  await phone.network.set(condition);
  await expect(client.call('getRide')).rejects.toMatchObject({
    code: 'OFFLINE',
    message: 'No connection – retry',
  });
});

test("a refusal keeps the server's code, message and details", async () => {
  const { backend, client } = await setUp();
  backend.answer('getRide', () => {
    throw new ApiError(400, 'INVALID', 'Check the bib.', { fields: { bib: 'Taken' } });
  });
  await expect(client.call('getRide')).rejects.toMatchObject({
    code: 'INVALID',
    message: 'Check the bib.',
    details: { fields: { bib: 'Taken' } },
  });
});

test.each([
  ['an idempotent call is tried three times', 'getRide', { retries: 2 }, 3],
  ['any other call is tried once', 'signOut', { retries: 2 }, 1],
  ['a background call is tried once', 'getRide', undefined, 1],
])('%s', async (_what, name, options, tries) => {
  const { backend, client } = await setUp();
  backend.answer(name, unavailable);
  await expect(client.call(name, {}, options)).rejects.toMatchObject({ status: 503 });
  expect(backend.calls).toHaveLength(tries);
});

test.each([3_600_000, -3_600_000])(
  'a reply corrects a phone clock that is %i ms out',
  async phoneAheadMs => {
    const { clock, runtime, client } = await setUp({ phoneAheadMs });
    await client.call('getRide');
    expect(runtime.clock.now()).toBe(clock.now());
  },
);

test('a slow reply does not spoil a correct clock', async () => {
  const { clock, backend, runtime, client } = await setUp();
  backend.answer('getDuty', () => {
    const duty = backend.duty();
    clock.advance(12_000);
    return duty;
  });
  await client.call('getDuty');
  expect(runtime.clock.now()).toBe(clock.now());
});
