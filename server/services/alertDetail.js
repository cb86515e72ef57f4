import { distanceM } from '@lanterne/shared/geo';
import { bibKey, lastFixOf, rankHelpers } from '@lanterne/shared/rules';
import { pick } from 'es-toolkit';
import { toDate } from '../lib/dates.js';
import { findAlert, listAlertSteps } from '../repositories/alerts.js';
import { findParticipantByBib } from '../repositories/participants.js';
import { listResponders } from '../repositories/responders.js';
import { alertView } from '../views/alert.js';
import { loadEvent } from './loadEvent.js';

const candidateView = candidate =>
  pick(candidate, [
    'type',
    'id',
    'name',
    'distanceM',
    'role',
    'phone',
    'available',
    'alertId',
    'lastFixAt',
  ]);

async function findLeadingGuardian(ctx, event, { isMinor, guardian }, point) {
  const adult =
    isMinor &&
    guardian?.guardianBib &&
    (await findParticipantByBib(ctx.db, event.code, bibKey(guardian.guardianBib)));
  if (!adult) return null;
  const fix = adult.watch && lastFixOf(adult.watch);
  return {
    bib: adult.bib,
    name: adult.name,
    distanceM: fix && point && distanceM(fix, point),
    lastFixAt: toDate(fix?.t),
  };
}

export async function describeAlert(ctx, id) {
  const alert = await findAlert(ctx.db, id);
  const event = await loadEvent(ctx, alert.eventId);
  const point = alert.lat === null ? null : alert;
  const responders = await listResponders(ctx.db, event.id);
  const { nearest, others } = rankHelpers(
    { responders, staffPosts: event.plan.staffPosts },
    point,
    ctx.clock.now(),
  );
  return {
    ...alertView(alert),
    nearest: nearest.map(candidateView),
    others: others.map(candidateView),
    timeline: await listAlertSteps(ctx.db, id),
    leadingGuardian: await findLeadingGuardian(ctx, event, alert.participant, point),
  };
}
