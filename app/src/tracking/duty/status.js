import { assignmentKey, assignmentOf, isLastStep, stageAfter } from './assignment.js';
import { wayTo } from './way.js';

/** The assignment as the responder has left it, whether or not HQ has heard. */
function describeAssignment(saved, { unsentSteps, position, now }) {
  const assignment = assignmentOf(saved);
  if (!assignment || saved.signedOutBy) return null;
  const key = assignmentKey(assignment);
  const unsent = unsentSteps.filter(step => step.key === key);
  if (unsent.some(isLastStep)) return null;
  const stage = stageAfter(assignment, unsent, now);
  return { ...assignment, key, stage, way: wayTo(assignment, position) };
}

/** The one account of the duty that the screen shows and the voice reads from. */
export function describeDuty({ memory, outbox, shift, steps, position, feed, checks }, now) {
  const saved = memory.get();
  if (!saved) return null;
  const { responder, event, signedOutBy, dutyEndedBy, calledAt, ending, refusals } = saved;
  const unsentSteps = steps.unsent();

  return {
    responder,
    event,
    signedOutBy,
    isOver: shift.isOver(),
    isOnDuty: shift.isOn(),
    isDutyUnsent: shift.isUnsent(),
    dutyEndedBy,
    assignment: describeAssignment(saved, { unsentSteps, position: position.get(), now }),
    calledAt,
    unsentSteps,
    ending,
    refusals,
    position: position.get(),
    hasGps: position.isFresh(),
    isLocationAllowed: checks.isLocationAllowed(),
    failingChecks: checks.failing(),
    isOffline: feed.isFailing() || (outbox.get().length > 0 && outbox.isFailing()),
    lastContactAt: Date.parse(saved.serverTime),
  };
}
