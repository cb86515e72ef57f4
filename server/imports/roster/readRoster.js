import { readText } from '../fileText.js';
import { excerpt, FileRefusal, SkippedRow } from '../refusal.js';
import { isCrossATick } from './minor.js';
import { readPerson } from './person.js';
import { readTable } from './table.js';

const SAVE_AS_CSV = 'Save the roster as CSV UTF-8.';
// Some registration systems export this under the name .xls.
const MARKUP = /^\s*<(\?xml|!doctype|html|table)/i;
const UNDECODED = '\ufffd';

/** A name in a guessed encoding would lock its owner out at sign-in. */
function checkEncoding(text) {
  const index = text.indexOf(UNDECODED);
  if (index === text.length - 1) {
    throw new FileRefusal(
      'FILE_CUT_OFF',
      `This file is cut off in the middle of a letter. ${SAVE_AS_CSV}`,
    );
  }
  if (index >= 0 || text.includes('\0')) {
    throw new FileRefusal('NOT_UTF8', `Some letters in this file cannot be read. ${SAVE_AS_CSV}`);
  }
}

function checkMinorsAreKnown({ headings, rows }) {
  if ('minor' in headings || rows.some(({ values }) => values.age || values.birthDate)) return;
  throw new FileRefusal(
    'MINORS_UNKNOWN',
    'Nothing in this file says who is a minor. Add a Minor, Age or Date of birth column, or confirm that all are adults.',
  );
}

/**
 * The `people` of a roster file, and the rows `skipped`. `options` is the event's `eventDay`
 * (`{ year, month, day }`) and `ageOfMajority`, and whether the organizer vouches for `allAdults`.
 */
export function readRoster(bytes, options) {
  const text = readText(bytes, SAVE_AS_CSV);
  if (MARKUP.test(text))
    throw new FileRefusal('WRONG_FILE_KIND', `This is an XML file or a web page. ${SAVE_AS_CSV}`);
  checkEncoding(text);
  const table = readTable(text);
  if (!options.allAdults) checkMinorsAreKnown(table);

  const flags = table.rows.map(({ values }) => values.minor ?? '');
  const rules = { ...options, crossIsTick: isCrossATick(table.headings.minor ?? '', flags) };
  const people = new Map();
  const skipped = [];
  for (const { line, values, fault } of table.rows) {
    try {
      if (fault) throw new SkippedRow(fault);
      const person = readPerson(values, rules);
      const earlier = people.get(person.bibKey);
      if (earlier)
        throw new SkippedRow(`Duplicate bib: line ${earlier.row} gives it to ${earlier.name}`);
      people.set(person.bibKey, { row: line, ...person });
    } catch (error) {
      if (!(error instanceof SkippedRow)) throw error;
      skipped.push({ row: line, bib: excerpt(values.bib), reason: error.message });
    }
  }
  return { people: [...people.values()], skipped };
}
