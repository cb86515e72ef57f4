import { expect, test } from 'vitest';
import { rankHelpers } from './nearest.js';
import { nearestPlace } from './places.js';
import { at } from './test/timeline.js';

const NOW = 1_000_000;
const responder = (name, x, fields) => ({
  name,
  ...at(x),
  available: true,
  alertId: null,
  lastFixAt: NOW,
  ...fields,
});
const staffPosts = [
  { label: 'Far post', ...at(5000) },
  { label: 'Near post', ...at(50) },
];
const nearestOf = (responders, point = at(0)) =>
  rankHelpers({ responders, staffPosts }, point, NOW).nearest.map(({ name }) => name);

test('the three nearest responders come closest first', () => {
  expect(
    nearestOf([
      responder('D', 4000),
      responder('B', -2000),
      responder('A', 1000),
      responder('C', 3000),
    ]),
  ).toEqual(['A', 'B', 'C']);
});

test.each([
  ['off duty', { available: false }],
  ['on another alert', { alertId: 'another' }],
  ['last seen five minutes ago', { lastFixAt: NOW - 300_000 }],
])('a responder who is %s is not among them', (_what, fields) => {
  expect(nearestOf([responder('Close', 10, fields), responder('Far', 9000)])).toEqual(['Far']);
});

test('with no responder to send, staff posts are ranked', () => {
  expect(nearestOf([responder('Resting', 10, { available: false })])).toEqual([
    'Near post',
    'Far post',
  ]);
});

test('an alert with no position still has responders to send', () => {
  expect(nearestOf([responder('A', 10)], null)).toEqual(['A']);
});

test('the nearest place is a checkpoint or a staff post', () => {
  const places = { checkpoints: [{ name: 'Sawmill', ...at(1000) }], staffPosts };
  expect([at(900), at(100)].map(point => nearestPlace(places, point).name)).toEqual([
    'Sawmill',
    'Near post',
  ]);
});
