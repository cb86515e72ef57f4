// Records in the contract's shapes, for the in-memory backend. `now` is in epoch milliseconds.
import { HOUR_MS, MINUTE_MS } from '@lanterne/shared/constants';

export const iso = ms => new Date(ms).toISOString();
const idOf = number => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const [EVENT_ID, PARTICIPANT_ID, RESPONDER_ID, ALERT_ID] = [1, 2, 3, 4].map(idOf);

/** 07:00 in Seoul, so tracking opens at 06:30 and ends at 15:00. */
export const SAMPLE_START = Date.parse('2031-05-04T07:00:00+09:00');

export const sampleWindow = (startAt = SAMPLE_START, endAt = startAt + 8 * HOUR_MS) => ({
  opensAt: iso(startAt - 30 * MINUTE_MS),
  startAt: iso(startAt),
  endAt: iso(endAt),
  utcOffsets: [{ from: iso(0), minutes: 540 }],
});

export const sampleRecords = () => ({
  window: sampleWindow(),
  event: {
    id: EVENT_ID,
    code: 'K7M4QX',
    name: 'Larch Valley Gran Fondo',
    sport: 'road_cycling',
    status: 'armed',
    timeZone: 'Asia/Seoul',
    trackingLeadMin: 30,
    stopThresholdSec: 300,
    keepPositionsDays: 30,
    hqPhone: '010-5550-0100',
    emergencyPhone: '119',
  },
  participant: {
    id: PARTICIPANT_ID,
    eventId: EVENT_ID,
    bib: '101',
    name: 'Min Lee',
    group: 'M 30–39',
    state: 'registered',
    isMinor: false,
    guardianConsent: false,
    consentAt: null,
    guardian: null,
  },
  ride: {
    version: 1,
    state: 'registered',
    consent: 'needed',
    distanceM: 0,
    prompt: null,
    alert: null,
  },
  responder: {
    id: RESPONDER_ID,
    eventId: EVENT_ID,
    version: 1,
    name: 'Moto 1',
    role: 'medic',
    phone: '',
    available: false,
    alertId: null,
    lat: null,
    lon: null,
    lastFixAt: null,
  },
  assignment: null,
  isOver: false,
  layout: { course: null, checkpoints: [], staffPosts: [], dangerZones: [], warnings: [] },
  fixes: [],
});

export const sampleAlert = (now, changes) => ({
  id: ALERT_ID,
  eventId: EVENT_ID,
  participantId: PARTICIPANT_ID,
  version: 1,
  kind: 'stopped',
  status: 'open',
  openedAt: iso(now),
  soundedAt: iso(now),
  isSounding: true,
  seenAt: null,
  lat: 37.52,
  lon: 127.64,
  fixAt: iso(now),
  stillSince: iso(now - 6 * MINUTE_MS),
  placeName: 'Sawmill aid',
  placeDistanceM: 300,
  courseM: 58_400,
  wasNearCourse: true,
  dangerZone: null,
  reassurance: null,
  responderId: null,
  staffPostId: null,
  assigneeName: null,
  dispatchedAt: null,
  acceptedAt: null,
  arrivedAt: null,
  closedAt: null,
  outcome: null,
  note: '',
  participant: {
    bib: '101',
    name: 'Min Lee',
    group: 'M 30–39',
    phone: '010-5550-0101',
    isMinor: false,
    guardian: null,
  },
  ...changes,
});
