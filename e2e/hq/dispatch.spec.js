import { ACCEPT_WITHIN_MS } from '@lanterne/shared/constants';
import { expect } from '@playwright/test';
import { pointAt } from '../../dev/testEvent.js';
import { seriousAxeFindings, test } from './fixtures.js';
import { alertRow, anasCard, controlFeed, createFall, openMonitor } from './monitorSteps.js';
import { button } from './steps.js';

async function openAlert(page, server) {
  const { event, alert } = await createFall(server);
  await event.addResponder({ name: 'Ambulance', atM: 6000 });
  await event.addResponder({ name: 'Sweeper', atM: 9000 });
  await event.addResponder({ name: 'Moto 2', atM: 1000 });
  const moto = await event.addResponder({ name: 'Moto 1', atM: 3400 });
  await openMonitor(page, server, event);
  await alertRow(page, 'Ana Ruiz').click();
  return { event, alert, moto };
}

async function record(page, action, choice) {
  await button(anasCard(page), action).click();
  if (choice) await page.getByRole('radio', { name: choice }).click();
  await button(page.getByRole('dialog'), action).click();
}

test('the three nearest responders are offered, nearest first', async ({ page, server }) => {
  await openAlert(page, server);

  await expect(anasCard(page)).toContainText(/Moto 1.*400 m.*Moto 2.*2\.0 km.*Ambulance.*3\.0 km/);
  await expect(anasCard(page)).not.toContainText('Sweeper');
});

test('a responder is dispatched with the second click', async ({ page, server }) => {
  const { alert, moto } = await openAlert(page, server);

  await button(page, 'Dispatch Moto 1').click();

  await expect(alertRow(page, 'Ana Ruiz')).toContainText('Waiting for Moto 1 to accept');
  expect((await moto.call('getDuty')).assignment.id).toBe(alert.id);
});

test('a declined alert sounds again and goes to someone else', async ({ page, server }) => {
  const { alert, moto } = await openAlert(page, server);
  await button(page, 'Dispatch Moto 1').click();
  await expect(anasCard(page)).toContainText('Moto 1 dispatched');

  await moto.call('declineAlert', { id: alert.id, note: 'Flat tyre' });
  await expect(page).toHaveTitle(/Ana Ruiz/);
  await button(page, 'Dispatch Moto 2').click();

  await expect(anasCard(page)).toContainText(/Moto 1 declined.*Flat tyre.*Moto 2 dispatched/);
});

test('an unanswered dispatch sounds again and is reassigned', async ({ page, server }) => {
  const { moto } = await openAlert(page, server);
  await button(page, 'Dispatch Moto 1').click();
  await expect(anasCard(page)).toContainText('Waiting for Moto 1');

  await server.pass(ACCEPT_WITHIN_MS);
  await expect(page).toHaveTitle(/Ana Ruiz/);
  await button(page, 'Reassign').click();
  await button(page, 'Dispatch Ambulance').click();

  await expect(alertRow(page, 'Ana Ruiz')).toContainText('Waiting for Ambulance');
  expect((await moto.call('getDuty')).assignment).toBeNull();
});

test('of two administrators dispatching at once, the second is told', async ({
  page,
  browser,
  server,
}) => {
  const setFeed = await controlFeed(page);
  const { event } = await openAlert(page, server);
  const deputy = { email: 'deputy@example.org', password: 'a deputy passphrase' };
  await server.addAdmin(deputy);
  await event.call('addEventAdmin', { email: deputy.email });
  const deputyPage = await browser.newPage();
  await openMonitor(deputyPage, server, event, deputy);
  await alertRow(deputyPage, 'Ana Ruiz').click();

  setFeed('mute');
  await button(deputyPage, 'Dispatch Moto 1').click();
  await expect(anasCard(deputyPage)).toContainText('Waiting for Moto 1');
  await button(page, 'Dispatch Moto 2').click();

  await expect(anasCard(page).getByRole('alert')).toContainText('Moto 1 has been sent');
  await expect(anasCard(page)).toContainText('Waiting for Moto 1');
  await deputyPage.close();
});

test('with no responder, a staff post is sent and its steps come by radio', async ({
  page,
  server,
}) => {
  const { event } = await createFall(server);
  await event.call('addStaffPost', { label: 'Bridge post', ...pointAt(3500) });
  await openMonitor(page, server, event);
  await alertRow(page, 'Ana Ruiz').click();
  await expect(anasCard(page)).toContainText('Nearest staff posts');

  await button(page, 'Dispatch Bridge post').click();
  await record(page, 'Record from the radio', 'Arrived');
  await record(page, 'Resolve', 'Treated');

  await expect(page.getByText('No open alerts')).toBeVisible();
  expect(await event.alerts()).toMatchObject([{ assigneeName: 'Bridge post', outcome: 'treated' }]);
});

test('a responder is stood down before a false alarm is closed', async ({ page, server }) => {
  await openAlert(page, server);
  await button(page, 'Dispatch Moto 1').click();

  await record(page, 'Stand down');
  await record(page, 'Mark false alarm');

  await expect(anasCard(page)).toContainText(/Moto 1 stood down.*Marked as a false alarm/);
});

test('an open alert has no serious accessibility findings', async ({ page, server }) => {
  await openAlert(page, server);
  await expect(button(page, 'Dispatch Moto 1')).toBeVisible();

  expect(await seriousAxeFindings(page)).toEqual([]);
});
