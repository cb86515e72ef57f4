// The calls of a responder's phone. Their steps on an assignment are among the alert routes.
import { z } from 'zod';
import { alert } from './alerts.js';
import { eventBrief } from './events.js';
import { lat, lon, time } from './fields.js';
import { responder } from './responders.js';

export const duty = z.object({
  responder: responder.omit({ staffCode: true }),
  event: eventBrief,
  assignment: alert.nullable(),
  /** The event has ended and no alert is unclosed, so nobody needs their position. */
  isOver: z.boolean(),
  serverTime: time,
});

const roles = ['responder'];

export const dutyRoutes = {
  getDuty: { method: 'GET', path: '/duty', roles, reply: duty },
  setDuty: {
    method: 'PUT',
    path: '/duty',
    roles,
    body: z.object({ available: z.boolean() }),
    reply: duty,
  },
  /** Kept only while on duty. */
  reportPosition: {
    method: 'POST',
    path: '/duty/position',
    roles,
    body: z.object({ lat, lon, t: time.optional() }),
    reply: duty,
    isRepeatable: true,
  },
};
