// The live feed. A client opens SOCKET_PATH and sends one hello; from then on it only listens.
// Each message is `{ type, data }`, and the first is a heartbeat.
import { z } from 'zod';
import { alert } from './alerts.js';
import { duty } from './duty.js';
import { id, time } from './fields.js';
import { participant, participantLive } from './participants.js';
import { responder } from './responders.js';
import { ride } from './ride.js';

export const SOCKET_PATH = '/live';
/** The close code for a hello that was refused, or a session that has ended. */
export const SOCKET_REFUSED = 4401;

/** An administrator names the event to follow. The other roles have only one. */
export const socketHello = z.object({ token: z.string(), eventId: id.optional() });

const heartbeat = z.object({ serverTime: time, isDetecting: z.boolean() });
/** Something changed that the feed does not carry, so fetch it again. */
const changed = z.object({
  what: z.array(z.enum(['event', 'layout', 'participants', 'responders', 'alerts'])),
});

/** What each role can receive. */
export const socketMessages = {
  admin: {
    heartbeat,
    changed,
    fix: participantLive,
    state: participant,
    'alert.opened': alert,
    'alert.updated': alert,
    'responder.fix': responder,
  },
  participant: { heartbeat, changed, state: ride },
  responder: { heartbeat, changed, duty },
};
