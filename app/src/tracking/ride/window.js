// Where a participant stands against their tracking window. Times are by the server's clock.
import { DONE_STATES } from '@lanterne/shared/constants';
import { isInWindow } from '@lanterne/shared/rules';

export const isInside = ({ opensAt, endAt }, moment) =>
  isInWindow({ opensAt: Date.parse(opensAt), endAt: Date.parse(endAt) }, moment);

/** `signed_out`, `finished`, `withdrawn`, `ended`, `no_consent`, `waiting` or `open`. */
export function phaseOf({ ride, signedOutBy, isLeaving }, clockNow) {
  // A phone whose clock is set back must not think that the window has yet to open.
  const now = Math.max(clockNow, Date.parse(ride.serverTime));
  if (signedOutBy) return 'signed_out';
  if (DONE_STATES.includes(ride.state)) return ride.state;
  if (isLeaving) return 'withdrawn';
  if (now >= Date.parse(ride.window.endAt)) return 'ended';
  if (ride.consent !== 'given') return 'no_consent';
  return isInside(ride.window, now) ? 'open' : 'waiting';
}

/** The opening or the end, if it has passed since the server was last heard. It may have moved. */
export const unconfirmedEdge = ({ window, serverTime }, now) =>
  [window.endAt, window.opensAt].find(
    edge => Date.parse(serverTime) < Date.parse(edge) && Date.parse(edge) <= now,
  );
