import { distanceM } from '@lanterne/shared/geo';
import { expect } from '@playwright/test';
import { pointAt } from '../../dev/testEvent.js';
import { seriousAxeFindings, test } from './fixtures.js';
import { openSetup } from './setupSteps.js';
import { button } from './steps.js';

const mapOf = page => page.getByLabel('Course map');

async function openMap(page, server) {
  const event = await openSetup(page, server, 'places');
  await event.call('addCheckpoint', { name: 'Mill Bridge', kind: 'aid', ...pointAt(2000) });
  await expect(button(page, 'Mill Bridge')).toBeVisible();
  return event;
}

/** Waits for the editor to close, and gives the layout as the server then has it. */
async function savedLayout(page, event) {
  await expect(button(page, 'Add checkpoint')).toBeVisible();
  return event.call('getLayout');
}

test('a click on the map adds a staff post there', async ({ page, server }) => {
  const event = await openMap(page, server);

  await mapOf(page).click();
  await page.getByRole('radio', { name: 'Staff post' }).click();
  await button(page, 'Save').click();

  const { staffPosts } = await savedLayout(page, event);
  expect(distanceM(staffPosts[0], pointAt(5000))).toBeLessThan(50);
});

test('a checkpoint is moved by dragging it', async ({ page, server }) => {
  const event = await openMap(page, server);

  await button(page, 'Mill Bridge').locator('svg').dragTo(mapOf(page), { steps: 5 });
  await button(page, 'Save').click();

  const { checkpoints } = await savedLayout(page, event);
  expect(distanceM(checkpoints[0], pointAt(5000))).toBeLessThan(50);
});

test('a checkpoint is renamed without moving', async ({ page, server }) => {
  const event = await openMap(page, server);

  await button(page, 'Mill Bridge').click();
  await page.getByLabel('Name', { exact: true }).fill('물레방아 다리');
  await page.keyboard.press('Enter');

  const { checkpoints } = await savedLayout(page, event);
  expect(checkpoints).toMatchObject([{ name: '물레방아 다리', ...pointAt(2000) }]);
});

test('a checkpoint is removed after a question', async ({ page, server }) => {
  const event = await openMap(page, server);

  await button(page, /^Mill Bridge Aid station/).click();
  await button(page, 'Remove').click();
  await button(page, 'Remove from the map').click();

  expect((await savedLayout(page, event)).checkpoints).toEqual([]);
});

test('a polygon is drawn by keyboard alone', async ({ page, server }) => {
  const event = await openMap(page, server);
  const landmark = mapOf(page).getByLabel('Mill Bridge');
  await button(page, 'Add danger zone').press('Enter');
  await page.getByRole('radio', { name: 'Polygon' }).press('Enter');

  for (const arrow of ['ArrowUp', 'ArrowRight', 'ArrowDown']) {
    await mapOf(page).press(arrow);
    await (await landmark.elementHandle()).waitForElementState('stable');
    await button(page, 'Add corner here').press('Enter');
  }
  await button(page, 'Save').press('Enter');

  const [{ polygon }] = (await savedLayout(page, event)).dangerZones;
  expect(new Set(polygon.map(String)).size).toBe(3);
});

test('a danger zone that overlaps an aid station is pointed out', async ({ page, server }) => {
  await openMap(page, server);

  await button(page, 'Add danger zone').click();
  await page.getByLabel('At kilometre').fill('2.2');
  await button(page, 'Save').click();

  await expect(page.getByText('Danger zone 1 overlaps Mill Bridge')).toBeVisible();
});

test('the place editor has no serious accessibility findings', async ({ page, server }) => {
  await openMap(page, server);
  await button(page, 'Add danger zone').click();
  await page.getByLabel('At kilometre').fill('7');

  expect(await seriousAxeFindings(page)).toEqual([]);
});
