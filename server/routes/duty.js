import { getDuty, reportPosition, setDuty } from '../services/duty.js';

export const dutyHandlers = {
  reportPosition: (ctx, { session, body }) => reportPosition(ctx, session.userId, body),
  getDuty: (ctx, { session }) => getDuty(ctx, session.userId),
  setDuty: (ctx, { session, body }) => setDuty(ctx, session.userId, body.available),
};
