import { groupEvents } from './groupEvents.js';

const event = (name, status, day, unclosedAlertCount = 0) => ({
  name,
  status,
  startAt: `2031-05-${day}T07:00:00Z`,
  unclosedAlertCount,
});
const namesOf = events =>
  groupEvents(events).map(group => [group.name, ...group.events.map(({ name }) => name)]);

test('each section starts with the event nearest to today', () => {
  const events = [
    event('far', 'draft', 30),
    event('oldest', 'ended', 10),
    event('next', 'armed', 21),
    event('today', 'live', 20),
    event('last', 'ended', 15),
  ];

  expect(namesOf(events)).toEqual([
    ['current', 'today'],
    ['upcoming', 'next', 'far'],
    ['past', 'last', 'oldest'],
  ]);
});

test('an ended event is under way while an alert is open', () => {
  expect(namesOf([event('last', 'ended', 15, 1)])).toEqual([['current', 'last']]);
});
