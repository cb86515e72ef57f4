// An alert's own times are wiped when it is handed back or reassigned, so the report reads them
// from its timeline.
import { SECOND_MS } from '@lanterne/shared/constants';
import { groupBy, uniq } from 'es-toolkit';
import { currentDate } from '../lib/dates.js';
import { listAlerts } from '../repositories/alerts.js';
import { listStepsOfEvent } from '../repositories/report.js';
import { loadEvent } from './loadEvent.js';

/** Arriving and then not finding them is no arrival. */
function findArrival(steps) {
  const visits = steps.filter(({ type }) => ['dispatched', 'arrived', 'not_found'].includes(type));
  return visits.find(
    ({ type }, index) => type === 'arrived' && visits[index + 1]?.type !== 'not_found',
  );
}

function withHistory(alert, steps) {
  const dispatches = steps.filter(({ type }) => type === 'dispatched');
  const arrival = findArrival(steps);
  const firstKind = steps.find(({ type }) => type === 'opened').detail;
  const raise = steps.find(({ type, detail }) => type === 'raised' && detail === alert.kind);
  const secondsTo = step => (step ? Math.round((step.at - alert.openedAt) / SECOND_MS) : null);
  return {
    ...alert,
    dispatchedAt: dispatches[0]?.at ?? null,
    arrivedAt: arrival?.at ?? null,
    toDispatchSec: secondsTo(dispatches[0]),
    toArrivalSec: secondsTo(arrival),
    worsening: firstKind === alert.kind ? null : { firstKind, afterSec: secondsTo(raise) },
    responders: uniq(dispatches.map(step => step.assigneeName)),
    notes: uniq([...steps, alert].map(({ note }) => note).filter(Boolean)),
  };
}

export async function compileReport(ctx, eventId) {
  const event = await loadEvent(ctx, eventId);
  const alerts = await listAlerts(ctx.db, eventId);
  const steps = groupBy(await listStepsOfEvent(ctx.db, eventId), step => step.alertId);
  return {
    event,
    madeAt: currentDate(ctx),
    alerts: alerts.map(alert => withHistory(alert, steps[alert.id] ?? [])),
  };
}
