import { refusal } from '../../test/rides.js';
import { createStandIns } from '../../test/standIns.js';
import { createRuntime } from '../runtime.js';
import { createOutbox } from './outbox.js';

async function openFilledOutbox() {
  const { backend, phone } = createStandIns();
  const runtime = createRuntime(phone.launch());
  const [onReply, onRefusal] = [jest.fn(), jest.fn()];
  const outbox = createOutbox(runtime, { name: 'outbox', onReply, onRefusal });
  await Promise.all([runtime.ready, outbox.ready]);
  await runtime.session.set({ token: 'first' });
  await outbox.add('answerOk', { id: 1 });
  await outbox.add('leaveEvent', { id: 1 });
  const called = () => backend.calls.map(({ name }) => name);
  return { backend, runtime, outbox, onReply, called };
}

test('calls go in the order they were added', async () => {
  const { outbox, called } = await openFilledOutbox();
  await Promise.all([outbox.flush(), outbox.flush()]);
  expect(called()).toEqual(['answerOk', 'leaveEvent']);
});

test('a call that is refused for good does not block the next', async () => {
  const { backend, outbox } = await openFilledOutbox();
  backend.answer('answerOk', refusal(409, 'TOO_LATE'));
  await outbox.flush();
  expect(outbox.get()).toEqual([]);
});

test.each([401, 429, 503])('a call answered with %i keeps its place', async status => {
  const { backend, outbox } = await openFilledOutbox();
  backend.answer('answerOk', refusal(status, 'NOT_NOW'));
  await outbox.flush();
  expect(outbox.get().map(({ route }) => route)).toEqual(['answerOk', 'leaveEvent']);
});

test('a reply that outlived its session is not passed on', async () => {
  const { runtime, outbox, onReply } = await openFilledOutbox();
  await Promise.all([outbox.flush(), runtime.session.set({ token: 'second' })]);
  expect(onReply).not.toHaveBeenCalled();
});
