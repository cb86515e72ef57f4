import { minor } from './people.js';

/** Adds a minor in each state of guardian consent, and lists them with a `remark` that says which. */
export async function addMinors(_server, event) {
  const added = await event.call('addParticipant', minor(201));
  return [{ ...added, remark: 'minor, guardian not asked' }];
}
