import { z } from 'zod';
import { duty } from './duty.js';
import { id, requiredText } from './fields.js';
import { rideSnapshot } from './ride.js';

const token = z.string();
const eventCode = requiredText(20);

export const authRoutes = {
  signInAdmin: {
    method: 'POST',
    path: '/auth/admin',
    body: z.object({
      email: requiredText(254),
      password: z.string('Fill this in').min(1, 'Fill this in').max(1024),
    }),
    reply: z.object({ token, admin: z.object({ id, email: z.string() }) }),
  },
  signInParticipant: {
    method: 'POST',
    path: '/auth/participant',
    body: z.object({
      eventCode,
      bib: requiredText(20),
      name: requiredText(120),
      deviceId: requiredText(100),
    }),
    reply: rideSnapshot.extend({ token }),
  },
  signInStaff: {
    method: 'POST',
    path: '/auth/staff',
    body: z.object({ eventCode, staffCode: requiredText(20) }),
    reply: duty.extend({ token }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    roles: ['admin', 'participant', 'responder'],
  },
};
