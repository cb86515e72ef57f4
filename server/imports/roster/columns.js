import { sortBy, uniqBy } from 'es-toolkit/array';
import { plain } from './cells.js';
import { HEADINGS } from './headings.js';

const LONGEST_HEADING = 100;
const PARTICLE = /^(s|of|the|or|de|du|del|der|des)$/;
const PARTICIPANT = /^(participante?|athlete|runner|rider|swimmer|competitor|attendee|참가자)$/;
const BRACKETS = /[([].*[)\]]/;
// Brackets usually hold a hint, as in "Minor (Y/N)". These words make it another column.
const CHANGES_MEANING =
  /emergen|\bice\b|\bkin\b|guardian|parent|team|club|group|dec|31|notfall|verein|urgence|tutor|equip|비상|보호자|팀/;

const wordsOf = heading =>
  plain(heading)
    .replace(/(?<=.)#/, ' number')
    .match(/[\p{L}\p{N}]+/gu) ?? [heading];

/** Two forms of a heading: one for any spacing ("firstname"), one for any order ("Name, first"). */
const formsOf = words => [
  words.join(''),
  words
    .filter(word => !PARTICLE.test(word))
    .sort()
    .join(''),
];

const spellings = Object.entries(HEADINGS).flatMap(([field, headings]) =>
  headings.flatMap((heading, rank) =>
    formsOf(wordsOf(heading)).map(form => [form, { field, rank }]),
  ),
);
const MEANINGS = new Map(uniqBy(spellings, ([form]) => form));

function lookUp(heading) {
  const words = wordsOf(heading);
  return [words, words.filter(word => !PARTICIPANT.test(word))]
    .flatMap(formsOf)
    .map(form => MEANINGS.get(form))
    .find(Boolean);
}

function meaningOf(cell) {
  if (cell === '' || cell.length > LONGEST_HEADING) return undefined;
  const heading = plain(cell.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' '));
  const exact = lookUp(heading);
  if (exact || CHANGES_MEANING.test(heading.match(BRACKETS)?.[0] ?? '')) return exact;
  const hinted = lookUp(heading.replace(BRACKETS, ''));
  // "Name" comes before "Name (English)".
  return hinted && { ...hinted, rank: hinted.rank + 0.5 };
}

/** Reads a row as a header, and gives the index of each field's column. */
export function findColumns(cells) {
  const known = cells
    .map((cell, index) => ({ index, ...meaningOf(cell) }))
    .filter(({ field }) => field);
  const best = uniqBy(sortBy(known, ['rank']), ({ field }) => field);
  return Object.fromEntries(best.map(({ field, index }) => [field, index]));
}
