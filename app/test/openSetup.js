import { openAsOrganizer, ORGANIZER, press, sampleEvent } from './organizer.js';
import { sampleChecklist, sampleLayout } from './setupSamples.js';
import { createStandIns } from './standIns.js';

/** Opens the app as an administrator. Each of `replies` is a route's standing answer. */
export async function openEvents(replies) {
  const standIns = createStandIns();
  const { backend, phone } = standIns;
  for (const [name, reply] of Object.entries({
    listTimeZones: ['Asia/Seoul', 'Europe/Paris'],
    ...replies,
  })) {
    backend.answer(name, () => reply);
  }
  await openAsOrganizer(phone);
  return standIns;
}

export const repliesFor = event => ({
  listEvents: [event],
  getEvent: event,
  updateEvent: event,
  getLayout: sampleLayout(),
  getChecklist: sampleChecklist(),
  listEventAdmins: [ORGANIZER],
  listParticipants: [],
  listResponders: [],
  listAlerts: [],
});

/** Opens the sample event's Setup, at the named step or else at the checklist. */
export async function openSetup({ step, event, ...replies } = {}) {
  const standIns = await openEvents({ ...repliesFor(sampleEvent(event)), ...replies });
  await press(/Larch Valley/);
  await press('Setup');
  if (step) await press(step);
  return standIns;
}
