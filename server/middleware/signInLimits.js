// Only failed sign-ins count. A whole field, its staff and HQ share the venue's address, so
// failures shut one account to that address, and can do no more than slow the address itself.
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@lanterne/shared/api';
import { MINUTE_MS } from '@lanterne/shared/constants';
import { bibKey, codeKey } from '@lanterne/shared/rules';
import { Mutex } from 'es-toolkit';
import { ipKeyGenerator, MemoryStore } from 'express-rate-limit';

const WINDOW_MIN = 5;
const FAILURES_PER_ACCOUNT = 10;
const SLOWED_BY_MS = 1000;
const WRONG_GUESS_STATUSES = [401, 404];

const LIMITS = {
  signInAdmin: { failuresPerAddress: 20, accountOf: ({ email }) => email.toLowerCase() },
  signInParticipant: {
    failuresPerAddress: 1000,
    accountOf: ({ eventCode, bib }) => `${codeKey(eventCode)} ${bibKey(bib)}`,
  },
  // A staff code is both name and secret, so its first half stands for the name.
  signInStaff: {
    failuresPerAddress: 20,
    accountOf: ({ eventCode, staffCode }) =>
      `${codeKey(eventCode)} ${codeKey(staffCode).slice(0, 4)}`,
  },
};

const tooManyTries = advice => new ApiError(429, 'TOO_MANY_TRIES', `Too many tries. ${advice}`);

/** Runs the tasks of one key in turn, so that guesses sent together are still counted one by one. */
function createTurns() {
  const queues = new Map();
  return async (key, task) => {
    const queue = queues.get(key) ?? new Mutex();
    queues.set(key, queue);
    await queue.acquire();
    try {
      return await task();
    } finally {
      queue.release();
      if (!queue.isLocked) queues.delete(key);
    }
  };
}

/** The route's handler, behind its limits if it is a sign-in. */
export function limitSignIns(name, handler) {
  if (!LIMITS[name]) return handler;
  const { failuresPerAddress, accountOf } = LIMITS[name];
  const inTurn = createTurns();
  const failures = new MemoryStore();
  failures.init({ windowMs: WINDOW_MIN * MINUTE_MS });
  const hasReached = async (key, limit) => (await failures.get(key))?.totalHits >= limit;

  return async (ctx, request) => {
    const address = ipKeyGenerator(request.res.req.ip ?? '');
    const account = `${address} ${accountOf(request.body)}`;
    if (await hasReached(address, failuresPerAddress)) await sleep(SLOWED_BY_MS);

    return inTurn(account, async () => {
      if (await hasReached(account, FAILURES_PER_ACCOUNT)) {
        throw tooManyTries(`Wait ${WINDOW_MIN} minutes, then try again.`);
      }
      try {
        return await handler(ctx, request);
      } catch (error) {
        if (!WRONG_GUESS_STATUSES.includes(error.status)) throw error;
        await failures.increment(account);
        const { totalHits } = await failures.increment(address);
        throw totalHits > failuresPerAddress ? tooManyTries('Check what you typed.') : error;
      }
    });
  };
}
