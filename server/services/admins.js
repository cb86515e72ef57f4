import { hashPassword } from '../lib/secrets.js';
import { audience } from '../realtime/hub.js';
import { dismissFromOutside } from '../realtime/publish.js';
import { upsertAdmin } from '../repositories/admins.js';
import { markSessionsEnded } from '../repositories/sessions.js';

const SHORTEST_PASSWORD = 8;

/** Makes the administrator, or replaces their password and signs them out everywhere. */
export async function saveAdmin(db, { email, password }) {
  if (password.length < SHORTEST_PASSWORD) {
    throw new Error(`The password needs at least ${SHORTEST_PASSWORD} characters.`);
  }
  const admin = await upsertAdmin(db, email, await hashPassword(password));
  await markSessionsEnded(db, admin.id, 'SIGNED_OUT');
  await dismissFromOutside(db, audience.user(admin.id));
  return admin;
}
