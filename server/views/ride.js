import { alertStage, coveredM } from '@lanterne/shared/rules';
import { pick } from 'es-toolkit';
import { toDate } from '../lib/dates.js';
import { eventBriefView } from './event.js';
import { selfView } from './participant.js';

function consentOf({ consentAt, declinedAt, isMinor, guardianConsent }) {
  if (consentAt) return 'given';
  if (isMinor && !guardianConsent) return 'guardian_needed';
  return declinedAt ? 'declined' : 'needed';
}

export function rideView(participant, now) {
  const { version, state, watch, alert, event } = participant;
  return {
    version,
    state,
    consent: consentOf(participant),
    distanceM: coveredM(event.plan, watch.progress),
    prompt: watch.prompt && { id: watch.promptId, deadlineAt: toDate(watch.prompt.deadlineAt) },
    alert: alert && {
      id: alert.id,
      kind: alert.kind,
      stage: alertStage(alert),
      responderName: alert.acceptedAt ? alert.assigneeName : null,
      isReassured: alert.isReassured,
      promptId: watch.promptId,
    },
    window: pick(event, ['opensAt', 'startAt', 'endAt', 'utcOffsets']),
    serverTime: toDate(now),
  };
}

export const rideSnapshotView = (participant, now) => ({
  participant: selfView(participant),
  event: eventBriefView(participant.event, now),
  nextSeq: participant.nextSeq,
  ride: rideView(participant, now),
  serverTime: toDate(now),
});
