import { HOUR_MS } from '@lanterne/shared/constants';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { createGuardianLink, guardianAt } from '../../dev/guardianLink.js';
import { openFeed } from '../../dev/openFeed.js';
import { createLogger } from '../lib/logger.js';
import { minorScene } from '../test/minorScenes.js';
import { useTestServer } from '../test/testServer.js';

const logged = [];
const server = useTestServer({ log: createLogger('debug', { write: line => logged.push(line) }) });

const tokenOf = ({ url }) => url.split('/').at(-1);

describe("a link's token", () => {
  test('is not in the database', async () => {
    const link = await (await minorScene(server)).makeLink();
    const { rows } = await server.pool.query(
      "SELECT database_to_xml(true, false, '')::text AS dump",
    );
    expect(rows[0].dump).toContain('Min Lee');
    expect(rows[0].dump).not.toContain(tokenOf(link));
  });

  test('is not in the log', async () => {
    const link = await (await minorScene(server)).makeLink();
    await link.send('agree', { name: '' });
    await link.send('agree');
    expect(logged.join()).toContain('/guardian/:token');
    expect(logged.join()).not.toContain(tokenOf(link));
  });

  test("never reaches the minor's phone", async () => {
    const { minor, makeLink, confirm } = await minorScene(server);
    const feed = await openFeed(server.url, { token: minor.token });
    const link = await makeLink();
    await link.send('agree');
    const replies = [await confirm(), await minor.call('getRide')];
    await expect.poll(() => feed.dataOf('state').at(-1).consent).toBe('given');
    expect(JSON.stringify([replies, feed.messages, server.push.sent])).not.toContain(tokenOf(link));
  });
});

test('the message names the event and the child, and ends with the link', async () => {
  const { message, url } = await (await minorScene(server)).makeLink();
  expect(message).toMatch(new RegExp(`^Larch Valley Ten: .* Min Lee's .* ${url}$`));
});

test('no link is made after the end', async () => {
  const { makeLink } = await minorScene(server);
  await server.pass(4 * HOUR_MS);
  await expect(makeLink()).rejects.toMatchObject({ code: 'EVENT_ENDED' });
});

describe('asking all guardians at once', () => {
  /** Min Lee's guardian has not been asked. The others are named for where they stand. */
  async function mixedRoster() {
    const { event } = await minorScene(server);
    const linkFor = async name =>
      createGuardianLink(server, await event.register({ name, isMinor: true }));
    await event.register({ name: 'Adult' });
    await (await linkFor('Agreed')).send('agree');
    await (await linkFor('Refused')).send('refuse');
    return { event, handedOut: await linkFor('Asked') };
  }

  async function askAll(event, choice) {
    const { csv, slips } = await event.call('createMissingGuardianLinks', {
      serverUrl: server.url,
      ...choice,
    });
    return { rows: Papa.parse(csv, { header: true, skipEmptyLines: true }).data, slips };
  }

  test('makes links only for those not asked yet', async () => {
    const { event } = await mixedRoster();
    expect((await askAll(event)).rows).toMatchObject([{ Bib: '101', Child: 'Min Lee' }]);
  });

  test('gives each child a link to their own page', async () => {
    const { event } = await mixedRoster();
    const { rows } = await askAll(event, { includeAsked: true });
    const pages = await Promise.all(rows.map(row => guardianAt(row.Link).open()));
    expect(pages.map(({ html }) => html.match(/watch over (.*)\?/)[1])).toEqual([
      'Min Lee',
      'Asked',
    ]);
  });

  test('as a reminder leaves the links already handed out working', async () => {
    const { event, handedOut } = await mixedRoster();
    await askAll(event, { includeAsked: true });
    expect((await handedOut.open()).status).toBe(200);
  });

  test('prints a name as text on its slip, beside a QR code', async () => {
    const { event } = await minorScene(server, { name: '<b>Min</b>' });
    expect((await askAll(event)).slips).toMatch(/<svg.*&lt;b&gt;Min/s);
  });
});
