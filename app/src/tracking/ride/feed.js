import { socketMessages } from '@lanterne/shared/api';
import { FEED_POLL_EVERY_MS } from '@lanterne/shared/constants';
import { createLiveSocket } from '../../data/liveSocket.js';
import { createPacer } from '../pacer.js';
import { unconfirmedEdge } from './window.js';

const OWN_RECORDS = ['event', 'participants'];

/** Keeps the memory current by socket, by push and by asking. Upload replies do the rest. */
export function createFeed(runtime, { memory, caller, buffer, phase, onNews }) {
  const { devices, clock } = runtime;
  let isLive = false;
  // Counted, so that a reply cannot settle a doubt that arose while it was on its way.
  let doubts = 1;
  let settledDoubts = 0;
  let seenEdge;
  let seenConsent;

  const edge = () => unconfirmedEdge(memory.get().ride, clock.now());

  /** A phone that is put away for the night keeps no socket, which would drain it. */
  function isListening() {
    const { ride, signedOutBy } = memory.get();
    const isBusy = phase() === 'open' || Boolean(ride.prompt ?? ride.alert);
    return !signedOutBy && (isBusy || devices.lifecycle.isInSight());
  }

  async function fetchSnapshot(call) {
    const doubtsBefore = doubts;
    const snapshot = await call('getRide');
    if (!snapshot) return false;
    memory.change({ participant: snapshot.participant, event: snapshot.event });
    buffer.skipTo(snapshot.nextSeq);
    settledDoubts = Math.max(settledDoubts, doubtsBefore);
    return true;
  }

  const pacer = createPacer(devices.clock, {
    restMs() {
      if (!memory.get() || phase() === 'signed_out') return null;
      if (doubts > settledDoubts) return 0;
      return isListening() && !isLive && phase() !== 'open' ? FEED_POLL_EVERY_MS : null;
    },
    send: () => fetchSnapshot(caller.attempt),
  });

  function doubt() {
    doubts += 1;
    pacer.hurry();
  }

  function hear({ type, data }) {
    if (type === 'state') memory.hearRide(data);
    if (type === 'changed' && data.what.some(record => OWN_RECORDS.includes(record))) doubt();
    return onNews();
  }

  const socket = createLiveSocket(runtime, {
    onMessage: hear,
    onStatus(status) {
      isLive = status === 'live';
      // A new connection may have missed something, and only a call learns why one was refused.
      if (status !== 'lost') doubt();
      if (status === 'refused') onNews();
    },
  });

  function close() {
    isLive = false;
    socket.close();
  }

  function follow() {
    const { consent } = memory.get().ride;
    const isNewEdge = edge() && edge() !== seenEdge;
    if (isNewEdge) pacer.startOver();
    if (isNewEdge || consent !== seenConsent) doubt();
    seenEdge = edge();
    seenConsent = consent;
    if (isListening()) socket.keepOpen();
    else close();
  }

  return {
    follow,
    run: pacer.run,
    doubt,
    close,
    refresh: () => fetchSnapshot(caller.insist),
    /** The saved opening or end has come, and the server is being asked whether it still holds. */
    isCheckingWindow: () => Boolean(edge()) && doubts > settledDoubts && !pacer.isFailing(),
    hearPush({ type, data, userId }) {
      const message = socketMessages.participant[type]?.safeParse(data);
      // The phone may have passed to another participant since the push was addressed.
      const isOwn = memory.get() !== null && userId === memory.get().participant.id;
      return message?.success && isOwn ? hear({ type, data: message.data }) : undefined;
    },
  };
}
