/** Starts afresh for each sign-in, and lets go of the phone at sign-out. Takes effect at once. */
export function followSession(
  { memory, outbox, steps, position, feed, orders, announcer },
  session,
) {
  const isResponder = session?.role === 'responder';
  if (isResponder && session.token === memory.get()?.token) return;
  if (session && outbox.get().length > 0) steps.handTo(session.responder);
  if (!isResponder && !memory.get()) return;

  outbox.startOver();
  feed.clear();
  position.clear();
  announcer.clear();
  orders.distrust();
  orders.cancelReminder();
  // A participant's own tracking has the GPS.
  if (session?.role !== 'participant') orders.stopGps();

  if (isResponder) memory.begin(session);
  else memory.clear();
}
