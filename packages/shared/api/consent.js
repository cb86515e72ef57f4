import { z } from 'zod';
import { GUARDIAN_BASES, GUARDIAN_DECISIONS } from '../constants/index.js';
import { optionalText, phone, requiredText, time } from './fields.js';
import { participant } from './participants.js';
import { participantSelf, ride } from './ride.js';

const HQ = ['admin'];
const PHONE = ['participant'];
const ownRecord = participantSelf.extend({ ride });

/** Which text the person read before they agreed. */
const wordingVersion = optionalText(60).optional();

const guardianDetails = z.object({
  name: requiredText(120),
  phone: phone.min(1, 'Fill this in'),
  relationship: requiredText(60),
  basis: z.enum(GUARDIAN_BASES, 'Choose one'),
  guardianBib: optionalText(20).optional(),
});

const consentRecord = z.object({
  id: z.int(),
  at: time,
  type: z.enum([
    ...GUARDIAN_DECISIONS,
    'agreed',
    'confirmed',
    'declined',
    'marked_minor',
    'marked_adult',
    'link_made',
    'link_replaced',
    'deletion_asked',
    'positions_deleted',
  ]),
  method: z.enum(['signed_form', 'roster_file', 'guardian_link', 'organizer', 'app', 'automatic']),
  /** An administrator's email. Null for what people did themselves. */
  recordedBy: z.string().nullable(),
  wordingVersion: z.string().nullable(),
  guardian: participant.shape.guardian.unwrap().omit({ decision: true, at: true }).nullable(),
});

/** The address that links start with. Behind a proxy, only the caller knows it. */
const serverUrl = z.url({ protocol: /^https?$/ }).max(200);

// The guardian's page checks its own fields, so that it can show them again with what is wrong.
const typed = z.string().catch('');

export const consentRoutes = {
  giveConsent: {
    method: 'POST',
    path: '/participants/:id/consent',
    roles: PHONE,
    body: z.object({ guardianConfirmed: z.boolean().optional(), wordingVersion }),
    reply: ownRecord,
    isRepeatable: true,
  },
  declineConsent: {
    method: 'POST',
    path: '/participants/:id/decline',
    roles: PHONE,
    reply: ownRecord,
    isRepeatable: true,
  },
  /** A signed form. After a refusal or withdrawal it is 409 GUARDIAN_SAID_NO, unless `isSignedSince`. */
  recordGuardianConsent: {
    method: 'POST',
    path: '/participants/:id/guardian-consent',
    roles: HQ,
    body: guardianDetails.extend({ wordingVersion, isSignedSince: z.boolean().optional() }),
    reply: participant,
  },
  /** Closes the guardian's links too. */
  withdrawGuardianConsent: {
    method: 'POST',
    path: '/participants/:id/guardian-consent/withdraw',
    roles: HQ,
    reply: participant,
  },
  /** Closes any earlier links. The server keeps only a hash, so this is the one time it is shown. */
  createGuardianLink: {
    method: 'POST',
    path: '/participants/:id/guardian-link',
    roles: HQ,
    body: z.object({ serverUrl }),
    reply: z.object({ url: z.string(), message: z.string(), expiresAt: time }),
  },
  /**
   * A link for each minor whose guardian has not been asked or, with `includeAsked`, has not
   * answered. Earlier links keep working.
   */
  createMissingGuardianLinks: {
    method: 'POST',
    path: '/events/:id/guardian-links',
    roles: HQ,
    body: z.object({ serverUrl, includeAsked: z.boolean().optional() }),
    /** The links as a file for a mail merge, and as a page of slips to print. */
    reply: z.object({ count: z.int(), csv: z.string(), slips: z.string() }),
  },
  showGuardianPage: { method: 'GET', path: '/guardian/:token', text: 'text/html' },
  answerGuardianPage: {
    method: 'POST',
    path: '/guardian/:token',
    form: true,
    body: z.object({
      answer: z.enum(['agree', 'refuse', 'withdraw', 'delete']).nullable().catch(null),
      name: typed,
      phone: typed,
      relationship: typed,
      basis: typed,
      guardianBib: typed,
    }),
    text: 'text/html',
  },
  /** Newest first. */
  listConsentRecords: {
    method: 'GET',
    path: '/participants/:id/consent-records',
    roles: HQ,
    reply: z.array(consentRecord),
  },
  exportConsentRecords: {
    method: 'GET',
    path: '/events/:id/consent-records',
    roles: HQ,
    text: 'text/csv',
  },
  /**
   * While their event is not over, this ends their consent too. `isHeldBack` means that an alert or
   * a stop check is open: it all happens by itself once that is settled.
   */
  deletePositions: {
    method: 'DELETE',
    path: '/participants/:id/fixes',
    roles: [...HQ, ...PHONE],
    reply: z.object({ isHeldBack: z.boolean() }),
  },
};
