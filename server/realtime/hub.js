/** Who can be addressed on the live feed. */
export const audience = {
  all: 'all',
  event: eventId => `event ${eventId}`,
  hq: eventId => `hq ${eventId}`,
  user: userId => `user ${userId}`,
  userAtEvent: (userId, eventId) => `user ${userId} at ${eventId}`,
  session: tokenHash => `session ${tokenHash}`,
};

/** This process's listeners to the live feed, by audience. Each is `{ send, dismiss, catchUp }`. */
export function createHub() {
  const audiences = new Map();
  const membersOf = name => audiences.get(name) ?? new Set();

  function leave(member, name) {
    membersOf(name).delete(member);
    if (membersOf(name).size === 0) audiences.delete(name);
  }

  return {
    /** Gives the function that leaves again. */
    join(member, { role, userId, tokenHash }, eventId) {
      const names = [
        audience.all,
        audience.event(eventId),
        audience.user(userId),
        audience.userAtEvent(userId, eventId),
        audience.session(tokenHash),
      ];
      if (role === 'admin') names.push(audience.hq(eventId));
      names.forEach(name => audiences.set(name, membersOf(name).add(member)));
      return () => names.forEach(name => leave(member, name));
    },

    deliver({ to, type, data, isDismissal }) {
      const members = audiences.get(to);
      if (isDismissal) {
        members?.forEach(member => member.dismiss());
      } else if (members) {
        const text = JSON.stringify({ type, data });
        members.forEach(member => member.send(text));
      }
    },

    /** Messages may have been missed. */
    reportGap: () => membersOf(audience.all).forEach(member => member.catchUp()),
  };
}
