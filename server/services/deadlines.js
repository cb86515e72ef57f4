// Runs the rules on participants whom no request has brought up. Each kind of reason is a round
// of its own, so that a long list of one kind never holds up another.
import { chunk } from 'es-toolkit';
import { inTransaction } from '../db/transaction.js';
import { currentDate } from '../lib/dates.js';
import {
  limitLockWait,
  listDueForCheck,
  listDueForSweep,
  listUnanswered,
} from '../repositories/participants.js';
import { changeParticipantById } from './watch.js';

// Well under a pool's connections, so that requests are served meanwhile.
const JUDGED_AT_ONCE = 3;
const LOCK_WAIT_MS = 1000;

async function judgeOne(ctx, participant) {
  try {
    await inTransaction(ctx, async tx => {
      await limitLockWait(tx.db, LOCK_WAIT_MS);
      await changeParticipantById(tx, participant.id, {});
    });
  } catch (error) {
    if (error.code !== 'NOT_FOUND') {
      ctx.detection.couldNotJudge(participant);
      const entry = { err: error, participantId: participant.id };
      ctx.log.error(entry, 'A participant could not be judged');
      return;
    }
  }
  ctx.detection.judged(participant);
  ctx.detection.worked();
}

async function judgeAll(ctx, participants) {
  for (const some of chunk(participants, JUDGED_AT_ONCE)) {
    if (ctx.stopping.aborted) return;
    await Promise.all(some.map(participant => judgeOne(ctx, participant)));
  }
}

async function judgeListed(ctx, list) {
  const due = await list(ctx.db, currentDate(ctx));
  await judgeAll(
    ctx,
    due.filter(participant => !ctx.detection.isUnjudged(participant)),
  );
}

export const alertForUnanswered = ctx => judgeListed(ctx, listUnanswered);

export async function checkStopsAndSilence(ctx) {
  try {
    await judgeListed(ctx, listDueForCheck);
    ctx.detection.worked();
  } catch (error) {
    ctx.detection.failed();
    throw error;
  }
}

export const sweepField = ctx => judgeListed(ctx, listDueForSweep);

export const retryUnjudged = ctx => judgeAll(ctx, ctx.detection.listUnjudged());
