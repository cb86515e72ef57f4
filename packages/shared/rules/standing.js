import { SIGNAL_LOSS_MS } from '../constants/index.js';

/**
 * The one word that HQ sees for a participant, given as the API sends them. `alert` is their
 * unclosed alert, if they have one. Someone who has gone quiet is never shown as tracking, even
 * after their alert was closed.
 */
export function standingOf(participant, alert, now) {
  const { state, untracked, lastFixAt } = participant;
  if (state === 'stopped') return 'stopped';
  if (alert) return alert.kind === 'signal_lost' ? 'signal_lost' : 'alerting';
  if (state === 'registered' || state === 'waiting') return untracked ? 'untracked' : 'not_started';
  if (state === 'tracking' && now - Date.parse(lastFixAt) >= SIGNAL_LOSS_MS) return 'signal_lost';
  return state;
}
