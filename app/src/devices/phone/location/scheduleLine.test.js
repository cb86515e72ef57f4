import { IANAZone } from 'luxon';
import { scheduleLine } from './scheduleLine.js';

function lineIn(zoneName, from, until) {
  const zone = IANAZone.create(zoneName);
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
    return -zone.offset(this.getTime());
  });
  return scheduleLine(Date.parse(from), Date.parse(until));
}

afterEach(() => jest.restoreAllMocks());

test("times are in the phone's zone, not the event's", () => {
  expect(lineIn('Asia/Kolkata', '2027-05-02T06:30+09:00', '2027-05-02T15:00+09:00')).toBe(
    '2027-05-02-03:00 2027-05-02-11:30',
  );
});

test('a window can cross midnight and last days', () => {
  expect(lineIn('Asia/Seoul', '2027-12-30T23:45+09:00', '2028-01-02T00:00+09:00')).toBe(
    '2027-12-30-23:45 2028-01-02-00:00',
  );
});

test('seconds round up, so GPS neither starts nor stops early', () => {
  expect(lineIn('UTC', '2027-05-02T06:30:00.001Z', '2027-05-02T23:59:20Z')).toBe(
    '2027-05-02-06:31 2027-05-03-00:00',
  );
});

test('each end takes its own side of a clock change', () => {
  expect(lineIn('Europe/Paris', '2027-03-27T21:00Z', '2027-03-28T08:00Z')).toBe(
    '2027-03-27-22:00 2027-03-28-10:00',
  );
});

test('a start in the second 02:30 of an autumn night is never taken for the first', () => {
  expect(lineIn('Europe/Paris', '2027-10-31T02:30+01:00', '2027-10-31T12:00+01:00')).toBe(
    '2027-10-31-03:00 2027-10-31-12:00',
  );
});
