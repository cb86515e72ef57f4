// How what a person types is matched with what the organizer typed.

// Letters that Unicode does not take apart into a base and an accent.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

const wordsOf = name =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u02bc]/g, '')
    .replace(/./g, letter => PLAIN_LETTERS[letter] ?? letter)
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean);

/** Whether the words, in some order, spell exactly `text`. */
function spell(words, text) {
  if (words.length === 0) return text === '';
  return words.some(
    (word, index) =>
      words.indexOf(word) === index &&
      text.startsWith(word) &&
      spell(
        words.filter((_word, other) => other !== index),
        text.slice(word.length),
      ),
  );
}

/** The same name, whatever the case, spacing, punctuation, accents or order of its words. */
export function isSameName(a, b) {
  const [wordsA, wordsB] = [wordsOf(a), wordsOf(b)];
  return spell(wordsA, wordsB.join('')) || spell(wordsB, wordsA.join(''));
}

/** The form in which bibs are compared: "a 007" and "A7" are one bib. */
export const bibKey = bib =>
  bib
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s#]/g, '')
    .replace(/^(\D*)0+(?=\d)/, '$1');

/** The form in which event and staff codes are stored. */
export const codeKey = code => code.normalize('NFKC').toUpperCase().replace(/[\s-]/g, '');

// A search runs over the whole roster at each key, so each name is taken apart only once.
const searchableNames = new Map();

function searchable(name) {
  if (!searchableNames.has(name)) searchableNames.set(name, wordsOf(name).join(''));
  return searchableNames.get(name);
}

/** The people whose bib starts with, or whose name holds, what was typed. An exact bib comes first. */
export function searchPeople(people, typed) {
  const [bib, words] = [bibKey(typed), wordsOf(typed)];
  if (words.length === 0) return people;
  const isExact = person => Number(bibKey(person.bib) === bib);
  return people
    .filter(person => {
      const name = searchable(person.name);
      return bibKey(person.bib).startsWith(bib) || words.every(word => name.includes(word));
    })
    .sort((a, b) => isExact(b) - isExact(a));
}
