import { expect, test } from 'vitest';
import { readLines } from '../../test/rosterFiles.js';
import { findColumns } from './columns.js';
import { HEADINGS, TEMPLATE_HEADER } from './headings.js';

test.each([
  [
    'German',
    'Nr.;Start-Nr.;Name;Vorname;Verein;Geburtsdatum;AK;Notfall Telefon;Handy',
    '1;31;Weiß;Jule;TV Au;21.08.2016;U16;555 0199;555 0131',
    'Jule Weiß',
  ],
  [
    'French',
    "N°;N° de dossard;NOM;Prénom;Nom de l'équipe;Né(e) le;Catégorie;Tél. urgence;Tél. portable",
    '1;31;ROY;Zoé;Les Cimes;21/08/2016;U16;555 0199;555 0131',
    'Zoé ROY',
  ],
  [
    'Spanish',
    'Nº;Dorsal;Nombre;Apellido 1;Apellido 2;Edad;Categoría;Teléfono de emergencia;Móvil',
    '1;31;Inés;Gil;Peña;14;U16;555 0199;555 0131',
    'Inés Gil Peña',
  ],
  [
    'Korean',
    '번호,배번,팀명,성명,성별,생년월일(8자리),그룹,비상 연락처,연락처',
    '1,31,달빛,한서윤,여,20160821,U16,555 0199,555 0131',
    '한서윤',
  ],
  [
    'database',
    'id,bib_number,firstName,LASTNAME,isMinor,age_group,ice_phone,phone_number',
    '1,31,Ida,Holm,true,U16,555 0199,555 0131',
    'Ida Holm',
  ],
])('a %s export is read by its own headings', (_kind, header, row, name) => {
  expect(readLines(header, row).people).toMatchObject([
    { bib: '31', name, group: 'U16', phone: '555 0131', isMinor: true },
  ]);
});

test.each([
  ['Bib #', 'bib'],
  ['Rider #', 'bib'],
  ["Participant's name", 'name'],
  ['Name (First)', 'firstName'],
  ['Minor? (Y/N)', 'minor'],
  ['DOB (dd/mm/yyyy)', 'birthDate'],
  ['Âge', 'age'],
  ['Age group', 'group'],
  ['Phone (guardian)', 'guardianPhone'],
  ['Parent/Guardian Name', 'guardianName'],
  ['보호자연락처', 'guardianPhone'],
  ['Autorisation parentale', 'guardianConsent'],
])('"%s" heads the %s column', (heading, field) => {
  expect(findColumns([heading])).toEqual({ [field]: 0 });
});

test.each([
  'Emergency phone',
  'Phone (emergency)',
  'Emergency contact name',
  'Team name',
  'Order number',
  'Chip number',
  'Racing age',
  'Age (Dec 31)',
  'Consent',
  'Registration date',
])('the look-alike "%s" is ignored', heading => {
  expect(findColumns([heading])).toEqual({});
});

test('a bib column wins over a running number before it', () => {
  expect(findColumns(['#', 'No.', 'Rider No'])).toEqual({ bib: 2 });
});

test('no listed heading is claimed by another field', () => {
  const misread = Object.entries(HEADINGS).flatMap(([field, headings]) =>
    headings.filter(heading => !(field in findColumns([heading]))),
  );
  expect(misread).toEqual([]);
});

test('every column of the template is read', () => {
  expect(Object.keys(findColumns(TEMPLATE_HEADER))).toHaveLength(TEMPLATE_HEADER.length);
});
