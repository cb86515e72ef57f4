import { findAdministeredEventId } from '../repositories/access.js';
import { findAlert } from '../repositories/alerts.js';

async function isTheirOwn(ctx, { userId, eventId }, collection, id) {
  if (collection === 'events') return id === eventId;
  if (collection === 'alerts') return (await findAlert(ctx.db, id))?.responderId === userId;
  return id === userId;
}

/**
 * The event of a record that the caller may see, or null. Administrators see their events' records.
 * Everyone else sees their own event, themselves and their own assignment.
 */
export async function findEventIdFor(ctx, session, collection, id) {
  if (session.role === 'admin')
    return findAdministeredEventId(ctx.db, session.userId, collection, id);
  return (await isTheirOwn(ctx, session, collection, id)) ? session.eventId : null;
}
