import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aidAt, at, dangerAt, haltAt2km, LOOP, startTimeline } from './test/timeline.js';

const PROMPT_THEN_ALERT = [
  ['prompt', 500],
  ['stopped', 560],
];

const offsets = (count, most) =>
  fc.array(fc.tuple(fc.integer({ min: -most, max: most }), fc.integer({ min: -most, max: most })), {
    minLength: count,
    maxLength: count,
  });

describe('a stop', () => {
  test('prompts at the threshold, and alerts once 60 s later', () => {
    expect(haltAt2km().stand(900).log).toEqual(PROMPT_THEN_ALERT);
  });

  test('must last the whole threshold', () => {
    expect(haltAt2km().stand(260).rideTo(4000).log).toEqual([]);
  });

  test.each([60, 1800])('follows a threshold of %i s', stopThresholdSec => {
    expect(haltAt2km({ stopThresholdSec }).stand(stopThresholdSec).log).toEqual([
      ['prompt', 200 + stopThresholdSec],
    ]);
  });

  test('is found when the phone reports no speed', () => {
    expect(haltAt2km().stand(400, () => ({ speedMps: null })).log).toEqual(PROMPT_THEN_ALERT);
  });

  test('is found when the phone keeps repeating its last speed', () => {
    expect(haltAt2km().stand(400, () => ({ speedMps: 9 })).log).toEqual(PROMPT_THEN_ALERT);
  });

  test('is not hidden by stray fixes', () => {
    const strayNowAndThen = index => (index % 7 === 3 ? at(2000, 90) : {});
    expect(haltAt2km().stand(400, strayNowAndThen).log).toEqual(PROMPT_THEN_ALERT);
  });

  test('is not hidden by one fix from the other side of the world', () => {
    const wildOnce = index => (index === 15 ? { lat: -33, lon: 151 } : {});
    expect(haltAt2km().stand(400, wildOnce).log).toEqual(PROMPT_THEN_ALERT);
  });

  test.each([500, 50_000])('is not hidden by a burst of fixes from %i m away', offM => {
    const burst = index => (index >= 15 && index < 20 ? at(2000, offM) : {});
    expect(haltAt2km().stand(400, burst).log).toEqual(PROMPT_THEN_ALERT);
  });

  test('is found from two fixes, when the phone gets no more', () => {
    expect(
      startTimeline({ from: [2000, 0] })
        .fix()
        .wait(400)
        .fix().log,
    ).toEqual([['prompt', 400]]);
  });

  test('is not hidden by any wander within the stated accuracy', () => {
    const isAlerted = wander => {
      const day = haltAt2km().stand(420, index => ({
        ...at(2000 + wander[index][0], wander[index][1]),
        accuracyM: 45,
      }));
      expect(day.names()).toEqual(['prompt', 'stopped']);
    };
    fc.assert(fc.property(offsets(42, 32), isAlerted), { seed: 1, numRuns: 200 });
  });

  test('is timed from its beginning, however long it lasts', () => {
    expect(haltAt2km().stand(1500).watch.stop.since).toBe(200_000);
  });

  test('is found off the course', () => {
    expect(haltAt2km().rideTo(2000, 700).stand(400).names()).toEqual(['prompt', 'stopped']);
  });

  test('is found in an event that has no course', () => {
    expect(haltAt2km({ course: null }).stand(400).log).toEqual(PROMPT_THEN_ALERT);
  });

  test('goes on when the phone falls silent after a minute of stillness', () => {
    expect(haltAt2km().stand(70).wait(330).log).toEqual(PROMPT_THEN_ALERT);
  });
});

describe('slow progress', () => {
  test('is no stop, though the phone says speed 0', () => {
    expect(haltAt2km().rideTo(2400, 0, { mps: 0.3, speedMps: 0 }).log).toEqual([]);
  });

  test('into a dead zone is a lost signal, not a stop', () => {
    expect(haltAt2km().rideTo(2200, 0, { mps: 0.4 }).wait(700).names()).toEqual(['signal_lost']);
  });

  test('that ends in stillness and then silence is a stop', () => {
    expect(haltAt2km().rideTo(2200, 0, { mps: 0.4 }).stand(70).wait(300).names()).toEqual([
      'prompt',
      'stopped',
    ]);
  });

  test('is no stop under a poor sky', () => {
    const isLeftAlone = noise => {
      const climb = index => ({
        ...at(2000 + 5 * index + noise[index][0], noise[index][1]),
        accuracyM: 35,
      });
      expect(haltAt2km().stand(900, climb).log).toEqual([]);
    };
    fc.assert(fc.property(offsets(90, 15), isLeftAlone), { seed: 2 });
  });
});

