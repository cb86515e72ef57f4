import { expect, test } from 'vitest';
import { at, haltAt2km, startTimeline } from '../test/timeline.js';

const lost = () => haltAt2km().wait(700);

test('ten silent minutes open one alert, and one last fix is no stop', () => {
  expect(haltAt2km().wait(3600).log).toEqual([['signal_lost', 800]]);
});

test('a phone that is online with no GPS is lost too', () => {
  expect(haltAt2km().wait(590).tell('fixes', { fixes: [] }).wait(10).names()).toEqual([
    'signal_lost',
  ]);
});

test('silence before the gun waits for the gun', () => {
  expect(startTimeline({ fromS: -1700 }).fix().wait(1800).log).toEqual([['signal_lost', 0]]);
});

test('closing the alert does not raise the same silence again', () => {
  expect(lost().tell('alert_closed').wait(3600).names()).toEqual(['signal_lost']);
});

test('fresh fixes that move close the alert', () => {
  expect(lost().rideTo(2300)).toMatchObject({ state: 'tracking', alert: null });
});

test('a second silence opens a second alert', () => {
  expect(lost().rideTo(2300).wait(600).names()).toEqual([
    'signal_lost',
    'signal_returned',
    'signal_lost',
  ]);
});

test('fresh fixes that lie still do not close it, even with a stray one', () => {
  expect(lost().stand(100, index => (index === 4 ? at(2000, 90) : {})).alert.status).toBe('open');
});

test('an old backlog does not close it', () => {
  expect(haltAt2km().goOffline().rideTo(4000).wait(500).upload().alert.status).toBe('open');
});

test('once someone is dispatched, movement only reassures', () => {
  const day = lost();
  day.alert.status = 'dispatched';
  expect(day.rideTo(3000).names()).toEqual(['signal_lost', 'reassured']);
});

test('a phone that comes back from a stop is prompted, and the alert is raised', () => {
  const day = haltAt2km().goOffline().stand(700).upload().stand(60);
  expect(day.names()).toEqual(['signal_lost', 'prompt', 'stopped']);
});

test('closing the lost-signal alert does not answer that prompt for them', () => {
  const day = haltAt2km().goOffline().stand(700).upload().tell('alert_closed').stand(60);
  expect(day.alert.kind).toBe('stopped');
});

test('a revoked permission opens the alert at once', () => {
  expect(haltAt2km().tell('permission_lost').log).toEqual([['signal_lost', 200]]);
});

test('fixes from before the permission went do not close that alert', () => {
  expect(haltAt2km().goOffline().rideTo(2500).tell('permission_lost').upload().alert.status).toBe(
    'open',
  );
});

test('a server that was down gives phones a minute before it judges their silence', () => {
  const day = Object.assign(haltAt2km(), { seconds: 1100, listeningSince: 1_100_000 });
  expect(day.wait(120).log).toEqual([['signal_lost', 1160]]);
});
