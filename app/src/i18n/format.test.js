import { formatDistance, formatDuration, formatPerson, formatTime, formatTimer } from './format.js';

const paris = {
  utcOffsets: [
    { from: '2027-01-01T00:00:00Z', minutes: 60 },
    { from: '2027-03-28T01:00:00Z', minutes: 120 },
  ],
};

test.each([
  ['2027-03-28T00:59:00Z', '01:59'],
  ['2027-03-28T01:00:00Z', '03:00'],
])("%s is %s on the event's clock, across a clock change", (moment, expected) => {
  expect(formatTime(moment, paris)).toBe(expected);
});

test.each([
  [-500, '0 s'],
  [59_900, '59 s'],
  [720_000, '12 min'],
  [11_100_000, '3 h 5 min'],
  [187_200_000, '2 d 4 h'],
])('%i ms reads as %s', (ms, expected) => {
  expect(formatDuration(ms)).toBe(expected);
});

test('a timer shows hours only once it has them', () => {
  expect([42_000, 3_729_000].map(formatTimer)).toEqual(['0:42', '1:02:09']);
});

test('a distance that rounds to 1,000 m is given in kilometres', () => {
  expect([423, 996].map(formatDistance)).toEqual(['420 m', '1.0 km']);
});

test("a person's name stays as it was typed", () => {
  expect(formatPerson({ bib: '7', name: "O'Hara <$t(common.back)>" })).toBe(
    "7 · O'Hara <$t(common.back)>",
  );
});
