import { z } from 'zod';
import { EVENT_STATUSES, SPORTS } from '../constants/index.js';
import {
  id,
  optionalText,
  phone,
  requiredText,
  time,
  utcOffsets,
  version,
  wholeNumber,
} from './fields.js';

/** What a participant's or responder's phone knows of the event. */
export const eventBrief = z.object({
  id,
  code: z.string(),
  name: z.string(),
  sport: z.enum(SPORTS),
  status: z.enum(EVENT_STATUSES),
  opensAt: time,
  startAt: time,
  endAt: time,
  timeZone: z.string(),
  utcOffsets,
  trackingLeadMin: z.int(),
  stopThresholdSec: z.int(),
  keepPositionsDays: z.int(),
  hqPhone: z.string(),
  emergencyPhone: z.string(),
});

const event = eventBrief.extend({
  version,
  laps: z.int(),
  ageOfMajority: z.int(),
  smsTemplate: z.string().nullable(),
  serverTime: time,
});

// A time with no offset, such as 2027-05-02T07:00, is read in the event's zone.
const eventTime = z.iso.datetime({ offset: true, local: true, error: 'Choose a date and time' });

const newEvent = z.object({
  name: requiredText(120),
  sport: z.enum(SPORTS, 'Choose a sport'),
  startAt: eventTime,
  endAt: eventTime,
  timeZone: requiredText(64),
  stopThresholdSec: wholeNumber(10, 7200).optional(),
  laps: wholeNumber(1, 500).optional(),
  hqPhone: phone.optional(),
  emergencyPhone: phone.optional(),
  ageOfMajority: wholeNumber(13, 25).optional(),
  keepPositionsDays: wholeNumber(1, 365).optional(),
});

const admins = z.array(z.object({ id, email: z.string() }));
const roles = ['admin'];

export const eventRoutes = {
  listEvents: {
    method: 'GET',
    path: '/events',
    roles,
    reply: z.array(event.extend({ participantCount: z.int(), unclosedAlertCount: z.int() })),
  },
  createEvent: { method: 'POST', path: '/events', roles, body: newEvent, reply: event },
  getEvent: { method: 'GET', path: '/events/:id', roles, reply: event },
  updateEvent: {
    method: 'PATCH',
    path: '/events/:id',
    roles,
    body: newEvent.extend({ smsTemplate: optionalText(2000).nullable() }).partial(),
    reply: event,
  },
  armEvent: { method: 'POST', path: '/events/:id/arm', roles, reply: event, isRepeatable: true },
  deleteEvent: { method: 'DELETE', path: '/events/:id', roles },
  getChecklist: {
    method: 'GET',
    path: '/events/:id/checklist',
    roles,
    // Arming needs every required item. The others are only noted.
    reply: z.array(
      z.object({
        item: z.enum([
          'course',
          'finish',
          'roster',
          'responders',
          'hq_phone',
          'emergency_phone',
          'field_size',
          'guardians',
        ]),
        isDone: z.boolean(),
        isRequired: z.boolean(),
        count: z.int().nullable(),
      }),
    ),
  },
  listEventAdmins: { method: 'GET', path: '/events/:id/admins', roles, reply: admins },
  addEventAdmin: {
    method: 'POST',
    path: '/events/:id/admins',
    roles,
    body: z.object({ email: requiredText(254) }),
    reply: admins,
  },
  removeEventAdmin: { method: 'DELETE', path: '/events/:id/admins/:adminId', roles, reply: admins },
  listTimeZones: { method: 'GET', path: '/time-zones', roles, reply: z.array(z.string()) },
};
