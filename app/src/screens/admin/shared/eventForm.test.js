import { sampleEvent } from '../../../../test/organizer.js';
import { changesOf, detailsSchema, detailsValues } from './eventForm.js';

const check = typed => detailsSchema.safeParse({ ...detailsValues(sampleEvent()), ...typed });

test.each([
  ['5', 300],
  ['2.5', 150],
  ['2,5', 150],
  [' 2,5 ', 150],
])('a threshold of "%s" minutes is %i seconds', (minutes, seconds) => {
  expect(check({ stopThresholdSec: minutes }).data.stopThresholdSec).toBe(seconds);
});

test.each(['', 'five', '0', '121'])('a threshold of "%s" is refused in minutes', minutes => {
  expect(check({ stopThresholdSec: minutes }).error.issues[0].message).toBe(
    'Enter minutes from 0.2 to 120',
  );
});

test.each([10, 100, 7199])('a stored threshold of %i seconds survives the form', seconds => {
  const values = detailsValues(sampleEvent({ stopThresholdSec: seconds }));

  expect(detailsSchema.parse(values).stopThresholdSec).toBe(seconds);
});

test.each(['', 'two', '1.5'])('"%s" laps are refused', laps => {
  expect(check({ laps }).error.issues[0].message).toBe('Enter a whole number from 1 to 500');
});

test('a new zone is sent with both wall-clock times', () => {
  const { data } = check({ timeZone: 'Europe/Paris' });

  expect(changesOf(data, { timeZone: true })).toEqual({
    timeZone: 'Europe/Paris',
    startAt: '2031-05-04T07:00',
    endAt: '2031-05-04T15:00',
  });
});
