import { readRoster } from '../imports/roster/readRoster.js';

const EVENT = { eventDay: { year: 2031, month: 5, day: 4 }, ageOfMajority: 18 };

/** Reads text or bytes as the roster of an event on 4 May 2031. */
export const readFile = (content, options) =>
  readRoster(Buffer.from(content), { ...EVENT, ...options });

export const toFile = (...lines) => lines.map(line => `${line}\n`).join('');

export const readLines = (...lines) => readFile(toFile(...lines));
