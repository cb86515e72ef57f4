import { expect, test } from 'vitest';
import { toCsv } from './csv.js';

const lineOf = cells => toCsv([cells]).trim();

test('a file starts with a BOM and ends its lines as Windows does', () => {
  expect(toCsv([['Name'], ['Zoë']])).toBe('\ufeffName\r\nZoë\r\n');
});

test('text that would run as a formula stays text', () => {
  expect(lineOf(['=1+1', '+45 555', '-x', '@a'])).toBe("'=1+1,'+45 555,'-x,'@a");
});

test('a spreadsheet that splits at semicolons finds no formula inside a cell', () => {
  expect(lineOf(['a;=1+1'])).toBe('"a;=1+1"');
});

test('numbers, booleans, dates and gaps are written plainly', () => {
  expect(lineOf([-3.5, true, false, null, new Date(0)])).toBe(
    '-3.5,yes,no,,1970-01-01T00:00:00.000Z',
  );
});
