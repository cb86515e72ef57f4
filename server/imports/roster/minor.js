// Who is a minor. A child taken for an adult would be tracked with no guardian's consent, so a row
// that leaves any doubt is skipped.
import { excerpt, SkippedRow } from '../refusal.js';
import { possibleAges } from './birthDate.js';
import { plain, readYesNo } from './cells.js';

// Exports write 0 or 1900-01-01 for someone whose age they do not know.
const YOUNGEST = 1;
const OLDEST = 110;
const AGE =
  /^(?:만 ?)?(\d{1,3})(?:[.,]\d+)? ?(?:y|yo|yrs?|years?(?: old)?|jahre|ans|anos|세|살|歳)?$/;
const MINOR_WORDS = ['minor', 'child', 'minderjahrig', 'mineur', 'menor', '미성년', '미성년자'];
const ADULT_WORDS = ['adult', 'volljahrig', 'majeur', 'adulto', '성인'];

const isLikelyAge = age => age >= YOUNGEST && age <= OLDEST;

/** What the last column of a file with no header holds, going by most of its filled cells. */
export function guessAgeField(cells) {
  const isMostly = test => cells.filter(test).length > cells.length / 2;
  if (isMostly(cell => /\d{4}|\d+\D+\d+\D+\d+/.test(cell))) return 'birthDate';
  return isMostly(cell => /^\d\d/.test(cell)) ? 'age' : 'minor';
}

/** X ticks a box, except where O is yes and X is no, as in Korea and Japan. */
export const isCrossATick = (heading, cells) =>
  !/[\p{sc=Hangul}\p{sc=Han}]/u.test(heading) && !cells.some(cell => /^[o○]$/i.test(cell));

function readFlag(cell, { crossIsTick }) {
  const word = plain(cell);
  if (/^[x×]$/.test(word)) return crossIsTick;
  if (MINOR_WORDS.includes(word)) return true;
  if (ADULT_WORDS.includes(word)) return false;
  const flag = readYesNo(cell);
  if (flag === undefined) throw new SkippedRow(`Minor is "${excerpt(cell)}". Write yes or no`);
  return flag;
}

function isUnderAge(cell, { ageOfMajority }) {
  const age = Number(plain(cell).match(AGE)?.[1]);
  if (!isLikelyAge(age)) throw new SkippedRow(`The age "${excerpt(cell)}" cannot be read`);
  return age < ageOfMajority;
}

function isBornTooLate(cell, { ageOfMajority, eventDay }) {
  const ages = possibleAges(cell, eventDay).filter(isLikelyAge);
  const verdicts = new Set(ages.map(age => age < ageOfMajority));
  if (verdicts.size === 1) return verdicts.has(true);
  const trouble = verdicts.size === 0 ? 'cannot be read' : 'could mean a minor or an adult';
  throw new SkippedRow(`The birth date "${excerpt(cell)}" ${trouble}. Write it as YYYY-MM-DD`);
}

/** A birth date comes before an age, which may date from the day of entry. */
function isMinorByAge({ birthDate, age }, rules) {
  if (birthDate) return isBornTooLate(birthDate, rules);
  return age ? isUnderAge(age, rules) : undefined;
}

/** `rules` is `{ eventDay, ageOfMajority, allAdults, crossIsTick }`. */
export function readIsMinor(values, rules) {
  const flag = values.minor ? readFlag(values.minor, rules) : undefined;
  if (flag) return true;

  const byAge = isMinorByAge(values, rules);
  if (byAge && flag === false) {
    throw new SkippedRow(
      `Marked as an adult, but under ${rules.ageOfMajority} by age or birth date`,
    );
  }
  if (byAge !== undefined) return byAge;
  if ('minor' in values || rules.allAdults) return false;
  throw new SkippedRow('No age or birth date, so this could be a minor');
}
