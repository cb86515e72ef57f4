import { bootPhone, nativeModule } from './test/phone.js';

const SQLITE_VALUE_LIMIT = 999;

function launchStorage() {
  const rows = new Map();
  function bind(keys) {
    if (keys.length > SQLITE_VALUE_LIMIT) throw new Error('too many SQL variables');
    return keys.filter(key => rows.has(key));
  }
  const native = nativeModule({
    getValues: (_database, keys) => bind(keys).map(key => ({ key, value: rows.get(key) })),
    setValues: (_database, entries) => entries.forEach(({ key, value }) => rows.set(key, value)),
    removeValues: (_database, keys) => bind(keys).forEach(key => rows.delete(key)),
    getKeys: () => [...rows.keys()],
  });
  bootPhone('android', { RNAsyncStorage: native });
  return require('./storage.js').storage;
}

test('a missing key reads as null', async () => {
  const storage = launchStorage();
  await storage.set('seq', '7');

  expect(await storage.get('session')).toBeNull();
  expect(await storage.getMany(['seq', 'session'])).toEqual({ seq: '7', session: null });
});

test('a full buffer can be read and removed on an older Android', async () => {
  const storage = launchStorage();
  const buffer = Object.fromEntries(
    Array.from({ length: 2000 }, (_, seq) => [`fix.${seq}`, `${seq}`]),
  );
  await storage.setMany(buffer);

  expect(await storage.getMany(Object.keys(buffer))).toEqual(buffer);
  await storage.removeMany(Object.keys(buffer));
  expect(await storage.keys()).toEqual([]);
});
