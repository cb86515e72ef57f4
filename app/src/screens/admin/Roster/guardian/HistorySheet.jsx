import ScrollText from 'lucide-react-native/icons/scroll-text';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../../components/EmptyState.jsx';
import { Loaded } from '../../../../components/Loaded.jsx';
import { Row } from '../../../../components/Row.jsx';
import { Sheet } from '../../../../components/Sheet.jsx';
import { useConsentRecordsQuery } from '../../../../data/consentApi.js';
import { formatDayAndTime, formatPerson, joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { space, stateColors } from '../../../../theme/index.js';
import { describeGuardianship } from './describeGuardianship.js';

const { tracking: YES, signalLost: NO, notStarted: NEITHER } = stateColors;
const BARS = { given: YES, agreed: YES, confirmed: YES, refused: NO, withdrawn: NO, declined: NO };

function describe({ at, method, recordedBy, wordingVersion, guardian }, event) {
  const how = joinFacts(
    formatDayAndTime(at, event),
    t(`guardian.history.methods.${method}`, { by: recordedBy }),
    wordingVersion && t('guardian.history.wording', { version: wordingVersion }),
  );
  return guardian ? `${joinFacts(guardian.name, describeGuardianship(guardian))}\n${how}` : how;
}

export function HistorySheet({ participant, event, onClose }) {
  const query = useConsentRecordsQuery(participant.id, { refetchOnMountOrArgChange: true });

  const drawRecords = records =>
    records.length === 0 ? (
      <EmptyState
        icon={ScrollText}
        title={t('guardian.history.emptyTitle')}
        text={t('guardian.history.emptyText')}
      />
    ) : (
      // The list has no control of its own, and a keyboard must be able to scroll it.
      <View tabIndex={0} style={styles.records}>
        {records.map(record => (
          <Row
            key={record.id}
            bar={BARS[record.type] ?? NEITHER}
            title={t(`guardian.history.types.${record.type}`)}
            detail={describe(record, event)}
          />
        ))}
      </View>
    );

  return (
    <Sheet label={formatPerson(participant)} title={t('guardian.history.title')} onClose={onClose}>
      <Loaded queries={[query]}>{drawRecords}</Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  records: { gap: space.sm },
});
