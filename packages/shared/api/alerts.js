import { z } from 'zod';
import { ALERT_KINDS, ALERT_STATUSES, OUTCOMES, RESPONDER_ROLES } from '../constants/index.js';
import { id, lat, lon, note, time, version } from './fields.js';

export const alert = z.object({
  id,
  eventId: id,
  participantId: id,
  version,
  kind: z.enum(ALERT_KINDS),
  status: z.enum(ALERT_STATUSES),
  openedAt: time,
  /** When it last called for attention. It sounds at HQ for as long as `isSounding`. */
  soundedAt: time,
  isSounding: z.boolean(),
  seenAt: time.nullable(),
  lat: lat.nullable(),
  lon: lon.nullable(),
  fixAt: time.nullable(),
  stillSince: time.nullable(),
  placeName: z.string().nullable(),
  placeDistanceM: z.number().nullable(),
  courseM: z.number().nullable(),
  wasNearCourse: z.boolean(),
  dangerZone: z.object({ label: z.string(), note: z.string() }).nullable(),
  /** A sign that they are well, which came after the alert opened. A person still closes it. */
  reassurance: z.object({ by: z.enum(['tap', 'moving', 'mistake']), at: time }).nullable(),
  responderId: id.nullable(),
  staffPostId: id.nullable(),
  assigneeName: z.string().nullable(),
  dispatchedAt: time.nullable(),
  acceptedAt: time.nullable(),
  arrivedAt: time.nullable(),
  closedAt: time.nullable(),
  outcome: z.enum(OUTCOMES).nullable(),
  note: z.string(),
  participant: z.object({
    bib: z.string(),
    name: z.string(),
    group: z.string(),
    phone: z.string(),
    isMinor: z.boolean(),
    guardian: z.object({ name: z.string(), phone: z.string() }).nullable(),
  }),
});

const candidate = z.object({
  type: z.enum(['responder', 'post']),
  id,
  name: z.string(),
  distanceM: z.number().nullable(),
  role: z.enum(RESPONDER_ROLES).optional(),
  phone: z.string().optional(),
  available: z.boolean().optional(),
  alertId: id.nullable().optional(),
  lastFixAt: time.nullable().optional(),
});

const timelineEntry = z.object({
  at: time,
  type: z.enum([
    'stopped_moving',
    'prompted',
    'opened',
    'raised',
    'reassured',
    'seen',
    'dispatched',
    'not_accepted',
    'accepted',
    'declined',
    'stood_down',
    'arrived',
    'not_found',
    'resolved',
    'false_alarm',
    'signal_returned',
  ]),
  /** Who did it: an administrator's email or a responder's name. Null for the rules or the rider. */
  actor: z.string().nullable(),
  /** The responder or post that the step is about. */
  assigneeName: z.string().nullable(),
  /** The kind (opened, raised), the sign (reassured) or the outcome (resolved). */
  detail: z.string().nullable(),
  note: z.string(),
});

const HQ = ['admin'];
const HQ_OR_RESPONDER = ['admin', 'responder'];

/**
 * `dispatchedAt` is the alert's, as the caller last saw it (null for an open alert). When it is
 * given and someone else has acted since, the step is refused with ALERT_CHANGED.
 */
const step = (name, roles, fields) => ({
  method: 'POST',
  path: `/alerts/:id/${name}`,
  roles,
  body: z.object({ dispatchedAt: time.nullable().optional(), note: note.optional(), ...fields }),
  reply: alert,
});

export const alertRoutes = {
  listAlerts: { method: 'GET', path: '/events/:id/alerts', roles: HQ, reply: z.array(alert) },
  getAlert: {
    method: 'GET',
    path: '/alerts/:id',
    roles: HQ,
    reply: alert.extend({
      /** The three nearest available responders or, with none, staff posts. */
      nearest: z.array(candidate),
      others: z.array(candidate),
      timeline: z.array(timelineEntry),
      leadingGuardian: z
        .object({
          bib: z.string(),
          name: z.string(),
          distanceM: z.number().nullable(),
          lastFixAt: time.nullable(),
        })
        .nullable(),
    }),
  },
  raiseAlert: {
    method: 'POST',
    path: '/participants/:id/alerts',
    roles: HQ,
    body: z.object({ kind: z.enum(['stopped', 'help']), note: note.optional() }),
    reply: alert,
  },
  markAlertsSeen: {
    method: 'POST',
    path: '/events/:id/alerts/seen',
    roles: HQ,
    /** An alert that has sounded again since the given `soundedAt` keeps sounding. */
    body: z.object({
      alerts: z
        .array(z.object({ id, soundedAt: time }))
        .min(1)
        .max(2000),
    }),
    reply: z.array(alert),
    isRepeatable: true,
  },
  /** Give a responder or a post. Reassigning needs the `dispatchedAt` that it replaces. */
  dispatchAlert: step('dispatch', HQ, { responderId: id.optional(), staffPostId: id.optional() }),
  standDownAlert: step('stand-down', HQ),
  /** With `soundedAt`, it is refused if the alert has sounded again since then. */
  markFalseAlarm: step('false-alarm', HQ, { soundedAt: time.optional() }),
  acceptAlert: step('accept', HQ_OR_RESPONDER),
  declineAlert: step('decline', HQ_OR_RESPONDER),
  markArrived: step('arrived', HQ_OR_RESPONDER),
  markNotFound: step('not-found', HQ_OR_RESPONDER),
  resolveAlert: step('resolve', HQ_OR_RESPONDER, {
    outcome: z.enum(OUTCOMES, 'Choose an outcome'),
  }),
};
