import { listFixes } from '../repositories/fixes.js';
import {
  accountFor,
  listField,
  markNonStarters,
  markParticipant,
  releaseBib,
} from '../services/field.js';
import { getTrail } from '../services/trail.js';

export const participantHandlers = {
  listParticipants: (ctx, { id }) => listField(ctx, id),
  listFixes: (ctx, { id }) => listFixes(ctx.db, id),
  getTrail: (ctx, { id, eventId }) => getTrail(ctx, eventId, id),
  markParticipant: (ctx, { id, body }) => markParticipant(ctx, id, body.as),
  releaseBib: (ctx, { id }) => releaseBib(ctx, id),
  markNonStarters: (ctx, { id, session, body }) => markNonStarters(ctx, session, id, body),
  accountFor: (ctx, { id, session, body }) => accountFor(ctx, session, id, body),
};
