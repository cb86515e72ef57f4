import { createSavedValue } from '../data/savedValue.js';

/**
 * Says things once, by voice and by a notice that vibrates, and remembers across restarts what it
 * has said. `announce({ topic: message })` takes what is true now, as often as the caller likes.
 *
 * A message is `{ key, title, text, isUrgent, action, data }`, and is said when its key is not the
 * topic's last. One with no `text` is only remembered. Null takes the topic's notice away.
 */
export function createAnnouncer({ devices }, name) {
  const { speech, notices, storage, crashReports } = devices;
  const said = createSavedValue(storage, name, {});
  const noticeId = topic => `${name}-${topic}`;
  const remember = (topic, last) => said.set({ ...said.get(), [topic]: last });
  // Voice, notice and memory each stand in for the others, so one failure stops none of them.
  const attemptAll = calls => Promise.all(calls.map(call => call.catch(crashReports.report)));

  function fallSilent(topic, key) {
    const last = said.get()[topic];
    if (last?.isShown) return [notices.cancel(noticeId(topic)), remember(topic, { key })];
    return last?.key === key ? [] : [remember(topic, { key })];
  }

  function say(topic, { key, title, text, isUrgent = false, action, data }, isFirst) {
    const level = isUrgent ? 'urgent' : 'info';
    return [
      speech.say(text, { isUrgent: isUrgent && isFirst }),
      notices.show({ id: noticeId(topic), title, body: text, level, action, data }),
      remember(topic, { key, isShown: true }),
    ];
  }

  const lastKey = topic => said.get()[topic]?.key;

  function announce(messages) {
    const all = Object.entries(messages);
    const silent = all.filter(([, message]) => !message?.text);
    const news = all.filter(([topic, message]) => message?.text && message.key !== lastKey(topic));
    // Urgent words cut off whatever is being said, so they go first and only the first one cuts.
    const inOrder = [
      ...news.filter(([, { isUrgent }]) => isUrgent),
      ...news.filter(([, { isUrgent }]) => !isUrgent),
    ];
    return attemptAll([
      ...silent.flatMap(([topic, message]) => fallSilent(topic, message?.key ?? lastKey(topic))),
      ...inOrder.flatMap(([topic, message], index) => say(topic, message, index === 0)),
    ]);
  }

  return {
    ready: said.ready,
    announce,
    lastKey,
    /** Takes every notice away and forgets what was said. */
    clear: () =>
      attemptAll([
        ...Object.keys(said.get()).map(topic => notices.cancel(noticeId(topic))),
        said.set({}),
      ]),
  };
}
