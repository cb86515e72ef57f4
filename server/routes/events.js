import { TIME_ZONES } from '../lib/timeZones.js';
import { listEventAdmins } from '../repositories/eventAdmins.js';
import { armWhenReady, getChecklist } from '../services/checklist.js';
import { addEventAdmin, removeEventAdmin } from '../services/eventAdmins.js';
import { changeEvent, createEvent, getEvent, listEvents, removeEvent } from '../services/events.js';

export const eventHandlers = {
  listEvents: (ctx, { session }) => listEvents(ctx, session.userId),
  createEvent: (ctx, { session, body }) => createEvent(ctx, session.userId, body),
  getEvent: (ctx, { id }) => getEvent(ctx, id),
  updateEvent: (ctx, { id, body }) => changeEvent(ctx, id, body),
  armEvent: (ctx, { id }) => armWhenReady(ctx, id),
  deleteEvent: (ctx, { id }) => removeEvent(ctx, id),
  getChecklist: (ctx, { id }) => getChecklist(ctx, id),
  listEventAdmins: (ctx, { id }) => listEventAdmins(ctx.db, id),
  addEventAdmin: (ctx, { id, body }) => addEventAdmin(ctx, id, body.email),
  removeEventAdmin: (ctx, { id, adminId }) => removeEventAdmin(ctx, id, adminId),
  listTimeZones: () => TIME_ZONES,
};
