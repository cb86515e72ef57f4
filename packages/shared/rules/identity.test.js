import { expect, test } from 'vitest';
import { bibKey, codeKey, isSameName, searchPeople } from './identity.js';

test.each([
  ['Min Lee', '  min   LEE '],
  ['Min Lee', 'Lee, Min'],
  ['Min-su Lee', 'Lee Minsu'],
  ['Zoë Ångström', 'zoe angstrom'],
  ['Søren Weiß', 'Soren Weiss'],
  ["Ada O'Dell", 'Ada O’Dell'],
  ['김서연', '김 서연'.normalize('NFD')],
  ['김서연', '서연 김'],
])('"%s" can sign in as "%s"', (roster, typed) => {
  expect(isSameName(roster, typed)).toBe(true);
});

test.each(['Min', 'Min Lee Park', 'Nim Lee', 'Min Li', '!!!'])('"%s" is not Min Lee', typed => {
  expect(isSameName('Min Lee', typed)).toBe(false);
});

test.each([
  ['007', '7'],
  ['a 012', 'A12'],
  ['#7', '7'],
  ['１０１', '101'],
  ['000', '0'],
  ['100', '100'],
])('bib "%s" is bib %s', (typed, key) => {
  expect(bibKey(typed)).toBe(key);
});

test('a code ignores case, spaces and hyphens', () => {
  expect(codeKey(' k7m-4qx ')).toBe('K7M4QX');
});

const people = [
  { bib: '120', name: 'Zoë Han' },
  { bib: '012', name: '김서연' },
  { bib: '7', name: 'Ada Gill' },
];
const bibsFor = typed => searchPeople(people, typed).map(({ bib }) => bib);

test('a search puts the exact bib first', () => {
  expect(bibsFor('12')).toEqual(['012', '120']);
});

test('a search finds part of a name, in any order and without accents', () => {
  expect([bibsFor('han zoe'), bibsFor('서연')]).toEqual([['120'], ['012']]);
});
