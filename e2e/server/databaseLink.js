import { once } from 'node:events';
import { connect, createServer } from 'node:net';

async function addressOf(pool) {
  const client = await pool.connect();
  client.release();
  const { host, port } = client;
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** A way to the pool's database, at `url`, that a test can break without touching PostgreSQL. */
export async function startDatabaseLink(pool) {
  const address = await addressOf(pool);
  const sockets = new Set();
  let state = 'open';
  let fatalCommitMark = null;

  function forward(from, to) {
    sockets.add(from);
    from.on('data', bytes => to.write(bytes)).on('error', () => {});
    from.on('close', () => {
      sockets.delete(from);
      to.end();
    });
    if (state === 'hanging') from.pause();
  }

  function dropAtFatalCommit(near) {
    let isMarked = false;
    near.on('data', bytes => {
      isMarked ||= fatalCommitMark !== null && bytes.includes(fatalCommitMark);
      if (isMarked && bytes.includes('COMMIT')) near.destroy();
    });
  }

  const listener = createServer({ noDelay: true }, near => {
    if (state === 'cut') {
      near.destroy();
      return;
    }
    const far = connect({ ...address, noDelay: true });
    forward(near, far);
    forward(far, near);
    dropAtFatalCommit(near);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  function become(newState, change) {
    state = newState;
    sockets.forEach(change);
  }
  const cut = () => become('cut', socket => socket.destroy());
  const { connectionString } = pool.options;
  const joint = connectionString.includes('?') ? '&' : '?';

  return {
    url: `${connectionString}${joint}host=127.0.0.1&port=${listener.address().port}`,
    cut,
    hang: () => become('hanging', socket => socket.pause()),
    restore: () => become('open', socket => socket.resume()),
    /** A transaction that holds this SQL will commit, and its connection drop before the reply. */
    loseReplyToCommitOf(sql) {
      fatalCommitMark = sql;
    },
    close() {
      cut();
      listener.close();
    },
  };
}
