import { DAY_MS, DONE_STATES } from '@lanterne/shared/constants';
import { ConfirmButton } from '../../../components/ConfirmButton.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Row } from '../../../components/Row.jsx';
import { useDeletePositionsMutation } from '../../../data/consentApi.js';
import { formatDate, formatDayAndTime, formatPerson } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

/** How long a participant's positions are kept, and the way to delete them on request. */
export function PositionsRow({ participant, event }) {
  const [deletePositions, { data: result }] = useDeletePositionsMutation();
  const { id, state, consentAt, hasEverConsented, positionsDeletedAt, lastFixAt } = participant;
  const title = t('guardian.positions.title');

  if (!hasEverConsented) return null;
  if (positionsDeletedAt && !lastFixAt) {
    return (
      <Row
        title={title}
        detail={t('guardian.positions.deleted', {
          when: formatDayAndTime(positionsDeletedAt, event),
        })}
      />
    );
  }
  if (result?.isHeldBack) return <Row title={title} detail={t('guardian.positions.heldBack')} />;

  const keptUntil = Date.parse(event.endAt) + event.keepPositionsDays * DAY_MS;
  const stopsTracking = consentAt && !DONE_STATES.includes(state) && event.status !== 'ended';
  return (
    <Row
      title={title}
      detail={t('guardian.positions.kept', { date: formatDate(keptUntil, event) })}
    >
      <ConfirmButton
        label={t('guardian.positions.open')}
        question={{
          kind: 'danger',
          label: formatPerson(participant),
          title: t('guardian.positions.confirmTitle'),
          text: t('guardian.positions.text'),
          confirmLabel: t('guardian.positions.confirm'),
        }}
        onConfirm={() => deletePositions({ id }).unwrap()}
      >
        {stopsTracking && <Notice color="warning" text={t('guardian.positions.stopsTracking')} />}
      </ConfirmButton>
    </Row>
  );
}
