import { MINUTE_MS } from '@lanterne/shared/constants';
import { fromMetres } from '@lanterne/shared/geo';
import { iso, SAMPLE_START, sampleAlert } from '../../../../../dev/standIns/records.js';
import { alertRowsOf } from './alertRows.js';

const minute = count => SAMPLE_START + count * MINUTE_MS;
const alert = (id, { atMinute = 0, eastM = 0, ...changes } = {}) =>
  sampleAlert(minute(atMinute), {
    id,
    ...fromMetres({ lat: 45, lon: 6 }, { x: eastM, y: 0 }),
    ...changes,
  });
const lost = (id, changes) => alert(id, { kind: 'signal_lost', ...changes });
const away = (id, changes) => alert(id, { wasNearCourse: false, ...changes });
const seen = { isSounding: false, seenAt: iso(minute(1)) };
const rowsOf = (...alerts) =>
  alertRowsOf(alerts).map(row => row.alerts.map(({ id }) => id).join(''));

describe('rows', () => {
  it('come oldest first', () => {
    expect(rowsOf(alert('b', { atMinute: 2 }), alert('a', { atMinute: 1 }))).toEqual(['a', 'b']);
  });

  it('join the lost signals of one place', () => {
    expect(rowsOf(lost('a'), lost('b', { eastM: 3000 }), lost('c', { eastM: 300 }))).toEqual([
      'ac',
      'b',
    ]);
  });

  it('join those who never came near the course, wherever they are', () => {
    expect(rowsOf(away('a'), away('b', { eastM: 40_000 }))).toEqual(['ab']);
  });

  it.each([
    ['a stop in a dead zone', lost('a'), alert('b')],
    ['a call for help from far away', away('a'), away('b', { kind: 'help' })],
    ['a stop with no position', away('a'), away('b', { lat: null, lon: null })],
    ['an alert with a responder', lost('a'), lost('b', { status: 'dispatched' })],
    ['an alert that was handed back', lost('a'), lost('b', { ...seen, isSounding: true })],
  ])('never bury %s in a crowd', (_name, first, second) => {
    expect(rowsOf(first, second)).toEqual(['a', 'b']);
  });
});

describe('a crowd', () => {
  const isSounding = (...alerts) => alertRowsOf(alerts)[0].isSounding;

  it('sounds until it is opened', () => {
    expect(isSounding(lost('a'), lost('b'))).toBe(true);
  });

  it('does not sound again for each who joins it', () => {
    expect(isSounding(lost('a', seen), lost('b', { atMinute: 3 }))).toBe(false);
  });

  it('sounds again for someone who joins it much later', () => {
    expect(isSounding(lost('a', seen), lost('b', { atMinute: 7 }))).toBe(true);
  });
});
