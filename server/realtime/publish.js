// How services tell people of a change. Inside a transaction, nothing leaves until it commits.
import { audience } from './hub.js';

const publish = (ctx, to, type, data) => ctx.afterCommit(() => ctx.hub.send(to, type, data));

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
      await ctx.push.send(userId, { type, data });
    } catch (error) {
      ctx.log.warn({ err: error }, 'A push could not be sent');
    }
  });
}

/** Closes the sockets of one of the hub's audiences, whose access has ended. */
export const dismiss = (ctx, who) => ctx.afterCommit(() => ctx.hub.dismiss(who));
