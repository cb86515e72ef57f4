import { HOUR_MS } from '@lanterne/shared/constants';
import { describe, expect, test } from 'vitest';
import { guardianAt, SAMPLE_GUARDIAN } from '../../dev/guardianLink.js';
import { createLogger } from '../lib/logger.js';
import { minorScene, trackedMinorScene } from '../test/minorScenes.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer({ log: createLogger('silent') });

async function askedScene(person) {
  const scene = await minorScene(server, person);
  return { ...scene, link: await scene.makeLink() };
}

const pageSaying = (status, words) => ({ status, html: expect.stringContaining(words) });

test('agreeing is recorded with the wording that was shown', async () => {
  const { link, records } = await askedScene();
  await link.send('agree');
  expect((await records())[0]).toMatchObject({
    type: 'given',
    method: 'guardian_link',
    wordingVersion: 'v1',
    guardian: SAMPLE_GUARDIAN,
  });
});

test('a double tap on agree is recorded once', async () => {
  const { link, records } = await askedScene();
  await Promise.all([link.send('agree'), link.send('agree')]);
  expect(await records()).toMatchObject([{ type: 'given' }, { type: 'link_made' }]);
});

test('refusing takes only a name', async () => {
  const { link, atHq } = await askedScene();
  await link.send('refuse', { phone: '', relationship: '' });
  expect((await atHq()).guardian).toMatchObject({ decision: 'refused', name: 'Hana Lee' });
});

test('a refusal from a page opened before someone else agreed withdraws that consent', async () => {
  const { link, atHq } = await trackedMinorScene(server);
  await link.send('refuse', { name: 'Jo Lee' });
  expect((await atHq()).guardian).toMatchObject({ decision: 'withdrawn', name: 'Jo Lee' });
});

test('a guardian can withdraw what they signed on paper', async () => {
  const { link, recordForm } = await askedScene();
  await recordForm();
  expect(await link.send('withdraw')).toEqual(pageSaying(200, 'Consent is withdrawn'));
});

test('a guardian who withdrew can have the positions deleted', async () => {
  const { link, hq } = await trackedMinorScene(server);
  await link.send('withdraw');
  expect(await link.send('delete')).toEqual(pageSaying(200, 'positions have been deleted'));
  expect((await hq('listFixes')).body).toEqual([]);
});

test('the page is the same wherever the child is, and whatever happens to them', async () => {
  const { link, minor } = await trackedMinorScene(server);
  const before = await link.open();
  await minor.fallAt(3000);
  expect(await link.open()).toEqual(before);
});

test('names and typed text stay text', async () => {
  const { link } = await askedScene({ name: '<script>a</script>' });
  const { html } = await link.send('agree', { name: '"><script>b</script>', phone: '' });
  expect(html).toContain('value="&quot;&gt;&lt;script&gt;b');
  expect(html).not.toContain('<script>');
});

test.each([
  [{ name: ' ' }, 'Fill this in'],
  [{ name: 'Hana\0' }, 'Remove the unreadable character'],
  [{ phone: 'none' }, 'Enter a phone number'],
  [{ basis: 'led_by_guardian', guardianBib: '999' }, 'No adult in this event has this bib'],
])('an answer with %j records nothing, and says "%s"', async (fields, problem) => {
  const { link, atHq } = await askedScene();
  expect(await link.send('agree', fields)).toEqual(pageSaying(400, problem));
  expect((await atHq()).guardian).toBeNull();
});

describe.each([
  ['was replaced', scene => scene.makeLink(), 'no longer in use'],
  ['has outlived its event', () => server.pass(4 * HOUR_MS), 'The event is over'],
  [
    'is about someone now listed as an adult',
    ({ hq }) => hq('updateParticipant', { isMinor: false }),
    'not needed',
  ],
  [
    "was closed by the organizer's withdrawal",
    ({ link, hq }) => link.send('agree').then(() => hq('withdrawGuardianConsent')),
    'no longer in use',
  ],
])('a link that %s', (_how, close, words) => {
  test('says so, and does not name the child', async () => {
    const scene = await askedScene();
    await close(scene);
    const page = await scene.link.open();
    expect(page).toEqual(pageSaying(410, words));
    expect(page.html).not.toContain('Min Lee');
  });

  test('cannot give consent', async () => {
    const scene = await askedScene();
    await close(scene);
    await scene.link.send('agree');
    expect((await scene.atHq()).guardianConsent).toBe(false);
  });
});

test('a link that was cut short says what to do', async () => {
  const { link } = await askedScene();
  expect(await guardianAt(link.url.slice(0, -5)).open()).toEqual(pageSaying(404, 'cut short'));
});

test('a withdrawal that the database could not store says that it may not count', async () => {
  const { link } = await trackedMinorScene(server);
  await server.pool.query(
    'ALTER TABLE consent_records ADD CONSTRAINT broken CHECK (false) NOT VALID',
  );
  const page = await link.send('withdraw');
  await server.pool.query('ALTER TABLE consent_records DROP CONSTRAINT broken');
  expect(page).toEqual(pageSaying(503, 'may not have been recorded'));
});
