import { TEMPLATE_HEADER } from '../imports/roster/headings.js';
import { toCsv } from '../lib/csv.js';
import { addParticipant, editParticipant, removeParticipant } from '../services/roster.js';
import { importRoster } from '../services/rosterImport.js';

export const rosterHandlers = {
  importRoster: (ctx, { id, session, body, query }) =>
    importRoster(ctx, session, id, { bytes: body, allAdults: query.allAdults }),
  getRosterTemplate: () => toCsv([TEMPLATE_HEADER]),
  addParticipant: (ctx, { id, body }) => addParticipant(ctx, id, body),
  updateParticipant: (ctx, { id, session, body }) => editParticipant(ctx, session, id, body),
  removeParticipant: (ctx, { id }) => removeParticipant(ctx, id),
};
