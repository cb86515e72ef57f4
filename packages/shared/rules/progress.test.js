import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { at, LOOP, OUT_AND_BACK, startTimeline } from './test/timeline.js';

const laps = count => Array.from({ length: count }, () => LOOP.slice(1)).flat();
const expectCovered = (day, metres) => expect(day.covered()).toBeCloseTo(metres, -1.5);
const startAndFinishAt = (...place) => ({
  checkpoints: ['start', 'finish'].map(kind => ({ kind, radiusM: 30, ...at(...place) })),
});

describe('distance', () => {
  test('is progress along the course, not the sum of the hops', () => {
    expectCovered(startTimeline().rideTo(3000).rideTo(3000, 900).rideTo(3000).rideTo(4000), 4000);
  });

  test('does not count a warm-up lap', () => {
    expectCovered(
      startTimeline({ course: LOOP, fromS: -500 }).rideAlong(LOOP).wait(100).rideTo(500),
      500,
    );
  });

  test('counts from the start when tracking began late', () => {
    expectCovered(startTimeline({ fromS: 600, from: [6000, 0] }).rideTo(7000), 7000);
  });

  test('tells the way back from the way out', () => {
    expectCovered(startTimeline({ course: OUT_AND_BACK }).rideTo(5000).rideTo(3000), 7000);
  });

  test('finds the way back after a gap that hid the turn', () => {
    expectCovered(
      startTimeline({ course: OUT_AND_BACK })
        .rideTo(3000)
        .wait(350)
        .reappearAt(3500, 0)
        .rideTo(3000),
      7000,
    );
  });

  test('survives a gap of most of a lap', () => {
    expectCovered(
      startTimeline({ course: LOOP, laps: 3 })
        .rideTo(1000)
        .wait(330)
        .reappearAt(300, 0)
        .rideTo(500),
      4500,
    );
  });

  test('survives a gap from the start line to halfway round a loop', () => {
    const course = LOOP.map(corner => corner.map(metres => metres * 5));
    expectCovered(startTimeline({ course }).fix().wait(1000).reappearAt(5000, 5000), 10_000);
  });

  test('gains no lap from a stray fix across a small loop', () => {
    const course = LOOP.map(corner => corner.map(metres => metres / 10));
    const day = startTimeline({ course, laps: 5 }).rideAlong(course).wait(2).fix(at(100, 125));
    expectCovered(day.rideAlong(course), 800);
  });

  test('ignores an impossible jump', () => {
    expectCovered(startTimeline().rideTo(2000).wait(10).fix(at(9900)), 2000);
  });

  test('counts from a start that lies part of the way round a loop', () => {
    const day = startTimeline({ course: LOOP, from: [500, 1000], ...startAndFinishAt(500, 1000) });
    expectCovered(day.rideTo(0, 1000).rideTo(0).rideTo(300), 1800);
  });

  test('recovers when the very first fix was the wrong one', () => {
    expectCovered(startTimeline().fix({ lat: 10, lon: 10 }).rideTo(1000), 1000);
  });

  test('is right anywhere in a race of laps, at any pace', () => {
    const isRight = (corners, mps) => {
      const day = startTimeline({ course: LOOP, laps: 5 });
      laps(5)
        .slice(0, corners)
        .forEach(corner => day.rideTo(...corner, { mps }));
      expectCovered(day, corners * 1000);
    };
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 19 }), fc.integer({ min: 2, max: 30 }), isRight),
      { seed: 3, numRuns: 40 },
    );
  });
});

