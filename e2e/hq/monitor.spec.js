import { MINUTE_MS, SIGNAL_LOSS_MS } from '@lanterne/shared/constants';
import { expect } from '@playwright/test';
import { createTestEvent, pointAt } from '../../dev/testEvent.js';
import { openHq, seriousAxeFindings, test } from './fixtures.js';
import { alertRow, anasCard, controlFeed, createFall, openMonitor } from './monitorSteps.js';
import { button } from './steps.js';

async function watchAnaRide(page, server) {
  const event = await createTestEvent(server);
  const ana = await event.addRider({ name: 'Ana Ruiz' });
  await ana.rideTo(1200);
  await openMonitor(page, server, event);
  return { event, ana };
}

/** Each sends one fix from their place, and is never heard from again. */
async function loseSignalsAt(server, event, places) {
  for (const place of places) {
    const rider = await event.addRider();
    await rider.upload([rider.fix({ ...place, speedMps: 8 })]);
  }
  await server.pass(SIGNAL_LOSS_MS + MINUTE_MS);
}

test("a new alert is in the tab's title until it is opened, from any section", async ({
  page,
  server,
}) => {
  const { ana } = await watchAnaRide(page, server);
  await button(page, 'Roster').click();

  await ana.call('requestHelp');
  await expect(page).toHaveTitle('(1) Help request: 101 · Ana Ruiz');
  await button(page, 'Open alert').click();

  await expect(page).toHaveTitle('Lanterne');
  await expect.poll(async () => (await ana.call('getRide')).ride.alert.stage).toBe('seen');
});

test('a lost feed is announced, polled for and regained', async ({ page, server }) => {
  const setFeed = await controlFeed(page);
  const { ana } = await watchAnaRide(page, server);

  setFeed('cut');
  await expect(page.getByText('Live feed lost')).toBeVisible();
  await ana.call('requestHelp');
  await expect(alertRow(page, 'Ana Ruiz')).toBeVisible();
  await ana.call('retractHelp');
  setFeed('open');

  await expect(page.getByText('Live feed lost')).toBeHidden();
  await expect(alertRow(page, 'Ana Ruiz')).toContainText('Says it was a mistake');
});

test("an alert's address shows it without marking it seen", async ({ page, server }) => {
  const { event, alert } = await createFall(server);

  await openHq(page, server, `/events/${event.id}/monitor?alertId=${alert.id}`);

  await expect(anasCard(page)).toContainText('Timeline');
  expect(await event.alerts()).toMatchObject([{ isSounding: true, seenAt: null }]);
});

test('the selection survives Back and a reload', async ({ page, server }) => {
  await openMonitor(page, server, (await createFall(server)).event);
  await alertRow(page, 'Ana Ruiz').click();

  await button(page, 'Roster').click();
  await expect(page).toHaveURL(/roster/);
  await page.goBack();
  await expect(anasCard(page)).toBeVisible();
  await page.reload();

  await expect(anasCard(page)).toBeVisible();
});

test("the browser's Back asks before it leaves a live event", async ({ page, server }) => {
  const event = await createTestEvent(server, { name: 'Back Road Classic' });
  await (await event.addRider()).rideTo(600);
  await openHq(page, server);
  await page.getByRole('button', { name: event.name }).click();
  await expect(page.getByText('No open alerts')).toBeVisible();

  await page.goBack();
  await button(page, 'Keep watching').click();

  await expect(page).toHaveURL(/monitor/);
});

test('HQ finds a rider, raises an alert and dispatches by keyboard alone', async ({
  page,
  server,
}) => {
  const { event } = await watchAnaRide(page, server);
  await event.addResponder({ name: 'Moto 1' });
  async function tabTo(control) {
    await expect(control).toBeVisible();
    while (!(await control.evaluate(element => element.matches(':focus'))))
      await page.keyboard.press('Tab');
  }
  async function choose(control) {
    await tabTo(control);
    await page.keyboard.press('Enter');
  }

  await tabTo(page.getByRole('searchbox'));
  await page.keyboard.type('101\n');
  await choose(button(page, 'Raise alert'));
  await choose(button(page.getByRole('dialog'), 'Raise alert'));
  await choose(button(page, 'Dispatch Moto 1'));

  await expect(alertRow(page, 'Help request')).toContainText('Waiting for Moto 1');
});

test('Escape closes an alert and returns to its row', async ({ page, server }) => {
  await openMonitor(page, server, (await createFall(server)).event);
  await alertRow(page, 'Ana Ruiz').press('Enter');
  await expect(anasCard(page)).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(anasCard(page)).toBeHidden();
  await expect(alertRow(page, 'Ana Ruiz')).toBeFocused();
});

test('lost signals from one place share one row and one sound', async ({ page, server }) => {
  const event = await createTestEvent(server);
  await loseSignalsAt(server, event, [pointAt(4000), pointAt(4100), pointAt(4200)]);
  await openMonitor(page, server, event);
  await expect(page).toHaveTitle('(1) Signal lost: 3 in one place');

  await alertRow(page, '3 in one place').click();

  await expect(page).toHaveTitle('Lanterne');
});

test('those who never came near the course are marked as non-starters together', async ({
  page,
  server,
}) => {
  const event = await createTestEvent(server);
  await loseSignalsAt(server, event, [pointAt(0, 3000), pointAt(0, 8000), pointAt(5000, 4000)]);
  await openMonitor(page, server, event);

  await alertRow(page, 'Never near the course').click();
  await page.getByRole('checkbox').first().click();
  await button(page, 'Mark 2 as non-starters').click();
  await button(page, 'End their tracking').click();

  await expect(button(page, 'Withdrawn: 2')).toBeVisible();
  await expect(page.getByText('Open alerts · 1')).toBeVisible();
});

test.describe('with more alerts than fit', () => {
  test.beforeEach(async ({ page, server }) => {
    const { event, ana } = await watchAnaRide(page, server);
    await loseSignalsAt(
      server,
      event,
      Array.from({ length: 12 }, (_, index) => pointAt(2000 + 600 * index)),
    );
    await ana.call('requestHelp');
    await expect(page.getByText('Open alerts · 13')).toBeVisible();
  });

  test('an unattended call for help stays in sight', async ({ page }) => {
    await alertRow(page, 'Signal lost').last().scrollIntoViewIfNeeded();

    await expect(alertRow(page, 'Help request')).toBeInViewport({ ratio: 1 });
  });

  test('the monitor has no serious accessibility findings', async ({ page }) => {
    expect(await seriousAxeFindings(page)).toEqual([]);
  });
});

test('HQ is told when the browser has blocked its sound', async ({ page, server }) => {
  // Playwright's own calls count as gestures, so the test stops the audio as the browser would.
  await page.addInitScript(() => {
    const construct = Audio => (window.audio = new Audio());
    window.AudioContext = new Proxy(AudioContext, { construct });
  });
  await watchAnaRide(page, server);

  await page.evaluate(() => window.audio.suspend());
  await expect(page.getByText('Sound is blocked')).toBeVisible();
  await button(page, 'Turn on').click();

  await expect(page.getByText('Sound on')).toBeVisible();
});
