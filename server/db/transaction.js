import { isDatabaseAway } from './trouble.js';

/** Releasing with an error closes the connection, which rolls back without waiting for an answer. */
async function rollBack(db, error) {
  if (isDatabaseAway(error)) db.release(error);
  else await db.query('ROLLBACK').then(() => db.release(), db.release);
}

/**
 * Runs `work` with a context whose `db` is one transaction, or joins the one already under way.
 * What it hands to `publish` and `afterCommit` waits for the commit, so nobody is told of
 * something that did not happen.
 */
export async function inTransaction(ctx, work) {
  if (ctx.db !== ctx.pool) return work(ctx);

  const db = await ctx.pool.connect();
  const messages = [];
  const tasks = [];
  const tx = {
    ...ctx,
    db,
    publish: message => messages.push(message),
    afterCommit: task => tasks.push(task),
  };
  let result;
  try {
    await db.query('BEGIN');
    result = await work(tx);
    if (messages.length > 0) await ctx.relay.send(tx, messages);
    await db.query('COMMIT');
    db.release();
  } catch (error) {
    await rollBack(db, error);
    throw error;
  }
  tasks.forEach(task => task());
  return result;
}
