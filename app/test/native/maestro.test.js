// The flows run only on a phone, so a reworded label would otherwise break them unnoticed.
import { readdirSync } from 'node:fs';
import consent from '../../src/i18n/en/consent.json';
import ride from '../../src/i18n/en/ride.json';
import signIn from '../../src/i18n/en/signIn.json';
import { inApp, readText } from './projectFiles.js';

const SOUGHT_TEXT = /(?:tapOn|element|visible|assert(?:Not)?Visible): '?(.+?)'?$/gm;
const SERVER_WORDS = ['Bib/name not found'];

const textsOf = words =>
  typeof words === 'string' ? words : Object.values(words).flatMap(textsOf);

const sought = readdirSync(inApp('.maestro'), { recursive: true })
  .filter(file => file.endsWith('.yaml'))
  .flatMap(file => [...readText('.maestro', file).matchAll(SOUGHT_TEXT)])
  .map(([, pattern]) => pattern);

test.each([...new Set(sought)])('"%s" is the whole of a text that the screens show', pattern => {
  expect(textsOf([consent, ride, signIn, SERVER_WORDS])).toContainEqual(
    expect.stringMatching(new RegExp(`^(${pattern})$`)),
  );
});
