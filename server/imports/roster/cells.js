// How people and spreadsheets write a value.

const YES = [
  'yes',
  'y',
  'true',
  't',
  '1',
  'ja',
  'j',
  'wahr',
  'oui',
  'vrai',
  'si',
  'sim',
  'verdadero',
  '예',
  '네',
  'o',
  '○',
  '✓',
  '✔',
];
const NO = [
  'no',
  'n',
  'false',
  'f',
  '0',
  'nein',
  'nee',
  'falsch',
  'non',
  'faux',
  'nao',
  'falso',
  '아니오',
  '아니요',
];
const NOT_A_VALUE = /^(n\/a|tb[acd]|#[a-z/0]+[!?]|#n\/a)$/i;

/** Drops invisible characters, and the ="007" or '007 that keeps a spreadsheet from seeing a number. */
export const tidy = cell =>
  cell
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=[\d=+@-])/, '');

/** In lower case, with no accents. */
export const plain = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\ufe0f/g, '')
    .normalize('NFC')
    .toLowerCase();

export const withoutPlaceholder = cell => (cell === 'NULL' || NOT_A_VALUE.test(cell) ? '' : cell);

/** Undoes a spreadsheet's number format: 101.0 is 101, and 1,001 is 1001. */
export function withoutNumberFormat(cell) {
  const [, whole] = cell.match(/^(\d+|\d{1,3}(?:[,.' ]\d{3})+)(?:[.,]00?)?$/) ?? [];
  return whole?.replace(/\D/g, '') ?? cell;
}

/** True, false, or undefined for anything else. */
export function readYesNo(cell) {
  const word = withoutNumberFormat(plain(cell));
  if (YES.includes(word)) return true;
  return NO.includes(word) ? false : undefined;
}
