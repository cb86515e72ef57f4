import { describe, expect, test } from 'vitest';
import { at, haltAt2km, startTimeline } from '../test/timeline.js';
import { withoutPositions } from './memory.js';

const prompted = event => haltAt2km(event).stand(310);
const alerting = event => haltAt2km(event).stand(370);
const askForHelp = day => day.tell('trouble', { kind: 'help' });

describe('the prompt', () => {
  test('"I\'m OK" returns them to tracking', () => {
    expect(prompted().tell('ok').stand(100).state).toBe('tracking');
  });

  test('"I\'m OK" restarts the clock, so a collapse after it is found', () => {
    expect(prompted().tell('ok').stand(400).log).toEqual([
      ['prompt', 500],
      ['prompt', 810],
      ['stopped', 870],
    ]);
  });

  test('an answer to an earlier prompt does not clear a later one', () => {
    expect(prompted().tell('ok').stand(310).tell('ok', { promptId: 1 }).state).toBe('stopped');
  });

  test('moving on answers it', () => {
    expect(prompted().rideTo(3000).names()).toEqual(['prompt']);
  });

  test('two stray fixes in a row do not answer it', () => {
    expect(prompted().stand(20, () => at(2000, 120)).state).toBe('stopped');
  });

  test('fixes whose accuracy could explain the distance do not answer it', () => {
    expect(prompted().stand(40, () => ({ ...at(2000, 70), accuracyM: 45 })).state).toBe('stopped');
  });
});

describe('an open alert', () => {
  test('shows that they moved on, and stays open', () => {
    expect(alerting().rideTo(3000).alert).toEqual({
      kind: 'stopped',
      status: 'open',
      isReassured: true,
    });
  });

  test('shows a late "I\'m OK", and stays open', () => {
    expect(alerting().tell('ok', { promptId: 1 }).alert).toMatchObject({
      status: 'open',
      isReassured: true,
    });
  });

  test('sounds again for a new stop after a reassurance', () => {
    expect(alerting().rideTo(3000).stand(300).names()).toEqual([
      'prompt',
      'stopped',
      'reassured',
      'stopped',
    ]);
  });

  test('sounds again for a new stop when its responder was left on scene at the old one', () => {
    const day = alerting();
    day.alert.status = 'on_scene';
    expect(day.rideTo(5000).stand(300).names().slice(-2)).toEqual(['reassured', 'stopped']);
  });

  test('is raised by something worse', () => {
    expect(askForHelp(alerting()).alert.kind).toBe('help');
  });

  test('is never lowered by something milder', () => {
    expect(askForHelp(haltAt2km()).wait(700).alert.kind).toBe('help');
  });

  test('is not reassured by an "I\'m OK" from before the call for help', () => {
    expect(askForHelp(prompted()).tell('ok', { promptId: 1 }).alert.isReassured).toBe(false);
  });

  test('spares someone who waits for help the question "are you OK?"', () => {
    expect(askForHelp(haltAt2km()).stand(900).names()).toEqual(['help']);
  });
});

describe('closing an alert', () => {
  test('restarts the clock', () => {
    expect(alerting().tell('alert_closed').stand(300).log.at(-1)).toEqual(['prompt', 870]);
  });

  test.each([
    ['ok', 'tracking'],
    ['treated', 'tracking'],
    ['evacuated', 'withdrawn'],
    ['withdrawn', 'withdrawn'],
  ])('as %s leaves them %s', (outcome, state) => {
    expect(alerting().tell('alert_closed', { outcome }).state).toBe(state);
  });

  test('never undoes a finish', () => {
    const finished = askForHelp(startTimeline().rideTo(10_000));
    expect(finished.tell('alert_closed', { outcome: 'evacuated' }).state).toBe('finished');
  });
});

describe('the window', () => {
  test('a fix from before it is not kept', () => {
    expect(startTimeline({ fromS: -1790 }).fix({ t: -1_801_000 }).keptFixes).toEqual([]);
  });

  test('the first fix inside it starts tracking', () => {
    expect(startTimeline({ fromS: -1800 }).fix().state).toBe('tracking');
  });

  test.each([
    ['from the future', { t: 3_600_000 }],
    ['worse than 50 m', { accuracyM: 51 }],
    ['at 0, 0', { lat: 0, lon: 0 }],
  ])('a fix %s is not kept', (_what, fields) => {
    expect(startTimeline().fix(fields).keptFixes).toEqual([]);
  });

  test('no fix is kept without consent', () => {
    expect(Object.assign(startTimeline(), { hasConsent: false }).fix().keptFixes).toEqual([]);
  });
});

describe('the end', () => {
  test('ends someone who is still riding, and their silence raises nothing', () => {
    expect(haltAt2km({ endS: 250 }).wait(2000)).toMatchObject({ state: 'ended', log: [] });
  });

  test('lets a waiting prompt run its course', () => {
    expect(prompted({ endS: 520 }).wait(100).state).toBe('alerting');
  });

  test('ends an alerting participant once the alert is closed', () => {
    expect(alerting({ endS: 600 }).wait(100).tell('alert_closed', { outcome: 'ok' }).state).toBe(
      'ended',
    );
  });

  test('moved later, it leaves them marked as not tracked until a fix comes', () => {
    const day = haltAt2km({ endS: 250 }).wait(100);
    day.plan.endAt = 9_000_000;
    expect(day.tell('time').watch.untracked).toBe('reopened');
    expect(day.fix()).toMatchObject({ state: 'tracking', watch: { untracked: null } });
  });
});

test('undoing a withdrawal raises no alert for a phone that has stopped reporting', () => {
  const day = haltAt2km()
    .tell('result', { result: 'withdrawn' })
    .wait(900)
    .tell('result', { result: null });
  expect(day.wait(900)).toMatchObject({ log: [], watch: { untracked: 'reopened' } });
});

test('the rules change nothing that they are given', () => {
  const day = prompted();
  const { watch } = day;
  const copy = structuredClone(watch);
  askForHelp(day.rideTo(3000));
  expect(watch).toEqual(copy);
});

test('a watch without its positions holds no coordinate', () => {
  expect(JSON.stringify(withoutPositions(alerting().watch))).not.toMatch(/6\.02|"lat"/);
});
