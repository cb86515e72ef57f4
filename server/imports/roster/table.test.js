import { expect, test } from 'vitest';
import { readFile, readLines, toFile } from '../../test/rosterFiles.js';

const NOOR = { bib: '12', name: 'Noor Aziz', group: 'Open', phone: '555 0112', isMinor: false };
const HEADER = 'Bib,Name,Group,Phone,Minor';
const ROW = '12,Noor Aziz,Open,555 0112,no';
const CLEAN = toFile(HEADER, ROW);

test.each([
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['bars', CLEAN.replaceAll(',', ' | ')],
  ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
  ['no last line end', CLEAN.trim()],
  ['a BOM', `\ufeff${CLEAN}`],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ['a "sep=" line', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  [
    'a title full of commas above semicolons',
    `Larch, May 4, 2031\n\n${CLEAN.replaceAll(',', ';')}`,
  ],
  ['empty rows', toFile(HEADER, ',,,,', ROW, ',,,,', '')],
  ['the header repeated for a new page', toFile(HEADER, ROW, HEADER)],
  ['a separator after each row', toFile(HEADER, `${ROW},`)],
  [
    'columns in another order',
    toFile('Minor,Phone,Name,Group,Bib', 'no,555 0112,Noor Aziz,Open,12'),
  ],
  ['spaces before quoted cells', toFile(HEADER, '12, "Noor Aziz", "Open", 555 0112, no')],
  ['no header', toFile(ROW)],
  ['a title and no header', toFile('Start list', ROW)],
  ['invisible characters', toFile(HEADER, '12\u200b,Noor\u00a0 Aziz,Open,\u202a555 0112\u202c,no')],
])('a file with %s reads like the clean one', (_kind, content) => {
  expect(readFile(content)).toMatchObject({ people: [NOOR], skipped: [] });
});

test("a row's number is its line, counting titles, empty lines and line breaks in cells", () => {
  const { skipped } = readLines('Start list', '', HEADER, '1,"Noor\nAziz",,,no', '', '2,,,,no');
  expect(skipped).toEqual([{ row: 7, bib: '2', reason: 'The name is missing' }]);
});

test('a row whose unquoted comma shifts its cells is skipped', () => {
  const { skipped } = readLines(HEADER, ROW, '13,Aziz, Sami,Open,555 0113,');
  expect(skipped).toMatchObject([{ bib: '13', reason: expect.stringContaining('More cells') }]);
});

test('a quoted comma stays in its cell after a typed space', () => {
  expect(readLines('Bib, Name, Minor', '12, "Aziz, Noor", no').people).toMatchObject([
    { name: 'Aziz, Noor' },
  ]);
});

test('a row cut off before its minor cell is not taken for an adult', () => {
  expect(readFile(`${CLEAN}13,Sami Aziz,Junior,555`)).toMatchObject({
    people: [NOOR],
    skipped: [{ bib: '13', reason: expect.stringContaining('cut off') }],
  });
});

test('a last row that leaves off only optional cells is read', () => {
  const { people } = readFile('Bib,Name,Minor,Group,Phone\n13,Sami Aziz,yes');
  expect(people).toMatchObject([{ bib: '13', isMinor: true }]);
});

test('with no header, a comma in a name is not taken for the separator', () => {
  const { people } = readFile('12;Aziz, Noor\n', { allAdults: true });
  expect(people).toMatchObject([{ bib: '12', name: 'Aziz, Noor' }]);
});

test('with no header, a person whose cells look like headings is not taken for the header', () => {
  expect(readLines('12,Noor Aziz,Wave,555 0112,No').people).toHaveLength(1);
});

test.each([
  ['nothing in it', ' \n', 'empty'],
  ['only a header', toFile(HEADER), 'nobody under it'],
  ['no bib column', toFile('Name,Age', 'Noor Aziz,30'), 'No bib column'],
  ['only first names', toFile('Bib,First name,Age', '1,Noor,30'), 'No name column'],
  ['unknown headings', toFile('Kilpailija,Ikä', 'Noor Aziz,30'), 'No bib or name column'],
  ['no header over six columns', toFile('12,Aziz,Noor,Open,555 0112,no'), 'Head the columns'],
  ['an HTML table', '<html><table></table></html>', 'web page'],
  ['Latin-1 letters', Buffer.from(toFile(HEADER, '1,Zoë Roy,,,no'), 'latin1'), 'CSV UTF-8'],
  ['half of its last letter', Buffer.from(`${CLEAN}13,김`).subarray(0, -1), 'cut off'],
  ['an unclosed quotation mark', toFile(HEADER, ROW, '13,"Sami,,,no', ROW), 'line 3'],
  ['a workbook inside', Buffer.from('504b030414000600', 'hex'), 'workbook'],
  ['an old workbook inside', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'workbook'],
  ['tens of thousands of rows', CLEAN + toFile(ROW).repeat(20_000), 'at most 2,000'],
])('a file with %s is refused with the cause', (_kind, content, cause) => {
  expect(() => readFile(content)).toThrow(cause);
});
