import { expect, test } from 'vitest';
import { toCsv } from '../../lib/csv.js';
import { readFile, readLines } from '../../test/rosterFiles.js';
import { TEMPLATE_HEADER } from './headings.js';

const readRow = row => readLines(TEMPLATE_HEADER.join(';'), row);

test.each([
  ['First name,Last name', 'Ida,Holm', 'Ida Holm'],
  ['Name,First name', 'Ida Holm,Ida', 'Ida Holm'],
  ['Name,Vorname', 'Li,Li', 'Li Li'],
  ['Name,First name,Last name', 'Sukarno,Sukarno,', 'Sukarno'],
  ['First name,Middle name,Last name', 'Ida,Marie,Holm', 'Ida Holm'],
  ['성,이름', '한,서윤', '한서윤'],
])('under "%s", "%s" is %s', (headings, cells, name) => {
  expect(readLines(`Bib,Age,${headings}`, `1,30,${cells}`).people).toMatchObject([{ name }]);
});

test.each([
  ['007', '007'],
  ['="007"', '007'],
  ["'007", '007'],
  ['101.0', '101'],
  ['1,001', '1001'],
  ['1.000', '1000'],
  ['１２', '12'],
  ['12.1', '12.1'],
])('the bib written %s is %s', (cell, bib) => {
  expect(readRow(`${cell};Ida Holm`).people).toMatchObject([{ bib }]);
});

test('a phone with no digits is left blank', () => {
  expect(readRow('1;Ida Holm;;none').people).toMatchObject([{ phone: '' }]);
});

test('what was escaped for a spreadsheet reads back as it was', () => {
  const file = toCsv([TEMPLATE_HEADER, ['1', 'Holm, "Ida"', '=A', '+45 555 0101', false]]);
  expect(readFile(file).people).toMatchObject([
    { name: 'Holm, "Ida"', group: '=A', phone: '+45 555 0101' },
  ]);
});

test.each([
  [';Ida Holm', 'The bib is missing'],
  ['TBD;Ida Holm', 'The bib is missing'],
  ['1;#REF!', 'The name is missing'],
  ['Total;25', 'Use at least one letter'],
  [`${'1'.repeat(21)};Ida Holm`, 'Use at most 20 characters'],
  ['1;?ukasz Bor', 'has lost letters'],
  ['1;Ida Holm;;4.55501E+11', 'Format that column as text'],
  ['1;Ida Holm;;;yes;Eva Holm;;Mother;yes', "the guardian's phone is missing"],
])('the row "%s" is skipped: %s', (row, reason) => {
  expect(readRow(row)).toMatchObject({
    people: [],
    skipped: [{ row: 2, reason: expect.stringContaining(reason) }],
  });
});

test('a bib that differs only by case and zeros is a duplicate, and the first row keeps it', () => {
  expect(readLines('Bib,Name,Age', 'A7,Ida Holm,30', 'a007,Pia Roy,30')).toMatchObject({
    people: [{ name: 'Ida Holm' }],
    skipped: [{ row: 3, bib: 'a007', reason: 'Duplicate bib: line 2 gives it to Ida Holm' }],
  });
});

test("an explicit yes brings in a parent's consent", () => {
  expect(readRow('1;Ida Holm;;;yes;Eva Holm;555 0102;Mother;yes').people[0].consent).toEqual({
    name: 'Eva Holm',
    phone: '555 0102',
    relationship: 'Mother',
    basis: 'parental_consent',
  });
});

test("a guardian's bib means that they lead the minor", () => {
  expect(
    readRow('1;Ida Holm;;;yes;Eva Holm;555 0102;Mother;yes;2').people[0].consent,
  ).toMatchObject({ basis: 'led_by_guardian', guardianBib: '2' });
});

test.each(['', 'no', 'pending', 'x'])(
  'guardian details with "%s" for consent are not consent',
  answer => {
    expect(readRow(`1;Ida Holm;;;yes;Eva Holm;555 0102;Mother;${answer}`).people).toMatchObject([
      { isMinor: true, consent: null },
    ]);
  },
);

test("an adult's row brings in no guardian", () => {
  expect(readRow('1;Ida Holm;;;no;Eva Holm;555 0102;Mother;yes').people[0].consent).toBeNull();
});
