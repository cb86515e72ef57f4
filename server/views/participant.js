// `participant` is as services/watch.js gives it, with its `event`.
import { coveredM, lastFixOf, linePositionM } from '@lanterne/shared/rules';
import { pick } from 'es-toolkit';
import { toDate } from '../lib/dates.js';

const NO_FIX = { t: null, lat: null, lon: null, accuracyM: null, speedMps: null };

export function liveView({ id, version, state, battery, lastContactAt, watch, event }) {
  const { t, ...position } = lastFixOf(watch) ?? NO_FIX;
  return {
    id,
    version,
    state,
    ...position,
    battery,
    lastFixAt: toDate(t),
    lastContactAt,
    distanceM: coveredM(event.plan, watch.progress),
    courseM: linePositionM(event.plan, watch.progress),
    offCourseM: watch.offCourseM,
    hasSetOff: watch.progress.hasSetOff,
    stillSince: toDate(watch.stop?.since),
    aidStay: watch.aidStay && { name: watch.aidStay.name, since: toDate(watch.aidStay.since) },
  };
}

const OWN_FIELDS = [
  'id',
  'eventId',
  'bib',
  'name',
  'group',
  'state',
  'isMinor',
  'guardianConsent',
  'consentAt',
];

const HQ_FIELDS = [
  ...OWN_FIELDS,
  'phone',
  'guardian',
  'declinedAt',
  'deviceId',
  'signedInAt',
  'phoneChangedAt',
  'isBibLocked',
  'phoneProblems',
  'droppedFixes',
  'hasEverConsented',
  'isNonStarter',
  'accountedFor',
  'positionsDeletedAt',
  'guardianAskedAt',
];

export const participantView = participant => ({
  ...liveView(participant),
  ...pick(participant, HQ_FIELDS),
  promptDeadlineAt: toDate(participant.watch.prompt?.deadlineAt),
  untracked: participant.watch.untracked,
});

export const selfView = participant => ({
  ...pick(participant, OWN_FIELDS),
  guardian: participant.guardian && pick(participant.guardian, ['decision', 'name', 'at']),
});
