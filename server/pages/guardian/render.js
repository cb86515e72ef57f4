import { readFileSync } from 'node:fs';
import { DateTime } from 'luxon';
import { templates } from '../templates.js';

const stylesheet = name => readFileSync(new URL(`${name}.css`, import.meta.url), 'utf8');
const css = { page: stylesheet('page'), slips: stylesheet('slips') };

const formatter = pattern => (moment, event) =>
  DateTime.fromJSDate(new Date(moment), { zone: event.timeZone, locale: 'en-US' }).toFormat(
    pattern,
  );
const formats = { time: formatter('HH:mm'), date: formatter('ccc d LLL yyyy') };

export const renderGuardianPage = (name, data) =>
  templates.render(`./guardian/${name}`, { ...data, ...formats, css });
