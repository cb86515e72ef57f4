import { createStandIns } from '../../test/standIns.js';
import { createAnnouncer } from './announcer.js';

const message = (text, isUrgent) => ({ key: text, title: text, text, isUrgent });

async function openAnnouncer(devices) {
  const { phone } = createStandIns();
  const announcer = createAnnouncer({ devices: { ...phone.launch(), ...devices } }, 'said');
  await announcer.ready;
  return { ...announcer, phone };
}

test('urgent words go first, and do not cut each other off', async () => {
  const { announce, phone } = await openAnnouncer();
  await announce({ a: message('Low'), b: message('Out', true), c: message('Unsent', true) });
  expect(phone.log.spoken).toEqual([
    { text: 'Out', isUrgent: true },
    { text: 'Unsent', isUrgent: false },
    { text: 'Low', isUrgent: false },
  ]);
});

test('a message that comes back after a silence is not said again', async () => {
  const { announce, phone } = await openAnnouncer();
  for (const battery of [message('Low'), null, message('Low')]) await announce({ battery });
  expect(phone.log.spoken).toHaveLength(1);
});

test('a message is said again once something else has been true', async () => {
  const { announce, phone } = await openAnnouncer();
  for (const battery of [message('Low'), { key: 'charged' }, message('Low')]) {
    await announce({ battery });
  }
  expect(phone.log.spoken).toHaveLength(2);
});

test('a notice that cannot be shown does not silence the voice', async () => {
  const notices = { show: () => Promise.reject(new Error('Blocked')) };
  const { announce, phone } = await openAnnouncer({ notices });
  await announce({ battery: message('Low') });
  expect(phone.log.spoken).toHaveLength(1);
});
