// The work that no request starts. Deadlines are in the database, so any process can do a round,
// and a restart loses none.
import { forCrowd } from '../context.js';
import {
  alertForUnanswered,
  checkStopsAndSilence,
  retryUnjudged,
  sweepField,
} from './deadlines.js';
import { deleteDuePositions } from './deletePositions.js';
import { soundUnacceptedDispatches } from './dispatch.js';

const keepListening = ctx => ctx.relay.keepListening();

const JOBS = [
  { run: alertForUnanswered, everyMs: 500 },
  { run: checkStopsAndSilence, everyMs: 500 },
  { run: soundUnacceptedDispatches, everyMs: 1000 },
  { run: keepListening, everyMs: 1000 },
  { run: retryUnjudged, everyMs: 1000, isForCrowd: true },
  { run: sweepField, everyMs: 500, isForCrowd: true },
  { run: deleteDuePositions, everyMs: 30_000, isForCrowd: true },
];

/** Repeats a job, never two runs at once. */
function repeat(ctx, { run, everyMs }) {
  let lastRun = Promise.resolve();
  let timer = null;

  function runNow() {
    lastRun = lastRun
      .then(() => run(ctx))
      .catch(error => ctx.log.error({ err: error, job: run.name }, 'A round failed'));
    return lastRun;
  }

  async function loop() {
    await runNow();
    if (!ctx.stopping.aborted) timer = setTimeout(loop, everyMs);
  }

  function finish() {
    clearTimeout(timer);
    return lastRun;
  }

  loop();
  return { runNow, finish };
}

export function startRounds(serverCtx) {
  const stopper = new AbortController();
  const ctx = { ...serverCtx, stopping: stopper.signal };
  const jobs = JOBS.map(job => repeat(job.isForCrowd ? forCrowd(ctx) : ctx, job));
  return {
    runNow: () => Promise.all(jobs.map(job => job.runNow())),
    stop() {
      stopper.abort();
      return Promise.all(jobs.map(job => job.finish()));
    },
  };
}
