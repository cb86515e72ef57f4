import { createListeners } from './listeners.js';

const MOST_RECORDED = 1000;

/** Both halves of a PushGateway. It records what the server sends, and delivers when told to. */
export function createRecordingPushGateway() {
  const messages = createListeners();
  const registered = [];
  const sent = [];

  return {
    registered,
    sent,
    register: async deviceId => void registered.push(deviceId),
    async send(userId, payload) {
      sent.push({ userId, payload: JSON.parse(JSON.stringify(payload)) });
      if (sent.length > MOST_RECORDED) sent.shift();
    },
    onMessage: messages.on,
    deliver: messages.emit,
  };
}
