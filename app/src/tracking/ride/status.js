// The one account of the ride that the screen shows and the voice reads from.
import { createDerivedValue } from '../../data/derivedValue.js';
import { promptIdOf } from './requests.js';

const NO_RIDE = { needsConsent: false, participant: null, event: null, ride: null };

const RESPONDING_STAGES = ['coming', 'arrived'];

/** `stage` is `unsent` or `refused` on the phone's side, and otherwise the server's. */
function alertOf({ saved: { ride, refusedHelpId }, phase, unsent }) {
  if (unsent.help) return { id: unsent.help.id, kind: 'help', stage: 'unsent' };
  if (phase === 'signed_out') return null;
  return refusedHelpId ? { id: refusedHelpId, kind: 'help', stage: 'refused' } : ride.alert;
}

/** An alert takes over the screen, unless the rider is known to be well and nobody is coming. */
const isPressing = ({ kind, stage, isReassured }) =>
  RESPONDING_STAGES.includes(stage) || (kind !== 'signal_lost' && !isReassured);

/** What "I'm OK" would say about the alert: `ok`, `mistake`, or null when there is nothing to say. */
function answerTo(alert) {
  if (!alert || alert.isReassured || alert.stage === 'refused') return null;
  return alert.kind === 'help' ? 'mistake' : 'ok';
}

function needsConsent({ saved: { ride, hasConsented }, phase }) {
  // Someone who was being tracked keeps their buttons for as long as they cannot consent again.
  const isCutOff = hasConsented && ride.consent === 'guardian_needed';
  return phase === 'no_consent' && !isCutOff && !ride.prompt;
}

function describeRide(facts) {
  const { saved, phase, unsent, signal, readiness } = facts;
  const { participant, event, ride, signedOutBy, lastUploadAt, receipt } = saved;
  const alert = alertOf(facts);
  const isOkUnsent = Boolean(unsent.ok) && unsent.ok.args.promptId === promptIdOf(ride);
  const isAsked = !signedOutBy && !isOkUnsent && !unsent.help && !unsent.leave;
  const unsentAnswer = unsent.mistake ?? (isOkUnsent ? unsent.ok : null);
  const check = isAsked ? ride.prompt : null;
  const unanswered = signedOutBy || unsentAnswer ? null : alert;

  return {
    needsConsent: needsConsent(facts),
    participant,
    event: { ...event, ...ride.window },
    ride,
    phase,
    /** Whether positions are being taken, as far as the window and the permission decide it. */
    isTracking: phase === 'open' && signal.isLocationAllowed !== false,
    hasConsented: saved.hasConsented,
    signedOutBy,
    /** The stop check that waits for an answer. */
    check,
    answer: check ? 'ok' : answerTo(unanswered),
    alert: alert && { ...alert, isPressing: isPressing(alert) },
    /** The "I'm OK" or "it was a mistake" that has yet to reach HQ, and the last one that did. */
    unsentAnswer: signedOutBy ? null : unsentAnswer,
    receipt,
    isLeaveUnsent: Boolean(unsent.leave),
    isOutboxFailing: facts.isOutboxFailing,
    lastUploadAt,
    signal,
    readiness,
  };
}

const gatherFacts = ({
  memory,
  phase,
  requests,
  feed,
  readiness,
  gps,
  recorder,
  uploader,
  buffer,
}) => ({
  saved: memory.get(),
  phase: phase(),
  unsent: {
    help: requests.waiting('requestHelp'),
    ok: requests.waiting('answerOk'),
    mistake: requests.waiting('retractHelp'),
    leave: requests.waiting('leaveEvent'),
  },
  isOutboxFailing: requests.outbox.isFailing(),
  signal: {
    isLocationAllowed: readiness.isLocationAllowed(),
    isCheckingWindow: feed.isCheckingWindow(),
    hasGpsStarted: gps.hasStarted(),
    hasGps: recorder.hasGps(),
    battery: recorder.battery(),
    connection: uploader.connection(),
    waitingFixes: buffer.size(),
  },
  readiness: readiness.list(),
});

export const createStatus = parts =>
  createDerivedValue(
    () => (parts.memory.get() ? describeRide(gatherFacts(parts)) : NO_RIDE),
    NO_RIDE,
  );
