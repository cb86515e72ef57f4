// How services tell people of a change. Inside a transaction, nothing leaves until it commits, and
// then it reaches the sockets of every process. Outside one, it reaches only this process's.
import { sendNotice } from '../db/notices.js';
import { audience } from './hub.js';

const publish = (ctx, to, type, data) => ctx.publish({ to, type, data });

export const tellHq = (ctx, eventId, type, data) => publish(ctx, audience.hq(eventId), type, data);

/** HQ, participants and responders alike. */
export const tellEveryone = (ctx, eventId, type, data) =>
  publish(ctx, audience.event(eventId), type, data);

/** `isUrgent` also sends it by push, in case the socket is down. */
export function tellPhone(ctx, userId, type, data, { isUrgent = false } = {}) {
  publish(ctx, audience.user(userId), type, data);
  if (!isUrgent || !ctx.push) return;
  ctx.afterCommit(async () => {
    try {
      await ctx.push.send(userId, { type, data, userId });
    } catch (error) {
      ctx.log.warn({ err: error }, 'A push could not be sent');
    }
  });
}

const dismissal = who => ({ to: who, isDismissal: true });

/** Closes the sockets of one of the hub's audiences, whose access has ended. */
export const dismiss = (ctx, who) => ctx.publish(dismissal(who));

/** The same from a command, which has no sockets of its own. */
export const dismissFromOutside = (db, who) => sendNotice(db, { messages: [dismissal(who)] });
