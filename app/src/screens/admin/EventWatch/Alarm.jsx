import { SECOND_MS } from '@lanterne/shared/constants';
import { useEffect, useEffectEvent } from 'react';
import { useMarkAlertsSeenMutation } from '../../../data/alertsApi.js';
import { useAlertsQuery } from '../../../data/eventQueries.js';
import { useDevices } from '../../../data/runtimeHooks.js';
import { formatPerson } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { useEventId } from '../../../navigation/eventId.js';
import { callKeyOf, describeRow, mostSeriousOf } from './calls.js';
import { useEventPhase, useUnnoticedChildren, useWatch } from './watchHooks.js';

const TELL_AGAIN_MS = 10 * SECOND_MS;

function useAlarmTitle() {
  const rows = useWatch().rows.filter(row => row.isSounding);
  const children = useUnnoticedChildren();
  const count = rows.length + children.length;
  if (count === 0) return null;
  const first =
    rows.length > 0
      ? describeRow(mostSeriousOf(rows))
      : { what: t('monitor.child.title'), who: formatPerson(children[0]) };
  return t('monitor.alarm.title', { count, ...first });
}

/** Tells the server which alerts were opened here, until it has heard. */
function useReportSeen() {
  const eventId = useEventId();
  const { answered } = useWatch();
  const { currentData: alerts = [] } = useAlertsQuery(eventId);
  const [markSeen] = useMarkAlertsSeenMutation();
  const untold = alerts
    .filter(alert => alert.isSounding && answered.has(callKeyOf(alert)))
    .map(({ id, soundedAt }) => ({ id, soundedAt }));
  const hasUntold = untold.length > 0;

  const tell = useEffectEvent(() => markSeen({ id: eventId, alerts: untold }));
  useEffect(() => {
    if (!hasUntold) return undefined;
    tell();
    const timer = setInterval(() => tell(), TELL_AGAIN_MS);
    return () => clearInterval(timer);
  }, [hasUntold, answered]);
}

/** Draws nothing. It is a component so that the feed's updates redraw only this. */
export function Alarm() {
  const { alarm, screen, crashReports } = useDevices();
  const { isExpected } = useEventPhase();
  const title = useAlarmTitle();
  useReportSeen();

  useEffect(() => {
    if (!title) return undefined;
    alarm.sound({ title, body: t('monitor.alarm.body') }).catch(crashReports.report);
    return () => void alarm.silence().catch(crashReports.report);
  }, [alarm, crashReports, title]);

  useEffect(() => {
    if (!isExpected) return undefined;
    screen.keepAwake(true);
    return () => void screen.keepAwake(false);
  }, [screen, isExpected]);

  return null;
}
