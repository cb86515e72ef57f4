import { expect, test } from 'vitest';
import { utcOffsetsOf } from './utcOffsets.js';

const overnight = {
  startAt: new Date('2027-03-27T20:00:00Z'),
  endAt: new Date('2027-03-28T10:00:00Z'),
};

test('a clock change during the event is given to the minute', () => {
  expect(utcOffsetsOf({ ...overnight, timeZone: 'Europe/Paris' }).at(-1)).toEqual({
    from: '2027-03-28T01:00:00.000Z',
    minutes: 120,
  });
});

test('a zone with no clock change has one offset', () => {
  expect(utcOffsetsOf({ ...overnight, timeZone: 'Asia/Kathmandu' })).toMatchObject([
    { minutes: 345 },
  ]);
});
