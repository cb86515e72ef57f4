/** Starts afresh for each sign-in, and lets go of the phone at sign-out. Takes effect at once. */
export function followSession(parts, session) {
  const { memory, buffer, feed, readiness, recorder, uploader, requests, gps, announcer } = parts;
  const token = session?.role === 'participant' ? session.token : undefined;
  if (memory.get()?.token === token) return;

  feed.close();
  recorder.clear();
  uploader.clear();
  announcer.clear();
  gps.distrust();

  if (token) {
    requests.handTo(session.participant);
    requests.outbox.startOver();
    buffer.restartAt(session.nextSeq);
    readiness.reportAgain();
    memory.begin(session);
  } else {
    // A responder's own tracking has the GPS.
    if (session?.role !== 'responder') gps.stop();
    parts.watchdog.cancel();
    buffer.clear();
    memory.clear();
  }
}
