import { t } from '../../i18n/index.js';
import { assembleParts } from './parts.js';
import { followSession } from './session.js';
import { createStatus } from './status.js';
import { steer } from './steer.js';

/**
 * A participant's tracking. It needs no screen and owns no timer: every event of the phone leads
 * to `work`, which does whatever is due. docs/tracking.md describes it.
 */
export function createRide(runtime) {
  const { devices, session, clock } = runtime;
  const parts = assembleParts(runtime, () => nudge());
  const { memory, caller, feed, readiness, recorder, uploader, requests, gps, install } = parts;
  const { outbox } = requests;
  const status = createStatus(parts);
  let isOnline = null;

  const mayCall = () => memory.get() && !memory.get().signedOutBy;

  async function talk() {
    // Help goes first. A step that an earlier event left waiting for its reply holds up no other.
    for (const step of [outbox.flush, feed.run, uploader.run, readiness.report]) {
      if (mayCall() && (await step())) await steer(parts, status, clock);
    }
  }

  function work() {
    const isRecording = parts.phase() === 'open' && readiness.isLocationAllowed();
    return Promise.all([steer(parts, status, clock), talk(), isRecording && recorder.fillGap()]);
  }

  /** Anything may have changed while the app was not running. */
  async function wake() {
    if (memory.get()) await readiness.checkLocation();
    gps.distrust();
    if (memory.get()) await Promise.all([readiness.checkAll().then(work), work()]);
    else if (!session.get()) await gps.stop();
  }

  function takeUpSession() {
    followSession(parts, session.get());
    status.update();
    install.registerForPush(session.get());
    wake().catch(devices.crashReports.report);
  }

  const saved = [runtime, memory, outbox, install, parts.buffer, parts.announcer];
  const ready = Promise.all(saved.map(part => part.ready)).then(() => {
    session.subscribe(takeUpSession);
    takeUpSession();
  });

  /** A listener for one of the phone's events, which can come before storage has been read. */
  const on = handle => event => ready.then(() => handle(event)).catch(devices.crashReports.report);
  const nudge = on(work);

  /** Something that the rider does. It shows at once, and resolves when it is saved. */
  const press =
    request =>
    async (...args) => {
      const saving = request(...args);
      status.update();
      await saving;
      nudge();
    };

  /** A call that a screen waits for. */
  const ask =
    call =>
    async (...args) => {
      try {
        await call(...args);
      } finally {
        Promise.all([steer(parts, status, clock), wake()]).catch(devices.crashReports.report);
      }
    };
  const own = fields => ({ id: memory.get().participant.id, ...fields });

  devices.location.onReading(on(reading => recorder.hear(reading).then(work)));
  devices.location.onWake(on(wake));
  devices.location.onPermissionChange(on(wake));
  devices.notices.onShown(nudge);
  devices.push?.onMessage(on(feed.hearPush));
  devices.lifecycle.onResume(
    on(() => {
      feed.doubt();
      return wake();
    }),
  );
  devices.network.onChange(
    on(isNowOnline => {
      if (isNowOnline === isOnline) return undefined;
      isOnline = isNowOnline;
      // Trying at once is also how the screen learns that the connection has gone.
      uploader.hurry();
      if (isOnline) [outbox.startOver, uploader.startOver, feed.doubt].forEach(retry => retry());
      return work();
    }),
  );
  devices.notices.onAction(
    on(async ({ actionId, data }) => {
      if (actionId !== 'ok' || !mayCall()) return;
      await requests.answerOk(Number(data.promptId));
      await work();
    }),
  );

  return {
    ready,
    get: status.get,
    subscribe: status.subscribe,
    deviceId: install.id,
    nudge,
    answerOk: press(() => requests.answerOk()),
    askForHelp: press(requests.askForHelp),
    retractHelp: press(requests.retractHelp),
    leave: press(requests.leave),
    giveConsent: ask(fields => caller.insist('giveConsent', own(fields))),
    declineConsent: ask(() => caller.insist('declineConsent', own())),
    refresh: ask(feed.refresh),
    mend: ask(readiness.mend),
    testVoice: press(() => readiness.testVoice(t('voice.test'))),
    signOut: () => Promise.all([runtime.signOut(), outbox.clear()]),
  };
}
