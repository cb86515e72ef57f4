import { expect } from '@playwright/test';
import { createGuardianLink } from '../../dev/guardianLink.js';
import { createTestEvent } from '../../dev/testEvent.js';
import { seriousAxeFindings, test } from './fixtures.js';

test.use({ viewport: { width: 360, height: 640 } });

async function openLink(page, server, name = 'Min Lee') {
  const event = await createTestEvent(server);
  const minor = await event.register({ name, isMinor: true });
  const link = await createGuardianLink(server, minor);
  await page.goto(link.url);
  return { event, link, recorded: async () => (await event.find(minor)).guardian };
}

const agree = page => page.getByRole('button', { name: 'I agree' }).click();

async function fillIn(page) {
  await page.getByLabel('Your full name').fill('이하나');
  await page.getByLabel('Your phone').fill('010-5550-0202');
  await page.getByLabel('You are their').fill('Mother');
}

test.describe('with scripts off', () => {
  test.use({ javaScriptEnabled: false });

  test('a guardian agrees', async ({ page, server }) => {
    const { recorded } = await openLink(page, server);
    await fillIn(page);
    await agree(page);
    await expect(page.getByRole('heading', { name: 'Consent is given' })).toBeVisible();
    expect(await recorded()).toMatchObject({ decision: 'given', name: '이하나' });
  });

  test('a guardian refuses', async ({ page, server }) => {
    const { recorded } = await openLink(page, server);
    await page.getByLabel('Your full name').fill('Hana Lee');
    await page.getByRole('button', { name: 'I do not agree' }).click();
    await expect(page.getByText('Min Lee is not tracked.')).toBeVisible();
    expect((await recorded()).decision).toBe('refused');
  });

  test('a guardian comes back to withdraw', async ({ page, server }) => {
    const { link, recorded } = await openLink(page, server);
    await link.send('agree');
    await page.reload();
    await page.getByText('Withdraw consent').click();
    await page.getByRole('button', { name: 'Yes, stop tracking' }).click();
    await expect(page.getByRole('heading', { name: 'Consent is withdrawn' })).toBeVisible();
    expect((await recorded()).decision).toBe('withdrawn');
  });

  test('a guardian who leads the child gives their own bib', async ({ page, server }) => {
    const { event, recorded } = await openLink(page, server);
    const { bib } = await event.register({ name: '이하나' });
    await fillIn(page);
    await page.getByLabel('leads them').check();
    await page.getByLabel('Your bib').fill(bib);
    await agree(page);
    await expect.poll(recorded).toMatchObject({ basis: 'led_by_guardian', guardianBib: bib });
  });
});

test('a mistake is shown beside its field, and nothing typed is lost', async ({ page, server }) => {
  await openLink(page, server);
  await fillIn(page);
  await page.getByLabel('Your phone').fill('soon');
  await agree(page);
  await expect(page.getByText('Enter a phone number')).toBeInViewport();
  await expect(page.getByLabel('Your full name')).toHaveValue('이하나');
});

test('the Enter key in a field is not an answer', async ({ page, server }) => {
  await openLink(page, server);
  await fillIn(page);
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'I do not agree' }).click();
  await expect(page.getByRole('heading', { name: 'Consent is refused' })).toBeVisible();
});

test('a long name fits a small phone', async ({ page, server }) => {
  await openLink(page, server, 'Maximiliana Wolfeschlegelsteinhausenbergerdorff');
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
});

const afterAnswering = answer => (page, link) => link.send(answer).then(() => page.reload());

for (const [name, steps] of Object.entries({
  'the form': [],
  'a form with mistakes': [agree, page => page.getByRole('alert').waitFor()],
  'a given consent': [afterAnswering('agree')],
  'a withdrawn consent': [afterAnswering('agree'), afterAnswering('withdraw')],
  'a broken link': [(page, link) => page.goto(link.url.slice(0, -1))],
})) {
  test(`${name} has no serious accessibility findings`, async ({ page, server }) => {
    const { link } = await openLink(page, server);
    for (const step of steps) await step(page, link);

    expect(await seriousAxeFindings(page)).toEqual([]);
  });
}
