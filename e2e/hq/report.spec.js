import { MINUTE_MS } from '@lanterne/shared/constants';
import { expect } from '@playwright/test';
import { createTestEvent } from '../../dev/testEvent.js';
import { openHq, seriousAxeFindings, test } from './fixtures.js';
import { download } from './steps.js';

const THE_RESCUE = /김서연.*Help request.*Moto 1.*1 min.*4 min.*Treated.*Grazed knee/s;

test.beforeEach(async ({ page, server }) => {
  const event = await createTestEvent(server);
  const { id: responderId } = await event.addResponder();
  const { id } = await (await event.addRider({ name: '김서연' })).call('requestHelp');
  await server.pass(MINUTE_MS);
  await event.call('dispatchAlert', { id, responderId });
  await server.pass(3 * MINUTE_MS);
  await event.call('markArrived', { id });
  await event.call('resolveAlert', { id, outcome: 'treated', note: 'Grazed knee' });
  await openHq(page, server, `/events/${event.id}/report`);
});

test('the report lists an alert with its waits and outcome', async ({ page }) => {
  await expect(page.getByRole('row').last()).toContainText(THE_RESCUE);
});

test('the printed page tells the same story', async ({ page }) => {
  const printed = [];
  await page.exposeFunction('notePrinted', text => printed.push(text));
  await page.addInitScript(() => {
    window.print = () => window.top.notePrinted(document.body.innerText);
  });

  await page.getByRole('button', { name: 'Print' }).click();

  await expect.poll(() => printed).toEqual([expect.stringMatching(THE_RESCUE)]);
});

test('the CSV file is marked as UTF-8, so a spreadsheet shows Korean names', async ({ page }) => {
  const { name, text } = await download(page, 'Download CSV');

  expect(name).toBe('Larch Valley Ten safety report.csv');
  expect(text).toMatch(/^\uFEFFOpened,.*,김서연,.*,Treated,/s);
});

test('the report has no serious accessibility findings', async ({ page }) => {
  await expect(page.getByRole('table', { name: 'Alerts' })).toBeVisible();

  expect(await seriousAxeFindings(page)).toEqual([]);
});
