// Finds the table in a roster's text: its separator, its header and its rows.
import { MAX_PARTICIPANTS } from '@lanterne/shared/constants';
import { compact, maxBy } from 'es-toolkit/array';
import { median } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import Papa from 'papaparse';
import { FileRefusal } from '../refusal.js';
import { tidy } from './cells.js';
import { findColumns } from './columns.js';
import { guessAgeField } from './minor.js';

// A tie goes to the first, and names hold commas.
const SEPARATORS = ['\t', ';', '|', ','];
const HEADER_WITHIN_ROWS = 50;
const HEADER_WITHIN_CHARACTERS = 50_000;
// Leaves room for rows that will be skipped, and keeps the list of them readable.
const MOST_ROWS = 5 * MAX_PARTICIPANTS;
const MOST_COLUMNS = 500;
// A person's row can hold words that are also headings, such as "U18" and "No".
const STARTS_LIKE_A_BIB = /^\D?\d/;
const UNHEADED_COLUMNS = { bib: 0, name: 1, group: 2, phone: 3 };
const UNHEADED_WIDTH = 5;
const NEEDED_FIELDS = ['bib', 'name', 'firstName', 'lastName', 'minor', 'age', 'birthDate'];

const missingColumn = name =>
  new FileRefusal(
    'COLUMN_MISSING',
    `No ${name} column found. Head the columns Bib, Name, Group, Phone and Minor, as in the template.`,
  );

/** The first `most` rows that hold anything, each with the line on which it starts. */
function splitRows(text, delimiter, most) {
  const rows = [];
  let line = 1;
  // People type a space after the separator, which would hide an opening quotation mark.
  const spaceBeforeQuote = new RegExp(`(?<=[${delimiter}]) +(?="[^"])`, 'g');
  Papa.parse(text.replace(spaceBeforeQuote, ''), {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      const cells = data.slice(0, MOST_COLUMNS).map(cell => cell && tidy(cell));
      if (cells.some(Boolean)) rows.push({ line, cells, hasOpenQuote: errors.length > 0 });
      if (rows.length === most) parser.abort();
      line += data.join('').split('\n').length;
    },
  });
  return rows;
}

/** The row that names the most fields, under whichever separator shows the most. */
function findHeader(previews) {
  const candidates = previews.flatMap(({ separator, rows }) =>
    rows
      .filter(row => !STARTS_LIKE_A_BIB.test(row.cells[0]))
      .map(row => ({ ...row, separator, columns: findColumns(row.cells) })),
  );
  const fieldCount = ({ columns }) => Object.keys(columns).length;
  const header = maxBy(
    candidates.filter(candidate => fieldCount(candidate) >= 2),
    fieldCount,
  );
  if (!header) return null;
  const { separator, columns, cells, line } = header;
  return { separator, columns, headings: cells, width: cells.length, firstLine: line + 1 };
}

/** With no header, the table starts at the first row of several cells, if that is a bib and a name. */
function assumeOrder(previews) {
  const tables = previews.map(({ separator, rows }) => ({
    separator,
    rows: rows.filter(({ cells }) => compact(cells).length >= 2),
  }));
  const { separator, rows } = maxBy(tables, table => table.rows.flatMap(row => row.cells).length);
  const [bib = '', name = ''] = rows[0]?.cells ?? [];
  const isTooWide = rows.every(({ cells }) => cells.slice(UNHEADED_WIDTH).some(Boolean));
  if (!/\d/.test(bib) || !/\p{L}/u.test(name) || isTooWide) throw missingColumn('bib or name');

  const ageField = guessAgeField(compact(rows.map(({ cells }) => cells[UNHEADED_WIDTH - 1])));
  const hasAgeColumn = rows.some(({ cells }) => cells.length >= UNHEADED_WIDTH);
  const columns = { ...UNHEADED_COLUMNS, ...(hasAgeColumn && { [ageField]: UNHEADED_WIDTH - 1 }) };
  return { separator, columns, headings: [], width: UNHEADED_WIDTH, firstLine: rows[0].line };
}

function readRows(text, { separator, headings, firstLine }) {
  const rows = splitRows(text, separator, MOST_ROWS + 1);
  if (rows.length > MOST_ROWS) {
    throw new FileRefusal(
      'TOO_MANY_ROWS',
      `This file has over ${MOST_ROWS.toLocaleString('en')} rows, and an event holds at most ${MAX_PARTICIPANTS.toLocaleString('en')} participants.`,
    );
  }
  const broken = rows.find(row => row.hasOpenQuote);
  if (broken) {
    throw new FileRefusal(
      'FILE_DAMAGED',
      `A quotation mark on line ${broken.line} is misplaced or never closed. Correct it, or export the file again if it was cut off.`,
    );
  }
  return rows.filter(({ line, cells }) => line >= firstLine && cells.join() !== headings.join());
}

/**
 * `headings` and each row's `values` are by field, for the fields that the file has. A row whose
 * cells cannot be trusted to be under their headings has a `fault`.
 */
export function readTable(fileText) {
  const text = fileText.replace(/\r\n?/g, '\n');
  const previews = SEPARATORS.map(separator => ({
    separator,
    rows: splitRows(text.slice(0, HEADER_WITHIN_CHARACTERS), separator, HEADER_WITHIN_ROWS),
  }));
  const shape = findHeader(previews) ?? assumeOrder(previews);
  const { columns, headings, width } = shape;
  if (!('bib' in columns)) throw missingColumn('bib');
  if (!('name' in columns || ('firstName' in columns && 'lastName' in columns)))
    throw missingColumn('name');

  const rows = readRows(text, shape);
  if (rows.length === 0)
    throw new FileRefusal('EMPTY_FILE', 'This file has a header, but nobody under it.');
  const usualWidth = Math.max(width, median(rows.map(({ cells }) => cells.length)));
  const firstShortRow = rows.find(
    ({ cells }) => cells.length < (headings.length || rows[0].cells.length),
  );
  const lastNeeded = Math.max(...NEEDED_FIELDS.map(field => columns[field] ?? 0));

  function faultOf(row) {
    if (row.cells.length > usualWidth || row.cells.slice(width).some(Boolean)) {
      return 'More cells than there are columns. Put quotation marks around a value that holds the separator';
    }
    // Its missing minor cell would otherwise read as blank, which means adult.
    const endsEarly = row === rows.at(-1) && row === firstShortRow && !text.endsWith('\n');
    const isCutOff = endsEarly && !row.cells[lastNeeded];
    return isCutOff ? 'The file ends in the middle of this row, so it may be cut off' : null;
  }

  const byField = cells => mapValues(columns, index => cells[index] ?? '');
  return {
    headings: byField(headings),
    rows: rows.map(row => ({ line: row.line, values: byField(row.cells), fault: faultOf(row) })),
  };
}
