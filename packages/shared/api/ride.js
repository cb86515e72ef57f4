// The calls of a participant's phone.
import { z } from 'zod';
import {
  ALERT_KINDS,
  GUARDIAN_DECISIONS,
  MAX_BUFFERED_FIXES,
  PARTICIPANT_STATES,
  PHONE_PROBLEMS,
} from '../constants/index.js';
import { alert } from './alerts.js';
import { eventBrief } from './events.js';
import { id, lat, lon, requiredText, time, utcOffsets, version } from './fields.js';
import { participant } from './participants.js';

// A speed or a charge that makes no sense is unknown. It does not cost the position.
const speedMps = z.number().min(0).max(1000).nullable().catch(null);
const battery = z.number().min(0).max(1).nullable().catch(null);

export const fix = z.object({
  seq: z.int().min(0).max(2_000_000_000),
  t: time,
  lat,
  lon,
  accuracyM: z.number().min(0),
  speedMps,
  battery,
});

/** All that a pocketed phone needs. Uploads, their refusals, the socket and push all carry it. */
export const ride = z.object({
  version,
  state: z.enum(PARTICIPANT_STATES),
  consent: z.enum(['given', 'needed', 'declined', 'guardian_needed']),
  distanceM: z.number(),
  prompt: z.object({ id: z.int(), deadlineAt: time }).nullable(),
  alert: z
    .object({
      id,
      kind: z.enum(ALERT_KINDS),
      stage: z.enum(['sent', 'seen', 'coming', 'arrived']),
      responderName: z.string().nullable(),
      isReassured: z.boolean(),
      /** What a late "I'm OK" sends to be shown on this alert. */
      promptId: z.int(),
    })
    .nullable(),
  window: z.object({ opensAt: time, startAt: time, endAt: time, utcOffsets }),
  serverTime: time,
});

/** A participant as their own phone sees them. */
export const participantSelf = participant
  .pick({
    id: true,
    eventId: true,
    bib: true,
    name: true,
    group: true,
    state: true,
    isMinor: true,
    guardianConsent: true,
    consentAt: true,
  })
  .extend({
    guardian: z
      .object({ decision: z.enum(GUARDIAN_DECISIONS), name: z.string(), at: time })
      .nullable(),
  });

export const rideSnapshot = z.object({
  participant: participantSelf,
  event: eventBrief,
  nextSeq: z.int(),
  ride,
  serverTime: time,
});

const ownAlert = alert
  .pick({
    id: true,
    participantId: true,
    kind: true,
    status: true,
    openedAt: true,
    lat: true,
    lon: true,
    placeName: true,
  })
  .extend({ ride });

const phoneCall = (path, fields, reply = ride) => ({
  method: 'POST',
  path,
  roles: ['participant'],
  body: z.object(fields),
  reply,
  isRepeatable: true,
});

export const rideRoutes = {
  getRide: { method: 'GET', path: '/ride', roles: ['participant'], reply: rideSnapshot },
  /**
   * A 2xx answers for the whole batch: each fix is stored, a repeat, or dropped and counted.
   * 409 TRACKING_CLOSED and 403 CONSENT_REQUIRED carry `ride` too.
   */
  uploadFixes: phoneCall(
    '/fixes',
    {
      // Each is checked against `fix` by itself, so that a bad one cannot block its batch.
      fixes: z
        .array(z.unknown())
        .max(MAX_BUFFERED_FIXES, `Send at most ${MAX_BUFFERED_FIXES} fixes at once`),
      /** Newer fixes wait on the phone, so this batch's last is not where they are now. */
      hasMore: z.boolean().optional(),
    },
    ride.extend({ dropped: z.int() }),
  ),
  /** With `promptId`, the answer clears that stop check and no later one. */
  answerOk: phoneCall('/participants/:id/ok', { promptId: z.int().optional() }),
  /** `t` is when the position was taken. A `requestId` that was already heard changes nothing. */
  requestHelp: phoneCall(
    '/alerts/help',
    {
      // A call for help gets through whatever is wrong with its position.
      lat: lat.optional().catch(undefined),
      lon: lon.optional().catch(undefined),
      t: time.optional().catch(undefined),
      requestId: requiredText(64).optional(),
    },
    ownAlert,
  ),
  retractHelp: phoneCall('/alerts/help/mistake', {}),
  leaveEvent: phoneCall('/participants/:id/leave', {}),
  /** The readiness check. A `location` problem while tracking opens `signal_lost` at once. */
  reportPhone: phoneCall('/participants/:id/phone', {
    problems: z.array(z.enum(PHONE_PROBLEMS)).max(PHONE_PROBLEMS.length),
    battery,
  }),
};
