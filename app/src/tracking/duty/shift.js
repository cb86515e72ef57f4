import { HELP_AFTER_END_MS } from '@lanterne/shared/constants';
import { assignmentOf } from './assignment.js';

/** Going on and off duty. It takes effect on the phone at once, and reaches HQ when it can. */
export function createShift({ clock }, { memory, outbox }) {
  const isOn = () => Boolean(memory.get()?.onDutySince);
  const isUnsent = () => outbox.get().some(({ route }) => route === 'setDuty');

  function set(available, dutyEndedBy = null) {
    memory.change({ onDutySince: available ? clock.now() : null, dutyEndedBy });
    return outbox.add('setDuty', { available });
  }

  /** A phone that never hears of the end must not keep its GPS on for ever. */
  function isOver() {
    const saved = memory.get();
    const lastNeededAt = Math.max(Date.parse(saved.event.endAt), Date.parse(saved.serverTime));
    const isForgotten = clock.now() - lastNeededAt >= HELP_AFTER_END_MS && !assignmentOf(saved);
    return saved.isOver || isForgotten;
  }

  return {
    isOn,
    isUnsent,
    isOver,
    start: () => set(true),
    end: () => set(false),
    /** Ends a duty that the event, or someone else with the code, has ended. */
    follow() {
      if (!isOn()) return;
      if (isOver()) set(false, 'event');
      else if (!memory.get().responder.available && !isUnsent()) {
        memory.change({ onDutySince: null, dutyEndedBy: 'server' });
      }
    },
  };
}
