import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { ADMIN_LOGIN } from '../../dev/logins.js';
import { createTestEvent, TEST_COURSE_GPX } from '../../dev/testEvent.js';
import { openHq, seriousAxeFindings, test } from './fixtures.js';
import { openSetup } from './setupSteps.js';
import { button, chooseFile, download } from './steps.js';

const ROSTER = 'bib,name,group,phone,minor\n101,Min Lee,Open,,no\n102,Ana Ruiz,Open,,no';

const tab = (page, name) => page.getByRole('tab', { name });

/** Signs in as a new administrator, who has nothing yet, and creates an event with a course. */
async function createFirstEvent(page, server) {
  const login = { ...ADMIN_LOGIN, email: `${randomUUID()}@example.org` };
  const admin = await server.addAdmin(login);
  await openHq(page, server, '/', login);
  await expect(page.getByText('Your first event')).toBeVisible();

  await button(page, 'New event').click();
  await page.getByLabel('Event name').fill('Larch Valley Ten');
  await button(page, /^Sport/).click();
  await page.getByRole('radio', { name: 'Road cycling' }).click();
  await page.getByLabel('Start date').fill('2091-05-06');
  await page.getByLabel('Start time').fill('07:00');
  await button(page, /^Time zone/).click();
  await page.getByRole('searchbox').fill('seoul');
  await page.getByRole('radio', { name: 'Asia/Seoul' }).click();
  await button(page, 'Create event').click();

  await button(page, 'Import the course').click();
  await chooseFile(page, 'Import GPX', 'course.gpx', TEST_COURSE_GPX);
  await expect(button(page, 'Replace GPX')).toBeVisible();
  return admin;
}

test('acceptance 1: a new event with a GPX course and a finish draws, shows its length and is a draft', async ({
  page,
  server,
}) => {
  const admin = await createFirstEvent(page, server);

  await tab(page, 'Map').click();
  await button(page, 'Add checkpoint').click();
  await page.getByRole('radio', { name: 'Finish' }).click();
  await page.getByLabel('At kilometre').fill('10');
  await button(page, 'Save').click();
  await expect(button(page, /^Finish.*km\s10\.0/)).toBeVisible();
  await tab(page, 'Course').click();

  await expect(page.getByLabel('Course map').getByText('5 km')).toBeVisible();
  await expect(page.getByText('10.0', { exact: true })).toBeVisible();
  await expect(page.getByText('Setup · Draft')).toBeVisible();
  const [{ id, status }] = await admin.call('listEvents');
  expect(status).toBe('draft');
  expect((await admin.call('getLayout', { id })).checkpoints).toMatchObject([{ kind: 'finish' }]);
});

test('a new administrator gets from two files to an armed event and its SMS', async ({
  page,
  server,
}) => {
  const admin = await createFirstEvent(page, server);
  await button(page, 'Add start and finish').click();
  await expect(page.getByText('The start and finish are on the map.')).toBeVisible();
  await tab(page, 'Checklist').click();

  await button(page, 'Import the roster').click();
  await chooseFile(page, 'Import CSV', 'entries.csv', ROSTER);
  await button(page, 'Done').click();
  await button(page, 'Setup').click();

  await button(page, 'Add responders').click();
  await button(page, 'Add responder').click();
  await page.getByLabel('Name', { exact: true }).fill('Moto 1');
  await button(page, 'Save').click();
  await button(page, 'Next: Checklist').click();

  await button(page, 'Arm event').click();
  await button(page, 'Get the SMS text').click();
  const { text: sms } = await download(page, 'Download');

  const [event] = await admin.call('listEvents');
  expect(event).toMatchObject({
    status: 'armed',
    participantCount: 2,
    startAt: '2091-05-05T22:00:00.000Z',
  });
  expect(sms).toContain(`lanterne://join/${event.code}`);
  expect(sms).toContain('Tracking starts Sun 6 May, 06:30');
});

test('a failed import names its cause and leaves the old course whole', async ({
  page,
  server,
}) => {
  const event = await openSetup(page, server, 'course');
  const before = await event.call('getLayout');

  await chooseFile(page, 'Replace GPX', 'empty.gpx', '<gpx version="1.1"></gpx>');

  await expect(page.getByRole('alert')).toContainText('No track found');
  await expect(page.getByText('10.0', { exact: true })).toBeVisible();
  expect(await event.call('getLayout')).toEqual(before);
});

test('the open step survives a reload', async ({ page, server }) => {
  await openSetup(page, server, 'checklist');
  await tab(page, 'SMS').click();
  await expect(page).toHaveURL(/step=sms/);

  await page.reload();

  await expect(page.getByLabel('Message template')).toBeVisible();
});

test("the browser's Back returns to the step before", async ({ page, server }) => {
  await openSetup(page, server, 'checklist');
  await tab(page, 'Course').click();
  await tab(page, 'SMS').click();
  await expect(page).toHaveURL(/step=sms/);

  await page.goBack();

  await expect(button(page, 'Replace GPX')).toBeVisible();
});

test('deleting a live event says what follows, and then returns to the list', async ({
  page,
  server,
}) => {
  const event = await createTestEvent(server, { name: 'Doomed Ten' });
  await (await event.addRider()).upload();
  await openHq(page, server, `/events/${event.id}/setup?step=details`);

  await button(page, 'Delete event').press('Enter');
  await expect(page.getByRole('dialog')).toContainText('nobody on the course is watched');
  await button(page, 'Delete for good').click();

  await expect(button(page, 'New event')).toBeVisible();
  await expect(page.getByText('Doomed Ten')).toHaveCount(0);
});

for (const [step, landmark] of Object.entries({
  checklist: 'Import the roster',
  details: 'Add administrator',
  course: 'Replace GPX',
  places: 'Add checkpoint',
  responders: 'Add responder',
  sms: 'Download',
})) {
  test(`the ${step} step has no serious accessibility findings`, async ({ page, server }) => {
    await openSetup(page, server, step);
    await expect(button(page, landmark)).toBeVisible();

    expect(await seriousAxeFindings(page)).toEqual([]);
  });
}

test('the list of events has no serious accessibility findings', async ({ page, server }) => {
  const event = await createTestEvent(server);
  await (await event.addRider()).fallAt(1000);
  await openHq(page, server);
  await expect(page.getByText('1 open alert').first()).toBeVisible();

  expect(await seriousAxeFindings(page)).toEqual([]);
});
