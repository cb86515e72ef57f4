import { expect } from '@playwright/test';
import { createTestEvent } from '../../dev/testEvent.js';
import { openHq, seriousAxeFindings, test } from './fixtures.js';
import { chooseFile, download } from './steps.js';

const HEADER = 'bib,name,group,phone,minor';
const FIVE_ROWS = `${HEADER}
101,Min Lee,Open,010-5550-0101,no
102,Ana Ruiz,Open,010-5550-0102,no
103,김서연,Juniors,010-5550-0103,yes
102,Tomas Berg,Open,010-5550-0104,no
105,Eli Stone,Masters,010-5550-0105,no`;

async function openRoster(page, server, csv) {
  const event = await createTestEvent(server);
  if (csv) await event.call('importRoster', { bytes: csv });
  await openHq(page, server, `/events/${event.id}/roster`);
  return event;
}

const importFile = (page, csv) => chooseFile(page, 'Import CSV', 'entries.csv', csv);

test('acceptance 2: of five rows with a shared bib, four are added and the duplicate is reported', async ({
  page,
  server,
}) => {
  const event = await openRoster(page, server);

  await importFile(page, FIVE_ROWS);

  const outcome = page.getByRole('dialog', { name: '4 participants added' });
  await expect(outcome).toContainText('1 row was skipped');
  await expect(outcome).toContainText('Line 5 · Bib 102');
  await outcome.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('row')).toContainText(['Min Lee', 'Ana Ruiz', '김서연', 'Eli Stone']);
  expect(await event.call('listParticipants')).toHaveLength(4);
});

test('a file with no word of age is imported once all are said to be adults', async ({
  page,
  server,
}) => {
  await openRoster(page, server);

  await importFile(page, 'bib,name\n1,Min Lee');
  await page.getByRole('button', { name: 'All are adults' }).click();

  await expect(page.getByRole('dialog', { name: '1 participant added' })).toBeVisible();
});

test('the downloaded template imports once it is filled in', async ({ page, server }) => {
  await openRoster(page, server);
  const { text: template } = await download(page, 'Download template');

  await importFile(page, `${template}7,Min Lee,Open,010-5550-0101,no\r\n`);

  await expect(page.getByRole('dialog', { name: '1 participant added' })).toBeVisible();
});

test('filters and order survive a reload', async ({ page, server }) => {
  await openRoster(page, server, FIVE_ROWS);
  await page.getByRole('radio', { name: 'Not signed in: 4' }).click();
  await page.getByRole('searchbox').pressSequentially('l');
  await page.getByRole('button', { name: 'Name', exact: true }).click();
  await expect(page).toHaveURL(/sort=name/);

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Not signed in: 4' })).toBeChecked();
  await expect(page.getByRole('row')).toHaveText([/Bib/, /Eli Stone/, /Min Lee/]);
});

test('several people can be added in a row from the keyboard', async ({ page, server }) => {
  const event = await openRoster(page, server);
  await page.getByRole('button', { name: 'Add participant' }).press('Enter');
  await page.getByRole('textbox', { name: 'Bib' }).focus();

  for (const [bib, name] of Object.entries({ 7: 'Min Lee', 8: 'Ana Ruiz' })) {
    await expect(page.getByRole('textbox', { name: 'Bib' })).toBeFocused();
    await page.keyboard.type(bib);
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await page.getByRole('radio', { name: 'Adult' }).press('Enter');
    await page.getByRole('textbox', { name: 'Phone' }).press('Enter');
    await expect(page.getByText(`${bib} · ${name} is on the roster.`)).toBeVisible();
  }

  expect((await event.call('listParticipants')).map(({ bib }) => bib)).toEqual(['7', '8']);
});

test('the last of 2,000 rows can be scrolled to', async ({ page, server }) => {
  const rows = Array.from({ length: 2000 }, (_, index) => `${index + 1},Rider ${index + 1},,,no`);
  await openRoster(page, server, [HEADER, ...rows].join('\n'));
  await page.getByRole('button', { name: 'Rider 1', exact: true }).hover();

  await page.mouse.wheel(0, 200_000);

  await expect(page.getByRole('button', { name: 'Rider 2000' })).toBeInViewport();
});

test('the roster has no serious accessibility findings', async ({ page, server }) => {
  await openRoster(page, server, FIVE_ROWS);
  await expect(page.getByRole('table')).toBeVisible();

  expect(await seriousAxeFindings(page)).toEqual([]);
});

test("a minor's sheet has no serious accessibility findings", async ({ page, server }) => {
  await openRoster(page, server, FIVE_ROWS);
  await page.getByRole('button', { name: '김서연' }).click();
  await expect(page.getByRole('dialog', { name: '김서연' })).toBeVisible();

  expect(await seriousAxeFindings(page)).toEqual([]);
});
