import { once } from 'es-toolkit/function';
import { DateTime, Info } from 'luxon';
import { plain, withoutNumberFormat } from './cells.js';

const LONGEST_DATE = 60;
const SPREADSHEET_DAY_ZERO = DateTime.utc(1899, 12, 30);
const TIME_OF_DAY = /[t ]\d{1,2}:\d\d.*$/;

const monthNames = once(() =>
  ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl'].flatMap(locale =>
    Info.months('long', { locale }).map((name, index) => ({ name: plain(name), month: index + 1 })),
  ),
);

/** The last such word counts, since a weekday that comes first can look like one ("mar." in French). */
function monthNamedIn(text) {
  const words = text.match(/[a-z]{3,}/g) ?? [];
  return words.map(word => monthNames().find(({ name }) => name.startsWith(word))).findLast(Boolean)
    ?.month;
}

const cut = (digits, pattern) => digits.match(pattern).slice(1);

const withYearLast = ([a, b, year]) => [
  [year, b, a],
  [year, a, b],
];

function readOneNumber(digits) {
  switch (digits.length) {
    case 2:
    case 4:
      return [
        [digits, 1, 1],
        [digits, 12, 31],
      ];
    case 5: {
      const { year, month, day } = SPREADSHEET_DAY_ZERO.plus({ days: Number(digits) });
      return [[year, month, day], cut(`0${digits}`, /(..)(..)(..)/)];
    }
    case 6:
      return [cut(digits, /(..)(..)(..)/), ...withYearLast(cut(digits, /(..)(..)(..)/))];
    case 8:
      return [cut(digits, /(....)(..)(..)/), ...withYearLast(cut(digits, /(..)(..)(....)/))];
    default:
      return [];
  }
}

/** Every [year, month, day] that the text could mean, real or not. */
function readingsOf(text) {
  const numbers = text.match(/\d+/g) ?? [];
  const month = monthNamedIn(text);
  if (numbers.length === 1 && !month) return readOneNumber(numbers[0]);

  const [first, second, third] = numbers;
  if (numbers.length === 2 && month)
    return [first.length === 4 ? [first, month, second] : [second, month, first]];
  if (numbers.length !== 3) return [];
  if (first.length === 4) return [numbers];
  // 17.05.12 is in 2012 to a German and in 2017 to a Korean.
  const mayStartWithYear = first.length === 2 && third.length <= 2 && !text.includes('/');
  return [...withYearLast(numbers), ...(mayStartWithYear ? [numbers] : [])];
}

/** A year of two digits is the latest such year up to the event's. */
function fullYear(written, eventYear) {
  if (String(written).length !== 2) return Number(written);
  return eventYear - ((eventYear - Number(written)) % 100);
}

/** The age on `eventDay` under each reading of a birth date or year. None if it cannot be read. */
export function possibleAges(cell, eventDay) {
  if (cell.length > LONGEST_DATE) return [];
  return readingsOf(withoutNumberFormat(plain(cell).replace(TIME_OF_DAY, '')))
    .map(([year, month, day]) =>
      DateTime.utc(fullYear(year, eventDay.year), Number(month), Number(day)),
    )
    .filter(born => born.isValid)
    .map(born => {
      const hasHadBirthday = (eventDay.month - born.month || eventDay.day - born.day) >= 0;
      return eventDay.year - born.year - (hasHadBirthday ? 0 : 1);
    });
}
