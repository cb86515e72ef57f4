import { MINUTE_MS } from '@lanterne/shared/constants';
import { t } from '../../i18n/index.js';

// Well before the server takes the silence for a lost signal.
const STALLED_AFTER_MS = 5 * MINUTE_MS;
const HELP_STALLED_AFTER_MS = MINUTE_MS;
const POSTPONEMENTS_PER_WAIT = 5;

function createWarning({ clock, notices }, name, waitMs) {
  const id = `ride-${name}`;
  // Undefined at launch, when an earlier run may have left the notice set.
  let postponedAt;

  return {
    async postpone({ takesDown = false } = {}) {
      const sinceMs = Math.abs(clock.now() - (postponedAt ?? -Infinity));
      if (sinceMs < waitMs / POSTPONEMENTS_PER_WAIT) return;
      postponedAt = clock.now();
      const words = { title: t(`voice.${name}.title`), body: t(`voice.${name}.text`) };
      await Promise.all([
        takesDown && notices.cancel(id),
        notices.showAt({ id, level: 'urgent', ...words }, postponedAt + waitMs),
      ]);
    },
    async cancel() {
      if (postponedAt === null) return;
      postponedAt = null;
      await notices.cancel(id);
    },
  };
}

/**
 * An app that the system kills or suspends cannot say so. While it tracks, or has a call for help
 * to send, it therefore keeps putting off a timed notice that the system will show without it.
 */
export function createWatchdog(devices) {
  const tracking = createWarning(devices, 'stalled', STALLED_AFTER_MS);
  const help = createWarning(devices, 'helpStalled', HELP_STALLED_AFTER_MS);
  const attempt = (...calls) => Promise.all(calls).catch(devices.crashReports.report);

  return {
    follow({ isTracking, event, signal, alert, signedOutBy }, now) {
      const isEndFar = Date.parse(event.endAt) - now > STALLED_AFTER_MS;
      // On Android the warning itself launches the app, so only a position shows that all is well.
      const takesDown = signal.hasGps;
      return attempt(
        isTracking && isEndFar ? tracking.postpone({ takesDown }) : tracking.cancel(),
        alert?.stage === 'unsent' && !signedOutBy ? help.postpone() : help.cancel(),
      );
    },
    cancel: () => attempt(tracking.cancel(), help.cancel()),
  };
}
