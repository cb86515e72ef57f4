import { currentDate } from '../lib/dates.js';
import { rideSnapshotView, rideView } from '../views/ride.js';
import { changeParticipantById, loadParticipant } from './watch.js';

export const getRide = async (ctx, id) =>
  rideSnapshotView(await loadParticipant(ctx, id), ctx.clock.now());

/** Gives the rules something that the rider did, and answers with the ride. */
export async function tellWatch(ctx, id, input, changes) {
  return rideView(await changeParticipantById(ctx, id, { input, changes }), ctx.clock.now());
}

export function reportPhone(ctx, id, { problems, battery }) {
  const type = problems.includes('location') ? 'permission_lost' : 'time';
  return tellWatch(
    ctx,
    id,
    { type },
    { phoneProblems: problems, battery, lastContactAt: currentDate(ctx) },
  );
}
