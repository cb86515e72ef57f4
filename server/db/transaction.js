/**
 * Runs `work` with a context whose `db` is one transaction, or joins the one already under way.
 * What it hands to `afterCommit` runs only once the commit has succeeded, so nobody is told of
 * something that did not happen.
 */
export async function inTransaction(ctx, work) {
  if (ctx.db !== ctx.pool) return work(ctx);

  const db = await ctx.pool.connect();
  const waiting = [];
  let result;
  try {
    await db.query('BEGIN');
    result = await work({ ...ctx, db, afterCommit: task => waiting.push(task) });
    await db.query('COMMIT');
    db.release();
  } catch (error) {
    // Releasing with an error closes the connection instead of returning it to the pool.
    await db.query('ROLLBACK').then(() => db.release(), db.release);
    throw error;
  }
  waiting.forEach(task => task());
  return result;
}
