import { MINUTE_MS } from '@lanterne/shared/constants';
import { riderScene } from '../../server/test/scenes.js';

/** An event under way, with one rider who has just been asked "are you OK?". */
export async function promptScene(server, eventFields) {
  const scene = await riderScene(server, eventFields);
  await scene.rider.rideTo(1200);
  await scene.rider.stand(5 * MINUTE_MS);
  return scene;
}

/** Has the rules look at the rider without waiting for a round, and gives their ride. */
export const judgeNow = ({ id, call }) => call('reportPhone', { id, problems: [] });

/** Holds the participant's row as a stuck transaction would, while `work` runs. */
export async function whileLocked(server, { id }, work) {
  const db = await server.pool.connect();
  try {
    await db.query('BEGIN; SET LOCAL idle_in_transaction_session_timeout = 0');
    await db.query('SELECT FROM participants WHERE id = $1 FOR UPDATE', [id]);
    return await work();
  } finally {
    db.release(true);
  }
}

export async function countLockWaits(server) {
  const { rowCount } = await server.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}
