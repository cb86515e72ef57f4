import { MAX_CSV_BYTES } from '@lanterne/shared/constants';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { openFeed } from '../../dev/openFeed.js';
import { createTestEvent } from '../../dev/testEvent.js';
import { toFile } from '../test/rosterFiles.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();
let event;

beforeEach(async () => {
  event = await createTestEvent(server);
});

const CONSENTED_MINOR = '7,Ida Holm,Junior,,yes,Eva Holm,555 0102,Mother,yes';

const roster = () => event.call('listParticipants');
const adults = (firstBib, count) =>
  range(firstBib, firstBib + count).map(bib => `${bib},Noor Aziz,Open,,no`);

async function importRows(rows) {
  const template = await server.admin.call('getRosterTemplate');
  return event.call('importRoster', { bytes: template + toFile(...rows) });
}

async function importThenWithdraw() {
  await importRows([CONSENTED_MINOR]);
  const [{ id }] = await roster();
  return event.call('withdrawGuardianConsent', { id });
}

test('someone from a filled-in template can sign in', async () => {
  await importRows(['007,Zoë Roy,Open,555 0107,no']);
  await expect(event.signIn({ bib: '7', name: 'zoe roy' })).resolves.toHaveProperty('token');
});

test('HQ is told of an import', async () => {
  const feed = await openFeed(server.url, { token: server.admin.token, eventId: event.id });
  await importRows(adults(1, 1));
  await expect.poll(() => feed.dataOf('changed')).toEqual([{ what: ['participants'] }]);
});

test('a file that says nothing of age waits for the word that all are adults', async () => {
  const bytes = toFile('Bib,Name', '1,Noor Aziz');
  await expect(event.call('importRoster', { bytes })).rejects.toMatchObject({
    code: 'MINORS_UNKNOWN',
  });
  expect(await event.call('importRoster', { bytes, allAdults: true })).toEqual({
    added: 1,
    skipped: [],
  });
});

test("ages are counted on the day of the start in the event's zone", async () => {
  // The start, 06:00 UTC on 4 May, is still 3 May there.
  await event.call('updateEvent', { timeZone: 'Pacific/Honolulu' });
  await event.call('importRoster', { bytes: toFile('Bib,Name,DOB', '1,Ida Holm,2013-05-04') });
  expect(await roster()).toMatchObject([{ isMinor: true }]);
});

test('importing again changes nobody who is already there', async () => {
  await importRows(adults(1, 1));
  const [before] = await roster();
  await importRows(['001,Noor Aziz,Elite,555 0101,yes', ...adults(2, 1)]);
  expect(await roster()).toEqual([before, expect.objectContaining({ bib: '2' })]);
});

test('a row whose bib is already there is reported with how it differs', async () => {
  await importRows(adults(1, 3));
  const { skipped } = await importRows([...adults(1, 1), '2,Pia Roy,,,no', '3,Noor Aziz,,,yes']);
  expect(skipped).toEqual([
    { row: 2, bib: '1', reason: 'Already on the roster, and left unchanged' },
    { row: 3, bib: '2', reason: 'The roster already gives this bib to Noor Aziz' },
    { row: 4, bib: '3', reason: expect.stringContaining('a minor in this file') },
  ]);
});

test('a full roster can be imported twice', async () => {
  expect((await importRows(adults(1, 2000))).added).toBe(2000);
  expect((await importRows(adults(1, 2000))).added).toBe(0);
});

test('going over 2,000 refuses the whole file', async () => {
  await importRows(adults(1, 1));
  await expect(importRows(adults(2, 2000))).rejects.toThrow('would make 2,001');
  expect(await roster()).toHaveLength(1);
});

test('files and forms sent at once never take the roster over 2,000', async () => {
  await importRows(adults(1000, 1997));
  await Promise.allSettled([
    importRows(adults(1, 2)),
    importRows(adults(3, 2)),
    ...range(8).map(() => event.register()),
  ]);
  expect(await roster()).toHaveLength(2000);
});

test('a file over the limit is refused with the limit', async () => {
  await expect(
    event.call('importRoster', { bytes: Buffer.alloc(MAX_CSV_BYTES + 1) }),
  ).rejects.toThrow('5 MB');
});

test("a guardian's consent comes in with the roster", async () => {
  await importRows([CONSENTED_MINOR]);
  expect(await roster()).toMatchObject([
    { guardianConsent: true, guardian: { name: 'Eva Holm', phone: '555 0102' } },
  ]);
});

test('a leading guardian may come later in the file', async () => {
  await importRows([`${CONSENTED_MINOR},8`, ...adults(8, 1)]);
  expect((await roster())[0].guardian).toMatchObject({
    basis: 'led_by_guardian',
    guardianBib: '8',
  });
});

test('a minor led by a bib that no adult has is skipped', async () => {
  expect(await importRows([`${CONSENTED_MINOR},7`])).toMatchObject({
    added: 0,
    skipped: [{ reason: expect.stringContaining('No adult') }],
  });
});

test('importing again never revives a withdrawn consent', async () => {
  await importThenWithdraw();
  await importRows([CONSENTED_MINOR]);
  expect(await roster()).toMatchObject([{ guardianConsent: false }]);
});

test('a withdrawn consent stays withdrawn when the child is removed and imported again', async () => {
  const { id } = await importThenWithdraw();
  await event.call('removeParticipant', { id });
  await importRows([CONSENTED_MINOR]);
  expect(await roster()).toMatchObject([{ guardianConsent: false }]);
});
