// Turns what the rules decide about a participant into changes to their alert.
import {
  dangerZoneAt,
  lastFixOf,
  linePositionM,
  nearestPlace,
  sounding,
} from '@lanterne/shared/rules';
import { currentDate, toDate } from '../lib/dates.js';
import { findNewestAlertOf } from '../repositories/alerts.js';
import { addToTimeline, applyMove, changeAlert, openAlert } from './alerts.js';

/** The alert's place fields for `fix`, or none when the alert already has a newer position. */
function placeAt({ event: { plan }, watch }, alert, fix) {
  if (!fix || alert?.fixAt >= fix.t) return null;
  const place = nearestPlace(plan, fix);
  const zone = dangerZoneAt(plan, fix);
  return {
    lat: fix.lat,
    lon: fix.lon,
    fixAt: toDate(fix.t),
    placeName: place?.name ?? null,
    placeDistanceM: place?.distanceM ?? null,
    dangerZone: zone ? { label: zone.label, note: zone.note } : null,
    courseM: linePositionM(plan, watch.progress),
    wasNearCourse: watch.wasNearCourse,
  };
}

/** A call for help carries no position, not even an old one, once consent has ended. */
function positionOf({ watch, consentAt }, { cause }, { position }) {
  if (cause === 'help' && !consentAt) return null;
  const lastFix = lastFixOf(watch);
  return position && !(lastFix?.t > position.t) ? position : lastFix;
}

const ACTIONS = {
  async alarm({ tx, participant, alert, happening, input }) {
    const { kind, cause, stillSince, promptedAt } = happening;
    const fields = {
      ...placeAt(participant, alert, positionOf(participant, happening, input)),
      ...sounding(currentDate(tx)),
      kind,
      seenAt: null,
      reassurance: null,
      stillSince: toDate(stillSince ?? participant.watch.stop?.since),
    };
    const raised = alert
      ? await changeAlert(tx, alert, fields)
      : await openAlert(tx, {
          ...fields,
          eventId: participant.eventId,
          participantId: participant.id,
        });

    if (stillSince)
      await addToTimeline(tx, raised, { type: 'stopped_moving', at: toDate(stillSince) });
    if (promptedAt) await addToTimeline(tx, raised, { type: 'prompted', at: toDate(promptedAt) });
    await addToTimeline(tx, raised, {
      type: alert ? 'raised' : 'opened',
      detail: cause,
      actor: input.actor,
      note: input.note,
    });
  },

  async reassured({ tx, alert, happening: { by } }) {
    if (alert.reassurance?.by === by) return;
    await addToTimeline(tx, alert, { type: 'reassured', detail: by });
    const stillSince = by === 'moving' ? null : alert.stillSince;
    await changeAlert(tx, alert, { reassurance: { by, at: currentDate(tx) }, stillSince });
  },

  signal_returned: ({ tx, alert }) => applyMove(tx, alert, { type: 'signal_returned' }),
};

async function findUnclosedAlert(tx, participantId) {
  const alert = await findNewestAlertOf(tx.db, participantId);
  return alert?.closedAt === null ? alert : null;
}

/** `input` is what the rules were given. An alarm takes its `position`, `actor` and `note`. */
export async function actOnHappenings(tx, participant, happenings, input = {}) {
  for (const happening of happenings.filter(({ type }) => type in ACTIONS)) {
    const alert = await findUnclosedAlert(tx, participant.id);
    await ACTIONS[happening.type]({ tx, participant, alert, happening, input });
  }
}

/** Moves the participant's unclosed alert to their newest fix. */
export async function followWithAlert(tx, participant) {
  const alert = await findUnclosedAlert(tx, participant.id);
  const place = placeAt(participant, alert, lastFixOf(participant.watch));
  if (place) await changeAlert(tx, alert, place);
}
