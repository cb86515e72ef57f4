import { expect } from '@playwright/test';
import { createGuardianLink, guardianAt } from '../../dev/guardianLink.js';
import { createTestEvent } from '../../dev/testEvent.js';
import { openHq, seriousAxeFindings, test } from './fixtures.js';
import { button, download } from './steps.js';

const LINK = /http:\S+\/guardian\/[\w-]+/;

const click = (page, name) => button(page, name).last().click();

async function addMinor(server) {
  const event = await createTestEvent(server);
  return { event, minor: await event.register({ isMinor: true }) };
}

async function addTrackedMinor(server) {
  const { event, minor } = await addMinor(server);
  const link = await createGuardianLink(server, minor);
  await link.send('agree');
  const rider = await event.signIn(minor);
  await rider.consent({ guardianConfirmed: true });
  await rider.upload();
  return { event, minor, link };
}

async function openSheet(page, server, event) {
  await openHq(page, server, `/events/${event.id}/roster`);
  await page.getByText('Min Lee', { exact: true }).click();
}

async function openLackingConsent(page, server, event) {
  await openHq(page, server, `/events/${event.id}/roster`);
  await page.getByText('Minors lacking consent').click();
}

test('a signed form is recorded, and shows in the history', async ({ page, server }) => {
  await openSheet(page, server, (await addMinor(server)).event);
  await click(page, 'Record signed form');
  await page.getByLabel("Guardian's name").fill('Hana Lee');
  await page.getByLabel("Guardian's phone").fill('010-5550-0202');
  await page.getByLabel('Relationship').fill('Mother');
  await click(page, 'Record consent');
  await click(page, 'History');
  await expect(page.getByRole('dialog', { name: 'Consent history' })).toContainText(
    /Guardian agreed.*Hana Lee.*signed form, recorded by director@/s,
  );
});

test('the answer to a link appears on the open sheet', async ({ page, server }) => {
  await openSheet(page, server, (await addMinor(server)).event);
  await click(page, 'Make a link');
  const [url] = (await page.getByText(LINK).textContent()).match(LINK);
  await click(page, 'Close');
  await guardianAt(url).send('agree');
  await expect(page.getByRole('dialog', { name: 'Min Lee' })).toContainText('Guardian agreed');
});

test('a link already handed out is replaced only after a question', async ({ page, server }) => {
  const { event, link } = await addTrackedMinor(server);
  await openSheet(page, server, event);
  await click(page, 'Replace link');
  await page.getByText('Every earlier link for this child stops working').waitFor();
  expect((await link.open()).status).toBe(200);
  await click(page, 'Replace link');
  await page.getByRole('img', { name: 'QR code' }).waitFor();
  expect((await link.open()).status).toBe(410);
});

test('the organizer withdraws a consent', async ({ page, server }) => {
  const { event, minor } = await addTrackedMinor(server);
  await openSheet(page, server, event);
  await click(page, 'Withdraw consent');
  await click(page, 'Withdraw');
  await expect.poll(() => event.find(minor)).toMatchObject({ untracked: 'consent_ended' });
});

test('the monitor says when a guardian withdraws for a child on the course', async ({
  page,
  server,
}) => {
  const { event, link } = await addTrackedMinor(server);
  await openHq(page, server, `/events/${event.id}/monitor`);
  await page.getByText(event.name).last().waitFor();
  await link.send('withdraw');
  await expect(page.getByText('Child no longer tracked').first()).toBeVisible();
});

test('sixty guardians are asked with one file', async ({ page, server }) => {
  const event = await createTestEvent(server);
  const rows = Array.from({ length: 60 }, (_, index) => `${index + 1},김서연 ${index + 1},yes`);
  await event.call('importRoster', { bytes: ['bib,name,minor', ...rows].join('\n') });
  await openLackingConsent(page, server, event);
  await click(page, 'Ask guardians');
  await click(page, 'Make 60 links');
  const { text: csv } = await download(page, 'Save for a mail merge (CSV)');
  expect(csv).toMatch(/^\uFEFFBib,Child,Group,Link,Message\r\n1,김서연 1,/);
  expect(new Set(csv.match(new RegExp(LINK, 'g'))).size).toBe(60);
});

test('links that were neither saved nor printed are not closed away unasked', async ({
  page,
  server,
}) => {
  await openLackingConsent(page, server, (await addMinor(server)).event);
  await click(page, 'Ask guardians');
  await click(page, 'Make 1 link');
  await page.getByText('1 link is ready').waitFor();
  await click(page, 'Close');
  await expect(page.getByText('Close without the links?')).toBeVisible();
});

test('the consent records are exported from the roster', async ({ page, server }) => {
  await openLackingConsent(page, server, (await addTrackedMinor(server)).event);
  const { text: csv } = await download(page, 'Export consent records');
  expect(csv).toContain('Min Lee,Minor confirmed');
});

test('deleting the positions of someone on the course warns that tracking ends', async ({
  page,
  server,
}) => {
  const { event, minor } = await addTrackedMinor(server);
  await openSheet(page, server, event);
  await click(page, 'Delete now');
  await expect(page.getByText('This also ends their tracking')).toBeVisible();
  await click(page, 'Delete positions');
  await expect.poll(() => event.call('listFixes', { id: minor.id })).toEqual([]);
});

test("HQ's sign-in has no serious accessibility findings", async ({ page, server }) => {
  await page.goto(`${server.url}/hq`);
  await page.getByLabel('Email').waitFor();
  expect(await seriousAxeFindings(page)).toEqual([]);
});

for (const [action, title] of [
  ['Record signed form', 'Record a signed form'],
  ['Make a link', 'Link for the guardian'],
  ['History', 'Consent history'],
]) {
  test(`"${title}" has no serious accessibility findings`, async ({ page, server }) => {
    await openSheet(page, server, (await addMinor(server)).event);
    await click(page, action);
    await page.getByRole('dialog', { name: title }).waitFor();
    expect(await seriousAxeFindings(page)).toEqual([]);
  });
}
