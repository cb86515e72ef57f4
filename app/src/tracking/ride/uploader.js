import { FIX_EVERY_MS, MINUTE_MS, SECOND_MS } from '@lanterne/shared/constants';
import { createPacer } from '../pacer.js';
import { isInside } from './window.js';

// About 15 kB, which a weak connection still carries before the request times out.
const BATCH_SIZE = 100;
// Longer than the time between fixes, so that an empty batch is sent only when there are none.
const EMPTY_BATCH_EVERY_MS = 15 * SECOND_MS;
const SLOW_REPLY_MS = 10 * SECOND_MS;
const LOST_AFTER_MS = 2 * MINUTE_MS;
const STEADY_AFTER_MS = 30 * SECOND_MS;

/** Sends the buffer in order. With nothing to send it still calls, to be heard and to hear. */
export function createUploader({ devices, clock }, { memory, caller, buffer, mayUpload }) {
  let isBehind = true;
  let unansweredSince = null;
  let answeredSince = null;

  const since = moment => (moment === null ? 0 : Math.abs(devices.clock.now() - moment));

  async function sendBatch() {
    const hasMore = buffer.size() > BATCH_SIZE;
    const batch = await buffer.oldest(BATCH_SIZE);
    if (!mayUpload()) return true;
    // The start may have been put back since these were taken.
    const fixes = batch.filter(({ t }) => isInside(memory.get().ride.window, Date.parse(t)));

    unansweredSince ??= devices.clock.now();
    if (!(await caller.attempt('uploadFixes', { fixes, hasMore }))) {
      answeredSince = null;
      return false;
    }
    unansweredSince = null;
    answeredSince ??= devices.clock.now();
    isBehind = hasMore || batch.length === 0;
    memory.change({ lastUploadAt: clock.now() });
    if (batch.length > 0) await buffer.dropThrough(batch.at(-1).seq);
    return true;
  }

  const pacer = createPacer(devices.clock, {
    restMs() {
      if (!mayUpload()) return null;
      if (buffer.size() === 0) return EMPTY_BATCH_EVERY_MS;
      return isBehind ? 0 : FIX_EVERY_MS;
    },
    send: sendBatch,
  });

  return {
    run: pacer.run,
    hurry: pacer.hurry,
    startOver: pacer.startOver,
    /** `lost` for long, `failing`, `working`, or `steady` when it has worked for a while. */
    connection() {
      if (pacer.isFailing() && since(unansweredSince) >= LOST_AFTER_MS) return 'lost';
      if (pacer.isFailing() || since(unansweredSince) >= SLOW_REPLY_MS) return 'failing';
      const isSteady = unansweredSince === null && since(answeredSince) >= STEADY_AFTER_MS;
      return isSteady ? 'steady' : 'working';
    },
    clear() {
      isBehind = true;
      unansweredSince = null;
      answeredSince = null;
      pacer.startOver();
    },
  };
}
