import { z } from 'zod';
import { RESPONDER_ROLES } from '../constants/index.js';
import { id, lat, lon, phone, requiredText, time, version } from './fields.js';

export const responder = z.object({
  id,
  eventId: id,
  version,
  name: z.string(),
  role: z.enum(RESPONDER_ROLES),
  phone: z.string(),
  staffCode: z.string(),
  /** On duty. Someone on duty who holds an assignment is not offered for another. */
  available: z.boolean(),
  alertId: id.nullable(),
  lat: lat.nullable(),
  lon: lon.nullable(),
  lastFixAt: time.nullable(),
});

const newResponder = z.object({
  name: requiredText(80),
  role: z.enum(RESPONDER_ROLES, 'Choose a role'),
  phone: phone.optional(),
});

const roles = ['admin'];

export const responderRoutes = {
  listResponders: {
    method: 'GET',
    path: '/events/:id/responders',
    roles,
    reply: z.array(responder),
  },
  addResponder: {
    method: 'POST',
    path: '/events/:id/responders',
    roles,
    body: newResponder,
    reply: responder,
  },
  updateResponder: {
    method: 'PATCH',
    path: '/responders/:id',
    roles,
    body: newResponder.partial(),
    reply: responder,
  },
  replaceStaffCode: { method: 'POST', path: '/responders/:id/code', roles, reply: responder },
  removeResponder: { method: 'DELETE', path: '/responders/:id', roles },
};
