import { expect, test } from 'vitest';
import { standingOf } from './standing.js';

const NOW = Date.parse('2031-05-04T09:00:00Z');

test.each([
  ['tracking', { state: 'tracking', lastFixAt: '2031-05-04T08:59:00Z' }, null],
  ['signal_lost', { state: 'tracking', lastFixAt: '2031-05-04T08:50:00Z' }, null],
  ['signal_lost', { state: 'alerting' }, { kind: 'signal_lost' }],
  ['alerting', { state: 'finished' }, { kind: 'help' }],
  ['not_started', { state: 'waiting', untracked: null }, null],
  ['untracked', { state: 'registered', untracked: 'consent_ended' }, null],
])('HQ sees %s for %j with alert %j', (standing, participant, alert) => {
  expect(standingOf(participant, alert, NOW)).toBe(standing);
});
