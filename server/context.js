import { createPool } from './db/pool.js';
import { createHub } from './realtime/hub.js';
import { createRelay } from './realtime/relay.js';
import { createDetection } from './services/detection.js';

/** What services get as `ctx`: all that the entry point hands in, and what this process keeps. */
export function createContext(handedIn) {
  const { config, pool, clock } = handedIn;
  const hub = createHub();
  return {
    ...handedIn,
    db: pool,
    crowdPool: createPool(config.databaseUrl),
    hub,
    relay: createRelay(pool, hub),
    publish: hub.deliver,
    afterCommit: task => task(),
    detection: createDetection(clock),
    loadedEvents: new Map(),
  };
}

/**
 * The context for what a whole field can cause at once. It queues for connections of its own, so
 * that a call for help, a deadline or HQ never waits behind 2,000 phones.
 */
export const forCrowd = ctx => ({ ...ctx, pool: ctx.crowdPool, db: ctx.crowdPool });
