import { createListeners } from './listeners.js';

/** `history` is every notice that was shown, `shown` those still there, and `timed` those to come. */
export function createStandInNotices(clock, settings) {
  const [actions, arrivals] = [createListeners(), createListeners()];
  const [history, shown, timed] = [[], new Map(), new Map()];

  function show(notice) {
    history.push(notice);
    shown.set(notice.id, notice);
  }

  return {
    device: {
      isAllowed: async () => settings.areNoticesAllowed,
      ask: async () => settings.areNoticesAllowed,
      openSettings: async () => void settings.opened.push('notices'),
      isPunctual: async () => settings.areNoticesPunctual,
      openAlarmSettings: async () => void settings.opened.push('alarms'),
      show: async notice => show(notice),
      showAt: async (notice, at) => void timed.set(notice.id, { notice, at }),
      async cancel(id) {
        shown.delete(id);
        timed.delete(id);
      },
      onAction: actions.on,
      onShown: arrivals.on,
    },
    history,
    shown,
    timed,
    press: ({ action, data }) => actions.emit({ actionId: action, data }),
    showDue() {
      for (const { notice } of [...timed.values()].filter(({ at }) => at <= clock.now())) {
        timed.delete(notice.id);
        show(notice);
        if (settings.canStartUnseen) arrivals.emit();
      }
    },
    forgetApp: () => [actions, arrivals].forEach(listeners => listeners.clear()),
  };
}
