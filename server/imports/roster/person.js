import { routes } from '@lanterne/shared/api';
import { bibKey } from '@lanterne/shared/rules';
import { compact } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { excerpt, SkippedRow } from '../refusal.js';
import { plain, readYesNo, withoutNumberFormat, withoutPlaceholder } from './cells.js';
import { readIsMinor } from './minor.js';

const DETAILS_FORM = routes.addParticipant.body.omit({ isMinor: true });
const FAMILY_NAME_FIRST = /^[\p{sc=Hangul}\p{sc=Han}]+$/u;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+\d+$/i;

/** A row has to pass the same checks as the form that it stands in for. */
function checkAsForm(form, record, whose) {
  const { data, error } = form.safeParse(record);
  if (data) return data;
  const [
    {
      path: [field],
      message,
    },
  ] = error.issues;
  if (!record[field]) throw new SkippedRow(`${whose} ${field} is missing`);
  throw new SkippedRow(`${whose} ${field} is "${excerpt(record[field])}". ${message}`);
}

function joinNames(given, family) {
  if (FAMILY_NAME_FIRST.test(given + family)) return family + given;
  return compact([given, family]).join(' ');
}

const isWithin = (name, part) =>
  name !== part && ` ${plain(name).replace(',', '')} `.includes(` ${plain(part)} `);

/** A part is undefined when the file has no column for it. */
function fullName({ name = '', firstName, lastName, secondLastName }) {
  const given = firstName ?? '';
  const family = compact([lastName, secondLastName]).join(' ');
  if (!name || (given && family)) return joinNames(given, family);
  if (isWithin(name, given || family)) return name;
  // Beside a first name, "Name" and "Nom" hold the last. Beside a last name, "Nombre" holds the first.
  if (lastName === undefined) return joinNames(given, name);
  return firstName === undefined ? joinNames(name, family) : name;
}

function readName(values) {
  const name = fullName(values);
  if (name.includes('?')) {
    throw new SkippedRow(
      `The name "${excerpt(name)}" has lost letters. Save the file as CSV UTF-8`,
    );
  }
  return name;
}

/** A spreadsheet writes a long number as 8.21E+11, and its last digits are gone. */
function readDigits(cell = '') {
  if (!SCIENTIFIC_NOTATION.test(cell)) return cell.normalize('NFKC');
  throw new SkippedRow(
    `The spreadsheet shortened a number to "${excerpt(cell)}". Format that column as text`,
  );
}

const readBib = cell => withoutNumberFormat(readDigits(cell));

function readPhone(cell) {
  const phone = readDigits(cell).replace(/^(\d+)[.,]00?$/, '$1');
  return /\d/.test(phone) ? phone : '';
}

/** A guardian's name and phone alone are only someone to call. Consent takes an explicit yes. */
function readConsent(values) {
  const answer = values.guardianConsent ?? '';
  if (!readYesNo(answer) && answer !== '동의') return null;
  const guardianBib = /\d/.test(values.guardianBib) ? readBib(values.guardianBib) : undefined;
  const consent = {
    name: readName({
      name: values.guardianName,
      firstName: values.guardianFirstName,
      lastName: values.guardianLastName,
    }),
    phone: readPhone(values.guardianPhone),
    relationship: values.guardianRelationship || 'Guardian',
    basis: guardianBib ? 'led_by_guardian' : 'parental_consent',
    guardianBib,
  };
  return checkAsForm(
    routes.recordGuardianConsent.body,
    consent,
    "Consent is given, but the guardian's",
  );
}

/** The participant in a row, with any guardian's `consent`. Throws SkippedRow when there is none. */
export function readPerson(cells, rules) {
  const values = mapValues(cells, withoutPlaceholder);
  const details = {
    bib: readBib(values.bib),
    name: readName(values),
    group: values.group ?? '',
    phone: readPhone(values.phone),
  };
  const person = checkAsForm(DETAILS_FORM, details, 'The');
  const isMinor = readIsMinor(cells, rules);
  return {
    ...person,
    bibKey: bibKey(person.bib),
    isMinor,
    consent: isMinor ? readConsent(values) : null,
  };
}
