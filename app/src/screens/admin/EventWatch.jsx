import { useEffect, useMemo, useState } from 'react';
import { followEvent } from '../../data/feed/followEvent.js';
import { useRuntime } from '../../data/runtimeHooks.js';
import { useEventId } from '../../navigation/eventId.js';
import { Alarm } from './EventWatch/Alarm.jsx';
import { LeaveGuard } from './EventWatch/LeaveGuard.jsx';
import { WatchContext } from './EventWatch/watchHooks.js';

/** Runs the live feed and the alarm for as long as any of an event's sections is open. */
export function EventWatch({ children }) {
  const runtime = useRuntime();
  const eventId = useEventId();
  const [health, setHealth] = useState('connecting');
  const [answered, setAnswered] = useState(new Set());
  const watch = useMemo(() => ({ health, answered, setAnswered }), [health, answered]);

  useEffect(() => followEvent(runtime, eventId, setHealth), [runtime, eventId]);

  return (
    <WatchContext value={watch}>
      {children}
      <Alarm />
      <LeaveGuard />
    </WatchContext>
  );
}
