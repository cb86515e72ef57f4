// A participant as HQ sees them, and what HQ can do with one during the event.
import { z } from 'zod';
import {
  GUARDIAN_BASES,
  GUARDIAN_DECISIONS,
  MAX_PARTICIPANTS,
  PARTICIPANT_STATES,
  PHONE_PROBLEMS,
} from '../constants/index.js';
import { id, lat, lon, note, requiredText, time, version } from './fields.js';

/** The fields that an upload can change. */
export const participantLive = z.object({
  id,
  version,
  state: z.enum(PARTICIPANT_STATES),
  lat: lat.nullable(),
  lon: lon.nullable(),
  accuracyM: z.number().nullable(),
  speedMps: z.number().nullable(),
  battery: z.number().nullable(),
  lastFixAt: time.nullable(),
  /** The phone's last upload, with or without a fix in it. */
  lastContactAt: time.nullable(),
  /** Progress since the start, over all laps. */
  distanceM: z.number(),
  /** Where they are on the course line, and how far from it. */
  courseM: z.number().nullable(),
  offCourseM: z.number().nullable(),
  hasSetOff: z.boolean(),
  stillSince: time.nullable(),
  aidStay: z.object({ name: z.string(), since: time }).nullable(),
});

export const participant = participantLive.extend({
  eventId: id,
  bib: z.string(),
  name: z.string(),
  group: z.string(),
  phone: z.string(),
  isMinor: z.boolean(),
  guardianConsent: z.boolean(),
  /** The newest guardian record. */
  guardian: z
    .object({
      decision: z.enum(GUARDIAN_DECISIONS),
      name: z.string(),
      phone: z.string(),
      relationship: z.string(),
      basis: z.enum(GUARDIAN_BASES),
      guardianBib: z.string().nullable(),
      at: time,
    })
    .nullable(),
  guardianAskedAt: time.nullable(),
  consentAt: time.nullable(),
  declinedAt: time.nullable(),
  deviceId: z.string().nullish(),
  signedInAt: time.nullable(),
  /** When another phone took the bib over. */
  phoneChangedAt: time.nullable(),
  /** The bib's phone has sent a fix, so any other is refused until HQ releases the bib. */
  isBibLocked: z.boolean(),
  phoneProblems: z.array(z.enum(PHONE_PROBLEMS)),
  droppedFixes: z.int(),
  promptDeadlineAt: time.nullable(),
  /** Why someone who may be on the course is not being tracked. Their next fix clears it. */
  untracked: z.enum(['consent_ended', 'phone_released', 'reopened']).nullable(),
  /** They consented at some time, so the roll call must account for them. */
  hasEverConsented: z.boolean(),
  isNonStarter: z.boolean(),
  accountedFor: z.object({ note: z.string(), by: z.string(), at: time }).nullable(),
  positionsDeletedAt: time.nullable(),
});

const storedFix = z.object({
  seq: z.int(),
  t: time,
  lat,
  lon,
  accuracyM: z.number(),
  speedMps: z.number().nullable(),
  battery: z.number().nullable(),
});

const participantIds = z.array(id).min(1).max(MAX_PARTICIPANTS);
const roles = ['admin'];

export const participantRoutes = {
  listParticipants: {
    method: 'GET',
    path: '/events/:id/participants',
    roles,
    reply: z.array(participant),
  },
  listFixes: { method: 'GET', path: '/participants/:id/fixes', roles, reply: z.array(storedFix) },
  getTrail: {
    method: 'GET',
    path: '/participants/:id/trail',
    roles,
    reply: z.object({
      /** The 30 minutes up to the newest fix, as an encoded polyline. */
      polyline: z.string(),
      placeName: z.string().nullable(),
      placeDistanceM: z.number().nullable(),
    }),
  },
  markParticipant: {
    method: 'POST',
    path: '/participants/:id/mark',
    roles,
    body: z.object({ as: z.enum(['finished', 'withdrawn', 'undone']) }),
    reply: participant,
    isRepeatable: true,
  },
  releaseBib: { method: 'POST', path: '/participants/:id/release', roles, reply: participant },
  markNonStarters: {
    method: 'POST',
    path: '/events/:id/non-starters',
    roles,
    body: z.object({ participantIds, note: note.optional() }),
    /** Those who were marked. Anyone who set off, asked for help or has help coming is left alone. */
    reply: z.array(participant),
    isRepeatable: true,
  },
  accountFor: {
    method: 'POST',
    path: '/events/:id/accounted-for',
    roles,
    /** A null note puts them back on the list. */
    body: z.object({ participantIds, note: requiredText(1000).nullable() }),
    reply: z.array(participant),
    isRepeatable: true,
  },
};
