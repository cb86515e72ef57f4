import { describe, expect, it } from 'vitest';
import {
  countStillOut,
  isLastCall,
  looseEndsOf,
  rollCallCategoryOf,
  startBoardCategoryOf,
} from './rollCall.js';

const at = time => `2031-05-04T${time}:00Z`;
const ms = time => Date.parse(at(time));
const event = { opensAt: at('06:30'), startAt: at('07:00'), endAt: at('15:00') };

const registered = {
  state: 'registered',
  signedInAt: null,
  consentAt: null,
  hasEverConsented: false,
  lastFixAt: null,
  hasSetOff: false,
  battery: null,
  phoneProblems: [],
  accountedFor: null,
};
const signedIn = { ...registered, signedInAt: at('05:00') };
const waiting = { ...signedIn, state: 'waiting', consentAt: at('05:01'), hasEverConsented: true };
const trackedAt = time => ({ ...waiting, state: 'tracking', lastFixAt: at(time), battery: 0.8 });
const consentEnded = { ...trackedAt('09:00'), state: 'registered', consentAt: null };
const note = { note: 'Reached by phone', by: 'HQ', at: at('15:10') };

describe('the start board', () => {
  it.each([
    ['has no phone signed in', registered, '06:00', 'not_signed_in'],
    ['signed in and has not consented', signedIn, '06:00', 'consent_missing'],
    ['lost consent while tracked', consentEnded, '09:00', 'consent_missing'],
    ['consented and waits for the window', waiting, '06:29', 'ready'],
    ['has had a minute to find GPS', waiting, '06:31', 'ready'],
    ['has sent nothing two minutes into the window', waiting, '06:32', 'silent'],
    ['has only just consented', { ...waiting, consentAt: at('06:49') }, '06:50', 'ready'],
    ['sends fixes', trackedAt('06:49'), '06:50', 'reporting'],
    ['stopped sending fixes', trackedAt('06:48'), '06:50', 'silent'],
    ['went quiet on a low battery', { ...trackedAt('06:40'), battery: 0.02 }, '06:50', 'silent'],
    ['has 14% of charge', { ...waiting, battery: 0.14 }, '06:00', 'low_battery'],
    [
      'failed the readiness check',
      { ...waiting, phoneProblems: ['voice'] },
      '06:00',
      'phone_problem',
    ],
    ['withdrew without signing in', { ...registered, state: 'withdrawn' }, '06:00', 'done'],
  ])('places someone who %s', (_who, participant, time, category) => {
    expect(startBoardCategoryOf(participant, event, ms(time))).toBe(category);
  });
});

describe('the roll call', () => {
  it.each([
    ['is tracked before the gun', trackedAt('06:59'), '06:59', 'not_started'],
    ['is tracked after the gun', trackedAt('07:00'), '07:00', 'on_course'],
    ['has not reported', waiting, '14:59', 'not_started'],
    ['lost consent on the course', consentEnded, '10:00', 'on_course'],
    [
      'called for help without consenting',
      { ...signedIn, state: 'alerting' },
      '10:00',
      'on_course',
    ],
    ['was still out at the end', trackedAt('14:59'), '15:00', 'unaccounted'],
    ['consented and never reported', { ...waiting, state: 'ended' }, '15:00', 'unaccounted'],
    ['lost consent and never came in', consentEnded, '15:00', 'unaccounted'],
    ['never consented', signedIn, '15:00', 'not_started'],
    ['finished', { ...waiting, state: 'finished' }, '15:00', 'finished'],
    ['withdrew', { ...waiting, state: 'withdrawn' }, '15:00', 'withdrawn'],
    ['has a note', { ...trackedAt('14:59'), accountedFor: note }, '15:20', 'accounted_for'],
    ['has a note and no fix', { ...waiting, accountedFor: note }, '15:20', 'accounted_for'],
    [
      'was tracked after their note',
      { ...trackedAt('15:30'), accountedFor: note },
      '16:00',
      'unaccounted',
    ],
  ])('places someone who %s', (_who, participant, time, category) => {
    expect(rollCallCategoryOf(participant, event, ms(time))).toBe(category);
  });

  it('counts a phone that never reported as still out only after the end', () => {
    const field = [registered, waiting, trackedAt('14:00')];

    expect(['14:59', '15:00'].map(time => countStillOut(field, event, ms(time)))).toEqual([1, 2]);
  });

  it('makes its last call from thirty minutes before the end', () => {
    const calls = ['14:29', '14:30', '16:00'].map(time => isLastCall(event, ms(time)));

    expect(calls).toEqual([false, true, true]);
  });

  it('makes no last call before the start of a short event', () => {
    expect(isLastCall({ ...event, endAt: at('07:20') }, ms('06:55'))).toBe(false);
  });

  it('takes unclosed alerts and waiting stop checks for loose ends', () => {
    const participants = [{ ...trackedAt('14:59'), state: 'stopped', accountedFor: note }];
    const alerts = [{ status: 'on_scene' }, { status: 'resolved' }];

    expect(looseEndsOf({ participants, alerts, event }, ms('15:10'))).toEqual({
      stillOut: 0,
      unclosedAlerts: 1,
      stopChecks: 1,
    });
  });
});
