import { bootPhone, nativeModule, settle } from './test/phone.js';

const ONLINE = { type: 'cellular', isConnected: true };

async function watchNetwork() {
  const { emit } = bootPhone('ios', {
    RNCNetInfo: nativeModule({ configure: () => {}, getCurrentState: () => ONLINE }),
  });
  const heard = [];
  require('./network.js')
    .createNetwork('https://hq.example.org')
    .onChange(isOnline => heard.push(isOnline));
  await settle();
  return { heard, change: state => emit('netInfo.networkStatusDidChange', state) };
}

beforeEach(() => jest.spyOn(global, 'fetch').mockReturnValue(new Promise(() => {})));

test('a lost and regained connection is told', async () => {
  const { heard, change } = await watchNetwork();

  await change({ type: 'none', isConnected: false });
  await change(ONLINE);

  expect(heard.slice(-2)).toEqual([false, true]);
});

test('watching the connection calls no outside address', async () => {
  const { change } = await watchNetwork();

  await change(ONLINE);

  expect(fetch).not.toHaveBeenCalled();
});
