import { updateLiveList } from './liveLists.js';

const ALERT_BURST_MS = 150;
const LIST_OF_MESSAGE = {
  fix: 'participants',
  state: 'participants',
  'responder.fix': 'responders',
  'alert.opened': 'alerts',
  'alert.updated': 'alerts',
};

/** Gathers the feed's hundreds of updates a second until `drawAll()`. Alerts do not wait for it. */
export function createUpdateBatches({ dispatch }, eventId) {
  const waiting = { participants: [], responders: [], alerts: [] };
  let burst = null;

  function draw(list) {
    if (waiting[list].length > 0) dispatch(updateLiveList(list, eventId, waiting[list].splice(0)));
  }

  /** One alert is drawn at once. Hundreds, as from a dead zone, are drawn a batch at a time. */
  function drawAlerts() {
    burst = waiting.alerts.length > 0 ? setTimeout(drawAlerts, ALERT_BURST_MS) : null;
    draw('alerts');
  }

  return {
    add(type, data) {
      waiting[LIST_OF_MESSAGE[type]].push(type === 'fix' ? { fix: data } : { whole: data });
      if (!burst) drawAlerts();
    },
    drawAll: () => Object.keys(waiting).forEach(draw),
    stop: () => clearTimeout(burst),
  };
}
