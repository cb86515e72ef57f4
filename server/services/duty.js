import { omit } from 'es-toolkit';
import { inTransaction } from '../db/transaction.js';
import { toDate } from '../lib/dates.js';
import { notFound } from '../lib/refusals.js';
import { tellHq, tellPhone } from '../realtime/publish.js';
import { findAlert, hasUnclosedAlert } from '../repositories/alerts.js';
import { findResponder, placeResponder, updateResponder } from '../repositories/responders.js';
import { alertView } from '../views/alert.js';
import { eventBriefView } from '../views/event.js';
import { loadEvent } from './loadEvent.js';

async function describeDuty(ctx, responder) {
  if (!responder) throw notFound();
  const now = ctx.clock.now();
  const event = await loadEvent(ctx, responder.eventId);
  return {
    responder: omit(responder, ['staffCode']),
    event: eventBriefView(event, now),
    assignment: responder.alertId && alertView(await findAlert(ctx.db, responder.alertId)),
    isOver: now >= event.endAt && !(await hasUnclosedAlert(ctx.db, event.id)),
    serverTime: toDate(now),
  };
}

export const getDuty = async (ctx, id) => describeDuty(ctx, await findResponder(ctx.db, id));

async function showAtHq(ctx, id) {
  const responder = await findResponder(ctx.db, id);
  if (responder) tellHq(ctx, responder.eventId, 'responder.fix', responder);
  return responder;
}

export async function tellDuty(ctx, id, options) {
  tellPhone(ctx, id, 'duty', await getDuty(ctx, id), options);
}

/** The assignment is part of what a responder's version vouches for. */
export async function assignmentChanged(ctx, id) {
  await updateResponder(ctx.db, id, {});
  await showAtHq(ctx, id);
  await tellDuty(ctx, id, { isUrgent: true });
}

export function setDuty(ctx, id, available) {
  const position = available ? {} : { lat: null, lon: null, lastFixAt: null };
  return inTransaction(ctx, async tx => {
    await updateResponder(tx.db, id, { available, ...position });
    return describeDuty(tx, await showAtHq(tx, id));
  });
}

export async function reportPosition(ctx, id, { lat, lon, t }) {
  const now = ctx.clock.now();
  await placeResponder(ctx.db, id, {
    lat,
    lon,
    at: toDate(t ? Math.min(Date.parse(t), now) : now),
  });
  return describeDuty(ctx, await showAtHq(ctx, id));
}
