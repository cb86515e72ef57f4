import { createDerivedValue } from '../../data/derivedValue.js';
import { messagesFor } from './messages.js';
import { assembleParts } from './parts.js';
import { followSession } from './session.js';
import { describeDuty } from './status.js';

/**
 * A responder's duty. It needs no screen and owns no timer: every event of the phone leads to
 * `work`, which does whatever is due. `get()` is null unless a responder is signed in.
 */
export function createDuty(runtime) {
  const { devices, session, clock } = runtime;
  const { report } = devices.crashReports;
  const parts = assembleParts(runtime, () => nudge());
  const { memory, layout, outbox, shift, steps, position, feed, checks, orders, announcer } = parts;
  const status = createDerivedValue(() => describeDuty(parts, clock.now()));
  let wasOnline = null;

  /** Brings the screen, the socket, the voice and GPS in line with the duty. Safe to repeat. */
  async function steer() {
    if (!memory.get()) return;
    shift.follow();
    feed.follow();
    if (!shift.isOn()) position.clear();

    const current = status.update();
    const messages = messagesFor(current, clock.now(), announcer.lastKey);
    await Promise.all([
      // First, because a phone may not speak from the background once GPS is off.
      announcer.announce(messages),
      orders.followCall(messages.call),
      orders.followDuty(current),
    ]);
  }

  async function talk(send) {
    const isSignedIn = memory.get() && !memory.get().signedOutBy;
    if (isSignedIn && (await send())) await work();
  }

  async function fillGap() {
    if (!shift.isOn() || !checks.isLocationAllowed()) return;
    await position.fillGap();
    await talk(feed.report);
  }

  // Side by side, so that a call that hangs holds up neither the others nor the voice.
  const work = () =>
    Promise.all([steer(), ...[outbox.flush, feed.report, feed.fetchLayout].map(talk), fillGap()]);

  /** Anything may have changed while the app was not running. */
  async function wake() {
    if (!memory.get()) return;
    await checks.checkLocation();
    orders.distrust();
    await Promise.all([work(), checks.checkAll().then(steer)]);
  }

  function takeUpSession() {
    followSession(parts, session.get());
    status.update();
    wake().catch(report);
  }

  const ready = Promise.all([runtime, memory, layout, outbox, announcer].map(part => part.ready))
    .then(() => session.subscribe(takeUpSession))
    .then(takeUpSession);

  /** The phone's events can come before storage has been read. */
  const after = (note, act) => event =>
    ready
      .then(() => note?.(event))
      .then(act)
      .catch(report);
  const nudge = after(null, work);

  function hearNetwork(isOnline) {
    if (isOnline === wasOnline) return;
    wasOnline = isOnline;
    // Trying at once is also how the screen learns that the connection has gone.
    feed.startOver();
    if (isOnline) outbox.startOver();
  }

  devices.location.onReading(after(position.hear, work));
  devices.location.onWake(after(null, wake));
  devices.location.onPermissionChange(after(null, wake));
  devices.lifecycle.onResume(after(feed.hurry, wake));
  devices.network.onChange(after(hearNetwork, work));
  devices.push?.onMessage(after(feed.hearPush, work));

  /** Shows at once what the responder has done, and resolves when it is saved. */
  async function show(saving) {
    steer().catch(report);
    await saving;
    nudge();
  }

  /** Asks for what a pocketed phone needs, and gives whether the duty began. */
  async function goOnDuty() {
    await devices.location.askPermission();
    await checks.checkLocation();
    const isAllowed = Boolean(checks.isLocationAllowed());
    if (isAllowed) await devices.notices.ask().catch(report);
    await show(isAllowed && shift.start());
    wake().catch(report);
    return isAllowed;
  }

  return {
    ready,
    get: status.get,
    subscribe: status.subscribe,
    /** The event's layout as last fetched, or null. */
    layout: { get: layout.get, subscribe: layout.subscribe },
    nudge,
    goOnDuty,
    goOffDuty: () => show(shift.end()),
    takeStep: (route, assignment, fields) => show(steps.take(route, assignment, fields)),
    dismissRefusal: id => show(steps.dismissRefusal(id)),
    mend: name => checks.mend(name).then(wake),
    /** Unlike the runtime's own, it throws away the steps that have not been sent. */
    signOut: () => Promise.all([runtime.signOut(), outbox.clear()]),
  };
}
