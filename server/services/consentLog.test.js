import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { minorScene, trackedMinorScene } from '../test/minorScenes.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();

const exported = async event =>
  Papa.parse(await event.call('exportConsentRecords'), { header: true, skipEmptyLines: true }).data;

test('the export says who agreed, how, to what and who recorded it', async () => {
  const { event, recordForm } = await minorScene(server);
  await recordForm({ name: '이하나', wordingVersion: '2031 entry form' });
  expect(await exported(event)).toEqual([
    {
      Time: expect.stringMatching(/^2031-05-04 08:\d\d:\d\d \+02:00$/),
      Bib: '101',
      Participant: 'Min Lee',
      Record: 'Guardian agreed',
      How: 'Signed form',
      'Recorded by': server.admin.email,
      Wording: '2031 entry form',
      Guardian: '이하나',
      'Guardian phone': '06 55 50 02 02',
      Relationship: 'Mother',
      Basis: "Parent's consent",
      'Guardian bib': '',
    },
  ]);
});

test('what a guardian typed cannot run as a formula', async () => {
  const { event, makeLink } = await minorScene(server);
  await (await makeLink()).send('agree', { name: '=1+1' });
  expect((await exported(event)).at(-1).Guardian).toBe("'=1+1");
});

test('every change is added, and none replaces another', async () => {
  const { link, records } = await trackedMinorScene(server);
  await link.send('withdraw');
  await link.send('agree');
  expect((await records()).map(({ type }) => type).reverse()).toEqual([
    'link_made',
    'given',
    'confirmed',
    'withdrawn',
    'given',
  ]);
});

test.each([
  "UPDATE consent_records SET bib = '1'",
  'DELETE FROM consent_records',
  'TRUNCATE consent_records',
])('the database refuses %s', async statement => {
  await (await minorScene(server)).recordForm();
  await expect(server.pool.query(statement)).rejects.toThrow('only ever added to');
});

test('records outlive a place on the roster', async () => {
  const { event, hq, recordForm } = await minorScene(server);
  await recordForm();
  await hq('removeParticipant');
  expect(await exported(event)).toMatchObject([{ Participant: 'Min Lee' }]);
});

test('records go with their event', async () => {
  const { event, recordForm } = await minorScene(server);
  await recordForm();
  await event.call('deleteEvent');
  const left = await server.pool.query('SELECT FROM consent_records WHERE event_id = $1', [
    event.id,
  ]);
  expect(left.rowCount).toBe(0);
});
