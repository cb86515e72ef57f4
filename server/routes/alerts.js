import { listAlerts } from '../repositories/alerts.js';
import { describeAlert } from '../services/alertDetail.js';
import { markSeen, takeStep } from '../services/dispatch.js';
import { raiseByRadio } from '../services/help.js';
import { alertView } from '../views/alert.js';

const step =
  type =>
  async (ctx, { id, session, body }) =>
    alertView(await takeStep(ctx, session, id, { type, ...body }));

export const alertHandlers = {
  listAlerts: async (ctx, { id }) => (await listAlerts(ctx.db, id)).map(alertView),
  getAlert: (ctx, { id }) => describeAlert(ctx, id),
  raiseAlert: async (ctx, { id, session, body }) =>
    alertView(await raiseByRadio(ctx, session, id, body)),
  markAlertsSeen: async (ctx, { id, session, body }) =>
    (await markSeen(ctx, session, id, body.alerts)).map(alertView),
  dispatchAlert: step('dispatched'),
  standDownAlert: step('stood_down'),
  markFalseAlarm: step('false_alarm'),
  acceptAlert: step('accepted'),
  declineAlert: step('declined'),
  markArrived: step('arrived'),
  markNotFound: step('not_found'),
  resolveAlert: step('resolved'),
};
