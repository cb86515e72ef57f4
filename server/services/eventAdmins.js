import { conflict, invalid } from '../lib/refusals.js';
import { audience } from '../realtime/hub.js';
import { dismiss } from '../realtime/publish.js';
import { findAdminByEmail } from '../repositories/admins.js';
import {
  deleteEventAdmin,
  insertEventAdmin,
  listEventAdmins,
} from '../repositories/eventAdmins.js';
import { withLockedEvent } from './events.js';

export const addEventAdmin = (ctx, eventId, email) =>
  withLockedEvent(ctx, eventId, async tx => {
    const admin = await findAdminByEmail(tx.db, email);
    if (!admin) {
      throw invalid({ email: 'No account has this email. Whoever runs the server can create one' });
    }
    await insertEventAdmin(tx.db, eventId, admin.id);
    return listEventAdmins(tx.db, eventId);
  });

export const removeEventAdmin = (ctx, eventId, adminId) =>
  withLockedEvent(ctx, eventId, async tx => {
    await deleteEventAdmin(tx.db, eventId, adminId);
    const remaining = await listEventAdmins(tx.db, eventId);
    if (remaining.length === 0) {
      throw conflict('LAST_ADMIN', 'An event needs an administrator. Add another one first.');
    }
    dismiss(tx, audience.userAtEvent(adminId, eventId));
    return remaining;
  });
