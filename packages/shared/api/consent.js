import { z } from 'zod';
import { GUARDIAN_BASES } from '../constants/index.js';
import { optionalText, phone, requiredText, time } from './fields.js';
import { participant } from './participants.js';
import { participantSelf, ride } from './ride.js';

const HQ = ['admin'];
const PHONE = ['participant'];
const ownRecord = participantSelf.extend({ ride });

export const consentRoutes = {
  giveConsent: {
    method: 'POST',
    path: '/participants/:id/consent',
    roles: PHONE,
    body: z.object({ guardianConfirmed: z.boolean().optional() }),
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
  recordGuardianConsent: {
    method: 'POST',
    path: '/participants/:id/guardian-consent',
    roles: HQ,
    body: z.object({
      name: requiredText(120),
      phone: phone.min(1, 'Fill this in'),
      relationship: requiredText(60),
      basis: z.enum(GUARDIAN_BASES),
      guardianBib: optionalText(20).optional(),
    }),
    reply: participant,
  },
  withdrawGuardianConsent: {
    method: 'POST',
    path: '/participants/:id/guardian-consent/withdraw',
    roles: HQ,
    reply: participant,
  },
  /** Replaces any earlier link. `path` goes after the server's address. */
  createGuardianLink: {
    method: 'POST',
    path: '/participants/:id/guardian-link',
    roles: HQ,
    reply: z.object({ path: z.string(), expiresAt: time }),
  },
  deletePositions: {
    method: 'DELETE',
    path: '/participants/:id/fixes',
    roles: ['admin', 'participant'],
  },
};
