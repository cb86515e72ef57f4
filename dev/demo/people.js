// Invented people for the demo.

const GIVEN = [
  'Ada',
  'Bruno',
  'Chloé',
  'Daniel',
  'Esra',
  'Felix',
  'Greta',
  'Hyun',
  'Imani',
  'Jonas',
  'Keiko',
  'Luca',
  'Marta',
  'Nikhil',
  'Olga',
  'Pablo',
  'Rina',
  'Sven',
  'Thea',
  'Umar',
  'Vera',
  'Wei',
  'Zoë',
];
const FAMILY = [
  'Alvarez',
  'Baek',
  'Castell',
  'Dahl',
  'Eze',
  'Ferrand',
  'Gill',
  'Han',
  'Ivers',
  'Jung',
  'Kowal',
  'Lindqvist',
  'Moreau',
  'Nakano',
  "O'Dell",
  'Pereira',
  'Quist',
  'Rossi',
  'Seo',
  'Tanaka',
  'Ueda',
  'van der Meer',
  'Weiß',
  'Yoon',
  'Zeller',
  'Hartley',
  'Novak',
  'Okafor',
  'Shin',
];
const NAMES_THAT_TEST_A_LAYOUT = {
  17: '김서연',
  34: '박지훈',
  51: 'Maximiliana Featherstonehaugh-Castellanos',
};
const GROUPS = ['Elite', 'Open 18–39', 'Masters 40–49', 'Masters 50+'];

/** The same number from 0 to 1 for the same `number` and `salt`, so that every run is alike. */
export const chance = (number, salt = 0) =>
  Math.abs(Math.sin(number * 12.9898 + salt * 78.233) * 43_758.5453) % 1;

const phoneOf = number => `010-5550-${String(number).padStart(4, '0')}`;

export const person = (number, fields) => ({
  bib: String(number),
  name:
    NAMES_THAT_TEST_A_LAYOUT[number] ??
    `${GIVEN[number % GIVEN.length]} ${FAMILY[number % FAMILY.length]}`,
  group: GROUPS[Math.floor(chance(number, 1) * GROUPS.length)],
  phone: phoneOf(number),
  isMinor: false,
  ...fields,
});

export const minor = (number, fields) =>
  person(number, { isMinor: true, group: 'Juniors', ...fields });

export const guardianOf = ({ bib, name }) => ({
  name: `Hana ${name.split(' ').at(-1)}`,
  phone: phoneOf(5000 + Number(bib)),
  relationship: 'Mother',
  basis: 'parental_consent',
});

export const toRosterCsv = people =>
  [
    'bib,name,group,phone,minor',
    ...people.map(each => [each.bib, each.name, each.group, each.phone, each.isMinor].join()),
  ].join('\n');
