import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { Heading } from '../../../components/Heading.jsx';
import { alertLooks } from '../../../components/looks.js';
import { Notice } from '../../../components/Notice.jsx';
import { ServerFileButton } from '../../../components/ServerFileButton.jsx';
import { ListPage } from '../../../components/table/ListPage.jsx';
import { useListFilters } from '../../../components/table/useListFilters.js';
import { Text } from '../../../components/Text.jsx';
import { useIsWide } from '../../../components/useIsWide.js';
import { t } from '../../../i18n/index.js';
import { useOpen } from '../EventWatch/useOpen.js';
import { reportColumns } from './reportColumns.jsx';
import { ReportRow } from './ReportRow.jsx';
import { Summary } from './Summary.jsx';

const barOf = ({ kind }) => alertLooks[kind].color;

export function Report({ event, alerts, report, isStale }) {
  const monitor = useOpen();
  const isWide = useIsWide();
  const filters = useListFilters([]);
  const file = {
    id: event.id,
    name: t('report.fileName', { event: event.name }),
    isIconOnly: !isWide,
  };
  const open = row => monitor.alert(alerts.find(({ id }) => id === row.id) ?? row);
  const when = event.status === 'ended' ? 'ended' : 'running';

  return (
    <ListPage
      label={t('report.alerts')}
      hasTallRows
      rows={report.alerts}
      columns={reportColumns(report.alerts, open)}
      barOf={barOf}
      drawRow={alert => <ReportRow alert={alert} bar={barOf(alert)} onPress={() => open(alert)} />}
      empty={
        <EmptyState
          icon={ShieldCheck}
          title={t(`report.empty.${when}.title`)}
          text={t(`report.empty.${when}.text`)}
        />
      }
      filters={filters}
      onOpen={open}
    >
      <Heading label={isWide && event.name} title={t('common.sections.Report')}>
        <ServerFileButton {...file} route="getReportCsv" label={t('report.download')} />
        <ServerFileButton {...file} route="getReportPage" kind="action" label={t('report.print')} />
      </Heading>
      {isStale && <Notice color="accent" text={t('report.stale')} />}
      {report.alerts.length > 0 && (
        <>
          <Summary report={report} />
          <Text variant="small" color="muted">
            {report.basis}
          </Text>
        </>
      )}
    </ListPage>
  );
}
