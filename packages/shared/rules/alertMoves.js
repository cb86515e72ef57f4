import { UNCLOSED_STATUSES } from '../constants/index.js';

export const isUnclosed = alert => UNCLOSED_STATUSES.includes(alert.status);

/** The changes that make an alert call for attention at HQ. */
export const sounding = now => ({ isSounding: true, soundedAt: now });

const NOBODY = {
  responderId: null,
  staffPostId: null,
  assigneeName: null,
  dispatchedAt: null,
  acceptedAt: null,
  arrivedAt: null,
};

const handBack = (_alert, now) => ({ status: 'open', ...NOBODY, ...sounding(now) });
const close = (status, now, note = '') => ({ status, closedAt: now, note, isSounding: false });

/** Each step on an alert: the statuses that it can be taken from, and what it changes. */
const MOVES = {
  dispatched: {
    from: UNCLOSED_STATUSES,
    change: (alert, now, { assignee }) => ({
      status: 'dispatched',
      ...NOBODY,
      ...assignee,
      dispatchedAt: now,
      seenAt: alert.seenAt ?? now,
      isSounding: false,
    }),
  },
  accepted: {
    from: ['dispatched'],
    change: (alert, now) => ({ acceptedAt: alert.acceptedAt ?? now }),
  },
  arrived: {
    from: ['dispatched'],
    change: (alert, now) => ({
      status: 'on_scene',
      acceptedAt: alert.acceptedAt ?? now,
      arrivedAt: now,
    }),
  },
  resolved: {
    from: ['on_scene'],
    change: (_alert, now, { outcome, note }) => ({ ...close('resolved', now, note), outcome }),
  },
  declined: { from: ['dispatched'], change: handBack },
  not_found: { from: ['dispatched', 'on_scene'], change: handBack },
  stood_down: { from: ['dispatched', 'on_scene'], change: () => ({ status: 'open', ...NOBODY }) },
  false_alarm: {
    from: ['open'],
    change: (_alert, now, { note }) => close('false_alarm', now, note),
  },
  signal_returned: {
    from: ['open'],
    change: (_alert, now) => close('false_alarm', now, 'Signal returned'),
  },
};

/** The fields that the step changes, or null when it cannot be taken from the alert's status. */
export function moveAlert(alert, step, now, details = {}) {
  const { from, change } = MOVES[step];
  return from.includes(alert.status) ? change(alert, now, details) : null;
}

/** How far help has come, as the rider may truthfully be told. */
export function alertStage({ seenAt, acceptedAt, arrivedAt }) {
  if (arrivedAt) return 'arrived';
  if (acceptedAt) return 'coming';
  return seenAt ? 'seen' : 'sent';
}
