import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { iso, SAMPLE_START, sampleRecords } from '../../dev/standIns/records.js';
import { renderApp } from './renderApp.jsx';
import { createStandIns } from './standIns.js';

export const ORGANIZER = { id: randomUUID(), email: 'director@example.org' };

/** The sample event as its organizer sees it: 4 May 2031 in Seoul, from 07:00 to 15:00. */
export const sampleEvent = changes => ({
  ...sampleRecords().event,
  ...sampleRecords().window,
  status: 'draft',
  version: 1,
  laps: 1,
  ageOfMajority: 18,
  smsTemplate: null,
  serverTime: iso(SAMPLE_START),
  participantCount: 0,
  unclosedAlertCount: 0,
  ...changes,
});

/** Someone just put on the sample event's roster, as HQ sees them. */
export const sampleEntrant = changes => ({
  ...sampleRecords().participant,
  id: randomUUID(),
  version: 1,
  phone: '010-5550-0101',
  lat: null,
  lon: null,
  accuracyM: null,
  speedMps: null,
  battery: null,
  lastFixAt: null,
  lastContactAt: null,
  distanceM: 0,
  courseM: null,
  offCourseM: null,
  hasSetOff: false,
  stillSince: null,
  aidStay: null,
  guardianAskedAt: null,
  declinedAt: null,
  signedInAt: null,
  phoneChangedAt: null,
  isBibLocked: false,
  phoneProblems: [],
  droppedFixes: 0,
  promptDeadlineAt: null,
  untracked: null,
  hasEverConsented: false,
  isNonStarter: false,
  accountedFor: null,
  positionsDeletedAt: null,
  ...changes,
});

/** Presses the last control of that name, which is the one in the topmost sheet. */
export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(controls.at(-1)));
}

/** Has the backend answer an administrator's reads of the sample event. */
export function answerAsHq({ backend, clock }, { participants = [], alerts = [] }) {
  const event = () =>
    sampleEvent({
      ...backend.records.event,
      ...backend.records.window,
      status: 'live',
      serverTime: iso(clock.now()),
      participantCount: participants.length,
    });
  backend.answer('listEvents', () => [event()]);
  backend.answer('getEvent', event);
  backend.answer('listParticipants', () => participants);
  backend.answer('listAlerts', () => alerts);
  backend.answer('listResponders', () => []);
}

export async function openAsOrganizer(phone) {
  // The tabs and lists redraw on timers, which would otherwise fire between a test's steps.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  const { session } = await renderApp(phone);
  await act(() => session.set({ role: 'admin', token: 'stand-in', admin: ORGANIZER }));
}

/**
 * Opens a section of the sample event on an organizer's phone. The backend answers with the given
 * `participants` and `alerts`. The other options are those of createStandIns.
 */
export async function openSection(section, { participants, alerts, ...options } = {}) {
  const standIns = createStandIns(options);
  const { backend, phone } = standIns;
  answerAsHq(standIns, { participants, alerts });

  await openAsOrganizer(phone);
  await press(new RegExp(backend.records.event.name));
  await press(new RegExp(`^${section}($|,)`));
  return standIns;
}
