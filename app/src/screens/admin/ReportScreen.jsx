import { Loaded } from '../../components/Loaded.jsx';
import { ListScreen } from '../../components/table/ListPage.jsx';
import { useAlertsQuery, useEventQuery } from '../../data/eventQueries.js';
import { useReportQuery } from '../../data/reportApi.js';
import { useEventId } from '../../navigation/eventId.js';
import { Report } from './Report/Report.jsx';

const REFRESH_EVERY_MS = 10_000;

export function ReportScreen() {
  const id = useEventId();
  const reportQuery = useReportQuery(id, { pollingInterval: REFRESH_EVERY_MS });

  return (
    <ListScreen>
      <Loaded queries={[useEventQuery(id), useAlertsQuery(id), reportQuery]}>
        {(event, alerts, report) => (
          <Report
            event={event}
            alerts={alerts}
            report={report}
            isStale={Boolean(reportQuery.error)}
          />
        )}
      </Loaded>
    </ListScreen>
  );
}
