import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { createContext, forCrowd } from './context.js';
import { migrate } from './db/migrate.js';
import { serveSockets } from './realtime/sockets.js';
import { startRounds } from './services/rounds.js';

// Longer than the gap between a phone's uploads, so that each reuses its connection.
const KEEP_ALIVE_MS = 65_000;
const DRAIN_MS = 10_000;
// A whole field may connect in the same second.
const CONNECTION_BACKLOG = 4096;

/** Lets requests under way finish, closing each connection as soon as it falls idle. */
async function drain(http) {
  const closeIdle = setInterval(() => http.closeIdleConnections(), 50);
  const giveUp = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
  http.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
  await once(http.close(), 'close');
  clearInterval(closeIdle);
  clearTimeout(giveUp);
}

/**
 * Migrates the database and serves. The entry point hands in the pool, the clock (`{ now() }`)
 * and, if it has one, a PushGateway (`{ send(userId, payload) }`). Services get them as `ctx`.
 */
export async function startServer({ config, pool, clock, log, push = null }) {
  await migrate(pool);
  const ctx = createContext({ config, pool, clock, log, push });
  await ctx.relay.keepListening();

  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(ctx));
  await once(http.listen(config.port, config.host, CONNECTION_BACKLOG), 'listening').catch(
    error => {
      ctx.relay.stopListening();
      throw error;
    },
  );
  const sockets = serveSockets(forCrowd(ctx), http);
  const rounds = startRounds(ctx);

  return {
    port: http.address().port,
    /** Acts on every deadline that has passed, without waiting for the next round. */
    catchUp: rounds.runNow,
    async close() {
      sockets.close();
      await Promise.all([drain(http), rounds.stop()]);
      ctx.relay.stopListening();
      await ctx.crowdPool.end();
    },
  };
}
