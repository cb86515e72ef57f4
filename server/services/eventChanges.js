// Call one of these in the transaction that changes an event, so that the rules and every open
// screen and phone follow it.
import { tellEveryone } from '../realtime/publish.js';
import { updateEvent } from '../repositories/events.js';
import { markStale } from '../repositories/participants.js';

export async function settingsChanged(ctx, eventId) {
  await markStale(ctx.db, eventId, { onlyStill: false });
  tellEveryone(ctx, eventId, 'changed', { what: ['event'] });
}

export async function layoutChanged(ctx, eventId) {
  await updateEvent(ctx.db, eventId, {});
  await markStale(ctx.db, eventId, { onlyStill: true });
  tellEveryone(ctx, eventId, 'changed', { what: ['layout'] });
}
