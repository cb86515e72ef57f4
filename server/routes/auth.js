import { endSession } from '../services/sessions.js';
import { signInAdmin, signInParticipant, signInStaff } from '../services/signIn.js';
import { setDuty } from '../services/duty.js';

export const authHandlers = {
  signInAdmin: (ctx, { body }) => signInAdmin(ctx, body),
  signInParticipant: (ctx, { body }) => signInParticipant(ctx, body),
  signInStaff: (ctx, { body }) => signInStaff(ctx, body),
  async signOut(ctx, { session }) {
    if (session.role === 'responder') await setDuty(ctx, session.userId, false);
    await endSession(ctx, session);
  },
};
