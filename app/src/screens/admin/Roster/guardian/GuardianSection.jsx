import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { ButtonRow } from '../../../../components/ButtonRow.jsx';
import { CallButton } from '../../../../components/CallButton.jsx';
import { Confirm } from '../../../../components/Confirm.jsx';
import { Row } from '../../../../components/Row.jsx';
import { Text } from '../../../../components/Text.jsx';
import { useWithdrawGuardianConsentMutation } from '../../../../data/consentApi.js';
import { formatDayAndTime, formatPerson } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { space, stateColors } from '../../../../theme/index.js';
import { guardianStandingOf } from '../../shared/personStatus.js';
import { describeGuardianship } from './describeGuardianship.js';
import { HistorySheet } from './HistorySheet.jsx';
import { LinkButton } from './LinkButton.jsx';
import { SignedFormSheet } from './SignedFormSheet.jsx';

export function GuardianSection({ participant, event }) {
  const [withdraw] = useWithdrawGuardianConsentMutation();
  const [task, setTask] = useState(null);
  const { id, guardian, guardianConsent, guardianAskedAt, consentAt } = participant;
  const standing = consentAt ? 'confirmed' : guardianStandingOf(participant);
  const since = guardian?.at ?? guardianAskedAt;
  const sheet = { participant, event, onClose: () => setTask(null) };

  return (
    <View style={styles.section}>
      <Text variant="label" color="muted">
        {t('guardian.title')}
      </Text>
      <Row
        bar={guardianConsent ? stateColors.tracking : stateColors.signalLost}
        title={t(`guardian.standing.${standing}.title`)}
        detail={t(`guardian.standing.${standing}.detail`, {
          when: since && formatDayAndTime(since, event),
        })}
      >
        <Button
          isIconOnly
          icon={ScrollText}
          label={t('guardian.history.open')}
          onPress={() => setTask('history')}
        />
      </Row>
      {guardian && (
        <Row title={guardian.name} detail={describeGuardianship(guardian)}>
          {guardianConsent && (
            <Button
              isIconOnly
              icon={FilePenLine}
              label={t('guardian.form.again')}
              onPress={() => setTask('form')}
            />
          )}
          {Boolean(guardian.phone) && (
            <CallButton isIconOnly label={t('alert.guardian.call')} phone={guardian.phone} />
          )}
        </Row>
      )}
      <ButtonRow>
        {event.status !== 'ended' && <LinkButton participant={participant} style={styles.action} />}
        {guardianConsent ? (
          <Button
            icon={ShieldOff}
            label={t('guardian.withdraw.open')}
            onPress={() => setTask('withdraw')}
            style={styles.action}
          />
        ) : (
          <Button
            icon={FilePenLine}
            label={t('guardian.form.open')}
            onPress={() => setTask('form')}
            style={styles.action}
          />
        )}
      </ButtonRow>

      {task === 'history' && <HistorySheet {...sheet} />}
      {task === 'form' && <SignedFormSheet {...sheet} />}
      {task === 'withdraw' && (
        <Confirm
          kind="danger"
          label={formatPerson(participant)}
          title={t('guardian.withdraw.title')}
          text={t('guardian.withdraw.text')}
          confirmLabel={t('guardian.withdraw.confirm')}
          onConfirm={() => withdraw({ id }).unwrap()}
          onClose={sheet.onClose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginVertical: space.md },
  action: { flexGrow: 1 },
});
