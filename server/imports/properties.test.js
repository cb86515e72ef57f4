import { routes } from '@lanterne/shared/api';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestEvent } from '../../dev/testEvent.js';
import { gpx, placeTag, route, track } from '../test/gpxFiles.js';
import { readFile, toFile } from '../test/rosterFiles.js';
import { useTestServer } from '../test/testServer.js';
import { readCourse } from './course/readCourse.js';
import { FileRefusal } from './refusal.js';
import { TEMPLATE_HEADER } from './roster/headings.js';

const server = useTestServer();

const SEED = 20310504;
const AWKWARD = [
  '',
  '\0',
  '"',
  ',',
  ';',
  '\n',
  '\r',
  '&',
  '<',
  '&#0;',
  '🚴'.repeat(70),
  '1e999',
  '-0',
  'constructor',
  '9'.repeat(30),
];
const oddText = fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary' }));
const usually = (...values) =>
  fc.oneof({ weight: 8, arbitrary: fc.constantFrom(...values) }, oddText);

/** The text with a few of its stretches replaced. */
const spoiled = text =>
  fc
    .array(fc.tuple(fc.nat(text.length), fc.nat(12), oddText), { maxLength: 3 })
    .map(edits =>
      edits.reduce(
        (file, [at, length, insert]) => file.slice(0, at) + insert + file.slice(at + length),
        text,
      ),
    );

const dateLike = fc
  .array(fc.oneof(fc.nat(40), fc.nat(), oddText), { maxLength: 4 })
  .map(parts => parts.join('/'));
const [bib, name, phone, answer] = [
  usually('1', '2', '03', 'A4'),
  usually('Ida Holm'),
  usually('555 0101'),
  usually('yes', 'no', ''),
];
const rosterRow = fc.tuple(
  bib,
  name,
  oddText,
  phone,
  answer,
  name,
  phone,
  oddText,
  answer,
  bib,
  dateLike,
);
const rosterFile = fc.oneof(
  fc.uint8Array(),
  spoiled(toFile('Bib,Name,Age,DOB', '1,Ida Holm,15,', '2,"Holm, Eva",,3/4/1990')),
  spoiled(toFile('1;Ida Holm;A;555 0101;1', '2;Eva Holm;B;;0')),
  fc.array(rosterRow).map(rows => toFile([...TEMPLATE_HEADER, 'DOB'], ...rows)),
);

const { element } = fc.letrec(tie => ({
  element: fc
    .tuple(
      fc.constantFrom('gpx', 'trk', 'trkseg', 'trkpt', 'rte', 'rtept', 'wpt', 'ele', 'name'),
      usually('45', '-90', '90', '0'),
      usually('6', '-180', '180', '0'),
      fc.oneof({ maxDepth: 4 }, usually('', '120'), fc.array(tie('element'), { maxLength: 4 })),
    )
    .map(
      ([tag, lat, lon, inside]) =>
        `<${tag} lat="${lat}" lon="${lon}">${[inside].flat().join('')}</${tag}>`,
    ),
}));
const courseFile = fc.oneof(
  fc.uint8Array(),
  spoiled(
    gpx(
      placeTag('wpt', 0, '<name>Water</name>'),
      track('Col', [0, 900], [4000, 5000]),
      route([0, 900]),
    ),
  ),
  element.map(inside => gpx(`<trk>${inside}</trk>`, inside)),
);

/** What a reader gives, or null when it refuses the file. Any other error fails the test. */
function unlessRefused(read, content) {
  try {
    return read(Buffer.from(content));
  } catch (error) {
    if (error instanceof FileRefusal) return null;
    throw error;
  }
}

test('any roster is refused, or gives people that the form would accept', () => {
  const isAccepted = person => routes.addParticipant.body.safeParse(person).success;
  const holds = content => unlessRefused(readFile, content)?.people.every(isAccepted) ?? true;
  fc.assert(fc.property(rosterFile, holds), { seed: SEED, numRuns: 1000 });
});

test('any course is refused, or gives lines that have a length', () => {
  const hasLength = ({ lengthM }) => lengthM > 0 && Number.isFinite(lengthM);
  const holds = content => unlessRefused(readCourse, content)?.pieces.every(hasLength) ?? true;
  fc.assert(fc.property(courseFile, holds), { seed: SEED, numRuns: 1000 });
});

test.each([
  ['importRoster', rosterFile],
  ['importCourse', courseFile],
])('%s stores or refuses any file, and never fails', async (routeName, file) => {
  const { id } = await createTestEvent(server);
  const property = fc.asyncProperty(file, async bytes => {
    const { status } = await server.admin.send(routeName, { id, bytes });
    expect([200, 422]).toContain(status);
    await server.admin.call('getLayout', { id });
  });
  await fc.assert(property, { seed: SEED, numRuns: 20 });
});
