import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { Heading } from '../../../components/Heading.jsx';
import { alertLooks } from '../../../components/looks.js';
import { Notice } from '../../../components/Notice.jsx';
import { Row } from '../../../components/Row.jsx';
import { ServerFileButton } from '../../../components/ServerFileButton.jsx';
import { ListPage } from '../../../components/table/ListPage.jsx';
import { usePeopleFilters } from '../../../components/table/usePeopleFilters.js';
import { Text } from '../../../components/Text.jsx';
import { useIsWide } from '../../../components/useIsWide.js';
import { formatPerson, joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { reportColumns } from './reportColumns.jsx';
import { Summary } from './Summary.jsx';

const barOf = ({ kind }) => alertLooks[kind].color;

const storyOf = alert =>
  [
    joinFacts(alert.what, t('report.opened', { day: alert.day, time: alert.time })),
    alert.place,
    alert.toDispatch &&
      t('report.sent', { responder: alert.responder, wait: alert.toDispatch.words }),
    alert.toArrival && t('report.arrived', { wait: alert.toArrival.words }),
    joinFacts(alert.outcome, alert.note),
  ]
    .filter(Boolean)
    .join('\n');

export function Report({ event, report, isStale }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { sort, setSort } = usePeopleFilters([]);
  const file = {
    id: event.id,
    name: t('report.fileName', { event: event.name }),
    isIconOnly: !isWide,
  };
  const open = ({ id }) => navigation.navigate('Monitor', { alertId: id });
  const when = event.status === 'ended' ? 'ended' : 'running';

  return (
    <ListPage
      label={t('report.alerts')}
      hasTallRows
      rows={report.alerts}
      columns={reportColumns(report.alerts, open)}
      barOf={barOf}
      drawRow={alert => (
        <Row
          bar={barOf(alert)}
          title={formatPerson(alert)}
          detail={storyOf(alert)}
          onPress={() => open(alert)}
        />
      )}
      empty={
        <EmptyState
          icon={ShieldCheck}
          title={t(`report.empty.${when}.title`)}
          text={t(`report.empty.${when}.text`)}
        />
      }
      sort={sort}
      onSort={setSort}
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
