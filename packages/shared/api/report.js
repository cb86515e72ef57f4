// The server words the report, so that the screen, the printed page and the CSV file all agree.
import { z } from 'zod';
import { ALERT_KINDS } from '../constants/index.js';
import { id } from './fields.js';

const text = z.string();
const figures = z.array(z.object({ label: text, value: text }));

/** Counted from the alert's opening. Null when it never happened. */
const wait = z.object({ seconds: z.int(), words: text }).nullable();

const reportedAlert = z.object({
  id,
  /** Its place in the order of opening, from 1. */
  number: z.int(),
  kind: z.enum(ALERT_KINDS),
  isClosed: z.boolean(),
  day: text,
  time: text,
  bib: text,
  name: text,
  group: text,
  isMinor: z.boolean(),
  what: text,
  place: text,
  responder: text,
  toDispatch: wait,
  toArrival: wait,
  outcome: text,
  note: text,
});

const roles = ['admin'];

export const reportRoutes = {
  getReport: {
    method: 'GET',
    path: '/events/:id/report',
    roles,
    reply: z.object({
      /** When it was made, its time zone, and how its waits are counted. */
      basis: text,
      figures,
      tallies: figures,
      alerts: z.array(reportedAlert),
    }),
  },
  getReportPage: { method: 'GET', path: '/events/:id/report/page', roles, text: 'text/html' },
  getReportCsv: { method: 'GET', path: '/events/:id/report/csv', roles, text: 'text/csv' },
};
