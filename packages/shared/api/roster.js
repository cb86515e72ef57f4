import { z } from 'zod';
import { MAX_CSV_BYTES } from '../constants/index.js';
import { optionalText, phone, requiredText } from './fields.js';
import { participant } from './participants.js';

const newParticipant = z.object({
  // Sign-in ignores punctuation, so a bib or name of nothing else could not be matched.
  bib: requiredText(20).regex(/^$|[\p{L}\p{N}]/u, 'Use at least one letter or digit'),
  name: requiredText(120).regex(/^$|\p{L}/u, 'Use at least one letter'),
  group: optionalText(60).optional(),
  phone: phone.optional(),
  isMinor: z.boolean('Say whether they are a minor'),
});

const roles = ['admin'];

export const rosterRoutes = {
  importRoster: {
    method: 'POST',
    path: '/events/:id/roster',
    roles,
    file: MAX_CSV_BYTES,
    /** A file that says nothing of age is refused as MINORS_UNKNOWN until `allAdults` is true. */
    query: z.object({ allAdults: z.stringbool().optional() }),
    reply: z.object({
      added: z.int(),
      skipped: z.array(z.object({ row: z.int(), bib: z.string(), reason: z.string() })),
    }),
  },
  getRosterTemplate: { method: 'GET', path: '/roster-template', roles, text: 'text/csv' },
  addParticipant: {
    method: 'POST',
    path: '/events/:id/participants',
    roles,
    body: newParticipant,
    reply: participant,
  },
  updateParticipant: {
    method: 'PATCH',
    path: '/participants/:id',
    roles,
    body: newParticipant.partial(),
    reply: participant,
  },
  removeParticipant: { method: 'DELETE', path: '/participants/:id', roles },
};
