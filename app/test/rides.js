// Decisions of the server, as the in-memory backend's `setRide` takes them.
import { ApiError } from '@lanterne/shared/api';
import { PROMPT_MS } from '@lanterne/shared/constants';
import { iso, sampleAlert } from '../../dev/standIns/records.js';

export const TRACKING = { state: 'tracking', prompt: null, alert: null };

export const stopCheck = (clock, id = 1) => ({
  state: 'stopped',
  prompt: { id, deadlineAt: iso(clock.now() + PROMPT_MS) },
});

export const alerting = changes => ({
  state: 'alerting',
  prompt: null,
  alert: {
    id: sampleAlert(0).id,
    kind: 'help',
    stage: 'sent',
    responderName: null,
    isReassured: false,
    promptId: 1,
    ...changes,
  },
});

/** An answer for `backend.answer` that refuses. */
export const refusal =
  (status, code, { message = 'Refused', ...details } = {}) =>
  () => {
    throw new ApiError(status, code, message, details);
  };
