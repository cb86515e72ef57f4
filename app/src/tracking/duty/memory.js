import { createSavedValue } from '../../data/savedValue.js';

// A change to the event or the alert leaves the responder's version as it was.
const isOlder = (duty, than) =>
  duty.responder.version === than.responder.version
    ? Date.parse(duty.serverTime) < Date.parse(than.serverTime)
    : duty.responder.version < than.responder.version;

/** `alert`, unless `other` is a later version of it. */
const latest = (alert, other) =>
  alert && other?.id === alert.id && other.version > alert.version ? other : alert;

/**
 * What the server last said about the signed-in responder, and what they chose on this phone.
 * It is null when there is none. `onHeard(before, after)` follows each word from the server.
 */
export function createMemory({ storage, crashReports }, onHeard) {
  const saved = createSavedValue(storage, 'duty');
  const replace = next => saved.set(next).catch(crashReports.report);
  const change = changes => saved.get() && replace({ ...saved.get(), ...changes });

  function hear(changes) {
    const before = saved.get();
    change(changes);
    onHeard(before, saved.get());
  }

  return {
    ready: saved.ready,
    get: saved.get,
    change,
    clear: () => replace(null),
    begin: ({ token, responder, event, assignment, isOver, serverTime }) =>
      replace({
        token,
        responder,
        event,
        alert: assignment,
        isOver,
        serverTime,
        // Another phone may hold the same code, so only a choice made on this one starts its GPS.
        onDutySince: null,
        dutyEndedBy: null,
        signedOutBy: null,
        calledAt: Date.parse(serverTime),
        ending: null,
        refusals: [],
      }),
    hearDuty({ assignment, ...duty }) {
      const { alert } = saved.get();
      if (isOlder(duty, saved.get())) hear({ alert: latest(alert, assignment) });
      else hear({ ...duty, alert: latest(assignment, alert) });
    },
    /** An alert that is no longer theirs is kept, so that a late reply cannot bring it back. */
    hearAlert(reply) {
      const { alert } = saved.get();
      if (alert?.id === reply.id) hear({ alert: latest(reply, alert) });
    },
  };
}
