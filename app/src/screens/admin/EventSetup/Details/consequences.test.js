import { sampleEvent } from '../../../../../test/organizer.js';
import { consequencesOf } from './consequences.js';

const TEN_IN_SEOUL = Date.parse('2031-05-04T10:00:00+09:00');

test.each([
  ['live', { startAt: '2031-05-04T11:00' }, ['start']],
  ['live', { endAt: '2031-05-04T09:00' }, ['endPassed']],
  ['live', { endAt: '2031-05-04T14:00' }, ['endEarlier']],
  ['live', { endAt: '2031-05-05T01:00' }, ['endLater']],
  ['live', { endAt: '2031-05-04T15:00', timeZone: 'UTC' }, ['zone']],
  ['live', { stopThresholdSec: 120 }, ['thresholdShorter']],
  ['live', { stopThresholdSec: 600, laps: 2 }, ['thresholdLonger', 'laps']],
  ['live', { name: 'Larch Valley', hqPhone: '112' }, []],
  ['draft', { startAt: '2031-05-04T11:00', laps: 2 }, []],
  ['armed', { startAt: '2031-05-04T11:00' }, ['phonesSigned']],
  ['ended', { endAt: '2031-05-04T18:00' }, ['reopens']],
  ['ended', { keepPositionsDays: 1 }, ['positionsDeleted']],
])('while %s, saving %j asks about %j', (status, changes, expected) => {
  expect(consequencesOf(sampleEvent({ status }), changes, TEN_IN_SEOUL)).toEqual(expected);
});
