import { MINUTE_MS } from '@lanterne/shared/constants';
import { expect } from '@playwright/test';
import { createTestEvent } from '../../dev/testEvent.js';
import { openHq, seriousAxeFindings, test } from './fixtures.js';

const heading = (page, name) => page.getByRole('heading', { name });
const rowOf = (page, name) => page.getByRole('row', { name });

/** Eight minutes from the end: Ana is on the course, and Tomas's phone has never reported. */
async function openNearTheEnd(page, server) {
  const event = await createTestEvent(server, { lastsMs: 10 * MINUTE_MS });
  const ana = await event.addRider({ name: 'Ana Ruiz', phone: '06 55 50 01 77' });
  await event.addRider({ name: 'Tomas Berg' });
  await ana.rideTo(1200);
  await openHq(page, server, `/events/${event.id}/roll-call`);
  await expect(heading(page, '1 still out')).toBeVisible();
  return { event, ana };
}

async function accountForBoth(page) {
  await page.getByRole('checkbox', { name: 'Select the 2 unaccounted for' }).click();
  await page.getByRole('button', { name: 'Account for 2' }).click();
  await page.getByLabel('What became of them').fill('Both in the sweep van');
  await page.getByRole('button', { name: 'Mark as accounted for' }).click();
}

test('the start board follows a phone from the roster to its first fix', async ({
  page,
  server,
}) => {
  const event = await createTestEvent(server, { startsInMs: 20 * MINUTE_MS });
  const entrant = await event.register({ name: 'Ana Ruiz' });
  await openHq(page, server, `/events/${event.id}/roll-call`);
  await expect(heading(page, '1 will not be covered')).toBeVisible();
  await expect(rowOf(page, 'Ana Ruiz')).toContainText('Not signed in');

  const rider = await event.signIn(entrant);
  await expect(rowOf(page, 'Ana Ruiz')).toContainText('Consent missing');
  await rider.consent();
  await expect(rowOf(page, 'Ana Ruiz')).toContainText('Ready');
  await server.pass(2 * MINUTE_MS);
  await expect(rowOf(page, 'Ana Ruiz')).toContainText('Silent');
  await rider.upload();
  await expect(rowOf(page, 'Ana Ruiz')).toContainText('Reporting');
});

test('the end can be put off while someone is still out', async ({ page, server }) => {
  const { event } = await openNearTheEnd(page, server);

  await page.getByRole('button', { name: 'Extend the event' }).click();
  await page.getByRole('radio', { name: '60 min' }).click();
  await page.getByRole('button', { name: /^Track until/ }).click();

  await expect(heading(page, '1 on course')).toBeVisible();
  const { endAt } = await event.call('getEvent');
  expect(Date.parse(endAt) - Date.parse(event.endAt)).toBe(60 * MINUTE_MS);
});

test('the roll call closes once everyone still out has a note', async ({ page, server }) => {
  await openNearTheEnd(page, server);
  await server.pass(8 * MINUTE_MS);
  await expect(heading(page, '2 unaccounted for')).toBeVisible();
  await expect(rowOf(page, 'Ana Ruiz')).toContainText(/km 1\.2.*min ago.*06 55 50 01 77/);
  await expect(rowOf(page, 'Tomas Berg')).toContainText('Phone never reported');

  await accountForBoth(page);

  await expect(heading(page, 'Everyone is accounted for')).toBeVisible();
  await expect(rowOf(page, 'Ana Ruiz')).toContainText('Both in the sweep van');
});

test('a call for help after the roll call closed opens it again', async ({ page, server }) => {
  const { ana } = await openNearTheEnd(page, server);
  await server.pass(8 * MINUTE_MS);
  await accountForBoth(page);

  await ana.call('requestHelp');

  await expect(heading(page, 'The roll call cannot close yet')).toBeVisible();
});

test("a row's call button shows the number without opening the row", async ({ page, server }) => {
  await openNearTheEnd(page, server);

  await page.getByRole('button', { name: 'Call Ana Ruiz' }).click();
  await page.getByRole('dialog').getByText('06 55 50 01 77').click();

  await expect(page.getByRole('button', { name: 'Copy coordinates' })).toHaveCount(0);
});

for (const board of ['Roll call', 'Start board']) {
  test(`"${board}" has no serious accessibility findings`, async ({ page, server }) => {
    const { event } = await openNearTheEnd(page, server);
    await event.register({ name: 'Yuna Cho', group: 'Juniors', isMinor: true });
    await server.pass(8 * MINUTE_MS);
    await expect(heading(page, '2 unaccounted for')).toBeVisible();
    await page.getByRole('radio', { name: board }).click();
    await expect(page.getByRole('table', { name: board })).toBeVisible();

    expect(await seriousAxeFindings(page)).toEqual([]);
  });
}
