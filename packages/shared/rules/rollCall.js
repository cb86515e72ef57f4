// Where each person stands on the start board and in the roll call. Everyone is in exactly one
// category of each, so the counts add up to the roster. Records are as the API sends them.
import { DONE_STATES, MINUTE_MS } from '../constants/index.js';
import { isUnclosed } from './alertMoves.js';
import { isBatteryLow } from './battery.js';

// Four missed fixes of a phone that is saving its battery.
const SILENT_AFTER_MS = 2 * MINUTE_MS;
const LAST_CALL_MS = 30 * MINUTE_MS;
const WATCHED_STATES = ['tracking', 'stopped', 'alerting'];

const toMs = time => (time ? Date.parse(time) : -Infinity);

/** The first thing that keeps a participant from being covered, or `ready` or `reporting`. */
export function startBoardCategoryOf(participant, { opensAt }, now) {
  const { state, signedInAt, consentAt, lastFixAt, phoneProblems, battery } = participant;
  if (DONE_STATES.includes(state)) return 'done';
  if (!signedInAt) return 'not_signed_in';
  if (!consentAt) return 'consent_missing';

  const quietSince = Math.max(...[opensAt, consentAt, lastFixAt].map(toMs));
  if (now - quietSince >= SILENT_AFTER_MS) return 'silent';
  if (phoneProblems.length > 0) return 'phone_problem';
  if (isBatteryLow(battery)) return 'low_battery';
  return WATCHED_STATES.includes(state) && lastFixAt ? 'reporting' : 'ready';
}

/** A note no longer says what became of someone who was tracked again after it was written. */
export const isAccountedFor = ({ accountedFor, lastFixAt }) =>
  toMs(accountedFor?.at) > toMs(lastFixAt);

/** Losing a phone or a guardian's consent ends someone's tracking, and does not bring them in. */
const wasSeenOut = ({ state, lastFixAt, hasSetOff }) =>
  WATCHED_STATES.includes(state) || lastFixAt !== null || hasSetOff;

export function rollCallCategoryOf(participant, { startAt, endAt }, now) {
  const { state, hasEverConsented } = participant;
  if (state === 'finished' || state === 'withdrawn') return state;
  if (isAccountedFor(participant)) return 'accounted_for';
  if (now >= toMs(endAt)) {
    return hasEverConsented || wasSeenOut(participant) ? 'unaccounted' : 'not_started';
  }
  return now >= toMs(startAt) && wasSeenOut(participant) ? 'on_course' : 'not_started';
}

/** Those on the course or, after the end, unaccounted for. */
export const countStillOut = (participants, event, now) =>
  participants.filter(participant =>
    ['on_course', 'unaccounted'].includes(rollCallCategoryOf(participant, event, now)),
  ).length;

/** From thirty minutes before the end, and ever after, HQ is shown who is still out. */
export const isLastCall = ({ startAt, endAt }, now) =>
  now >= Math.max(toMs(startAt), toMs(endAt) - LAST_CALL_MS);

/** What must be settled before HQ may be told that everyone is accounted for. */
export const looseEndsOf = ({ participants, alerts, event }, now) => ({
  stillOut: countStillOut(participants, event, now),
  unclosedAlerts: alerts.filter(isUnclosed).length,
  stopChecks: participants.filter(({ state }) => state === 'stopped').length,
});
