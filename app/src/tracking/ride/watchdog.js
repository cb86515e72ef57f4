import { MINUTE_MS } from '@lanterne/shared/constants';
import { t } from '../../i18n/index.js';

const NOTICE_ID = 'ride-stalled';
const POSTPONE_EVERY_MS = MINUTE_MS;
// Well before the server takes the silence for a lost signal.
const WARN_AFTER_MS = 5 * MINUTE_MS;

/**
 * An app that the system kills, as Android does over a revoked permission, cannot say so. While it
 * tracks, it therefore keeps putting off a timed notice that the system will show without it.
 */
export function createWatchdog({ clock, notices, crashReports }) {
  // Undefined at launch, when an earlier run may have left a notice set.
  let postponedAt;

  async function cancel() {
    if (postponedAt === null) return;
    postponedAt = null;
    await notices.cancel(NOTICE_ID).catch(crashReports.report);
  }

  /** `leftMs` is the time to the end of tracking, after which silence is right. */
  async function postpone(leftMs) {
    if (leftMs <= WARN_AFTER_MS) return cancel();
    if (postponedAt && Math.abs(clock.now() - postponedAt) < POSTPONE_EVERY_MS) return;
    postponedAt = clock.now();
    const words = { title: t('voice.stalled.title'), body: t('voice.stalled.text') };
    await Promise.all([
      notices.cancel(NOTICE_ID),
      notices.showAt({ id: NOTICE_ID, level: 'urgent', ...words }, postponedAt + WARN_AFTER_MS),
    ]).catch(crashReports.report);
  }

  return { postpone, cancel };
}
