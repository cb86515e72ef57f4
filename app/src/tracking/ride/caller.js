/** Calls the server as the signed-in participant, and notes the ride in each reply or refusal. */
export function createCaller({ client }, memory) {
  async function call(route, args, options) {
    const { token } = memory.get();
    const isSameSession = () => memory.get()?.token === token;
    try {
      const reply = await client.call(route, args, options);
      if (!isSameSession()) return null;
      memory.hearRide(reply.ride ?? reply);
      return reply;
    } catch (error) {
      if (isSameSession()) memory.hearRefusal(error);
      throw error;
    }
  }

  return {
    /** For a press: it retries on a timer, and rejects with what to show. */
    insist: (route, args) => call(route, args, { retries: 2 }),
    /** For the background: the reply, or null. The caller tries again on a later event. */
    attempt: (route, args) => call(route, args).catch(() => null),
  };
}
