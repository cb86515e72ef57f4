import { createPlan } from '@lanterne/shared/rules';
import { inTransaction } from '../db/transaction.js';
import { toDate } from '../lib/dates.js';
import { notFound } from '../lib/refusals.js';
import { utcOffsetsOf } from '../lib/utcOffsets.js';
import { findEvent } from '../repositories/events.js';
import { findCoursePoints, listPlaces } from '../repositories/layout.js';

const MOST_KEPT = 50;

async function findOrRefuse(db, id) {
  const event = await findEvent(db, id);
  if (!event) throw notFound();
  return event;
}

async function prepare(db, id) {
  const event = await findOrRefuse(db, id);
  const plan = createPlan({
    ...event,
    ...(await listPlaces(db, id)),
    startAt: event.startAt.getTime(),
    endAt: event.endAt.getTime(),
    points: await findCoursePoints(db, id),
  });
  return { ...event, plan, opensAt: toDate(plan.opensAt), utcOffsets: utcOffsetsOf(event) };
}

function findKept({ loadedEvents }, id, version) {
  const kept = loadedEvents.get(id);
  return kept?.version === version ? kept.event : null;
}

function prepareAndKeep({ db, loadedEvents }, id, version) {
  const event = prepare(db, id);
  event.catch(() => loadedEvents.delete(id));
  loadedEvents.set(id, { version, event });
  if (loadedEvents.size > MOST_KEPT) loadedEvents.delete(loadedEvents.keys().next().value);
  return event;
}

/**
 * An event with its `opensAt`, `utcOffsets` and the rules' `plan`. Indexing a course takes time,
 * so the result is kept until the event's version changes. Pass `version` when it is known.
 */
export async function loadEvent(ctx, id, version) {
  const wanted = version ?? (await findOrRefuse(ctx.db, id)).version;
  // Whoever prepares it takes a connection first: those who wait for it may hold all the others.
  return (
    findKept(ctx, id, wanted) ??
    inTransaction(ctx, tx => findKept(tx, id, wanted) ?? prepareAndKeep(tx, id, wanted))
  );
}