describe('places', () => {
  test('resting within 100 m of an aid station is normal', () => {
    expect(haltAt2km(aidAt(2090)).stand(1500).log).toEqual([]);
  });

  test('a stop just beyond an aid station is checked', () => {
    expect(haltAt2km(aidAt(1890)).stand(400).log).toEqual(PROMPT_THEN_ALERT);
  });

  test('a stay at an aid station is timed from arrival', () => {
    expect(haltAt2km(aidAt(2050)).stand(600).watch.aidStay).toEqual({
      name: 'Aid',
      since: 200_000,
    });
  });

  test('a danger zone halves the threshold and keeps the 60 s', () => {
    expect(haltAt2km(dangerAt(2000)).stand(400).log).toEqual([
      ['prompt', 350],
      ['danger_zone', 410],
    ]);
  });

  test('an aid station holds inside a danger zone', () => {
    expect(haltAt2km({ ...dangerAt(2000), ...aidAt(2000) }).stand(900).log).toEqual([]);
  });
});

describe('around the start', () => {
  const early = options => startTimeline({ fromS: -1800, ...options });

  test('waiting in the pen for a late wave is no stop', () => {
    expect(early({ course: LOOP, from: [0, 400] }).stand(3600).log).toEqual([]);
  });

  test('shuffling up to the line of a loop is not setting off', () => {
    expect(
      startTimeline({ course: LOOP, from: [0, 400] })
        .rideTo(0, 30, { mps: 1 })
        .stand(600).log,
    ).toEqual([]);
  });

  test('a warm-up along the course is not setting off', () => {
    expect(early().rideTo(2000).rideTo(0).stand(2400).log).toEqual([]);
  });

  test('a fall during the warm-up is checked', () => {
    expect(early().rideTo(2000).stand(400).names()).toEqual(['prompt', 'stopped']);
  });

  test('a fall just after setting off is checked', () => {
    expect(startTimeline().rideTo(150, 0, { mps: 5 }).stand(400).names()).toEqual([
      'prompt',
      'stopped',
    ]);
  });

  test.each([
    ['there is no course', null],
    [
      'the line begins far from the start',
      [
        [3000, 0],
        [9000, 0],
      ],
    ],
    [
      'the start is late in the line of a loop',
      [
        [1000, 0],
        [1000, 1000],
        [-500, 1000],
        [-500, 0],
        [1000, 0],
      ],
    ],
  ])('a fall just after setting off is checked when %s', (_what, course) => {
    const checkpoints = [{ kind: 'start', radiusM: 30, ...at(0) }];
    expect(startTimeline({ course, checkpoints }).rideTo(300).stand(400).names()).toEqual([
      'prompt',
      'stopped',
    ]);
  });

  test('a stray fix down the course is not setting off', () => {
    expect(startTimeline().stand(900, index => (index === 5 ? at(150) : {})).log).toEqual([]);
  });

  test('those called back for a later start are waiting again', () => {
    const day = startTimeline().rideTo(400).rideTo(0).stand(120);
    Object.assign(day.plan, { opensAt: 1_800_000, startAt: 3_600_000 });
    expect(day.tell('time').wait(1200)).toMatchObject({ state: 'waiting', log: [] });
  });

  test('someone still at their hotel is first checked at the gun', () => {
    expect(early({ from: [0, 2500] }).stand(1830).log).toEqual([['prompt', 0]]);
  });
});

describe('a backlog', () => {
  test('raises nothing for a stop that is over', () => {
    expect(haltAt2km().goOffline().stand(400).rideTo(3000).upload().log).toEqual([]);
  });

  test('prompts at once for a stop that is not', () => {
    expect(haltAt2km().goOffline().stand(450).upload().log).toEqual([['prompt', 650]]);
  });

  test('is not judged by where its first batch ends', () => {
    expect(haltAt2km().goOffline().stand(400).rideTo(3000).upload(38).wait(2).upload().log).toEqual(
      [],
    );
  });

  test('is judged by what has come, when the rest never does', () => {
    expect(haltAt2km().goOffline().stand(450).upload(38).wait(30).names()).toEqual(['prompt']);
  });

  test('does not answer a prompt when they left one spot only to lie at another', () => {
    const day = haltAt2km({ stopThresholdSec: 20 })
      .stand(20)
      .goOffline()
      .rideTo(2100)
      .stand(30)
      .upload()
      .wait(20);
    expect(day.names()).toEqual(['prompt', 'stopped']);
  });
});
