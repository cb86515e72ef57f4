import { DateTime } from 'luxon';
import { toCsv } from '../lib/csv.js';

const TYPES = {
  given: 'Guardian agreed',
  refused: 'Guardian refused',
  withdrawn: 'Guardian consent withdrawn',
  agreed: 'Participant agreed',
  confirmed: 'Minor confirmed',
  declined: 'Participant declined',
  marked_minor: 'Marked as a minor',
  marked_adult: 'Marked as an adult',
  link_made: 'Guardian link made',
  link_replaced: 'Guardian link replaced',
  deletion_asked: 'Deletion of positions requested',
  positions_deleted: 'Positions deleted',
};
const METHODS = {
  signed_form: 'Signed form',
  roster_file: 'Roster file',
  guardian_link: 'Guardian link',
  organizer: 'Organizer',
  app: 'App',
  automatic: 'Automatic',
};
const BASES = { parental_consent: "Parent's consent", led_by_guardian: 'Led by a guardian' };

const COLUMNS = {
  Time: ({ at }, zone) => DateTime.fromJSDate(at, { zone }).toFormat('yyyy-MM-dd HH:mm:ss ZZ'),
  Bib: record => record.bib,
  Participant: record => record.participantName,
  Record: record => TYPES[record.type],
  How: record => METHODS[record.method],
  'Recorded by': record => record.recordedBy,
  Wording: record => record.wordingVersion,
  Guardian: ({ guardian }) => guardian?.name,
  'Guardian phone': ({ guardian }) => guardian?.phone,
  Relationship: ({ guardian }) => guardian?.relationship,
  Basis: ({ guardian }) => BASES[guardian?.basis],
  'Guardian bib': ({ guardian }) => guardian?.guardianBib,
};

export const consentRecordsCsv = (records, { timeZone }) =>
  toCsv([
    Object.keys(COLUMNS),
    ...records.map(record => Object.values(COLUMNS).map(cellOf => cellOf(record, timeZone))),
  ]);
