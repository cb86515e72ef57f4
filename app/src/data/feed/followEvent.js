import { FEED_POLL_EVERY_MS, SECOND_MS } from '@lanterne/shared/constants';
import { eventStatus } from '@lanterne/shared/rules';
import { api } from '../api.js';
import { eventQueries } from '../eventQueries.js';
import { createLiveSocket } from '../liveSocket.js';
import { updateLiveList } from './liveLists.js';

const ALERT_BURST_MS = 150;
const RECORDS = ['event', 'layout', 'participants', 'responders', 'alerts'];
const LIST_OF_MESSAGE = {
  fix: 'participants',
  state: 'participants',
  'responder.fix': 'responders',
  'alert.opened': 'alerts',
  'alert.updated': 'alerts',
};

/** The window opens and closes with no message from the server. */
const followClock = (eventId, now) =>
  api.util.updateQueryData('event', eventId, event => {
    const [opensAt, endAt] = [Date.parse(event.opensAt), Date.parse(event.endAt)];
    event.status = eventStatus({ isArmed: event.status !== 'draft', opensAt, endAt }, now);
  });

/**
 * Keeps an event's five shared queries current, until the function that it returns is called.
 * `onHealth` gets `live`, `lost`, or `stalled` when the server answers but is not detecting.
 */
export function followEvent(runtime, eventId, onHealth) {
  const { dispatch } = runtime.store;
  const refetch = tags => dispatch(api.util.invalidateTags(tags));
  const queries = RECORDS.map(name =>
    dispatch(eventQueries.endpoints[name].initiate(eventId, { forceRefetch: true })),
  );
  const waiting = { participants: [], responders: [], alerts: [] };
  let burst = null;

  function draw(list) {
    if (waiting[list].length > 0) dispatch(updateLiveList(list, eventId, waiting[list].splice(0)));
  }
  const drawAll = () => Object.keys(waiting).forEach(draw);

  /** One alert is drawn at once. Hundreds, as from a dead zone, are drawn a batch at a time. */
  function drawAlerts() {
    burst = waiting.alerts.length > 0 ? setTimeout(drawAlerts, ALERT_BURST_MS) : null;
    draw('alerts');
  }

  function onMessage({ type, data }) {
    if (type === 'changed') {
      refetch(data.what);
    } else if (type === 'heartbeat') {
      onHealth(data.isDetecting ? 'live' : 'stalled');
      // A hidden tab's timers can be a minute apart, but its messages are not held back.
      if (!runtime.devices.lifecycle.isInSight()) drawAll();
    } else {
      waiting[LIST_OF_MESSAGE[type]].push(type === 'fix' ? { fix: data } : { whole: data });
      if (!burst) drawAlerts();
    }
  }

  function onStatus(status) {
    const pollingInterval = status === 'live' ? 0 : FEED_POLL_EVERY_MS;
    queries.forEach(query => query.updateSubscriptionOptions({ pollingInterval }));
    if (status === 'live') refetch(RECORDS);
    else onHealth('lost');
    // The answer tells an ended session, which signs HQ out, from an event that is no longer theirs.
    if (status === 'refused') refetch(['event']);
  }

  const socket = createLiveSocket(runtime, { eventId, onMessage, onStatus });
  socket.keepOpen();
  const timer = setInterval(() => {
    socket.keepOpen();
    drawAll();
    dispatch(followClock(eventId, runtime.clock.now()));
  }, SECOND_MS);

  return () => {
    clearInterval(timer);
    clearTimeout(burst);
    socket.close();
    queries.forEach(query => query.unsubscribe());
  };
}
