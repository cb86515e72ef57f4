import { stringify } from 'csv-stringify/sync';

/**
 * A file for a spreadsheet, from rows of cells, the header first. The BOM makes Excel read it as
 * UTF-8, and text that would run as a formula gets a leading apostrophe.
 */
export const toCsv = rows =>
  stringify(rows, {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    cast: {
      boolean: value => (value ? 'yes' : 'no'),
      date: value => value.toISOString(),
      // A negative number is not a formula.
      number: value => ({ value: String(value), escape_formulas: false }),
    },
  });
