import { assignmentKey, assignmentOf, isLastStep, isStep } from './assignment.js';

const describeStep = ({ id, route, args }) => ({
  id,
  route,
  key: assignmentKey(args),
  participant: args.about.participant,
  outcome: args.outcome,
  note: args.note ?? '',
});

const keyOf = assignment => assignment && assignmentKey(assignment);

/**
 * A responder's steps on their way to HQ, and how each assignment ended. The memory's `ending` is
 * their own last step, or has no `route` when HQ took the assignment away. Its `refusals` are the
 * steps that HQ did not take.
 */
export function createSteps({ clock }, { memory, outbox }) {
  const unsent = () => outbox.get().filter(isStep).map(describeStep);
  // Only the responder may throw away what they typed.
  const refusedNotes = () => memory.get().refusals.filter(({ note }) => note !== '');

  function noteEnd({ participant: { bib, name }, ...assignment }) {
    const key = assignmentKey(assignment);
    // The socket can tell of their own last step before its reply does.
    if (unsent().some(step => step.key === key && isLastStep(step))) return;
    memory.change({ ending: { id: key, participant: { bib, name } } });
  }

  const dismissRefusal = id =>
    memory.change({ refusals: memory.get().refusals.filter(step => step.id !== id) });

  /** The server answers 404 for an alert that is no longer this responder's. */
  function letGo({ key }) {
    const assignment = assignmentOf(memory.get());
    if (keyOf(assignment) === key) memory.hearAlert({ ...assignment, responderId: null });
  }

  return {
    unsent,
    /** `fields` are the `note` and the `outcome`. */
    take(route, { id, dispatchedAt, participant: { bib, name } }, fields) {
      const about = { responderId: memory.get().responder.id, participant: { bib, name } };
      memory.change({ ending: null });
      return outbox.add(route, { ...fields, id, dispatchedAt, about });
    },
    followAssignment(before, after) {
      const [was, is] = [before, after].map(assignmentOf);
      if (keyOf(was) === keyOf(is)) return;
      if (is) memory.change({ calledAt: clock.now(), ending: null, refusals: refusedNotes() });
      if (was) noteEnd(was);
    },
    hearReply(entry, alert) {
      memory.hearAlert(alert);
      dismissRefusal(entry.id);
      if (isLastStep(entry)) memory.change({ ending: describeStep(entry) });
    },
    hearRefusal(entry, { status, message }) {
      const step = describeStep(entry);
      // A step can be under way twice, and the server refuses the copy that comes second.
      if (!unsent().some(({ id }) => id === step.id)) return;
      if (status === 404) letGo(step);
      // They are rid of the alert, as they asked. A repeat after a lost reply ends here too.
      if (step.route === 'declineAlert' && status === 404 && step.note === '') {
        memory.change({ ending: step });
      } else {
        memory.change({ refusals: [...refusedNotes(), { ...step, status, message }] });
      }
    },
    dismissRefusal,
    /** Steps wait for the same responder to sign in with a new code, and for nobody else. */
    handTo: responder =>
      outbox.remove(entry => !isStep(entry) || entry.args.about.responderId !== responder?.id),
  };
}
