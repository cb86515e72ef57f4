import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@lanterne/shared/api';
import { bibKey, codeKey, isSameName } from '@lanterne/shared/rules';
import { currentDate } from '../lib/dates.js';
import { conflict } from '../lib/refusals.js';
import { isPassword } from '../lib/secrets.js';
import { findAdminByEmail } from '../repositories/admins.js';
import { findParticipantByBib } from '../repositories/participants.js';
import { findResponderByCode } from '../repositories/responders.js';
import { rideSnapshotView } from '../views/ride.js';
import { getDuty } from './duty.js';
import { NO_PHONE } from './field.js';
import { endSessionsOf, openSession } from './sessions.js';
import { changeParticipant, isOverFor, withParticipant } from './watch.js';

// Longer than a password takes to check, so that timing does not tell which emails have accounts.
const REFUSE_PASSWORD_AFTER_MS = 600;

const signInClosed = () => new ApiError(403, 'SIGN_IN_CLOSED', 'Event finished – sign-in closed');

const wrongPassword = () => new ApiError(401, 'WRONG_PASSWORD', 'Email or password not recognized');

export async function signInAdmin(ctx, { email, password }) {
  const refusalTime = sleep(REFUSE_PASSWORD_AFTER_MS);
  const admin = await findAdminByEmail(ctx.db, email);
  if (!admin || !(await isPassword(password, admin.passwordHash))) {
    await refusalTime;
    throw wrongPassword();
  }
  const token = await openSession(ctx, { role: 'admin', userId: admin.id });
  // A reset made during the check could not end this session, which did not exist yet.
  const { passwordHash } = await findAdminByEmail(ctx.db, email);
  if (passwordHash !== admin.passwordHash) throw wrongPassword();
  return { token, admin: { id: admin.id, email: admin.email } };
}

/** Bibs and names are public, so a second phone takes over only until the first has sent a fix. */
async function takeOverBib(ctx, participant) {
  if (participant.isBibLocked) {
    throw conflict(
      'BIB_IN_USE',
      'This bib is in use on another phone – ask the organizer to release it',
    );
  }
  await endSessionsOf(ctx, participant.id, 'PHONE_REPLACED');
  return { ...NO_PHONE, phoneChangedAt: currentDate(ctx) };
}

export async function signInParticipant(ctx, { eventCode, bib, name, deviceId }) {
  const found = await findParticipantByBib(ctx.db, codeKey(eventCode), bibKey(bib));
  if (!found || !isSameName(found.name, name)) {
    throw new ApiError(404, 'BIB_NOT_FOUND', 'Bib/name not found');
  }

  return withParticipant(ctx, found.id, async (tx, participant) => {
    if (isOverFor(participant, tx.clock.now())) throw signInClosed();
    const isAnotherPhone = participant.deviceId !== null && participant.deviceId !== deviceId;
    const takeover = isAnotherPhone ? await takeOverBib(tx, participant) : {};
    const signedIn = await changeParticipant(tx, participant, {
      changes: { ...takeover, deviceId, signedInAt: currentDate(tx) },
    });
    const token = await openSession(tx, {
      role: 'participant',
      userId: found.id,
      eventId: found.eventId,
    });
    return { token, ...rideSnapshotView(signedIn, tx.clock.now()) };
  });
}

async function findStaff(ctx, { eventCode, staffCode }) {
  const responder = await findResponderByCode(ctx.db, codeKey(eventCode), codeKey(staffCode));
  if (!responder) throw new ApiError(404, 'STAFF_CODE_NOT_FOUND', 'Staff code not found');
  return responder;
}

export async function signInStaff(ctx, codes) {
  const responder = await findStaff(ctx, codes);
  const duty = await getDuty(ctx, responder.id);
  if (duty.isOver) throw signInClosed();
  const token = await openSession(ctx, {
    role: 'responder',
    userId: responder.id,
    eventId: responder.eventId,
  });
  // A code replaced meanwhile could not end this session, which did not exist yet.
  await findStaff(ctx, codes);
  return { token, ...duty };
}
