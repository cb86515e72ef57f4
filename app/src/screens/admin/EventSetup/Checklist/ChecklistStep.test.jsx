import { screen } from '@testing-library/react-native';
import { openSetup } from '../../../../../test/openSetup.js';
import { press, sampleEvent } from '../../../../../test/organizer.js';
import { sampleChecklist, sampleLayout } from '../../../../../test/setupSamples.js';

const MISSING = { isDone: false, count: 0 };

test('the main button leads to the first missing step', async () => {
  await openSetup({
    getLayout: sampleLayout({ course: null }),
    getChecklist: sampleChecklist({ course: MISSING, responders: MISSING }),
  });
  await screen.findByText('2 steps left before you can arm');

  await press('Import the course');

  expect(await screen.findByRole('button', { name: 'Import GPX' })).toBeVisible();
});

test('a complete event is armed from the checklist', async () => {
  const { backend } = await openSetup({ armEvent: sampleEvent({ status: 'armed' }) });

  await press('Arm event');

  expect(backend.bodiesOf('armEvent')).toHaveLength(1);
});

test('fewer than 200 participants is noted and does not hold up arming', async () => {
  await openSetup({
    getChecklist: sampleChecklist({ roster: { count: 150 }, field_size: MISSING }),
  });

  expect(await screen.findByText(/150 participants · Fewer than the usual 200/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Arm event' })).toBeEnabled();
});

test("minors who lack a guardian's consent are pointed out", async () => {
  await openSetup({ getChecklist: sampleChecklist({ guardians: { isDone: false, count: 3 } }) });

  expect(await screen.findByText(/^3 minors are not tracked/)).toBeVisible();
});

test('a finish that the course never reaches is pointed out', async () => {
  const warnings = [{ kind: 'finish_off_course', checkpointName: 'Stadium', zoneLabel: null }];
  await openSetup({ getLayout: sampleLayout({ warnings }) });

  expect(await screen.findByText('The course never reaches Stadium')).toBeVisible();
});
