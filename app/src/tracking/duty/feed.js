import { socketMessages } from '@lanterne/shared/api';
import { MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { createLiveSocket } from '../../data/liveSocket.js';
import { createPacer } from '../pacer.js';
import { assignmentOf } from './assignment.js';

// With the socket down, this is how long an assignment can take to arrive.
const REPORT_EVERY_MS = 5 * SECOND_MS;
const SLOW_REPLY_MS = 10 * SECOND_MS;
// The socket tells of a change at once. This is for one that was made while it was down.
const LAYOUT_EVERY_MS = 15 * MINUTE_MS;

/**
 * Keeps in touch with HQ. The socket and push are the quick ways to hear of an assignment. The sure
 * one is the reply to each position or, with no position to give, to a plain question.
 */
export function createFeed(runtime, { memory, shift, position, layout, onSignedOut, onNews }) {
  const { devices, client } = runtime;
  let unansweredSince = null;

  function isListening() {
    const saved = memory.get();
    if (!saved || saved.signedOutBy) return false;
    return shift.isOn() || assignmentOf(saved) !== null || devices.lifecycle.isInSight();
  }

  /** Gives whether it was answered. An answer to an earlier sign-in counts for nothing. */
  async function call(route, args, onReply) {
    const { token } = memory.get();
    const [{ value: reply, reason: error }] = await Promise.allSettled([client.call(route, args)]);
    if (memory.get()?.token !== token) return false;
    if (error?.status === 401) onSignedOut(error);
    if (reply) onReply(reply);
    return Boolean(reply);
  }

  function hearAnswer(duty) {
    unansweredSince = null;
    memory.hearDuty(duty);
  }

  function report() {
    unansweredSince ??= devices.clock.now();
    if (!shift.isOn() || !position.isFresh()) return call('getDuty', {}, hearAnswer);
    const { lat, lon, at } = position.get();
    return call('reportPosition', { lat, lon, t: new Date(at).toISOString() }, hearAnswer);
  }

  const saveLayout = reply => layout.set(reply).catch(devices.crashReports.report);
  const fetchLayout = () => call('getLayout', { id: memory.get().event.id }, saveLayout);

  const every = (ms, send) =>
    createPacer(devices.clock, { restMs: () => (isListening() ? ms : null), send });
  const reports = every(REPORT_EVERY_MS, report);
  const layouts = every(LAYOUT_EVERY_MS, fetchLayout);

  const socket = createLiveSocket(runtime, {
    onMessage({ type, data }) {
      if (type === 'duty') memory.hearDuty(data);
      if (type === 'changed' && data.what.includes('event')) reports.hurry();
      if (type === 'changed' && data.what.includes('layout')) layouts.hurry();
      onNews();
    },
    onStatus(status) {
      if (status === 'lost') return;
      // A new connection may have missed something, and only a call learns why one was refused.
      reports.hurry();
      onNews();
    },
  });

  return {
    follow: () => (isListening() ? socket.keepOpen() : socket.close()),
    report: reports.run,
    fetchLayout: layouts.run,
    hurry: reports.hurry,
    startOver: reports.startOver,
    isFailing: () =>
      reports.isFailing() ||
      (unansweredSince !== null && devices.clock.now() - unansweredSince >= SLOW_REPLY_MS),
    hearPush({ type, data }) {
      const duty = type === 'duty' && socketMessages.responder.duty.safeParse(data).data;
      // The phone may have passed to someone else since the push was addressed.
      if (duty && duty.responder.id === memory.get()?.responder.id) memory.hearDuty(duty);
    },
    clear() {
      unansweredSince = null;
      socket.close();
      reports.startOver();
      layouts.startOver();
      saveLayout(null);
    },
  };
}
