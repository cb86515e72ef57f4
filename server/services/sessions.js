import { ApiError } from '@lanterne/shared/api';
import { DAY_MS } from '@lanterne/shared/constants';
import { inTransaction } from '../db/transaction.js';
import { toDate } from '../lib/dates.js';
import { hashToken, randomToken } from '../lib/secrets.js';
import { audience } from '../realtime/hub.js';
import { dismiss } from '../realtime/publish.js';
import { findAdmin } from '../repositories/admins.js';
import { findResponder } from '../repositories/responders.js';
import {
  deleteSession,
  extendSession,
  findSession,
  insertSession,
  markSessionsEnded,
} from '../repositories/sessions.js';

const SESSION_MS = 30 * DAY_MS;

const END_REASONS = {
  SIGNED_OUT: 'You are signed out. Sign in again.',
  PHONE_REPLACED: 'Another phone has signed in with this bib.',
  BIB_RELEASED: 'The organizer has released this bib from this phone.',
  CODE_REPLACED: 'Your staff code has been replaced. Ask HQ for the new one.',
};

const signedOut = reason => new ApiError(401, reason, END_REASONS[reason]);

/** Gives the token, which is stored only as a hash. */
export async function openSession(ctx, { role, userId, eventId }) {
  const token = randomToken();
  const expiresAt = toDate(ctx.clock.now() + SESSION_MS);
  await insertSession(ctx.db, { tokenHash: hashToken(token), role, userId, eventId, expiresAt });
  return token;
}

/**
 * Nobody is signed out in mid-race: a phone's session lasts until well after its event, and an
 * administrator's is renewed by use.
 */
export async function authenticate(ctx, token) {
  const session = token && (await findSession(ctx.db, hashToken(token)));
  if (!session) throw signedOut('SIGNED_OUT');
  if (session.endReason) throw signedOut(session.endReason);

  const now = ctx.clock.now();
  const leftMs = Math.max(session.expiresAt, Number(session.eventEndAt) + SESSION_MS) - now;
  if (leftMs <= 0) throw signedOut('SIGNED_OUT');
  if (session.role === 'admin' && leftMs < SESSION_MS - DAY_MS) {
    await extendSession(ctx.db, session.tokenHash, toDate(now + SESSION_MS));
  }
  return session;
}

export const endSession = (ctx, { tokenHash }) =>
  inTransaction(ctx, async tx => {
    await deleteSession(tx.db, tokenHash);
    dismiss(tx, audience.session(tokenHash));
  });

/** Ends all of a person's access, open sockets too. `reason` is a key of END_REASONS. */
export async function endSessionsOf(ctx, userId, reason) {
  await markSessionsEnded(ctx.db, userId, reason);
  dismiss(ctx, audience.user(userId));
}

/** How an administrator or responder is named in a record of who did what. */
export async function actorName(ctx, { role, userId }) {
  if (role === 'admin') return (await findAdmin(ctx.db, userId)).email;
  return (await findResponder(ctx.db, userId)).name;
}
