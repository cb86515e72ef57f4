import { createMemoryStorage } from '../../../../dev/standIns/storage.js';
import { createBuffer } from './buffer.js';

async function openBuffer(storage, fixCount = 0) {
  const buffer = createBuffer({ storage, crashReports: { report() {} } });
  await buffer.ready;
  for (let added = 0; added < fixCount; added += 1) await buffer.add({ lat: 45, lon: 6 });
  return buffer;
}

const seqsIn = async buffer => (await buffer.oldest(Infinity)).map(({ seq }) => seq);

test('fixes come back from storage in the order they were taken', async () => {
  const storage = createMemoryStorage();
  await (await openBuffer(storage, 11)).dropThrough(8);
  const byName = { ...storage, keys: async () => (await storage.keys()).sort() };
  expect(await seqsIn(await openBuffer(byName))).toEqual([9, 10, 11]);
});

test('an emptied buffer goes on counting after a restart', async () => {
  const storage = createMemoryStorage();
  await (await openBuffer(storage, 3)).dropThrough(3);
  expect(await seqsIn(await openBuffer(storage, 1))).toEqual([4]);
});

test('at 2,000 fixes the oldest goes', async () => {
  const storage = createMemoryStorage();
  await openBuffer(storage, 2002);
  const seqs = await seqsIn(await openBuffer(storage));
  expect([seqs.length, seqs[0]]).toEqual([2000, 3]);
});

test('a new fix writes only itself and the count', async () => {
  const storage = createMemoryStorage();
  const setMany = jest.spyOn(storage, 'setMany');
  await openBuffer(storage, 50);
  expect(Object.keys(setMany.mock.lastCall[0])).toEqual(['v1/fix/50', 'v1/nextSeq']);
});

test('a fix that a full disk refuses can still be sent', async () => {
  const fullDisk = { ...createMemoryStorage(), setMany: () => Promise.reject(new Error('Full')) };
  expect(await seqsIn(await openBuffer(fullDisk, 2))).toEqual([1, 2]);
});
