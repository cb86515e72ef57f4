import { createOutbox } from '../outbox.js';

const isHelp = ({ route }) => route === 'requestHelp';

/** The stop check or alert that an "I'm OK" would answer now. */
export const promptIdOf = ({ prompt, alert }) => prompt?.id ?? alert?.promptId;

/** What the rider tells HQ, through the outbox. Every entry's `args.id` is its participant. */
export function createRequests(runtime, { memory, position }) {
  function onReply({ id, route, args }, reply) {
    memory.hearRide(reply.ride ?? reply);
    if (route !== 'answerOk' && route !== 'retractHelp') return;
    const isOutdated = promptIdOf(memory.get().ride) > args.promptId;
    memory.change({ receipt: isOutdated ? null : { id, route } });
  }

  const outbox = createOutbox(runtime, {
    name: 'rideOutbox',
    // The position is added as it is sent, so it is the newest and consent still stands.
    argsOf: entry => (isHelp(entry) ? { requestId: entry.id, ...position() } : entry.args),
    mustKeep: (entry, { code }) => isHelp(entry) && code !== 'HELP_CLOSED',
    onReply,
    onRefusal(entry, error) {
      memory.hearRefusal(error);
      if (error.code === 'HELP_CLOSED') memory.change({ refusedHelpId: entry.id });
    },
  });

  const waiting = route => outbox.get().findLast(entry => entry.route === route);
  const add = (route, args, options) =>
    outbox.add(route, { id: memory.get().participant.id, ...args }, options);

  async function askForHelp() {
    memory.change({ refusedHelpId: null, receipt: null });
    // An earlier reassurance must not arrive after this and calm HQ down.
    outbox.remove(({ route }) => route === 'answerOk' || route === 'retractHelp');
    if (waiting('requestHelp')) outbox.startOver();
    else await add('requestHelp', {}, { isUrgent: true });
  }

  async function answerOk(promptId = promptIdOf(memory.get().ride)) {
    const isWaiting = waiting('answerOk')?.args.promptId >= promptId;
    if (Number.isInteger(promptId) && !isWaiting) await add('answerOk', { promptId });
  }

  async function retractHelp() {
    // The request may have arrived although its reply did not, so HQ is told either way.
    outbox.remove(isHelp);
    await add('retractHelp');
  }

  return {
    outbox,
    waiting,
    askForHelp,
    answerOk,
    retractHelp,
    leave: () => add('leaveEvent'),
    /** Only a participant's own call for help outlives the session that it was made in. */
    handTo: ({ id }) => outbox.remove(entry => !isHelp(entry) || entry.args.id !== id),
  };
}
