import { messagesFor } from './messages.js';
import { unconfirmedEdge } from './window.js';

/** Positions stay on the phone only while they can still be of use. */
function forgetPositions({ buffer, recorder, uploader }, { phase, ride }, now) {
  uploader.clear();
  // A call for help after the end still carries the last position from inside the window.
  if (phase !== 'ended') recorder.clear();
  // Until the server confirms the end, it may have been put later.
  const mayReopen = phase === 'ended' && unconfirmedEdge(ride, now) === ride.window.endAt;
  return mayReopen ? undefined : buffer.clear();
}

/** Brings the socket, the voice, GPS and the buffer in line with the ride. Safe to repeat. */
export async function steer(parts, status, clock) {
  const { memory, feed, readiness, announcer, gps, watchdog } = parts;
  if (!memory.get()) return;
  feed.follow();
  const rechecks = readiness.enter(parts.phase());

  const now = clock.now();
  const current = status.update();
  const { phase, signal } = current;
  const isEndInDoubt = phase === 'ended' && signal.isCheckingWindow;
  const again = () => steer(parts, status, clock);
  await Promise.all([
    // First, because a phone may not speak from the background once GPS is off.
    announcer.announce(messagesFor(current, now, announcer.lastKey)),
    !isEndInDoubt &&
      gps.follow(current).then(() => gps.hasStarted() !== signal.hasGpsStarted && again()),
    watchdog.follow(current, now),
    phase !== 'open' && forgetPositions(parts, current, now),
    ...rechecks.map(recheck => recheck.then(again)),
  ]);
  status.update();
}
