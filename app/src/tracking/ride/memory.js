import { createSavedValue } from '../../data/savedValue.js';

// A change to the event's times leaves the participant's version as it was.
const isOlder = (ride, than) =>
  ride.version === than.version
    ? Date.parse(ride.serverTime) < Date.parse(than.serverTime)
    : ride.version < than.version;

/** What the server last said about the signed-in participant, or null when there is none. */
export function createMemory({ storage, crashReports }) {
  const saved = createSavedValue(storage, 'ride');
  const save = next => saved.set(next).catch(crashReports.report);

  function change(changes) {
    if (saved.get()) save({ ...saved.get(), ...changes });
  }

  function hearRide(ride) {
    const known = saved.get();
    if (!known || isOlder(ride, known.ride)) return;
    change({ ride, hasConsented: known.hasConsented || ride.consent === 'given' });
  }

  return {
    ready: saved.ready,
    get: saved.get,
    subscribe: saved.subscribe,
    begin: ({ token, participant, event, ride }) =>
      save({
        token,
        participant,
        event,
        ride,
        hasConsented: ride.consent === 'given',
        signedOutBy: null,
        lastUploadAt: null,
        receipt: null,
        refusedHelpId: null,
      }),
    clear: () => save(null),
    change,
    hearRide,
    hearRefusal({ status, code, details }) {
      if (status === 401) change({ signedOutBy: code });
      else if (details?.ride) hearRide(details.ride);
    },
  };
}
