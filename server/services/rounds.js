// The work that no request starts. Deadlines are in the database, so any process can do a round,
// and a restart loses none.
import { chunk } from 'es-toolkit';
import { currentDate } from '../lib/dates.js';
import { listDueIds } from '../repositories/participants.js';
import { deleteDuePositions } from './deletePositions.js';
import { soundUnacceptedDispatches } from './dispatch.js';
import { changeParticipantById } from './watch.js';

// Fewer than the pool's connections, so that requests are served meanwhile.
const JUDGED_AT_ONCE = 4;

async function judgeDueParticipants(ctx) {
  const ids = await listDueIds(ctx.db, currentDate(ctx)).catch(error => {
    ctx.detection.failed();
    throw error;
  });
  ctx.detection.worked();

  const judge = id =>
    changeParticipantById(ctx, id, {}).then(ctx.detection.worked, error =>
      ctx.log.error({ err: error, participantId: id }, 'A participant could not be judged'),
    );
  for (const some of chunk(ids, JUDGED_AT_ONCE)) await Promise.all(some.map(judge));
}

const JOBS = [
  { run: judgeDueParticipants, everyMs: 500 },
  { run: soundUnacceptedDispatches, everyMs: 1000 },
  { run: deleteDuePositions, everyMs: 30_000 },
];

/** Repeats a job, never two runs at once. */
function repeat(ctx, { run, everyMs }) {
  let lastRun = Promise.resolve();
  let timer = null;
  let isStopped = false;

  function runNow() {
    lastRun = lastRun
      .then(() => run(ctx))
      .catch(error => ctx.log.error({ err: error, job: run.name }, 'A round failed'));
    return lastRun;
  }

  async function loop() {
    await runNow();
    if (!isStopped) timer = setTimeout(loop, everyMs);
  }

  function stop() {
    isStopped = true;
    clearTimeout(timer);
    return lastRun;
  }

  loop();
  return { runNow, stop };
}

export function startRounds(ctx) {
  const jobs = JOBS.map(job => repeat(ctx, job));
  return {
    runNow: () => Promise.all(jobs.map(job => job.runNow())),
    stop: () => Promise.all(jobs.map(job => job.stop())),
  };
}
