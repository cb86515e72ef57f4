import { expect, test } from 'vitest';
import { readFile, readLines, toFile } from '../../test/rosterFiles.js';

/** Whether the one person in a file is a minor on 4 May 2031, or why they were skipped. */
function verdictOn(headings, cells, options) {
  const { people, skipped } = readFile(
    toFile(`Bib;Name;${headings}`, `1;Ida Holm;${cells}`),
    options,
  );
  return people[0]?.isMinor ?? skipped[0].reason;
}

test.each(['yes', 'Y', 'TRUE', '1', '1.0', 'x', 'Ja', 'oui', 'Sí', '예', 'O', 'Minor'])(
  'the flag "%s" means a minor',
  cell => {
    expect(verdictOn('Minor', cell)).toBe(true);
  },
);

test.each(['', 'no', 'N', 'FALSE', '0', 'nein', 'FAUX', '아니요', 'Adult'])(
  'the flag "%s" means an adult',
  cell => {
    expect(verdictOn('Minor', cell)).toBe(false);
  },
);

test('X under a Korean heading means no', () => {
  expect(verdictOn('미성년 여부', 'X')).toBe(false);
});

test.each(['perhaps', '?', '2', 'n/a'])('the flag "%s" skips the row', cell => {
  expect(verdictOn('Minor', cell)).toBe(`Minor is "${cell}". Write yes or no`);
});

test.each([
  ['17', true],
  ['18', false],
  ['15.0', true],
  ['17,9', true],
  ['15 ans', true],
  ['만 42세', false],
])('at age "%s", being a minor is %s', (cell, isMinor) => {
  expect(verdictOn('Age', cell)).toBe(isMinor);
});

test.each(['0', '-4', '131', '16-19', 'U18'])('the age "%s" skips the row', cell => {
  expect(verdictOn('Age', cell)).toContain('cannot be read');
});

test("the event's age of majority decides", () => {
  expect(verdictOn('Age', '18', { ageOfMajority: 19 })).toBe(true);
});

test('someone who turns 18 on the event day is an adult', () => {
  expect(verdictOn('DOB', '2013-05-04')).toBe(false);
});

test.each([
  '2013-05-05',
  '2013-05-21T00:00:00Z',
  '2013. 5. 21.',
  '2013년 5월 21일',
  '20130521',
  '21/05/2013',
  '5/21/2013 12:00 AM',
  '5/21/13',
  '21-May-13',
  'May 21st, 2013',
  '21 août 2013',
  '21. Dezember 2013',
  '42004',
  '2014',
])('someone born "%s" is a minor', cell => {
  expect(verdictOn('DOB', cell)).toBe(true);
});

test.each([
  '21.04.2013',
  '4/21/2013',
  '02/03/2013',
  '7/8/85',
  '850708',
  '31236',
  '1985.0',
  '29 Feb 2012',
])('someone born "%s" is an adult', cell => {
  expect(verdictOn('DOB', cell)).toBe(false);
});

test.each(['03/06/2013', '2013', '16.08.05'])(
  'the birth date "%s" could go either way, and skips the row',
  cell => {
    expect(verdictOn('DOB', cell)).toContain('could mean a minor or an adult');
  },
);

test.each(['31/02/2015', '2040-01-01', '1900-01-01', '########', 'unknown'])(
  'the birth date "%s" skips the row',
  cell => {
    expect(verdictOn('DOB', cell)).toContain('cannot be read');
  },
);

test('a birth date outweighs an age', () => {
  expect(verdictOn('Age;DOB', '18;2013-11-20')).toBe(true);
});

test("a blank flag does not hide a child's age", () => {
  expect(verdictOn('Minor;Age', ';15')).toBe(true);
});

test("an adult's flag with a child's age skips the row", () => {
  expect(verdictOn('Minor;Age', 'no;15')).toContain('Marked as an adult, but under 18');
});

test('a blank age among filled ones skips the row', () => {
  const { skipped } = readLines('Bib,Name,Age', '1,Ida Holm,30', '2,Pia Holm,');
  expect(skipped).toMatchObject([
    { bib: '2', reason: expect.stringContaining('could be a minor') },
  ]);
});

test.each([
  ['no such column', 'Age group', '30-39'],
  ['an empty age column', 'Age', ''],
])('a file with %s says nothing of minors', (_kind, heading, cell) => {
  expect(() => verdictOn(heading, cell)).toThrow('Nothing in this file says who is a minor');
});

test('confirming that all are adults does not overrule the file', () => {
  expect(verdictOn('Age', '15', { allAdults: true })).toBe(true);
});

test.each(['1', '15', '2016-08-21'])(
  'with no header, "%s" in the last column means a minor',
  cell => {
    expect(readLines(`1,Ida Holm,A,,${cell}`).people).toMatchObject([{ isMinor: true }]);
  },
);
