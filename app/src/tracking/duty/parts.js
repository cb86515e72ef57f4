import { createSavedValue } from '../../data/savedValue.js';
import { createAnnouncer } from '../announcer.js';
import { createOutbox } from '../outbox.js';
import { createPhoneChecks } from '../phoneChecks.js';
import { isStep } from './assignment.js';
import { createFeed } from './feed.js';
import { createMemory } from './memory.js';
import { createOrders } from './orders.js';
import { createPosition } from './position.js';
import { createShift } from './shift.js';
import { createSteps } from './steps.js';

/** The parts of a responder's duty, joined up. `onNews` has them do whatever is due. */
export function assembleParts(runtime, onNews) {
  const { devices } = runtime;
  const memory = createMemory(devices, (before, after) => steps.followAssignment(before, after));
  const layout = createSavedValue(devices.storage, 'dutyLayout');
  const onSignedOut = ({ code }) =>
    memory.change({ signedOutBy: code, onDutySince: null, ending: null });

  const outbox = createOutbox(runtime, {
    name: 'dutyOutbox',
    // `about` stays on the phone, to say whom a step was for once its alert is gone.
    argsOf: ({ args: { about, ...sent } }) => sent,
    onReply(entry, reply) {
      if (isStep(entry)) steps.hearReply(entry, reply);
      else memory.hearDuty(reply);
      feed.hurry();
    },
    onRefusal(entry, error) {
      if (error.status === 401) onSignedOut(error);
      else if (isStep(entry)) steps.hearRefusal(entry, error);
      feed.hurry();
    },
  });

  const shift = createShift(runtime, { memory, outbox });
  const steps = createSteps(runtime, { memory, outbox });
  const position = createPosition(runtime, { memory, onFound: () => feed.hurry() });
  const feed = createFeed(runtime, { memory, shift, position, layout, onSignedOut, onNews });

  return {
    memory,
    layout,
    outbox,
    shift,
    steps,
    position,
    feed,
    checks: createPhoneChecks(devices),
    orders: createOrders(devices),
    announcer: createAnnouncer(runtime, 'dutySaid'),
  };
}
