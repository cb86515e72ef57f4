import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { ButtonRow } from '../../../../components/ButtonRow.jsx';
import { ServerFileButton } from '../../../../components/ServerFileButton.jsx';
import { useIsWide } from '../../../../components/useIsWide.js';
import { t } from '../../../../i18n/index.js';
import { AskGuardiansSheet } from './AskGuardiansSheet.jsx';

/** `participants` is the whole roster. */
export function MinorsTools({ participants, event }) {
  const [isAsking, setIsAsking] = useState(false);
  const isWide = useIsWide();
  return (
    <ButtonRow style={[styles.tools, !isWide && styles.grow]}>
      {event.status !== 'ended' && (
        <Button
          kind="strong"
          icon={Send}
          label={t('guardian.bulk.open')}
          onPress={() => setIsAsking(true)}
          style={styles.grow}
        />
      )}
      <ServerFileButton
        isIconOnly={!isWide}
        route="exportConsentRecords"
        id={event.id}
        name={t('guardian.bulk.exportName', { event: event.name })}
        label={t('guardian.bulk.export')}
      />
      {isAsking && (
        <AskGuardiansSheet
          minors={participants.filter(({ isMinor }) => isMinor)}
          event={event}
          onClose={() => setIsAsking(false)}
        />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  tools: { flexShrink: 1 },
  grow: { flexGrow: 1 },
});
