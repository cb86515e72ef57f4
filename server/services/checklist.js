import { MIN_PARTICIPANTS } from '@lanterne/shared/constants';
import { conflict } from '../lib/refusals.js';
import { armEvent, countSetup } from '../repositories/events.js';
import { settingsChanged } from './eventChanges.js';
import { getEvent, withLockedEvent } from './events.js';

/** The items that arming needs, as a refusal names them. */
const REQUIRED = {
  course: 'a course',
  finish: 'a finish',
  roster: 'a roster',
  responders: 'a responder or staff post',
};

const entry = (item, isDone, count = null) => ({
  item,
  isDone,
  isRequired: item in REQUIRED,
  count,
});

export async function getChecklist(ctx, id) {
  const event = await getEvent(ctx, id);
  const counts = await countSetup(ctx.db, id);
  return [
    entry('course', counts.courses > 0),
    // With no finish checkpoint, the course's end is the finish.
    entry('finish', counts.finishes + counts.courses > 0, counts.finishes),
    entry('roster', counts.participants > 0, counts.participants),
    // HQ can dispatch a staff post by radio.
    entry('responders', counts.responders + counts.staffPosts > 0, counts.responders),
    entry('hq_phone', event.hqPhone !== ''),
    entry('emergency_phone', event.emergencyPhone !== ''),
    entry('field_size', counts.participants >= MIN_PARTICIPANTS, counts.participants),
    entry('guardians', counts.minorsWithoutConsent === 0, counts.minorsWithoutConsent),
  ];
}

export const armWhenReady = (ctx, id) =>
  withLockedEvent(ctx, id, async (tx, event) => {
    if (event.isArmed) return getEvent(tx, id);
    const missing = (await getChecklist(tx, id))
      .filter(({ isRequired, isDone }) => isRequired && !isDone)
      .map(({ item }) => item);
    if (missing.length > 0) {
      const needs = new Intl.ListFormat('en-GB').format(missing.map(item => REQUIRED[item]));
      throw conflict('SETUP_INCOMPLETE', `The event still needs ${needs}.`, { missing });
    }
    await armEvent(tx.db, id);
    await settingsChanged(tx, id);
    return getEvent(tx, id);
  });
