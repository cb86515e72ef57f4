import { isUnclosed } from '@lanterne/shared/rules';
import { useEffect, useMemo, useState } from 'react';
import { useAlertsQuery } from '../../data/eventQueries.js';
import { followEvent } from '../../data/feed/followEvent.js';
import { useRuntime } from '../../data/runtimeHooks.js';
import { useEventId } from '../../navigation/eventId.js';
import { Alarm } from './EventWatch/Alarm.jsx';
import { alertRowsOf } from './EventWatch/alertRows.js';
import { callKeyOf } from './EventWatch/calls.js';
import { LeaveGuard } from './EventWatch/LeaveGuard.jsx';
import { WatchContext } from './EventWatch/watchHooks.js';

/** An alert falls silent here as soon as it is opened, even while the server cannot be told. */
function rowsAsHeardHere(alerts, answered) {
  const asHeardHere = alert =>
    alert.isSounding && answered.has(callKeyOf(alert))
      ? { ...alert, isSounding: false, seenAt: alert.seenAt ?? alert.soundedAt }
      : alert;
  return alertRowsOf(alerts.filter(isUnclosed).map(asHeardHere));
}

/** Runs the live feed and the alarm for as long as any of an event's sections is open. */
export function EventWatch({ children }) {
  const runtime = useRuntime();
  const eventId = useEventId();
  const [health, setHealth] = useState('connecting');
  const [answered, setAnswered] = useState(new Set());
  const { currentData: alerts } = useAlertsQuery(eventId);
  const watch = useMemo(
    () => ({ health, rows: rowsAsHeardHere(alerts ?? [], answered), answered, setAnswered }),
    [health, alerts, answered],
  );

  useEffect(() => followEvent(runtime, eventId, setHealth), [runtime, eventId]);

  return (
    <WatchContext value={watch}>
      {children}
      <Alarm />
      <LeaveGuard />
    </WatchContext>
  );
}