describe('the finish', () => {
  test('is the first fix in its circle', () => {
    expect(startTimeline().rideTo(10_000).stand(900).log).toEqual([['finished', 1000]]);
  });

  test('counts when the circle lies between two fixes', () => {
    expect(startTimeline().rideTo(9800).wait(45).reappearAt(10_250, 0).state).toBe('finished');
  });

  test('counts after a gap, though the approach passes close by it', () => {
    const course = [
      [0, 0],
      [9200, 0],
      [9200, 80],
      [9000, 80],
    ];
    expect(startTimeline({ course }).rideTo(8000).wait(150).reappearAt(9000, 80).state).toBe(
      'finished',
    );
  });

  test('keeps no fix from after it', () => {
    const day = startTimeline()
      .rideTo(9700)
      .goOffline()
      .rideTo(10_000)
      .rideTo(10_000, 800)
      .upload();
    expect(day.keptFixes).toHaveLength(3);
  });

  test.each([
    ['a course of several laps', { course: LOOP, laps: 12 }],
    ['a line that holds all its laps', { course: [[0, 0], ...laps(12)] }],
  ])('is the last pass on %s', (_what, event) => {
    expect(startTimeline(event).rideAlong(laps(12)).log).toEqual([['finished', 4800]]);
  });

  test('is the last pass when it stands a little past the start line', () => {
    const checkpoints = [{ kind: 'finish', radiusM: 30, ...at(200) }];
    const day = startTimeline({ course: LOOP, laps: 12, checkpoints })
      .rideAlong(laps(12))
      .rideTo(200);
    expect(day.log).toEqual([['finished', 4820]]);
  });

  test('is not a lap early because later laps were drawn closer to the road', () => {
    const drawnWide = [
      [1020, -20],
      [1020, 1020],
      [-20, 1020],
      [0, 0],
    ];
    const day = startTimeline({ course: [[0, 0], ...drawnWide, ...laps(2)] });
    expect(day.rideAlong(laps(3)).log).toEqual([['finished', 1200]]);
  });

  test('is not reached from a start pen that lies beside the middle of the course', () => {
    const course = [
      [0, 0],
      [500, 0],
      [500, 300],
      [-250, 300],
      [-250, -900],
      [0, -900],
      [0, 0],
    ];
    expect(
      startTimeline({ course, from: [-250, 0] })
        .fix()
        .rideTo(400, 0, { mps: 4 }).log,
    ).toEqual([]);
  });

  test('is a whole lap from a start that lies part of the way round a loop', () => {
    const day = startTimeline({ course: LOOP, from: [500, 1000], ...startAndFinishAt(500, 1000) });
    expect(day.rideAlong([[0, 1000], ...LOOP.slice(0, 3), [500, 1000]]).log).toEqual([
      ['finished', 400],
    ]);
  });

  test('is reached after a diversion that leaves out a part of the line', () => {
    const course = [
      [0, 0],
      [2000, 0],
      [2000, 1000],
      [2300, 1000],
      [2300, 0],
      [9000, 0],
    ];
    expect(startTimeline({ course }).rideTo(9000).state).toBe('finished');
  });

  test('is not reached by a phone that wrongly places itself there for a while', () => {
    expect(
      startTimeline()
        .rideTo(2000)
        .stand(90, () => at(10_000)).state,
    ).toBe('tracking');
  });

  test('once undone, is not reached again by riding away from it', () => {
    const day = startTimeline({ course: LOOP }).rideAlong(LOOP).tell('result', { result: null });
    expect(day.wait(60).reappearAt(600, 0).state).toBe('tracking');
  });

  test('is reached on an out-and-back', () => {
    expect(startTimeline({ course: OUT_AND_BACK }).rideAlong(OUT_AND_BACK).log).toEqual([
      ['finished', 1000],
    ]);
  });

  test('is not reached by turning back early', () => {
    expect(startTimeline({ course: OUT_AND_BACK }).rideTo(3500).rideTo(0).state).toBe('tracking');
  });

  test('is not reached by resting and then turning back', () => {
    expect(startTimeline({ course: OUT_AND_BACK }).rideTo(3500).stand(250).rideTo(0).state).toBe(
      'tracking',
    );
  });

  test('is not reached by a late starter who crosses the line of a loop', () => {
    expect(
      startTimeline({ course: LOOP, fromS: 900, from: [0, 450] })
        .rideTo(0)
        .rideTo(500).state,
    ).toBe('tracking');
  });

  test('needs an earlier fix in mid-course', () => {
    expect(startTimeline({ fromS: 3000, from: [9500, 0] }).rideTo(10_000).state).toBe('tracking');
  });
});
