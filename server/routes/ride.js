import { receiveFixes } from '../services/fixes.js';
import { requestHelp } from '../services/help.js';
import { getRide, reportPhone, tellWatch } from '../services/ride.js';

export const rideHandlers = {
  uploadFixes: (ctx, { session, body }) => receiveFixes(ctx, session.userId, body),
  requestHelp: (ctx, { session, body }) => requestHelp(ctx, session.userId, body),
  retractHelp: (ctx, { session }) => tellWatch(ctx, session.userId, { type: 'mistake' }),
  answerOk: (ctx, { id, body }) => tellWatch(ctx, id, { type: 'ok', ...body }),
  leaveEvent: (ctx, { id }) => tellWatch(ctx, id, { type: 'leave' }),
  reportPhone: (ctx, { id, body }) => reportPhone(ctx, id, body),
  getRide: (ctx, { session }) => getRide(ctx, session.userId),
};
